"""Child processes that listen on the loopback interface."""

import signal
import socket
import subprocess
import time
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import Any, TypeVar

import psutil

HOST = "127.0.0.1"
# Generous, because only a failure waits this long.
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1

Result = TypeVar("Result")


def wait_until(
    get_result: Callable[[], Result], description: str, timeout_seconds: int = TIMEOUT_SECONDS
) -> Result:
    """Return the first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {timeout_seconds} s for {description}.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_ports(count: int) -> list[int]:
    listeners = [socket.create_server((HOST, 0)) for _ in range(count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports


class ChildProcess:
    """It is ready once its output since the last start has `ready_text` `ready_count` times."""

    def __init__(
        self,
        command: list[str],
        log_path: Path,
        ready_text: str,
        ready_count: int = 1,
        stop_signal: signal.Signals = signal.SIGTERM,
        **popen_options: Any,
    ) -> None:
        self.log_path = log_path
        self._command = command
        self._ready_text = ready_text
        self._ready_count = ready_count
        self._stop_signal = stop_signal
        self._popen_options = popen_options

    def launch(self) -> None:
        with self.log_path.open("ab") as log:
            self._log_offset = log.tell()
            self.process = psutil.Popen(
                self._command,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
                **self._popen_options,
            )

    def wait_until_ready(self) -> None:
        wait_until(self._is_ready, f'"{self._ready_text}" in {self.log_path}')

    def start(self) -> None:
        self.launch()
        self.wait_until_ready()

    def stop(self, stop_signal: signal.Signals | None = None) -> None:
        if self.process.poll() is not None:
            return
        processes = self.list_processes()
        self.process.send_signal(stop_signal or self._stop_signal)
        try:
            self.process.wait(TIMEOUT_SECONDS)
        finally:
            for process in processes:
                with suppress(psutil.NoSuchProcess):
                    process.kill()

    def list_processes(self) -> list[psutil.Process]:
        return [self.process, *self.process.children(recursive=True)]

    def read_log(self) -> str:
        return self.log_path.read_bytes()[self._log_offset :].decode(errors="replace")

    def _is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"{self.log_path.stem} exited:\n{self.read_log()}")
        return self.read_log().count(self._ready_text) >= self._ready_count
