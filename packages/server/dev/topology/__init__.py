"""The production topology on the loopback interface, for the deployment tests and the benchmark.

Every service is a private instance on a free port, so stopping one affects nothing else.
"""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory

from flask import Flask
from pydantic import SecretStr

from dev.app import build_dev_gateways, build_dev_settings
from dev.databases import SERVER_DIRECTORY
from dev.identity_provider import AUDIENCE, serve_identity_provider
from dev.topology.processes import HOST, TIMEOUT_SECONDS, ChildProcess, find_free_ports
from dev.topology.services import S3Server, create_postgresql, create_redis, create_smtp_server
from vozi.app import create_app
from vozi.gateways.storage import S3StorageGateway
from vozi.settings import S3Settings


class Topology:
    """`worker_counts` has one entry for each gunicorn instance, which stands for one machine."""

    def __init__(self, cleanup: ExitStack, worker_counts: list[int], wsgi_app: str) -> None:
        self.directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="vozi-")))
        data_directory = Path(cleanup.enter_context(TemporaryDirectory(prefix="vozi-data-")))
        self.identity_provider = cleanup.enter_context(serve_identity_provider())
        ports = find_free_ports(4 + len(worker_counts))
        database_port, redis_port, smtp_port, s3_port, *web_ports = ports

        self.maildir = self.directory / "maildir"
        self.postgresql = create_postgresql(data_directory, self.directory, database_port)
        self.redis = create_redis(self.directory, redis_port)
        self.smtp = create_smtp_server(self.maildir, self.directory, smtp_port)
        self.s3 = S3Server(s3_port)
        self.urls = [f"http://{HOST}:{port}" for port in web_ports]
        self.environment = {
            "DATABASE_URL": f"postgresql://vozi@{HOST}:{database_port}/postgres",
            "REDIS_URL": f"redis://{HOST}:{redis_port}/0",
            "SECRET_KEY": secrets.token_hex(),
            "PUBLIC_URL": self.urls[0],
            "OIDC_ISSUERS": self.identity_provider.issuer,
            "OIDC_AUDIENCES": AUDIENCE,
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "vozi@example.com",
            "S3_ENDPOINT_URL": f"http://{HOST}:{s3_port}",
            "S3_BUCKET": "vozi",
            "S3_ACCESS_KEY_ID": "test-key",
            "S3_SECRET_ACCESS_KEY": "test-secret",
        } | {name: os.environ[name] for name in ("PATH", "LD_LIBRARY_PATH") if name in os.environ}

        self.web_servers = [
            self._define_program(
                f"gunicorn-{index}",
                f"gunicorn --bind={HOST}:{port} --workers={count} {wsgi_app}",
                ready_text="The worker is ready.",
                ready_count=count,
            )
            for index, (port, count) in enumerate(zip(web_ports, worker_counts, strict=True))
        ]
        celery_command = "celery --quiet --app vozi.worker"
        self.worker = self._define_program("worker", f"{celery_command} worker", " ready.")
        self.beat = self._define_program("beat", f"{celery_command} beat", "beat: Starting")
        self.programs = [*self.web_servers, self.worker, self.beat]

    def _define_program(
        self, name: str, command: str, ready_text: str, ready_count: int = 1
    ) -> ChildProcess:
        return ChildProcess(
            [sys.executable, "-m", *command.split()],
            self.directory / f"{name}.log",
            ready_text,
            ready_count,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
        )

    def run_command(self, command: str, **variables: str) -> subprocess.CompletedProcess[str]:
        """Run a Python program to its end. `variables` override the environment."""
        return subprocess.run(
            [sys.executable, "-m", *command.split()],
            cwd=SERVER_DIRECTORY,
            env=self.environment | variables,
            capture_output=True,
            text=True,
            timeout=TIMEOUT_SECONDS,
        )

    def create_local_app(self) -> Flask:
        """Create an app in whose context this process can insert rows and sign session tokens."""
        settings = build_dev_settings(
            self.environment["DATABASE_URL"], self.urls[0], self.identity_provider.issuer
        )
        settings.secret_key = SecretStr(self.environment["SECRET_KEY"])
        gateways = build_dev_gateways(settings, self.directory)
        return create_app(settings, replace(gateways, storage=self.create_storage()))

    def create_storage(self) -> S3StorageGateway:
        settings = S3Settings(
            endpoint_url=self.environment["S3_ENDPOINT_URL"],
            bucket=self.environment["S3_BUCKET"],
            access_key_id=self.environment["S3_ACCESS_KEY_ID"],
            secret_access_key=self.environment["S3_SECRET_ACCESS_KEY"],
        )
        return S3StorageGateway(settings)


@contextmanager
def run_topology(worker_counts: list[int], wsgi_app: str = "vozi.wsgi:app") -> Iterator[Topology]:
    with ExitStack() as cleanup:
        topology = Topology(cleanup, worker_counts, wsgi_app)
        start_processes(cleanup, [topology.postgresql, topology.redis, topology.smtp])
        topology.s3.start()
        cleanup.callback(topology.s3.stop)
        topology.create_storage().client.create_bucket(Bucket=topology.environment["S3_BUCKET"])
        migration = topology.run_command("alembic upgrade head")
        if migration.returncode != 0:
            raise RuntimeError(f"The migration failed:\n{migration.stderr}")
        start_processes(cleanup, topology.programs)
        yield topology


def start_processes(cleanup: ExitStack, processes: list[ChildProcess]) -> None:
    for process in processes:
        process.launch()
        cleanup.callback(process.stop)
    for process in processes:
        process.wait_until_ready()
