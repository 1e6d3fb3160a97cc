from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from dibsbook.account.models import Seller
from dibsbook.account.tasks import erase_seller
from dibsbook.sync.reads import load_page
from tests.support.client import get_error
from tests.support.database import find_tables_containing
from tests.support.processes import map_in_parallel
from tests.support.records import build_order, build_timestamp, generate_orders


def test_parallel_pushes_on_two_workers_lose_no_update(start_api, device):
    devices = [device, device.use_api(start_api())]
    edited_at = build_timestamp(1)
    edits_by_group = {
        "status": {"status": "paid", "paidAt": edited_at},
        "timer": {"extensionsCount": 1},
        "itemDescription": {"itemDescription": "Wool coat"},
        "itemCode": {"itemCode": "A12"},
        "priceMinor": {"priceMinor": 2000},
        "messageSentAt": {"messageSentAt": edited_at},
    }
    orders = generate_orders(15)

    def push_edits(indexed_group):
        index, group = indexed_group
        for order in orders:
            edited_order = build_order(
                id=order["id"], **edits_by_group[group], fieldUpdatedAt={group: edited_at}
            )
            devices[index % 2].sync_records(orders=[edited_order])

    map_in_parallel(push_edits, list(enumerate(edits_by_group)))

    expected = {field: value for edit in edits_by_group.values() for field, value in edit.items()}
    stored_orders = device.pull_all_records()["orders"]
    assert [{field: order[field] for field in expected} for order in stored_orders] == [
        expected
    ] * 15


def test_locked_seller_does_not_delay_another_seller(api, engine, device):
    other_device = api.sign_in()
    with ThreadPoolExecutor() as executor:
        with engine.begin() as connection:
            connection.execute(select(Seller).filter_by(id=device.seller_id).with_for_update())
            blocked_push = executor.submit(device.post_sync, orders=[build_order()])
            other_device.push_parents()
            other_device.sync_records(orders=[build_order()])
            assert not blocked_push.done()
        assert blocked_push.result().status_code == 200


def test_pushes_during_a_deletion_leave_no_rows(engine, device, second_device):
    def push_until_refused():
        while (response := second_device.post_sync(orders=generate_orders(1))).status_code == 200:
            pass
        return response.status_code

    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(push_until_refused) for _ in range(4)]
        device.send_request("DELETE", "/account")
        erase_seller(engine, device.seller_id)

    assert {writer.result() for writer in writers} == {401}
    assert find_tables_containing(engine, device.seller_id) == {"deleted_sellers"}


def test_erasure_during_a_pull_is_an_invalid_token(engine, device, second_device, monkeypatch):
    def load_page_after_erasure(*arguments):
        device.send_request("DELETE", "/account")
        erase_seller(engine, device.seller_id)
        return load_page(*arguments)

    monkeypatch.setattr("dibsbook.sync.service.load_page", load_page_after_erasure)
    assert get_error(second_device.post_sync()) == (401, "invalid_token")
