"""Starting, awaiting and stopping the processes of a loopback stack."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from pathlib import Path
from typing import TypeVar

Result = TypeVar("Result")

LOOPBACK_HOST = "127.0.0.1"
DEFAULT_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


class ProcessGroup:
    """A command and its children, with their output appended to `log_path`."""

    def __init__(
        self, command: Sequence[str | Path], environment: Mapping[str, str], log_path: Path
    ) -> None:
        with log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                command, env=environment, stdout=log_file, stderr=log_file, start_new_session=True
            )
        self.log_path = log_path
        self.process_id = self._process.pid

    def check_running(self) -> None:
        if self._process.poll() is not None:
            raise RuntimeError(f"{self._process.args!r} exited:\n{self.log_path.read_text()}")

    def kill(self) -> None:
        if self._process.poll() is None:
            os.killpg(self.process_id, signal.SIGKILL)
            self._process.wait()


def wait_until(
    get_result: Callable[[], Result | None], timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> Result:
    """Return the first truthy value of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        if result := get_result():
            return result
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"The condition did not hold within {timeout_seconds} s.")


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_for_port(port: int, process: ProcessGroup) -> None:
    def is_listening() -> bool:
        process.check_running()
        with socket.socket() as connection:
            return connection.connect_ex((LOOPBACK_HOST, port)) == 0

    wait_until(is_listening)
