import logging

import pytest
from websockets.exceptions import InvalidStatus

from tests.support.client import PASSWORD, get_error
from tests.support.processes import wait_until

MAX_SYNC_BYTES = 2 * 1024 * 1024
REMOTE_CLIENT = {"X-Forwarded-For": "192.0.2.10"}


def post_content(device, content, path="/sync"):
    headers = {**device.headers, "Content-Type": "application/json"}
    return device.api.post(path, content=content, headers=headers)


def test_unknown_route_has_the_error_shape(api):
    assert get_error(api.get("/orders")) == (404, "not_found")


def test_unknown_method_has_the_error_shape(api):
    assert get_error(api.get("/sync")) == (405, "method_not_allowed")


def test_unexpected_error_reveals_no_detail(start_api, email, monkeypatch):
    def raise_error():
        raise RuntimeError("internal detail")

    monkeypatch.setattr("dibsbook.auth.codes.generate_code", raise_error)
    response = start_api().request_code(email)
    assert get_error(response) == (500, "internal_error")
    assert "internal detail" not in response.text


def test_validation_error_names_the_field_and_not_its_value(api):
    message = api.request_code("private value").json()["message"]
    assert "email" in message
    assert "private" not in message


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"cursor": ', id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b'{"cursor": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"changes": {"orders": {}}}', id="object for a list"),
        pytest.param(b'{"cursor": ' + b"9" * 100_000 + b"}", id="huge integer"),
        pytest.param(b'{"a":' * 200_000 + b"1" + b"}" * 200_000, id="deeply nested"),
    ],
)
def test_malformed_body_is_refused(device, content):
    assert get_error(post_content(device, content)) == (422, "invalid_request")


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_SYNC_BYTES, 200), (MAX_SYNC_BYTES + 1, 413)]
)
def test_sync_body_is_limited_to_two_megabytes(device, is_chunked, byte_count, expected_status):
    body = b"{}".ljust(byte_count)
    response = post_content(device, iter([body]) if is_chunked else body)
    assert response.status_code == expected_status


def test_auth_body_has_a_smaller_limit(device):
    response = post_content(device, b"{}".ljust(20_000), "/auth/code")
    assert get_error(response) == (413, "request_too_large")


def test_plain_http_from_a_remote_client_is_refused(api):
    assert get_error(api.get("/health", headers=REMOTE_CLIENT)) == (400, "https_required")


def test_plain_websocket_from_a_remote_client_is_refused(api):
    with pytest.raises(InvalidStatus, match="400"), api.connect_websocket(REMOTE_CLIENT):
        pass


def test_https_through_a_trusted_proxy_is_accepted(api):
    headers = {**REMOTE_CLIENT, "X-Forwarded-Proto": "https"}
    assert api.get("/health", headers=headers).status_code == 200


def test_request_log_holds_no_address_code_or_token(api, mailbox, email, caplog):
    caplog.set_level(logging.INFO, "dibsbook")
    device = api.sign_in(email)
    device.set_password()
    api.refresh_tokens(device.refresh_token)
    api.get(f"/{email}")
    api.get("/health", params={"token": device.access_token})

    wait_until(lambda: "GET /health status=200" in caplog.text)
    assert "PUT /account/password status=204" in caplog.text
    secrets = [
        email,
        mailbox.get_last_code(email),
        PASSWORD,
        device.access_token,
        device.refresh_token,
    ]
    assert [secret for secret in secrets if secret in caplog.text] == []
