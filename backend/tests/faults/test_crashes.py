from concurrent.futures import ThreadPoolExecutor

import httpx
from sqlalchemy import NullPool, create_engine, func, insert, select, text

from dibsbook.sync.models import Order, OrderEvent
from dibsbook.sync.records import OrderEventRecord
from tests.support.client import Api, get_error
from tests.support.processes import wait_until
from tests.support.records import generate_orders_with_events
from tests.support.servers import serve_in_process


def interrupt_push(database_url, device, changes, kill_process):
    """Call `kill_process` once the push has written its orders but not its events.

    An uncommitted row with the key of a pushed event blocks the push at that statement.
    """
    engine = create_engine(database_url, isolation_level="READ UNCOMMITTED", poolclass=NullPool)
    event = OrderEventRecord.model_validate(changes["events"][-1])
    count_orders = select(func.count()).where(Order.seller_id == device.seller_id)

    with ThreadPoolExecutor() as executor, engine.connect() as connection:
        connection.execute(text("SET foreign_key_checks = 0"))
        connection.execute(
            insert(OrderEvent).values(seller_id=device.seller_id, sequence=0, **vars(event))
        )
        push = executor.submit(device.post_sync, **changes)
        wait_until(lambda: connection.scalar(count_orders) == len(changes["orders"]))
        kill_process()
        connection.invalidate()
    return push


def pull_orders_with_events(device):
    records = device.pull_all_records()
    return {"orders": records["orders"], "events": records["events"]}


def test_killing_the_api_mid_push_stores_nothing_until_the_retry(settings, mailbox, device):
    device.push_parents()
    changes = generate_orders_with_events(100)

    with serve_in_process(settings) as (process, port), Api(port, mailbox) as killed_api:
        push = interrupt_push(
            settings["database_url"], device.use_api(killed_api), changes, process.kill
        )
    assert isinstance(push.exception(), httpx.TransportError)
    assert pull_orders_with_events(device) == {"orders": [], "events": []}

    device.sync_records(**changes)
    assert pull_orders_with_events(device) == changes


def test_killing_mysql_mid_push_stores_nothing_until_the_retry(mysql_server, start_api):
    device = start_api(database_url=mysql_server.database_url).sign_in()
    device.push_parents()
    changes = generate_orders_with_events(5)

    push = interrupt_push(mysql_server.database_url, device, changes, mysql_server.kill_process)
    mysql_server.start_process()
    assert get_error(push.result()) == (503, "database_unavailable")
    wait_until(lambda: device.api.get("/health").status_code == 200)
    assert pull_orders_with_events(device) == {"orders": [], "events": []}

    device.sync_records(**changes)
    assert pull_orders_with_events(device) == changes


def test_acknowledged_push_survives_killing_mysql(mysql_server, start_api):
    device = start_api(database_url=mysql_server.database_url).sign_in()
    device.push_parents()
    changes = generate_orders_with_events(5)
    device.sync_records(**changes)

    mysql_server.kill_process()
    mysql_server.start_process()
    wait_until(lambda: device.api.get("/health").status_code == 200)
    assert pull_orders_with_events(device) == changes
