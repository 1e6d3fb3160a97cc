from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from anyio import CapacityLimiter, create_task_group
from fastapi import FastAPI
from limits.aio.storage import Storage
from sqlalchemy import event

from dibsbook.account.qr_image import MAX_UPLOAD_BYTES
from dibsbook.api import create_api
from dibsbook.auth.hashing import SecretHasher
from dibsbook.auth.ip_limits import IpLimiter
from dibsbook.auth.tokens import TokenCodec
from dibsbook.config import ApiSettings
from dibsbook.database import Database
from dibsbook.dependencies import Resources
from dibsbook.error_handlers import add_error_handlers
from dibsbook.mail import Mailer
from dibsbook.middleware.body_limit import BodyLimitMiddleware
from dibsbook.middleware.request_log import RequestLogMiddleware, count_statement
from dibsbook.sync.change_feed import ChangeFeed
from dibsbook.sync.push_batcher import PushBatcher
from dibsbook.sync.schemas import MAX_PUSH_BYTES


def create_app(
    settings: ApiSettings,
    *,
    mailer: Mailer,
    change_feed: ChangeFeed,
    ip_limit_storage: Storage,
    queue_erasure: Callable[[str], None],
) -> FastAPI:
    database = Database(settings)
    event.listen(database.engine, "before_cursor_execute", count_statement)

    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with create_task_group() as task_group:
            task_group.start_soon(change_feed.relay_changes)
            yield
            task_group.cancel_scope.cancel()
        database.engine.dispose()

    app = create_api(manage_lifespan)
    app.state.resources = Resources(
        settings=settings,
        database=database,
        push_batcher=PushBatcher(database),
        token_codec=TokenCodec(settings.jwt_secret.get_secret_value()),
        hasher=SecretHasher(settings.bcrypt_rounds),
        image_thread_limiter=CapacityLimiter(1),
        ip_limiter=IpLimiter(ip_limit_storage),
        mailer=mailer,
        change_feed=change_feed,
        queue_erasure=queue_erasure,
    )
    add_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware,
        max_bytes_by_path={"/sync": MAX_PUSH_BYTES, "/account/qr-image": MAX_UPLOAD_BYTES},
    )
    app.add_middleware(RequestLogMiddleware)
    return app
