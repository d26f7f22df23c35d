"""Starts the production web server: `python -m config.serve`."""

import gc
import logging
import os
from concurrent.futures import ThreadPoolExecutor
from typing import Any

import uvicorn
from django.db import DatabaseError, connection
from django.urls import resolve

logger = logging.getLogger(__name__)

MAX_SOCKET_MESSAGE_BYTES = 4096


def create_application() -> Any:
    """Load the views and the in-memory caches before this worker accepts its first request."""
    from config.asgi import application

    # A collection during the load would traverse the growing index again and again.
    gc.disable()
    resolve("/api/v1/health")
    # uvicorn calls this in its event loop, where Django refuses to query.
    with ThreadPoolExecutor() as executor:
        executor.submit(_preload_caches).result()
    # Later collections skip everything that survives this one.
    gc.collect()
    gc.freeze()
    gc.enable()
    return application


def _preload_caches() -> None:
    from apps.discovery.catalog import get_catalog
    from apps.search_index.selectors import search_documents

    try:
        get_catalog()
        search_documents("", requests=[])
    except DatabaseError:
        logger.exception("Failed to preload the caches. The first request will load them.")
    finally:
        connection.close()


def run_server() -> None:
    uvicorn.run(
        "config.serve:create_application",
        factory=True,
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
