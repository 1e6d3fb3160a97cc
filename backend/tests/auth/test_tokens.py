import secrets
import time
from dataclasses import replace

import jwt
import pytest

from tests.support.client import decode_payload, get_error, sign_payload
from tests.support.records import build_session, encode_image

INVALID_TOKEN = (401, "invalid_token")

each_bearer_route = pytest.mark.parametrize(
    ("method", "path", "options"),
    [
        ("POST", "/sync", {"json": {}}),
        ("POST", "/sync", {"json": {"changes": {"sessions": [build_session()]}}}),
        ("POST", "/auth/sign-out", {}),
        ("PUT", "/account/password", {"json": {"code": "000000", "password": "long enough"}}),
        ("PUT", "/account/qr-image", {"files": {"file": encode_image()}}),
        ("GET", "/account/qr-image", {}),
        ("DELETE", "/account/qr-image", {}),
        ("DELETE", "/account", {}),
    ],
)


def get_next_refresh_token(api, refresh_token):
    return api.refresh_tokens(refresh_token).raise_for_status().json()["refreshToken"]


@each_bearer_route
def test_missing_token_is_refused(api, method, path, options):
    assert get_error(api.request(method, path, **options)) == INVALID_TOKEN


@each_bearer_route
def test_sign_out_revokes_the_access_token_at_once(device, method, path, options):
    assert device.send_request("POST", "/auth/sign-out").status_code == 204
    assert get_error(device.send_request(method, path, **options)) == INVALID_TOKEN


def test_sign_out_revokes_the_refresh_token(api, device):
    device.send_request("POST", "/auth/sign-out")
    assert get_error(api.refresh_tokens(device.refresh_token)) == INVALID_TOKEN


def test_sign_out_affects_only_its_own_device(device, second_device):
    device.send_request("POST", "/auth/sign-out")
    assert (device.post_sync().status_code, second_device.post_sync().status_code) == (401, 200)


@pytest.mark.parametrize(
    ("token_name", "expected_seconds"), [("access_token", 15 * 60), ("refresh_token", 90 * 86400)]
)
def test_token_lifetime(device, token_name, expected_seconds):
    expiry_time = decode_payload(getattr(device, token_name))["exp"]
    assert expiry_time - time.time() == pytest.approx(expected_seconds, abs=30)


def test_expired_access_token_is_refused(device, change_expiry):
    expired_device = replace(device, access_token=change_expiry(device.access_token, -1))
    assert get_error(expired_device.post_sync()) == INVALID_TOKEN


def test_expired_refresh_token_is_refused(api, device, change_expiry):
    assert get_error(api.refresh_tokens(change_expiry(device.refresh_token, -1))) == INVALID_TOKEN


def test_token_signed_with_another_secret_is_refused(device):
    token = sign_payload(decode_payload(device.access_token), secrets.token_hex(32))
    assert get_error(replace(device, access_token=token).post_sync()) == INVALID_TOKEN


def test_unsigned_token_is_refused(device):
    token = jwt.encode(decode_payload(device.access_token), None, "none")
    assert get_error(replace(device, access_token=token).post_sync()) == INVALID_TOKEN


def test_refresh_token_is_not_an_access_token(device):
    assert (
        get_error(replace(device, access_token=device.refresh_token).post_sync()) == INVALID_TOKEN
    )


def test_access_token_is_not_a_refresh_token(api, device):
    assert get_error(api.refresh_tokens(device.access_token)) == INVALID_TOKEN


def test_refresh_returns_a_working_access_token(api, device):
    access_token = api.refresh_tokens(device.refresh_token).json()["accessToken"]
    assert replace(device, access_token=access_token).post_sync().status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(api, device):
    api.refresh_tokens(device.refresh_token)
    assert api.refresh_tokens(device.refresh_token).status_code == 200


def test_token_from_a_late_response_is_accepted(api, device):
    late_token = get_next_refresh_token(api, device.refresh_token)
    retried_token = get_next_refresh_token(api, device.refresh_token)
    api.refresh_tokens(retried_token)
    assert api.refresh_tokens(late_token).status_code == 200


def test_refresh_token_is_void_once_its_successor_is_used(api, device):
    api.refresh_tokens(get_next_refresh_token(api, device.refresh_token))
    assert get_error(api.refresh_tokens(device.refresh_token)) == INVALID_TOKEN
