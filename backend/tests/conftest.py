import os
import secrets
import time
from contextlib import ExitStack

import hypothesis
import pytest
from redis import Redis

from dev.database import create_database, migrate_database
from dibsbook.config import DatabaseSettings
from dibsbook.database import create_database_engine
from tests.support.client import decode_payload, generate_email, sign_payload
from tests.support.database import reserve_database_url
from tests.support.mailbox import start_smtp_server
from tests.support.servers import serve_api

hypothesis.settings.register_profile(
    "quick",
    deadline=None,
    derandomize=True,
    max_examples=100,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.register_profile(
    "thorough", hypothesis.settings.get_profile("quick"), derandomize=False, max_examples=3000
)
hypothesis.settings.load_profile("quick")


@pytest.fixture(scope="session")
def database_url():
    with reserve_database_url() as url:
        create_database(url)
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def redis_settings():
    """All keys of a test run share a random prefix, and only those keys are deleted."""
    url = os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379/0"
    prefix = f"dibsbook-test-{secrets.token_hex(4)}"
    with Redis.from_url(url) as redis:
        redis.ping()
        yield {"redis_url": url, "redis_key_prefix": prefix}
        for key in redis.scan_iter(f"{prefix}*"):
            redis.delete(key)


@pytest.fixture(scope="session")
def mailbox():
    with start_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture(scope="session")
def settings(database_url, redis_settings, mailbox):
    return {
        **redis_settings,
        "database_url": database_url,
        "smtp_url": f"smtp://127.0.0.1:{mailbox.port}",
        "mail_from": "Dibsbook <codes@example.com>",
        "jwt_secret": secrets.token_hex(32),
        "bcrypt_rounds": 4,
        "code_limit_per_ip_per_hour": 100_000,
        "verify_limit_per_ip_per_hour": 100_000,
    }


@pytest.fixture(scope="session")
def api(settings, mailbox):
    """The server that most tests share. Each test has its own sellers."""
    with serve_api(settings, mailbox) as api:
        yield api


@pytest.fixture
def start_api(settings, mailbox):
    """Start another worker of the same deployment, with some settings overridden."""
    with ExitStack() as stack:

        def start_api(uvicorn_options=None, **overrides):
            server = serve_api(settings | overrides, mailbox, **(uvicorn_options or {}))
            return stack.enter_context(server)

        yield start_api


@pytest.fixture
def email():
    return generate_email()


@pytest.fixture
def device(api, email):
    return api.sign_in(email)


@pytest.fixture
def second_device(api, device):
    return api.sign_in(device.email)


@pytest.fixture
def change_expiry(settings):
    def change_expiry(token, seconds_from_now):
        payload = decode_payload(token) | {"exp": int(time.time()) + seconds_from_now}
        return sign_payload(payload, settings["jwt_secret"])

    return change_expiry
