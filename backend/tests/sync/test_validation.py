from operator import itemgetter

import pytest

from tests.support.client import get_error
from tests.support.records import (
    build_event,
    build_order,
    build_record,
    build_session,
    build_settings,
    build_timestamp,
    generate_id,
    load_cases,
)

LIMITS = load_cases("limits")


def get_violations(response):
    if response.status_code == 200:
        return []
    assert get_error(response) == (422, "invalid_records")
    return [(record["field"], record["reason"]) for record in response.json()["records"]]


def push_value(device, record_type, field, value, **fields):
    """Push a new record with `value` in `field`, and return its violations."""
    if record_type == "settings":
        settings = build_settings(**{field: value}, fieldUpdatedAt={field: build_timestamp(1)})
        return get_violations(device.post_sync(settings=settings))
    key = f"{record_type}s"
    record = build_record(key, id=generate_id(), **fields) | {field: value}
    return get_violations(device.post_sync(**{"orders": [build_order()], key: [record]}))


@pytest.mark.parametrize("limit", LIMITS["textLengths"], ids=itemgetter("field"))
def test_text_length_counts_code_points(device, limit):
    def push_length(length):
        return push_value(device, limit["type"], limit["field"], "🌸" * length)

    assert push_length(limit["max"]) == push_length(limit["min"]) == []
    assert push_length(limit["max"] + 1) == [(limit["field"], "too_long")]
    if limit["min"] > 0:
        assert push_length(0) == [(limit["field"], "required")]


@pytest.mark.parametrize("limit", LIMITS["integerRanges"], ids=itemgetter("field"))
def test_integer_range(device, limit):
    def push_integer(value):
        return push_value(device, limit["type"], limit["field"], value)

    expected = [(limit["field"], "out_of_range")]
    assert push_integer(limit["max"]) == push_integer(limit["min"]) == []
    assert push_integer(limit["max"] + 1) == push_integer(limit["min"] - 1) == expected


@pytest.mark.parametrize("limit", LIMITS["priceRanges"], ids=itemgetter("currency"))
def test_price_range_follows_the_currency_of_the_session(device, limit):
    session = build_session(id=generate_id(), currency=limit["currency"])
    device.sync_records(sessions=[session])

    def push_price(value):
        return push_value(device, "order", "priceMinor", value, sessionId=session["id"])

    expected = [("priceMinor", "out_of_range")]
    assert push_price(limit["max"]) == push_price(limit["min"]) == []
    assert push_price(limit["max"] + 1) == push_price(limit["min"] - 1) == expected


@pytest.mark.parametrize(
    ("record_type", "field", "value"),
    [
        ("order", "id", "not-a-uuid"),
        ("order", "id", "\ud83c"),
        ("order", "itemDescription", "Red \ud83c"),
        ("order", "priceMinor", "1500"),
        ("order", "priceMinor", 15.5),
        ("order", "priceMinor", True),
        ("order", "status", "sold"),
        ("order", "reservedAt", "2027-02-30T20:00:00.000Z"),
        ("order", "reservedAt", "2027-01-08T20:00:00.000"),
        ("order", "reservedAt", "2027-01-08T20:00:00.000-04:00"),
        ("order", "fieldUpdatedAt", {"status": "yesterday"}),
        ("customer", "phone", "202 555 0101"),
        ("session", "currency", "XXX"),
        ("event", "type", "refunded"),
        ("settings", "phoneRegion", "Bolivia"),
        ("settings", "notificationsOn", "no"),
    ],
    ids=ascii,
)
def test_malformed_value_is_refused(device, record_type, field, value):
    assert push_value(device, record_type, field, value) == [(field, "invalid_value")]


def test_missing_field_is_required(device):
    order = build_order()
    del order["priceMinor"]
    assert get_violations(device.post_sync(orders=[order])) == [("priceMinor", "required")]


def test_refusal_names_every_invalid_record(device):
    order, event = build_order(priceMinor=0), build_event(minutes=0)
    response = device.post_sync(
        settings=build_settings(currency="dollars"),
        orders=[order, None],
        events=[event],
        deletedOrderIds=["A12"],
    )
    assert response.json()["records"] == [
        {"type": "settings", "id": None, "field": "currency", "reason": "invalid_value"},
        {"type": "order", "id": order["id"], "field": "priceMinor", "reason": "out_of_range"},
        {"type": "order", "id": None, "field": None, "reason": "invalid_value"},
        {"type": "event", "id": event["id"], "field": "minutes", "reason": "out_of_range"},
        {"type": "order", "id": "A12", "field": "id", "reason": "invalid_value"},
    ]


def test_refused_push_stores_none_of_its_records(device, cursor):
    device.post_sync(orders=[build_order(), build_order(id=generate_id(), priceMinor=0)])
    assert device.sync_records(cursor)["cursor"] == cursor


@pytest.mark.parametrize(("id_count", "expected_status"), [(999, 200), (1000, 413)])
def test_push_is_limited_to_1000_records(device, id_count, expected_status):
    deleted_ids = [generate_id() for _ in range(id_count)]
    response = device.post_sync(orders=[build_order()], deletedOrderIds=deleted_ids)
    assert response.status_code == expected_status
