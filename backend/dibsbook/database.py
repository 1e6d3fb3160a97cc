from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

import orjson
from anyio import CapacityLimiter, to_thread
from sqlalchemy import Connection, Engine, create_engine
from sqlalchemy.orm import Session

from dibsbook.config import DatabaseSettings

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        str(settings.database_url),
        # Under REPEATABLE READ, a read before the seller's row lock would fix a stale snapshot.
        isolation_level="READ COMMITTED",
        pool_size=settings.database_pool_size,
        pool_recycle=240,
        # Every use ends its own transaction, so the pool's extra ROLLBACK is a wasted round trip.
        pool_reset_on_return=None,
        hide_parameters=True,
        json_serializer=lambda value: orjson.dumps(value).decode(),
        connect_args={"charset": "utf8mb4", "connect_timeout": 5, "read_timeout": 60},
    )


class Database:
    """Runs a function as one transaction, in one hop to a worker thread."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_database_engine(settings)
        self._thread_limiter = CapacityLimiter(settings.database_pool_size)

    async def run_with_connection(
        self, function: Callable[[Connection, *Arguments], Result], *arguments: *Arguments
    ) -> Result:
        def run_transaction() -> Result:
            with self.engine.begin() as connection:
                return function(connection, *arguments)

        return await to_thread.run_sync(run_transaction, limiter=self._thread_limiter)

    async def run_with_session(
        self, function: Callable[[Session, *Arguments], Result], *arguments: *Arguments
    ) -> Result:
        def run_transaction() -> Result:
            with Session(self.engine, expire_on_commit=False) as session, session.begin():
                return function(session, *arguments)

        return await to_thread.run_sync(run_transaction, limiter=self._thread_limiter)
