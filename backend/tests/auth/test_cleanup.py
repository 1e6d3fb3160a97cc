from datetime import timedelta

from sqlalchemy import update

from dibsbook.auth.models import AttemptLog, AuthSession, SignInCode
from dibsbook.auth.tasks import delete_expired_credentials
from dibsbook.clock import get_utc_now
from tests.support.database import find_tables_containing


def find_tables_of_seller(engine, device):
    return find_tables_containing(engine, device.email, device.seller_id)


def expire_rows(engine, model, **filters):
    expires_at = get_utc_now() - timedelta(seconds=1)
    with engine.begin() as connection:
        connection.execute(update(model).filter_by(**filters).values(expires_at=expires_at))


def test_expired_rows_are_deleted(api, engine, device, email):
    api.request_code(email)
    expire_rows(engine, SignInCode, email=email)
    expire_rows(engine, AttemptLog, email=email)
    expire_rows(engine, AuthSession, seller_id=device.seller_id)
    delete_expired_credentials(engine)
    assert find_tables_of_seller(engine, device) == {"sellers"}


def test_current_rows_are_kept(api, engine, device, email):
    api.request_code(email)
    delete_expired_credentials(engine)
    expected = {"sellers", "auth_sessions", "sign_in_codes", "attempt_logs"}
    assert find_tables_of_seller(engine, device) == expected


def test_refresh_extends_the_auth_session(api, engine, device):
    expire_rows(engine, AuthSession, seller_id=device.seller_id)
    api.refresh_tokens(device.refresh_token)
    delete_expired_credentials(engine)
    assert device.post_sync().status_code == 200
