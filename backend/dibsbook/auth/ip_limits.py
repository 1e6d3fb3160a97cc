"""Per-IP rate limits. They are counted in Redis and are not enforced while it is down."""

import logging
from time import time

from limits import RateLimitItemPerHour
from limits.aio.storage import RedisStorage, Storage
from limits.aio.strategies import MovingWindowRateLimiter
from redis import RedisError

from dibsbook.config import RedisSettings
from dibsbook.errors import RateLimitedError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1


def create_redis_limit_storage(settings: RedisSettings) -> Storage:
    return RedisStorage(
        f"async+{settings.redis_url}",
        implementation="redispy",
        key_prefix=f"{settings.redis_key_prefix}:limits",
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )


class IpLimiter:
    def __init__(self, storage: Storage) -> None:
        self._limiter = MovingWindowRateLimiter(storage)

    async def count_attempt(self, client_ip: str, action: str, limit_per_hour: int) -> None:
        limit = RateLimitItemPerHour(limit_per_hour)
        try:
            if not await self._limiter.hit(limit, action, client_ip):
                window = await self._limiter.get_window_stats(limit, action, client_ip)
                raise RateLimitedError(window.reset_time - time())
        except RedisError:
            logger.warning("Redis is unavailable; the per-IP limit on %r is not enforced", action)
