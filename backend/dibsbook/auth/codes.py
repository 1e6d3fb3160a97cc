"""Single-use sign-in codes."""

import secrets
from datetime import timedelta

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from dibsbook.auth.hashing import SecretHasher
from dibsbook.auth.models import SignInCode
from dibsbook.clock import get_utc_now
from dibsbook.database import Database

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"


def replace_code(session: Session, email: str, code_hash: str) -> None:
    expires_at = get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {"code_hash": code_hash, "attempt_count": 0, "expires_at": expires_at}
    session.execute(
        insert(SignInCode).values(email=email, **values).on_duplicate_key_update(values)
    )


async def verify_sign_in_code(
    database: Database, hasher: SecretHasher, email: str, code: str
) -> bool:
    """Return whether `code` is the current code of `email`, and consume it if so."""
    # The attempt is committed before the slow comparison, so parallel attempts all count.
    code_hash = await database.run_with_session(_start_attempt, email)
    if code_hash is None or not await hasher.verify_secret(code, code_hash):
        return False
    return await database.run_with_session(_consume_code, email, code_hash)


def _start_attempt(session: Session, email: str) -> str | None:
    code = session.get(SignInCode, email, with_for_update=True)
    if code is None or code.attempt_count >= MAX_CODE_ATTEMPTS or code.expires_at <= get_utc_now():
        return None
    code.attempt_count += 1
    return code.code_hash


def _consume_code(session: Session, email: str, code_hash: str) -> bool:
    code = session.get(SignInCode, email, with_for_update=True)
    if code is None or code.code_hash != code_hash:
        return False
    session.delete(code)
    return True
