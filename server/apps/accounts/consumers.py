import asyncio
from typing import Any

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from apps.accounts.sessions import find_session_user
from apps.common.socket_monitor import socket_monitor
from apps.common.sockets import get_user_group

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_MESSAGE_LENGTH = 2048
UNAUTHENTICATED_CLOSE_CODE = 4401


class MemberConsumer(AsyncWebsocketConsumer):
    """Forwards one member's messages. The first frame carries the token, never the URL."""

    session_id: str | None = None

    async def connect(self) -> None:
        await self.accept()
        self.authentication_timeout = asyncio.create_task(self._close_after_timeout())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.session_id:
            # The app's only later frame is a ping: its WebSocket API cannot see protocol pings.
            await self.send('{"type":"pong"}')
            return
        self.authentication_timeout.cancel()
        session = await database_sync_to_async(find_session_user)(_parse_token(text_data))
        if session is None:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        user, self.session_id = session
        # Channels leaves every group in `groups` on disconnect.
        self.groups = [get_user_group(user.id)]
        await self.channel_layer.group_add(self.groups[0], self.channel_name)
        socket_monitor.add_consumer(self)
        await self.send('{"type":"ready"}')

    async def disconnect(self, code: int) -> None:
        self.authentication_timeout.cancel()
        socket_monitor.remove_consumer(self)

    async def forward_message(self, event: dict[str, Any]) -> None:
        await self.send(event["text"])

    async def close_session(self, event: dict[str, Any]) -> None:
        if event["session_id"] == self.session_id:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(UNAUTHENTICATED_CLOSE_CODE)


def _parse_token(text: str | None) -> str:
    """Return the token of an `authenticate` frame, or an empty string for any other frame."""
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        return ""
    try:
        message = orjson.loads(text)
    except orjson.JSONDecodeError:
        return ""
    match message:
        case {"type": "authenticate", "token": str(token)}:
            return token
    return ""
