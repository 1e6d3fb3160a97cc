import logging

from celery import Celery
from kombu.exceptions import OperationalError

from dibsbook.config import RedisSettings

logger = logging.getLogger(__name__)

ERASE_SELLER_TASK = "erase_seller"


def create_celery(settings: RedisSettings) -> Celery:
    celery = Celery("dibsbook", broker=str(settings.redis_url))
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": 2,
        },
        task_acks_late=True,
        task_ignore_result=True,
    )
    return celery


def queue_erasure(celery: Celery, seller_id: str) -> None:
    try:
        celery.send_task(ERASE_SELLER_TASK, args=[seller_id])
    except OperationalError:
        logger.warning("Redis is unavailable; the periodic task will erase seller %s", seller_id)
