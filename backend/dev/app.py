from functools import partial

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from limits.aio.storage import MemoryStorage
from pydantic import AnyUrl, NameEmail, RedisDsn, SecretStr

from dev.stand_ins import InProcessChangeFeed, TerminalMailer
from dibsbook.account.tasks import erase_seller
from dibsbook.app import create_app
from dibsbook.auth.ip_limits import create_redis_limit_storage
from dibsbook.config import ApiSettings, DatabaseUrl, RedisSettings, SmtpUrl
from dibsbook.database import create_database_engine
from dibsbook.mail import SmtpMailer
from dibsbook.sync.change_feed import RedisChangeFeed


class DevSettings(ApiSettings):
    database_url: DatabaseUrl = AnyUrl("mysql+pymysql://root@127.0.0.1:3306/dibsbook_dev")
    jwt_secret: SecretStr = SecretStr("insecure-secret-for-development-only")
    redis_url: RedisDsn | None = None
    smtp_url: SmtpUrl | None = None
    mail_from: NameEmail = NameEmail("Dibsbook", "dibsbook@example.com")


def create_dev_app(settings: DevSettings) -> FastAPI:
    redis_settings = RedisSettings(redis_url=settings.redis_url) if settings.redis_url else None
    app = create_app(
        settings,
        mailer=(
            SmtpMailer(settings.smtp_url, settings.mail_from)
            if settings.smtp_url
            else TerminalMailer()
        ),
        change_feed=RedisChangeFeed(redis_settings) if redis_settings else InProcessChangeFeed(),
        ip_limit_storage=(
            create_redis_limit_storage(redis_settings) if redis_settings else MemoryStorage()
        ),
        # Development runs no Celery worker, so erasure runs inline even with Redis.
        queue_erasure=partial(erase_seller, create_database_engine(settings)),
    )
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
