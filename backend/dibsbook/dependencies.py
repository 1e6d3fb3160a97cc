from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated

from anyio import CapacityLimiter
from fastapi import Depends
from fastapi.requests import HTTPConnection

from dibsbook.auth.hashing import SecretHasher
from dibsbook.auth.ip_limits import IpLimiter
from dibsbook.auth.tokens import TokenCodec
from dibsbook.config import ApiSettings
from dibsbook.database import Database
from dibsbook.mail import Mailer
from dibsbook.sync.change_feed import ChangeFeed
from dibsbook.sync.push_batcher import PushBatcher


@dataclass(frozen=True)
class Resources:
    """The objects that all requests of one process share."""

    settings: ApiSettings
    database: Database
    push_batcher: PushBatcher
    token_codec: TokenCodec
    hasher: SecretHasher
    image_thread_limiter: CapacityLimiter
    ip_limiter: IpLimiter
    mailer: Mailer
    change_feed: ChangeFeed
    queue_erasure: Callable[[str], None]


# Dependencies are coroutines because FastAPI runs a plain function in a worker thread.
async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDep = Annotated[Resources, Depends(get_resources)]
