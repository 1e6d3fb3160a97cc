"""Creating, checking and revoking AuthSession rows."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import Connection, Executable, bindparam, delete, select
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
SELECT_SELLERS = select(
    Seller.id,
    Seller.sequence,
    Seller.settings_sequence,
    select(AuthSession.id)
    .where(AuthSession.seller_id == Seller.id, AuthSession.id.in_(bindparam("auth_session_ids")))
    .scalar_subquery(),
).where(Seller.id.in_(bindparam("seller_ids")), Seller.email.is_not(None))
LOCK_SELLERS = SELECT_SELLERS.with_for_update()
LOCK_AVAILABLE_SELLERS = SELECT_SELLERS.with_for_update(skip_locked=True)


def authenticate_seller(
    connection: Connection, claims: Claims, *, lock: bool = False
) -> SellerSequences:
    """Raise InvalidTokenError if `claims` are revoked.

    With `lock`, the seller's row stays locked until the transaction ends, which serializes all
    writes to one account.
    """
    sellers = _find_authenticated(connection, LOCK_SELLERS if lock else SELECT_SELLERS, [claims])
    if claims.seller_id not in sellers:
        raise InvalidTokenError
    return sellers[claims.seller_id]


def lock_available_sellers(
    connection: Connection, all_claims: Sequence[Claims]
) -> dict[str, SellerSequences]:
    """Lock distinct sellers without waiting. A revoked or already locked one is left out."""
    return _find_authenticated(connection, LOCK_AVAILABLE_SELLERS, all_claims)


def _find_authenticated(
    connection: Connection, statement: Executable, all_claims: Sequence[Claims]
) -> dict[str, SellerSequences]:
    """The revocation check behind every bearer route and WebSocket."""
    parameters = {
        "seller_ids": [claims.seller_id for claims in all_claims],
        "auth_session_ids": [claims.auth_session_id for claims in all_claims],
    }
    rows = connection.execute(statement, parameters)
    return {
        seller_id: SellerSequences(latest_sequence, settings_sequence)
        for seller_id, latest_sequence, settings_sequence, auth_session_id in rows
        if auth_session_id is not None
    }


def find_seller(session: Session, email: str) -> Seller | None:
    return session.scalar(select(Seller).where(Seller.email == email))


def create_auth_session_for_code(session: Session, email: str) -> AuthSession:
    session.execute(
        insert(Seller).values(id=str(uuid4()), email=email).on_duplicate_key_update(email=email)
    )
    seller_id = session.scalars(select(Seller.id).where(Seller.email == email)).one()
    return _add_auth_session(session, seller_id)


def create_auth_session_for_password(session: Session, verified_seller: Seller) -> AuthSession:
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
