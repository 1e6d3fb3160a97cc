import asyncio
from typing import NamedTuple

from dibsbook.database import Database
from dibsbook.errors import DibsbookError
from dibsbook.sync.push import Push, PushOutcome, PushResult, apply_batch, apply_push

# A larger push gets its own transaction, so that it delays no other seller.
MAX_RECORDS_PER_BATCHED_PUSH = 20
MAX_PUSHES_PER_BATCH = 50


class Batch(NamedTuple):
    pushes: dict[str, Push]
    commit_task: asyncio.Task[dict[str, PushOutcome]]


class PushBatcher:
    """Group commit: small pushes that arrive during one transaction share the next one.

    Most of a small push's cost is per statement, and a batch needs no more statements than one
    push. There is no timer, so an idle worker starts a push at once. Each response still waits
    for the commit.
    """

    def __init__(self, database: Database) -> None:
        self._database = database
        self._commit_lock = asyncio.Lock()
        self._open_batch: Batch | None = None

    async def submit_push(self, push: Push) -> PushResult:
        outcome = None
        if push.changes.record_count <= MAX_RECORDS_PER_BATCHED_PUSH:
            outcome = await self._join_batch(push)
        if outcome is None:
            outcome = await self._database.run_with_connection(apply_push, push)
        if isinstance(outcome, DibsbookError):
            raise outcome
        return outcome

    async def _join_batch(self, push: Push) -> PushOutcome | None:
        """Return None if the batch did not apply `push`."""
        if self._open_batch is None or len(self._open_batch.pushes) == MAX_PUSHES_PER_BATCH:
            pushes: dict[str, Push] = {}
            self._open_batch = Batch(pushes, asyncio.create_task(self._commit_batch(pushes)))

        batch, seller_id = self._open_batch, push.claims.seller_id
        if seller_id in batch.pushes:
            return None
        batch.pushes[seller_id] = push
        outcomes = await asyncio.shield(batch.commit_task)
        return outcomes.get(seller_id)

    async def _commit_batch(self, pushes: dict[str, Push]) -> dict[str, PushOutcome]:
        async with self._commit_lock:
            if self._open_batch and self._open_batch.pushes is pushes:
                self._open_batch = None
            return await self._database.run_with_connection(apply_batch, pushes)
