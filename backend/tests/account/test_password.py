from unicodedata import normalize

import pytest

from tests.support.client import PASSWORD, get_error

INVALID_CREDENTIALS = (401, "invalid_credentials")


def test_password_signs_in(api, device, email):
    assert device.set_password().status_code == 204
    assert api.verify_credentials(email, password=PASSWORD).status_code == 200


def test_new_password_replaces_the_previous_one(api, device, email):
    device.set_password()
    device.set_password("another password")
    assert get_error(api.verify_credentials(email, password=PASSWORD)) == INVALID_CREDENTIALS


def test_refusal_does_not_reveal_whether_an_account_exists(api, device, email):
    without_password = api.verify_credentials(email, password="wrong password")
    device.set_password()
    wrong_password = api.verify_credentials(email, password="wrong password")
    without_account = api.verify_credentials(f"other.{email}", password="wrong password")
    assert get_error(wrong_password) == INVALID_CREDENTIALS
    assert without_password.json() == wrong_password.json() == without_account.json()


def test_longest_password_is_not_truncated(api, device, email):
    prefix = "🌸" * 127
    device.set_password(f"{prefix}a")
    assert api.verify_credentials(email, password=f"{prefix}a").status_code == 200
    assert get_error(api.verify_credentials(email, password=f"{prefix}b")) == INVALID_CREDENTIALS


def test_password_matches_in_either_unicode_composition(api, device, email):
    device.set_password(normalize("NFC", "contraseña"))
    assert api.verify_credentials(email, password=normalize("NFD", "contraseña")).status_code == 200


@pytest.mark.parametrize("length", [7, 129])
def test_invalid_length_is_refused_without_consuming_the_code(api, device, email, length):
    code = api.receive_code(email)
    assert get_error(device.set_password("x" * length, code)) == (422, "invalid_request")
    assert device.set_password("x" * 8, code).status_code == 204


def test_used_code_is_refused(mailbox, device, email):
    response = device.set_password(code=mailbox.get_last_code(email))
    assert get_error(response) == (403, "invalid_code")


def test_setting_a_password_revokes_only_the_other_devices(device, second_device):
    device.set_password()
    assert (device.post_sync().status_code, second_device.post_sync().status_code) == (200, 401)


def test_next_pull_reports_has_password(device):
    cursor = device.sync_records()["cursor"]
    device.set_password()
    assert device.pull_all_records(cursor)["settings"]["hasPassword"] is True
