from sqlalchemy import Engine, delete

from dibsbook.auth.models import AttemptLog, AuthSession, SignInCode
from dibsbook.clock import get_utc_now


def delete_expired_credentials(engine: Engine) -> None:
    for model in (SignInCode, AttemptLog, AuthSession):
        with engine.begin() as connection:
            connection.execute(delete(model).where(model.expires_at < get_utc_now()))
