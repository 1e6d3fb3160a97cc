from concurrent.futures import ThreadPoolExecutor

import pytest

from dibsbook.sync.reads import load_page
from tests.support.client import get_error
from tests.support.records import (
    build_order,
    build_timestamp,
    generate_orders,
    generate_orders_with_events,
)

CURSOR_INVALID = (409, "cursor_invalid")


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("dibsbook.sync.service.PAGE_SIZE", 7)


def count_records(page):
    return sum(len(value) for value in page["records"].values() if isinstance(value, list))


def change_price(order, minutes):
    timestamps = {"priceMinor": build_timestamp(minutes)}
    return build_order(id=order["id"], priceMinor=minutes, fieldUpdatedAt=timestamps)


def test_current_cursor_returns_nothing(device, cursor):
    page = device.sync_records(cursor)
    assert (page["cursor"], page["hasMore"]) == (cursor, False)
    assert not any(page["records"].values())


def test_pull_returns_only_later_changes(device, second_device, cursor):
    second_device.sync_records(orders=[build_order()])
    records = device.pull_all_records(cursor)
    assert {key: value for key, value in records.items() if value} == {"orders": [build_order()]}


def test_records_arrive_in_the_order_of_their_last_change(device):
    first, *others = generate_orders(10)
    device.sync_records(orders=[first, *others])
    device.sync_records(orders=[change_price(first, 1)])
    pulled_ids = [order["id"] for order in device.pull_all_records()["orders"]]
    assert pulled_ids == [order["id"] for order in [*others, first]]


def test_page_holds_at_most_2000_records(device, cursor):
    for order_count in (500, 500, 1):
        device.sync_records(**generate_orders_with_events(order_count))
    first_page = device.sync_records(cursor)
    second_page = device.sync_records(first_page["cursor"])
    assert (count_records(first_page), first_page["hasMore"]) == (2000, True)
    assert (count_records(second_page), second_page["hasMore"]) == (2, False)


@pytest.mark.usefixtures("small_pages")
def test_push_during_paging_skips_no_record(device, second_device, cursor):
    second_device.sync_records(orders=generate_orders(20))
    first_page = device.sync_records(cursor, orders=[build_order()])
    orders = (
        first_page["records"]["orders"] + device.pull_all_records(first_page["cursor"])["orders"]
    )
    assert len({order["id"] for order in orders}) == 21


@pytest.mark.usefixtures("small_pages")
def test_paging_during_parallel_writes_misses_no_change(device, second_device):
    def write_orders():
        for minutes in range(1, 16):
            orders = generate_orders(4)
            second_device.sync_records(orders=orders)
            second_device.sync_records(
                orders=[change_price(orders[0], minutes)], deletedOrderIds=[orders[1]["id"]]
            )

    local_orders, cursor, is_complete = {}, None, False
    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(write_orders) for _ in range(3)]
        while not is_complete:
            are_writers_done = all(writer.done() for writer in writers)
            page = device.sync_records(cursor)
            local_orders |= {order["id"]: order for order in page["records"]["orders"]}
            for order_id in page["records"]["deletedOrderIds"]:
                local_orders.pop(order_id, None)
            cursor, is_complete = page["cursor"], are_writers_done and not page["hasMore"]

    assert len(local_orders) == 3 * 15 * 3
    assert local_orders == {order["id"]: order for order in device.pull_all_records()["orders"]}


@pytest.mark.parametrize(
    "invalid_cursor", ["", "garbage", "1.-1", "1.999", pytest.param("1." + "9" * 5000, id="huge")]
)
def test_unknown_cursor_is_invalid(device, invalid_cursor):
    assert get_error(device.post_sync(invalid_cursor)) == CURSOR_INVALID


def test_cursor_of_another_epoch_is_invalid(start_api, device, cursor):
    assert get_error(device.use_api(start_api(sync_epoch=2)).post_sync(cursor)) == CURSOR_INVALID


def test_push_with_a_cursor_ahead_of_the_seller_stores_nothing(device):
    assert get_error(device.post_sync("1.999", orders=[build_order()])) == CURSOR_INVALID
    assert device.pull_all_records()["orders"] == []


def test_page_reads_no_rows_outside_its_sequences(engine, device, cursor):
    for _ in range(4):
        cursor = device.sync_records(cursor, orders=generate_orders(1000))["cursor"]

    def count_read_rows(connection):
        status = connection.exec_driver_sql("SHOW SESSION STATUS LIKE 'Handler_read_next'").one()
        return int(status.Value)

    with engine.begin() as connection:
        previous_count = count_read_rows(connection)
        load_page(connection, device.seller_id, range(1000, 3000), settings_sequence=1)
        assert count_read_rows(connection) - previous_count == 2000
