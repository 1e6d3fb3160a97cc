import logging
import re

import pytest

from dibsbook.sync.schemas import SyncResponse
from tests.support.processes import wait_until
from tests.support.records import (
    build_customer,
    build_event,
    build_order,
    build_settings,
    build_timestamp,
    generate_id,
    generate_orders_with_events,
)


def test_new_seller_has_the_default_settings(api):
    expected = build_settings(qrImageHash=None, hasPassword=False)
    assert api.sign_in().pull_all_records()["settings"] == expected


def test_response_matches_the_documented_schema_exactly(device):
    device.sync_records(**generate_orders_with_events(1), deletedOrderIds=[generate_id()])
    response = device.post_sync(**generate_orders_with_events(1))
    assert (
        SyncResponse.model_validate_json(response.content, strict=True).model_dump()
        == response.json()
    )


def test_response_holds_the_merged_state_of_a_losing_push(device):
    stored_order = build_order(
        priceMinor=2000,
        updatedAt=build_timestamp(5),
        fieldUpdatedAt={"priceMinor": build_timestamp(5)},
    )
    cursor = device.sync_records(orders=[stored_order])["cursor"]
    assert device.sync_records(cursor, orders=[build_order()])["records"]["orders"] == [
        stored_order
    ]


@pytest.mark.parametrize("changes", [{"orders": [build_order()]}, {"events": [build_event()]}])
def test_push_for_a_deleted_order_returns_its_id(device, changes):
    deleted_ids = [build_order()["id"]]
    cursor = device.sync_records(deletedOrderIds=deleted_ids)["cursor"]
    records = device.sync_records(cursor, **changes)["records"]
    assert (records["deletedOrderIds"], records["orders"], records["events"]) == (
        deleted_ids,
        [],
        [],
    )


def test_record_that_is_pushed_and_pulled_is_returned_once(device):
    device.sync_records(orders=[build_order()])
    assert device.sync_records(orders=[build_order()])["records"]["orders"] == [build_order()]


def test_replayed_push_does_not_advance_the_cursor(device, cursor):
    changes = {
        **generate_orders_with_events(3),
        "settings": build_settings(currency="BOB", fieldUpdatedAt={"currency": build_timestamp(1)}),
        "deletedOrderIds": [generate_id()],
    }
    first_cursor = device.sync_records(cursor, **changes)["cursor"]
    assert device.sync_records(cursor, **changes)["cursor"] == first_cursor != cursor


def test_unknown_keys_are_ignored(device):
    order = build_order(sellerId=generate_id(), fieldUpdatedAt={"color": build_timestamp(9)})
    device.sync_records(orders=[order], coupons=[{}])
    assert device.pull_all_records()["orders"] == [build_order()]


def test_customer_without_merged_into_id_is_accepted(device):
    customer = build_customer()
    del customer["mergedIntoId"]
    assert device.sync_records(customers=[customer])["records"]["customers"] == [build_customer()]


def test_read_only_settings_cannot_be_pushed(device):
    timestamps = dict.fromkeys(["currency", "hasPassword", "qrImageHash"], build_timestamp(1))
    device.sync_records(
        settings=build_settings(hasPassword=True, qrImageHash="0" * 64, fieldUpdatedAt=timestamps)
    )
    settings = device.pull_all_records()["settings"]
    assert (settings["hasPassword"], settings["qrImageHash"]) == (False, None)


@pytest.mark.parametrize(
    "text", ["Ro$& {total} 100%s", 'it\'s "new" \\', " ñ🌸\0\n ", "null", '{"a": 1}']
)
def test_text_is_stored_exactly(device, text):
    device.sync_records(orders=[build_order(itemDescription=text)])
    assert device.pull_all_records()["orders"][0]["itemDescription"] == text


@pytest.mark.parametrize(
    "timestamp",
    ["1000-01-01T00:00:00.000Z", "2027-01-08T20:00:00.010Z", "9999-12-31T23:59:59.999Z"],
)
def test_timestamp_is_stored_exactly(device, timestamp):
    device.sync_records(orders=[build_order(deadlineAt=timestamp)])
    assert device.pull_all_records()["orders"][0]["deadlineAt"] == timestamp


def test_logged_statement_count_does_not_grow_with_the_push(device, start_api, cursor, caplog):
    device = device.use_api(start_api())
    caplog.set_level(logging.INFO, "dibsbook.requests")
    for order_count in (1, 500):
        cursor = device.sync_records(cursor, **generate_orders_with_events(order_count))["cursor"]
    wait_until(lambda: caplog.text.count("POST /sync") == 2)
    assert re.findall(r"statements=(\d+)", caplog.text) == ["5", "5"]
