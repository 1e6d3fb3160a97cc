from datetime import datetime

from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from dibsbook.account.models import Seller
from dibsbook.auth.schemas import MAX_EMAIL_LENGTH
from dibsbook.models import UUID_STRING, Base, UtcDateTime


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[str] = mapped_column(UUID_STRING, primary_key=True)
    seller_id: Mapped[str] = mapped_column(ForeignKey(Seller.id, ondelete="CASCADE"), index=True)
    # The lowest refresh token generation that is still accepted.
    generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(UtcDateTime, index=True)


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(128))
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(UtcDateTime, index=True)


class AttemptLog(Base):
    """The recent attempts of one address at one rate-limited action."""

    __tablename__ = "attempt_logs"

    email: Mapped[str] = mapped_column(String(MAX_EMAIL_LENGTH), primary_key=True)
    action: Mapped[str] = mapped_column(String(16), primary_key=True)
    # Unix times in ascending order.
    attempt_times: Mapped[list[int]] = mapped_column(JSON)
    expires_at: Mapped[datetime] = mapped_column(UtcDateTime, index=True)
