"""Creating, checking and revoking AuthSession rows."""

from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import Connection, bindparam, delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from dibsbook.account.models import DeletedSeller, Seller
from dibsbook.auth.models import AuthSession
from dibsbook.auth.tokens import REFRESH_TOKEN_LIFETIME, Claims
from dibsbook.clock import get_utc_now
from dibsbook.errors import AccountDeletedError, InvalidCredentialsError, InvalidTokenError


class SellerSequences(NamedTuple):
    latest: int
    settings: int


# A subquery, unlike a join, is not locked by FOR UPDATE, so it cannot deadlock with a revocation.
SELECT_SELLER = select(
    Seller.sequence,
    Seller.settings_sequence,
    select(AuthSession.seller_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
    .label("auth_session_seller_id"),
).where(Seller.id == bindparam("seller_id"), Seller.email.is_not(None))
LOCK_SELLER = SELECT_SELLER.with_for_update()


def authenticate_seller(
    connection: Connection, claims: Claims, *, lock: bool = False
) -> SellerSequences:
    """The revocation check of every bearer route and WebSocket.

    With `lock`, the seller's row stays locked until the transaction ends, which serializes all
    writes to one account.
    """
    row = connection.execute(
        LOCK_SELLER if lock else SELECT_SELLER,
        {"seller_id": claims.seller_id, "auth_session_id": claims.auth_session_id},
    ).first()
    if row is None or row.auth_session_seller_id != claims.seller_id:
        raise InvalidTokenError
    return SellerSequences(row.sequence, row.settings_sequence)


def find_seller(session: Session, email: str) -> Seller | None:
    return session.scalar(select(Seller).where(Seller.email == email))


def create_session_for_code(session: Session, email: str) -> AuthSession:
    session.execute(
        insert(Seller).values(id=str(uuid4()), email=email).on_duplicate_key_update(email=email)
    )
    seller_id = session.scalars(select(Seller.id).where(Seller.email == email)).one()
    return _add_auth_session(session, seller_id)


def create_session_for_password(session: Session, verified_seller: Seller) -> AuthSession:
    seller = session.get(Seller, verified_seller.id, with_for_update=True)
    # A password change during the slow comparison must also revoke this sign-in.
    if seller is None or seller.password_hash != verified_seller.password_hash:
        raise InvalidCredentialsError
    return _add_auth_session(session, seller.id)


def _add_auth_session(session: Session, seller_id: str) -> AuthSession:
    auth_session = AuthSession(
        id=str(uuid4()), seller_id=seller_id, expires_at=get_utc_now() + REFRESH_TOKEN_LIFETIME
    )
    session.add(auth_session)
    return auth_session


def renew_auth_session(session: Session, claims: Claims) -> None:
    auth_session = session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if session.get(DeletedSeller, claims.seller_id):
        raise AccountDeletedError
    if (
        auth_session is None
        or claims.generation < auth_session.generation
        or claims.seconds_until_expiry <= 0
    ):
        raise InvalidTokenError
    auth_session.generation = claims.generation
    auth_session.expires_at = get_utc_now() + REFRESH_TOKEN_LIFETIME


def revoke_auth_session(session: Session, claims: Claims) -> None:
    authenticate_seller(session.connection(), claims, lock=True)
    session.execute(delete(AuthSession).where(AuthSession.id == claims.auth_session_id))
