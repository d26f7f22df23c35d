"""Publishing to members' open sockets. Delivery is best effort: the app also polls."""

import asyncio
import logging
from collections.abc import Iterable, Mapping
from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from apps.common.renderers import encode_json

logger = logging.getLogger(__name__)

GroupEvent = tuple[str, dict[str, Any]]

_server_loop: asyncio.AbstractEventLoop | None = None


def set_server_loop(loop: asyncio.AbstractEventLoop) -> None:
    """Make requests publish on the server's `loop`, reusing its connection to Redis."""
    global _server_loop
    _server_loop = loop


def get_user_group(user_id: str) -> str:
    return f"user.{user_id}"


def send_socket_message(*, user_id: str, message_type: str, payload: Any) -> None:
    """Send `{type, payload}` to the sockets of `user_id` once the transaction commits."""
    send_socket_messages(message_type=message_type, payloads_by_user_id={user_id: payload})


def send_socket_messages(*, message_type: str, payloads_by_user_id: Mapping[str, Any]) -> None:
    _publish_on_commit(
        (
            get_user_group(user_id),
            {
                "type": "forward.message",
                "text": encode_json({"type": message_type, "payload": payload}).decode(),
            },
        )
        for user_id, payload in payloads_by_user_id.items()
    )


def close_session_sockets(*, user_id: str, session_id: str) -> None:
    _publish_on_commit(
        [(get_user_group(user_id), {"type": "close.session", "session_id": session_id})]
    )


def _publish_on_commit(events: Iterable[GroupEvent]) -> None:
    event_list = list(events)

    def publish_events() -> None:
        if _server_loop and _server_loop.is_running():
            asyncio.run_coroutine_threadsafe(_send_events(event_list), _server_loop)
        else:
            async_to_sync(_send_events)(event_list)

    transaction.on_commit(publish_events, robust=True)


async def _send_events(events: list[GroupEvent]) -> None:
    channel_layer: Any = get_channel_layer()
    try:
        for group, event in events:
            await channel_layer.group_send(group, event)
    except Exception:
        logger.exception("Failed to publish %d socket events.", len(events))
