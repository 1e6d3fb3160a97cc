"""Tells the WebSockets of a seller, on any worker, that the account may have changed."""

import asyncio
import logging
from abc import ABC, abstractmethod
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager

from redis import RedisError
from redis.asyncio import Redis

from dibsbook.config import RedisSettings

logger = logging.getLogger(__name__)

# Caps each worker at 50 Redis messages a second, however many sellers are writing.
PUBLISH_INTERVAL_SECONDS = 0.02
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15


class ChangeFeed(ABC):
    def __init__(self) -> None:
        self._subscribers: dict[str, set[asyncio.Event]] = {}
        self._pending_seller_ids: set[str] = set()
        self._has_pending = asyncio.Event()

    def publish(self, seller_id: str) -> None:
        """Queue a notification. It does no I/O, so a request never waits for the transport."""
        self._pending_seller_ids.add(seller_id)
        self._has_pending.set()

    @contextmanager
    def subscribe(self, seller_id: str) -> Iterator[asyncio.Event]:
        """Yield an event that is set on each notification for `seller_id`."""
        event = asyncio.Event()
        events = self._subscribers.setdefault(seller_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._subscribers[seller_id]

    @abstractmethod
    async def relay_changes(self) -> None:
        """Carry published notifications to their subscribers, until cancelled."""

    async def _take_pending_seller_ids(self) -> set[str]:
        await self._has_pending.wait()
        self._has_pending.clear()
        seller_ids, self._pending_seller_ids = self._pending_seller_ids, set()
        return seller_ids

    def _notify_subscribers(self, seller_id: str) -> None:
        for event in self._subscribers.get(seller_id, ()):
            event.set()


class RedisChangeFeed(ChangeFeed):
    """Uses one pub/sub channel. What is lost in an outage is found at the next heartbeat."""

    def __init__(self, settings: RedisSettings) -> None:
        super().__init__()
        self._channel = f"{settings.redis_key_prefix}:changes"
        self._redis = Redis.from_url(
            str(settings.redis_url),
            decode_responses=True,
            socket_connect_timeout=2,
            socket_timeout=5,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )

    async def relay_changes(self) -> None:
        async with self._redis, asyncio.TaskGroup() as task_group:
            task_group.create_task(_retry_on_redis_error(self._send_messages))
            task_group.create_task(_retry_on_redis_error(self._receive_messages))

    async def _send_messages(self) -> None:
        while True:
            seller_ids = await self._take_pending_seller_ids()
            await self._redis.publish(self._channel, ",".join(seller_ids))
            await asyncio.sleep(PUBLISH_INTERVAL_SECONDS)

    async def _receive_messages(self) -> None:
        async with self._redis.pubsub(ignore_subscribe_messages=True) as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                if message := await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    for seller_id in message["data"].split(","):
                        self._notify_subscribers(seller_id)


async def _retry_on_redis_error(run_loop: Callable[[], Awaitable[None]]) -> None:
    while True:
        try:
            await run_loop()
        except RedisError as error:
            logger.warning("Redis is unavailable for live updates: %s", type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
