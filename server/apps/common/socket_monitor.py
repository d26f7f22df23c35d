"""Closes this worker's sockets when the channel layer fails.

An open socket that receives nothing would keep the app from falling back to polling.
"""

import asyncio
import logging
from typing import Any

from channels.generic.websocket import AsyncWebsocketConsumer
from channels.layers import get_channel_layer
from redis import RedisError

logger = logging.getLogger(__name__)

PROBE_INTERVAL_SECONDS = 1
PROBE_TIMEOUT_SECONDS = 5
TRY_AGAIN_LATER_CLOSE_CODE = 1013


class SocketMonitor:
    def __init__(self) -> None:
        self._consumers: set[AsyncWebsocketConsumer] = set()
        self._probe_task: asyncio.Task[None] | None = None

    def add_consumer(self, consumer: AsyncWebsocketConsumer) -> None:
        self._consumers.add(consumer)
        if self._probe_task is None or self._probe_task.done():
            self._probe_task = asyncio.create_task(self._probe_channel_layer())

    def remove_consumer(self, consumer: AsyncWebsocketConsumer) -> None:
        self._consumers.discard(consumer)

    async def _probe_channel_layer(self) -> None:
        channel_layer: Any = get_channel_layer()
        while self._consumers:
            try:
                async with asyncio.timeout(PROBE_TIMEOUT_SECONDS):
                    await channel_layer.group_send("probe", {"type": "probe"})
            except (RedisError, OSError):
                await self._close_consumers()
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)

    async def _close_consumers(self) -> None:
        consumers, self._consumers = self._consumers, set()
        logger.warning("The channel layer failed; closing %d sockets.", len(consumers))
        await asyncio.gather(
            *(consumer.close(TRY_AGAIN_LATER_CLOSE_CODE) for consumer in consumers),
            return_exceptions=True,
        )


socket_monitor = SocketMonitor()
