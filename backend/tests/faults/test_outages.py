import pytest
from redis import Redis
from websockets.exceptions import ConnectionClosed

from dibsbook.account.tasks import erase_deleted_sellers
from tests.support.client import get_error, receive_frame_type
from tests.support.database import find_tables_containing
from tests.support.processes import find_free_port, wait_until
from tests.support.records import build_session
from tests.support.servers import start_redis


@pytest.fixture
def closed_port():
    return find_free_port()


@pytest.fixture
def api_without_redis(start_api, closed_port):
    return start_api(redis_url=f"redis://127.0.0.1:{closed_port}/0")


@pytest.fixture
def api_without_mysql(start_api, closed_port):
    return start_api(database_url=f"mysql+pymysql://root@127.0.0.1:{closed_port}/dibsbook_test")


def test_sign_in_and_sync_work_without_redis(api_without_redis):
    device = api_without_redis.sign_in()
    device.push_parents()
    assert device.pull_all_records()["sessions"] == [build_session()]


def test_address_limit_holds_without_redis(api_without_redis, email):
    statuses = [api_without_redis.request_code(email).status_code for _ in range(6)]
    assert statuses == [204] * 5 + [429]


def test_account_deleted_without_redis_is_erased_by_the_periodic_task(api_without_redis, engine):
    device = api_without_redis.sign_in()
    device.push_parents()
    assert device.send_request("DELETE", "/account").status_code == 204
    erase_deleted_sellers(engine)
    assert find_tables_containing(engine, device.seller_id) == {"deleted_sellers"}


def test_health_succeeds_without_redis(api_without_redis):
    assert api_without_redis.get("/health").json() == {"status": "ok"}


def test_change_is_reported_at_the_next_heartbeat_without_redis(start_api, closed_port, device):
    api = start_api(redis_url=f"redis://127.0.0.1:{closed_port}/0", heartbeat_interval_seconds=0.1)
    with device.use_api(api).subscribe_to_updates() as websocket:
        device.push_parents()
        wait_until(lambda: receive_frame_type(websocket) == "changed")


def test_live_updates_resume_when_redis_returns(api_without_redis, closed_port):
    device = api_without_redis.sign_in()
    with (
        device.subscribe_to_updates() as websocket,
        start_redis(closed_port),
        Redis("127.0.0.1", closed_port) as redis,
    ):
        wait_until(redis.pubsub_channels)
        device.push_parents()
        assert receive_frame_type(websocket) == "changed"


def test_mysql_outage_is_503_and_never_401(api_without_mysql, device, email):
    responses = [
        api_without_mysql.get("/health"),
        api_without_mysql.request_code(email),
        api_without_mysql.verify_credentials(email, code="000000"),
        api_without_mysql.refresh_tokens(device.refresh_token),
        device.use_api(api_without_mysql).post_sync(),
        device.use_api(api_without_mysql).post_sync(sessions=[build_session()]),
        device.use_api(api_without_mysql).send_request("DELETE", "/account"),
    ]
    assert set(map(get_error, responses)) == {(503, "database_unavailable")}


def test_mysql_outage_closes_the_socket_with_try_again_later(api_without_mysql, device):
    with (
        pytest.raises(ConnectionClosed, match="1013"),
        device.use_api(api_without_mysql).subscribe_to_updates(),
    ):
        pass
