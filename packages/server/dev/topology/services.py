"""Private instances of the services that production depends on."""

import os
import pwd
import shutil
import signal
import subprocess
import sys
from pathlib import Path
from typing import Any

from moto.server import ThreadedMotoServer

from dev.topology.processes import HOST, ChildProcess


def find_postgresql_directory() -> Path:
    """Debian keeps the server's programs off the PATH, in one directory for each version."""
    if initdb_path := shutil.which("initdb"):
        return Path(initdb_path).resolve().parent
    if initdb_paths := sorted(Path("/usr/lib/postgresql").glob("*/bin/initdb")):
        return initdb_paths[-1].parent
    raise FileNotFoundError("initdb was not found. Add PostgreSQL's bin directory to the PATH.")


def create_postgresql(data_directory: Path, log_directory: Path, port: int) -> ChildProcess:
    """Initialize a cluster. It stops without a checkpoint, so each restart is a crash recovery."""
    options: dict[str, Any] = {"cwd": data_directory, "env": {"LC_ALL": "C"}}
    # PostgreSQL refuses to run as root.
    if os.geteuid() == 0:
        account = pwd.getpwnam("nobody")
        os.chown(data_directory, account.pw_uid, account.pw_gid)
        options |= {"user": account.pw_uid, "group": account.pw_gid, "extra_groups": []}
    program_directory = find_postgresql_directory()
    subprocess.run(
        [program_directory / "initdb", "--auth=trust", "-U", "vozi", "-E", "UTF8", "-N", "."],
        check=True,
        stdout=subprocess.DEVNULL,
        **options,
    )
    return ChildProcess(
        [str(program_directory / "postgres"), "-D", ".", "-h", HOST, "-p", str(port), "-k", ""],
        log_directory / "postgresql.log",
        ready_text="ready to accept connections",
        stop_signal=signal.SIGQUIT,
        **options,
    )


def create_redis(directory: Path, port: int) -> ChildProcess:
    """It persists nothing, so a restart loses every queued task and counter."""
    return ChildProcess(
        ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""],
        directory / "redis.log",
        ready_text="Ready to accept connections",
        cwd=directory,
    )


def create_smtp_server(maildir: Path, log_directory: Path, port: int) -> ChildProcess:
    options = [
        "--nosetuid",
        "--debug",
        f"--listen={HOST}:{port}",
        "-c",
        "aiosmtpd.handlers.Mailbox",
    ]
    return ChildProcess(
        [sys.executable, "-m", "aiosmtpd", *options, str(maildir)],
        log_directory / "smtp.log",
        ready_text="Server is listening",
    )


class S3Server:
    """Runs in this process, whose memory keeps the objects across a restart."""

    def __init__(self, port: int) -> None:
        self._port = port

    def start(self) -> None:
        self._server = ThreadedMotoServer(HOST, self._port, verbose=False)
        self._server.start()

    def stop(self) -> None:
        self._server.stop()
