import sys

import pytest

from dibsbook.account.tasks import erase_deleted_sellers, erase_seller
from tests.support.client import PASSWORD, get_error
from tests.support.database import find_tables_containing
from tests.support.processes import start_process, wait_until
from tests.support.records import encode_image, generate_id, generate_orders_with_events

ACCOUNT_DELETED = (401, "account_deleted")


@pytest.fixture(autouse=True)
def populated_account(api, device, email):
    """Gives the seller a row in every table."""
    device.push_parents()
    device.sync_records(**generate_orders_with_events(5), deletedOrderIds=[generate_id()])
    device.upload_qr_image(encode_image())
    device.set_password()
    api.request_code(email)


def delete_account(device):
    assert device.send_request("DELETE", "/account").status_code == 204


def is_erased(engine, device):
    return find_tables_containing(engine, device.seller_id, device.email) == {"deleted_sellers"}


def test_deletion_revokes_every_device(device, second_device):
    delete_account(device)
    assert get_error(device.post_sync()) == (401, "invalid_token")
    assert get_error(second_device.post_sync()) == (401, "invalid_token")


def test_deletion_revokes_the_password(api, device, email):
    delete_account(device)
    assert api.verify_credentials(email, password=PASSWORD).status_code == 401


def test_refresh_reports_the_deletion(api, device, second_device):
    delete_account(device)
    assert get_error(api.refresh_tokens(second_device.refresh_token)) == ACCOUNT_DELETED


def test_expired_refresh_token_reports_the_deletion_after_erasure(
    api, engine, device, change_expiry
):
    delete_account(device)
    erase_seller(engine, device.seller_id)
    assert get_error(api.refresh_tokens(change_expiry(device.refresh_token, -1))) == ACCOUNT_DELETED


def test_signing_in_again_creates_an_empty_account(api, device, email):
    delete_account(device)
    assert api.sign_in(email).pull_all_records() == api.sign_in().pull_all_records()


def test_erasure_keeps_a_new_account_with_the_same_address(api, engine, device, email):
    delete_account(device)
    new_device = api.sign_in(email)
    expected_records = new_device.push_parents()["records"]
    erase_seller(engine, device.seller_id)
    assert new_device.pull_all_records() == expected_records


def test_erasure_in_several_batches_leaves_only_the_id(engine, device, monkeypatch):
    monkeypatch.setattr("dibsbook.account.tasks.ERASURE_BATCH_SIZE", 2)
    delete_account(device)
    erase_seller(engine, device.seller_id)
    assert is_erased(engine, device)


def test_erasure_ignores_an_account_that_is_not_deleted(engine, device):
    erase_seller(engine, device.seller_id)
    assert len(device.pull_all_records()["orders"]) == 5


def test_periodic_task_finishes_an_erasure(engine, device):
    delete_account(device)
    erase_deleted_sellers(engine)
    assert is_erased(engine, device)


def test_celery_worker_erases_the_account(engine, settings, device):
    delete_account(device)
    assert not is_erased(engine, device)
    command = [sys.executable, "-m", "celery", "-A", "dibsbook.worker", "worker"]
    with start_process([*command, "--concurrency=1", "--without-mingle"], settings):
        wait_until(lambda: is_erased(engine, device))
