"""Run with `--hypothesis-profile=thorough` for 30 times as many examples."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.records import (
    DEFAULTS,
    build_order,
    build_record,
    encode_image,
    generate_id,
    wrap_record,
)

texts = st.text(st.characters() | st.characters(categories=["Cs"]))
timestamps = st.datetimes().map(lambda time: f"{time.isoformat(timespec='milliseconds')}Z")
scalars = st.one_of(
    st.none(), st.booleans(), st.integers(), st.floats(), texts, timestamps, st.uuids().map(str)
)
json_values = st.recursive(
    scalars, lambda values: st.lists(values) | st.dictionaries(texts, values), max_leaves=6
)
emails = st.emails() | texts.map("{}@example.com".format) | texts.map("ana@{}.test".format)


def build_objects(*keys, **strategies):
    """JSON objects with the `strategies` given and with any value under some of `keys`."""
    return st.fixed_dictionaries(strategies, optional=dict.fromkeys(keys, json_values))


BODIES_BY_ROUTE = {
    "POST /auth/code": build_objects("language", email=emails) | build_objects("email"),
    "POST /auth/verify": st.one_of(
        build_objects("password", email=emails, code=texts),
        build_objects("code", email=emails, password=texts),
        build_objects("email", "code", "password"),
    ),
    "POST /auth/refresh": build_objects(refreshToken=texts) | build_objects("refreshToken"),
    "PUT /account/password": build_objects(code=texts, password=texts)
    | build_objects("code", "password"),
    "POST /sync": build_objects("cursor", changes=build_objects(*DEFAULTS, "deletedOrderIds"))
    | build_objects("cursor", "changes"),
}


@pytest.fixture(scope="module")
def device(api):
    device = api.sign_in()
    device.push_parents()
    device.sync_records(orders=[build_order()])
    return device


def assert_no_server_error(response):
    assert response.status_code < 500, response.text
    if response.is_error:
        assert {"code", "message"} <= response.json().keys()


@pytest.mark.parametrize("route", BODIES_BY_ROUTE)
@given(data=st.data())
def test_no_json_body_causes_a_server_error(device, route, data):
    body = data.draw(BODIES_BY_ROUTE[route] | json_values)
    assert_no_server_error(device.api.send_json(*route.split(), body, device.headers))


@given(
    route=st.sampled_from([*BODIES_BY_ROUTE, "PUT /account/qr-image"]),
    content=st.binary(),
    content_type=st.sampled_from(
        ["application/json", "multipart/form-data; boundary=a", "text/plain"]
    ),
)
def test_no_raw_body_causes_a_server_error(device, route, content, content_type):
    headers = {**device.headers, "Content-Type": content_type}
    assert_no_server_error(device.api.request(*route.split(), content=content, headers=headers))


@pytest.mark.parametrize("key", DEFAULTS)
@given(data=st.data(), value=scalars | json_values)
def test_record_with_any_field_value_is_stored_or_named_as_invalid(device, key, data, value):
    field = data.draw(st.sampled_from(list(DEFAULTS[key])))
    record = build_record(key, id=generate_id()) | {field: value}
    response = device.post_sync(**wrap_record(key, record))
    assert response.status_code == 200 or response.json()["code"] == "invalid_records"


@given(text=st.text(min_size=1, max_size=120))
def test_any_well_formed_text_survives_a_round_trip(device, text):
    order = build_order(id=generate_id(), itemDescription=text)
    device.sync_records(orders=[order])
    # A push without newer timestamps returns the stored record.
    assert order in device.sync_records(orders=[build_order(id=order["id"])])["records"]["orders"]


@given(token=st.from_regex(rb"[!-~\x80-\xff]+", fullmatch=True))
def test_any_other_bearer_token_is_401(api, token):
    assert (
        api.post("/sync", json={}, headers={"Authorization": b"Bearer " + token}).status_code == 401
    )


@given(
    image_format=st.sampled_from(["PNG", "JPEG", "WEBP"]),
    patch=st.binary(min_size=1, max_size=8),
    data=st.data(),
)
def test_no_corrupted_image_causes_a_server_error(device, image_format, patch, data):
    content = bytearray(encode_image(image_format))
    offset = data.draw(st.integers(0, len(content)))
    content[offset : offset + len(patch)] = patch
    assert_no_server_error(device.upload_qr_image(bytes(content)))
