"""Serves HTTP through WSGI threads, which is faster for Django, and sockets through Channels."""

import asyncio
import os
from typing import Any

from a2wsgi import WSGIMiddleware
from django.core.wsgi import get_wsgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
wsgi_application: Any = get_wsgi_application()

from channels.routing import URLRouter  # noqa: E402
from channels.security.websocket import WebsocketDenier  # noqa: E402
from django.urls import path, re_path  # noqa: E402

from apps.accounts.consumers import MemberConsumer  # noqa: E402
from apps.common.sockets import set_server_loop  # noqa: E402

HTTP_THREAD_COUNT = 4

http_application = WSGIMiddleware(wsgi_application, workers=HTTP_THREAD_COUNT)
socket_routes: list[Any] = [
    path("ws", MemberConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type]
]
socket_application = URLRouter(socket_routes)


async def application(scope: Any, receive: Any, send: Any) -> None:
    set_server_loop(asyncio.get_running_loop())
    if scope["type"] == "websocket":
        await socket_application(scope, receive, send)
    else:
        await http_application(scope, receive, send)
