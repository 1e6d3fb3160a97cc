from datetime import timedelta

import pytest
from sqlalchemy import select, update

from dibsbook.auth.models import SignInCode
from dibsbook.clock import get_utc_now
from tests.support.client import decode_payload, get_error
from tests.support.database import find_tables_containing
from tests.support.processes import map_in_parallel

INVALID_CREDENTIALS = (401, "invalid_credentials")


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_requesting_a_code_creates_no_seller(api, engine, email):
    assert api.request_code(email).status_code == 204
    assert "sellers" not in find_tables_containing(engine, email)


def test_later_sign_ins_reach_the_same_seller(device, second_device):
    assert second_device.seller_id == device.seller_id


def test_address_is_trimmed_and_lower_cased(api, device, email):
    response = api.verify_credentials(f" {email.upper()}\n", code=api.receive_code(email))
    assert decode_payload(response.json()["accessToken"])["sub"] == device.seller_id


def test_addresses_that_differ_by_an_accent_are_different_sellers(api, email):
    assert api.sign_in(f"josé.{email}").seller_id != api.sign_in(f"jose.{email}").seller_id


@pytest.mark.parametrize("address", ["", "ana", "ana@", "a@example.com\r\nBcc: b@example.com"])
def test_malformed_address_is_refused(api, address):
    assert get_error(api.request_code(address)) == (422, "invalid_request")


def test_code_pasted_with_spaces_is_accepted(api, email):
    code = api.receive_code(email)
    assert api.verify_credentials(email, code=f" {code[:3]} {code[3:]}\n").status_code == 200


def test_code_of_another_address_is_refused(api, email):
    code = api.receive_code(f"other.{email}")
    assert get_error(api.verify_credentials(email, code=code)) == INVALID_CREDENTIALS


def test_code_is_stored_as_a_bcrypt_hash(api, engine, email):
    api.receive_code(email)
    with engine.begin() as connection:
        code_hash = connection.scalar(select(SignInCode.code_hash).filter_by(email=email))
    assert code_hash.startswith("$bcrypt-sha256$")


def test_code_expires_after_ten_minutes(api, engine, email):
    earliest_expiry = get_utc_now() + timedelta(minutes=10, milliseconds=-1)
    api.receive_code(email)
    with engine.begin() as connection:
        expires_at = connection.scalar(select(SignInCode.expires_at).filter_by(email=email))
    assert earliest_expiry <= expires_at <= get_utc_now() + timedelta(minutes=10)


def test_expired_code_is_refused(api, engine, email):
    code = api.receive_code(email)
    with engine.begin() as connection:
        expires_at = get_utc_now() - timedelta(seconds=1)
        connection.execute(update(SignInCode).filter_by(email=email).values(expires_at=expires_at))
    assert get_error(api.verify_credentials(email, code=code)) == INVALID_CREDENTIALS


def test_code_is_single_use_under_parallel_requests(api, email):
    code = api.receive_code(email)
    responses = map_in_parallel(lambda _: api.verify_credentials(email, code=code), range(5))
    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


def test_new_code_replaces_the_previous_one(api, email):
    previous_code, new_code = api.receive_code(email), api.receive_code(email)
    assert get_error(api.verify_credentials(email, code=previous_code)) == INVALID_CREDENTIALS
    assert api.verify_credentials(email, code=new_code).status_code == 200


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_is_void_after_five_parallel_wrong_attempts(
    api, email, wrong_attempt_count, expected_status
):
    code = api.receive_code(email)
    responses = map_in_parallel(
        lambda _: api.verify_credentials(email, code=get_wrong_code(code)),
        range(wrong_attempt_count),
    )
    assert set(map(get_error, responses)) == {INVALID_CREDENTIALS}
    assert api.verify_credentials(email, code=code).status_code == expected_status
