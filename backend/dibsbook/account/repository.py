"""The account transactions. Each starts with the revocation check."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from dibsbook.account.models import DeletedSeller, QrImage, Seller
from dibsbook.auth.models import AttemptLog, AuthSession, SignInCode
from dibsbook.auth.sessions import authenticate_seller
from dibsbook.auth.tokens import Claims


def lock_seller(session: Session, claims: Claims) -> Seller:
    authenticate_seller(session.connection(), claims, lock=True)
    return session.get_one(Seller, claims.seller_id)


def save_password_hash(session: Session, claims: Claims, password_hash: str) -> None:
    seller = lock_seller(session, claims)
    if seller.password_hash is None:
        seller.advance_settings_sequence()
    seller.password_hash = password_hash
    session.execute(
        delete(AuthSession).where(
            AuthSession.seller_id == seller.id, AuthSession.id != claims.auth_session_id
        )
    )


def load_qr_image(session: Session, claims: Claims) -> bytes | None:
    authenticate_seller(session.connection(), claims)
    return session.scalar(select(QrImage.png).where(QrImage.seller_id == claims.seller_id))


def save_qr_image(session: Session, claims: Claims, png: bytes, png_hash: str) -> None:
    seller = lock_seller(session, claims)
    if seller.qr_image_hash != png_hash:
        session.merge(QrImage(seller_id=seller.id, png=png))
        seller.qr_image_hash = png_hash
        seller.advance_settings_sequence()


def delete_qr_image(session: Session, claims: Claims) -> None:
    seller = lock_seller(session, claims)
    if seller.qr_image_hash is not None:
        session.execute(delete(QrImage).where(QrImage.seller_id == seller.id))
        seller.qr_image_hash = None
        seller.advance_settings_sequence()


def mark_seller_deleted(session: Session, claims: Claims) -> None:
    seller = lock_seller(session, claims)
    session.add(DeletedSeller(id=seller.id))
    remove_credentials(session, seller)


def remove_credentials(session: Session, seller: Seller) -> None:
    """Revoke all tokens of the locked `seller` and release the address."""
    session.execute(delete(AuthSession).where(AuthSession.seller_id == seller.id))
    session.execute(delete(SignInCode).where(SignInCode.email == seller.email))
    session.execute(delete(AttemptLog).where(AttemptLog.email == seller.email))
    seller.email = None
    seller.password_hash = None
