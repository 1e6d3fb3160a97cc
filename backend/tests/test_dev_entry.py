import re
import sys
from collections import Counter
from datetime import timedelta

import pytest

from dev.app import DevSettings, create_dev_app
from dev.database import create_database, migrate_database
from dev.seed import DEMO_EMAIL, DEMO_PASSWORD, seed_demo_seller
from dibsbook.clock import format_timestamp, get_utc_now
from tests.support.client import Api, Device
from tests.support.database import reserve_database_url
from tests.support.processes import find_free_port, run_module, start_process, wait_until_listening
from tests.support.servers import serve_in_thread

ORIGIN_HEADER = {"Origin": "http://localhost:8081"}


@pytest.fixture
def dev_settings():
    with reserve_database_url() as database_url:
        create_database(database_url)
        migrate_database(database_url)
        yield DevSettings(database_url=database_url, redis_url=None, smtp_url=None, bcrypt_rounds=4)


@pytest.fixture
def dev_api(dev_settings):
    with serve_in_thread(create_dev_app(dev_settings)) as port, Api(port, mailbox=None) as api:
        yield api


def sign_in_as_demo_seller(api):
    tokens = api.verify_credentials(DEMO_EMAIL, password=DEMO_PASSWORD).json()
    return Device(api, DEMO_EMAIL, tokens["accessToken"], tokens["refreshToken"])


def pull_live_orders(device, cursor=None):
    records = device.pull_all_records(cursor)
    [live_session] = [session for session in records["sessions"] if session["endedAt"] is None]
    return [order for order in records["orders"] if order["sessionId"] == live_session["id"]]


def test_entry_creates_a_database_with_a_stream_in_progress():
    port = find_free_port()
    command = [sys.executable, "-m", "dev", f"--port={port}"]
    with (
        reserve_database_url() as database_url,
        start_process(command, {"database_url": database_url, "redis_url": ""}) as process,
        Api(port, mailbox=None) as api,
    ):
        wait_until_listening(process, port)
        orders = pull_live_orders(sign_in_as_demo_seller(api))
    expected_counts = {"paid": 11, "pending": 10, "cancelled": 2, "waitlisted": 1}
    assert Counter(order["status"] for order in orders) == expected_counts


def test_unreachable_mysql_gives_one_line_that_names_the_setting():
    database_url = f"mysql+pymysql://root:private@127.0.0.1:{find_free_port()}/dibsbook_test"
    result = run_module("dev", settings={"database_url": database_url})
    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line
    assert "private" not in line


def test_each_start_makes_the_timers_current(dev_settings, dev_api):
    now = get_utc_now()
    seed_demo_seller(dev_settings, now - timedelta(days=2))
    seed_demo_seller(dev_settings, now - timedelta(days=1))
    device = sign_in_as_demo_seller(dev_api)
    cursor = device.sync_records()["cursor"]

    seed_demo_seller(dev_settings, now)
    deadlines = [
        order["deadlineAt"]
        for order in pull_live_orders(device, cursor)
        if order["status"] == "pending"
    ]
    assert Counter(deadline > format_timestamp(now) for deadline in deadlines) == {
        True: 9,
        False: 1,
    }


def test_restart_keeps_a_developers_changes(dev_settings, dev_api):
    seed_demo_seller(dev_settings, get_utc_now())
    device = sign_in_as_demo_seller(dev_api)
    *_, deleted_order, paid_order = pull_live_orders(device)
    paid_at = format_timestamp(get_utc_now() + timedelta(minutes=1))
    paid_order |= {"status": "paid", "paidAt": paid_at, "updatedAt": paid_at}
    paid_order["fieldUpdatedAt"]["status"] = paid_at
    device.sync_records(orders=[paid_order], deletedOrderIds=[deleted_order["id"]])

    seed_demo_seller(dev_settings, get_utc_now() + timedelta(days=1))
    orders_by_id = {order["id"]: order for order in pull_live_orders(device)}
    assert orders_by_id[paid_order["id"]] == paid_order
    assert deleted_order["id"] not in orders_by_id


@pytest.mark.usefixtures("device")
def test_database_with_sellers_gets_no_demo_seller(api, database_url):
    seed_demo_seller(DevSettings(database_url=database_url), get_utc_now())
    assert api.verify_credentials(DEMO_EMAIL, password=DEMO_PASSWORD).status_code == 401


def test_code_is_printed_without_smtp(dev_api, email, capsys):
    dev_api.request_code(email)
    [code] = re.findall(r": (\d{6}) ", capsys.readouterr().out)
    assert dev_api.verify_credentials(email, code=code).status_code == 200


def test_only_the_dev_app_enables_cors(api, dev_api):
    assert "Access-Control-Allow-Origin" in dev_api.get("/health", headers=ORIGIN_HEADER).headers
    assert "Access-Control-Allow-Origin" not in api.get("/health", headers=ORIGIN_HEADER).headers
