from functools import partial

from fastapi import FastAPI

from dibsbook.app import create_app
from dibsbook.auth.ip_limits import create_redis_limit_storage
from dibsbook.config import ProductionSettings
from dibsbook.mail import SmtpMailer
from dibsbook.middleware.https import RequireHttpsMiddleware
from dibsbook.sync.change_feed import RedisChangeFeed
from dibsbook.task_queue import create_celery, queue_erasure


def create_production_app(settings: ProductionSettings) -> FastAPI:
    app = create_app(
        settings,
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        change_feed=RedisChangeFeed(settings),
        ip_limit_storage=create_redis_limit_storage(settings),
        queue_erasure=partial(queue_erasure, create_celery(settings)),
    )
    app.add_middleware(RequireHttpsMiddleware)
    return app
