import asyncio

import pytest
from sqlalchemy import event

from dibsbook.auth.tokens import TokenCodec
from dibsbook.config import DatabaseSettings
from dibsbook.database import Database
from dibsbook.errors import InvalidTokenError
from dibsbook.sync.push import Push, PushResult
from dibsbook.sync.push_batcher import PushBatcher
from dibsbook.sync.schemas import SyncChanges
from dibsbook.sync.validation import InvalidRecordsError
from tests.support.records import build_order, generate_id, generate_orders


@pytest.fixture
def database(database_url):
    database = Database(DatabaseSettings(database_url=database_url))
    yield database
    database.engine.dispose()


@pytest.fixture
def devices(api):
    devices = [api.sign_in() for _ in range(3)]
    for device in devices:
        device.push_parents()
    return devices


@pytest.fixture
def submit_together(database, settings):
    """Submit one order per device in the same event loop iteration, and return the outcomes."""
    token_codec = TokenCodec(settings["jwt_secret"])

    def build_push(device, order):
        claims = token_codec.decode_token(device.access_token, "access")
        return Push(claims, cursor_sequence=0, changes=SyncChanges(orders=[order]))

    async def submit_pushes(pushes):
        batcher = PushBatcher(database)
        return await asyncio.gather(*map(batcher.submit_push, pushes), return_exceptions=True)

    return lambda devices, orders: asyncio.run(submit_pushes(map(build_push, devices, orders)))


def pull_orders(devices):
    return [device.pull_all_records()["orders"] for device in devices]


@pytest.mark.parametrize(("batch_size", "expected_commit_count"), [(3, 1), (2, 2)])
def test_each_batch_is_one_commit(
    database, devices, submit_together, monkeypatch, batch_size, expected_commit_count
):
    monkeypatch.setattr("dibsbook.sync.push_batcher.MAX_PUSHES_PER_BATCH", batch_size)
    commits = []
    event.listen(database.engine, "commit", lambda connection: commits.append(connection))
    submit_together(devices, generate_orders(3))
    assert len(commits) == expected_commit_count


def test_sellers_in_one_batch_keep_their_own_records(devices, submit_together):
    orders_with_one_id = [build_order(priceMinor=price) for price in (100, 200, 300)]
    devices[0].sync_records(orders=orders_with_one_id[:1])
    submit_together(devices, orders_with_one_id)
    assert pull_orders(devices) == [[order] for order in orders_with_one_id]


def test_refused_pushes_do_not_affect_the_rest_of_their_batch(devices, submit_together):
    devices[0].send_request("POST", "/auth/sign-out")
    orders = [build_order(), build_order(sessionId=generate_id()), build_order()]
    outcomes = submit_together(devices, orders)
    assert list(map(type, outcomes)) == [InvalidTokenError, InvalidRecordsError, PushResult]
    assert pull_orders(devices[1:]) == [[], [build_order()]]


def test_simultaneous_pushes_of_one_seller_are_all_stored(device, submit_together):
    submit_together([device] * 3, generate_orders(3))
    assert len(device.pull_all_records()["orders"]) == 3
