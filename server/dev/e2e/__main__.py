"""Serve the API to one worker of the end-to-end tests.

Prints its base URL, then reads one city name per line from standard input. For each, it
restores that city's data, forks a new server and prints "ready". Forking gives every test
an empty cache and channel layer without importing Django again.
"""

import os
import signal
import socket
import sys
from functools import cache
from pathlib import Path

import uvicorn
from django.db import connections
from django.urls import get_resolver

from dev.e2e.snapshots import get_snapshot, restore_snapshot

# Longer than any test. A test that blocks on a command would otherwise reuse a closed connection.
KEEP_ALIVE_SECONDS = 600


def load_server_config() -> uvicorn.Config:
    config = uvicorn.Config(
        "config.asgi:application",
        log_level="warning",
        lifespan="off",
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )
    config.load()
    get_resolver().check()  # Imports every view before the first fork.
    connections.close_all()
    return config


def fork_server(config: uvicorn.Config, listener: socket.socket) -> int:
    """Return the ID of a child process that serves on `listener`."""
    process_id = os.fork()
    if process_id == 0:
        try:
            os.dup2(sys.stderr.fileno(), sys.stdout.fileno())
            uvicorn.Server(config).run(sockets=[listener])
        finally:
            os._exit(0)
    return process_id


def stop_server(process_id: int | None) -> None:
    if process_id is not None:
        os.kill(process_id, signal.SIGKILL)
        os.waitpid(process_id, 0)


def write_line(text: str) -> None:
    sys.stdout.write(f"{text}\n")
    sys.stdout.flush()


def main() -> None:
    listener = socket.create_server(("127.0.0.1", 0))
    base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    os.environ["PUBLIC_BASE_URL"] = base_url
    config = load_server_config()
    write_line(base_url)

    get_cached_snapshot = cache(get_snapshot)
    process_id = None
    try:
        for line in sys.stdin:
            stop_server(process_id)
            process_id = None
            snapshot = get_cached_snapshot(line.strip())
            restore_snapshot(snapshot, Path(os.environ["DATA_DIRECTORY"]))
            process_id = fork_server(config, listener)
            write_line("ready")
    finally:
        stop_server(process_id)


main()
