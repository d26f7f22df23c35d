"""The production set-up on loopback, for the fault tests and the benchmark."""

import os
import secrets
import subprocess
import sys
from pathlib import Path
from typing import Self

import httpx

from dev.stack.processes import (
    DEFAULT_TIMEOUT_SECONDS,
    LOOPBACK_HOST,
    ProcessGroup,
    find_free_port,
    wait_for_port,
)
from dev.stack.smtp_server import SmtpServer

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
START_SCRIPT = SERVER_DIRECTORY / "deploy" / "start-process"
PUBLIC_BASE_URL = "https://damga.test"
# What the reverse proxy adds to each request.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


class ProductionStack:
    """Web servers, a Celery worker and beat with production settings, plus Redis and SMTP.

    `database_url=None` uses SQLite in `data_directory`. Leaving the context kills every process.
    """

    def __init__(self, data_directory: Path, database_url: str | None = None) -> None:
        data_directory.mkdir(parents=True, exist_ok=True)
        self.data_directory = data_directory
        self.smtp_server = SmtpServer()
        self.redis_port = find_free_port()
        self.web_ports: dict[str, int] = {}
        self.processes: dict[str, ProcessGroup] = {}
        self.environment = {
            **{name: value for name, value in os.environ.items() if name.startswith("PG")},
            "PATH": os.environ["PATH"],
            "DATA_DIRECTORY": str(data_directory),
            "DATABASE_URL": database_url or f"sqlite:///{data_directory / 'damga.sqlite3'}",
            "SECRET_KEY": secrets.token_hex(32),
            "ALLOWED_HOSTS": f"damga.test,{LOOPBACK_HOST}",
            "PUBLIC_BASE_URL": PUBLIC_BASE_URL,
            "CITY_NAME": "Eskişehir",
            "CITY_LAT": "39.7767",
            "CITY_LNG": "30.5206",
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(self.smtp_server.port),
            "SMTP_SECURITY": "none",
            "FROM_EMAIL": "Damga <merhaba@damga.test>",
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{self.redis_port}/0",
        }

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *exception_info: object) -> None:
        for process in self.processes.values():
            process.kill()
        self.smtp_server.stop()

    def run_command(self, *arguments: str | Path, **variables: str) -> str:
        """Run `manage.py` and return its output; `variables` override the environment."""
        result = subprocess.run(
            [sys.executable, SERVER_DIRECTORY / "manage.py", *arguments],
            env={**self.environment, **variables},
            capture_output=True,
            text=True,
        )
        if result.returncode:
            raise RuntimeError(f"manage.py {arguments[0]} failed:\n{result.stderr}")
        return result.stdout

    def start_background_services(self) -> None:
        self.smtp_server.start()
        self.start_redis()
        self.start_process("worker", [START_SCRIPT, "worker"])
        self.start_process("beat", [START_SCRIPT, "beat"])

    def start_redis(self) -> None:
        options = ["--bind", LOOPBACK_HOST, "--port", str(self.redis_port), "--save", ""]
        wait_for_port(self.redis_port, self.start_process("redis", ["redis-server", *options]))

    def start_web_server(self, name: str, worker_count: int = 1, **variables: str) -> None:
        """Start the web server `name`. A restart keeps its port; `variables` are added."""
        port = self.web_ports.setdefault(name, find_free_port())
        variables |= {"BIND_PORT": str(port), "WORKER_COUNT": str(worker_count)}
        wait_for_port(port, self.start_process(name, [START_SCRIPT, "web"], **variables))

    def start_process(self, name: str, command: list[str | Path], **variables: str) -> ProcessGroup:
        """Start `command` unless the process `name` is running."""
        if name not in self.processes:
            log_path = self.data_directory / f"{name}.log"
            self.processes[name] = ProcessGroup(command, self.environment | variables, log_path)
        return self.processes[name]

    def kill_process(self, name: str) -> None:
        self.processes.pop(name).kill()

    def create_client(self, web_server_name: str, access_token: str = "") -> httpx.Client:
        authorization = {"Authorization": f"Bearer {access_token}"} if access_token else {}
        return httpx.Client(
            base_url=f"http://{LOOPBACK_HOST}:{self.web_ports[web_server_name]}/api/v1",
            headers=PROXY_HEADERS | authorization,
            timeout=DEFAULT_TIMEOUT_SECONDS,
            trust_env=False,
            # The address is plain HTTP, and loading certificates takes 20 ms per client.
            verify=False,
        )
