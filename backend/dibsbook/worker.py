"""The Celery entry: `celery -A dibsbook.worker worker` and `celery -A dibsbook.worker beat`."""

from datetime import timedelta

from dibsbook.account import tasks as account_tasks
from dibsbook.auth import tasks as auth_tasks
from dibsbook.config import DatabaseSettings, RedisSettings
from dibsbook.database import create_database_engine
from dibsbook.task_queue import ERASE_SELLER_TASK, create_celery

app = create_celery(RedisSettings())
# The engine connects on first use, so forked worker processes share no connection.
engine = create_database_engine(DatabaseSettings())


@app.task(name=ERASE_SELLER_TASK)
def erase_seller(seller_id: str) -> None:
    account_tasks.erase_seller(engine, seller_id)


@app.task(name="erase_deleted_sellers")
def erase_deleted_sellers() -> None:
    account_tasks.erase_deleted_sellers(engine)


@app.task(name="delete_expired_credentials")
def delete_expired_credentials() -> None:
    auth_tasks.delete_expired_credentials(engine)


app.conf.beat_schedule = {
    task.name: {"task": task.name, "schedule": timedelta(minutes=10)}
    for task in (erase_deleted_sellers, delete_expired_credentials)
}
