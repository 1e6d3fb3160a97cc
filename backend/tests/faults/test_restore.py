"""Follows the restore runbook of docs/deployment.md once, then checks each of its promises."""

from types import SimpleNamespace

import pytest
from sqlalchemy import NullPool, create_engine

from tests.support.client import PASSWORD, get_error
from tests.support.database import find_tables_containing
from tests.support.processes import run_module
from tests.support.records import build_order, build_timestamp, generate_orders
from tests.support.servers import serve_api

DELETED_ORDER, NEW_ORDER = generate_orders(2)
PAID_AT = build_timestamp(5)
PAID_ORDER = build_order(
    status="paid", paidAt=PAID_AT, updatedAt=PAID_AT, fieldUpdatedAt={"status": PAID_AT}
)
CHANGES_AFTER_BACKUP = {"orders": [PAID_ORDER, NEW_ORDER], "deletedOrderIds": [DELETED_ORDER["id"]]}


@pytest.fixture(scope="module")
def settings(settings, mysql_server):
    return settings | {"database_url": mysql_server.database_url}


@pytest.fixture(scope="module")
def history(settings, mailbox, mysql_server):
    with serve_api(settings, mailbox) as api:
        active, revoked, deleted = (api.sign_in() for _ in range(3))
        active.push_parents()
        active.sync_records(orders=[build_order(), DELETED_ORDER])
        revoked.set_password()
        deleted.push_parents()

        backup = mysql_server.dump_database()

        cursor = active.sync_records(**CHANGES_AFTER_BACKUP)["cursor"]
        revoked.set_password("another password")
        revoked.send_request("POST", "/auth/sign-out")
        deleted.send_request("DELETE", "/account")
        created = api.sign_in(deleted.email)
    return SimpleNamespace(
        backup=backup,
        cursor=cursor,
        active=active,
        revoked=revoked,
        deleted=deleted,
        created=created,
    )


@pytest.fixture(scope="module")
def restored_api(settings, mailbox, mysql_server, history):
    accounts = run_module("dibsbook.recovery", "export", settings=settings).stdout
    mysql_server.restore_database(history.backup)
    result = run_module("dibsbook.recovery", "apply", settings=settings, stdin=accounts)
    assert result.returncode == 0, result.stderr
    with serve_api(settings | {"sync_epoch": 2}, mailbox) as api:
        yield api


def test_cursor_from_before_the_restore_is_invalid(restored_api, history):
    device = restored_api.sign_in(history.active.email)
    assert get_error(device.post_sync(history.cursor)) == (409, "cursor_invalid")


def test_phone_puts_back_what_the_backup_lacks(restored_api, history):
    device = restored_api.sign_in(history.active.email)
    assert device.pull_all_records()["orders"] == [build_order(), DELETED_ORDER]
    device.sync_records(**CHANGES_AFTER_BACKUP)
    records = device.pull_all_records()
    assert {key: records[key] for key in CHANGES_AFTER_BACKUP} == CHANGES_AFTER_BACKUP


def test_revoked_device_stays_revoked(restored_api, history):
    response = restored_api.refresh_tokens(history.revoked.refresh_token)
    assert get_error(response) == (401, "invalid_token")


def test_replaced_password_stays_invalid(restored_api, history):
    response = restored_api.verify_credentials(history.revoked.email, password=PASSWORD)
    assert get_error(response) == (401, "invalid_credentials")


def test_deleted_account_is_erased_again(restored_api, history, mysql_server):
    engine = create_engine(mysql_server.database_url, poolclass=NullPool)
    response = restored_api.refresh_tokens(history.deleted.refresh_token)
    assert get_error(response) == (401, "account_deleted")
    assert find_tables_containing(engine, history.deleted.seller_id) == {"deleted_sellers"}


def test_seller_created_after_the_backup_keeps_the_same_id(restored_api, history):
    assert restored_api.sign_in(history.created.email).seller_id == history.created.seller_id
