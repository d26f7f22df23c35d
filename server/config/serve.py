"""Starts the production web server: `python -m config.serve`."""

import os

import uvicorn

MAX_SOCKET_MESSAGE_BYTES = 4096


def run_server() -> None:
    uvicorn.run(
        "config.asgi:application",
        host=os.environ.get("BIND_HOST", "127.0.0.1"),
        port=int(os.environ.get("BIND_PORT", "8000")),
        workers=int(os.environ.get("WORKER_COUNT", "2")),
        lifespan="off",
        # Django logs requests and reads the proxy's headers.
        access_log=False,
        proxy_headers=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


if __name__ == "__main__":
    run_server()
