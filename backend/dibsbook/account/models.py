from datetime import datetime

from sqlalchemy import JSON, BigInteger, ForeignKey, String
from sqlalchemy.dialects.mysql import MEDIUMBLOB
from sqlalchemy.orm import Mapped, mapped_column

from dibsbook.auth.schemas import MAX_EMAIL_LENGTH
from dibsbook.clock import get_utc_now
from dibsbook.models import UUID_STRING, Base, UtcDateTime
from dibsbook.sync.fields import MAX_TEMPLATE_LENGTH


class Seller(Base):
    __tablename__ = "sellers"

    id: Mapped[str] = mapped_column(UUID_STRING, primary_key=True)
    # Null from the account's deletion until this row is erased.
    email: Mapped[str | None] = mapped_column(String(MAX_EMAIL_LENGTH), unique=True)
    password_hash: Mapped[str | None] = mapped_column(String(128))
    created_at: Mapped[datetime] = mapped_column(UtcDateTime, default=get_utc_now)
    # The last sequence given to any record. The default settings take the first one.
    sequence: Mapped[int] = mapped_column(BigInteger, default=1)

    settings_sequence: Mapped[int] = mapped_column(BigInteger, default=1)
    currency: Mapped[str] = mapped_column(String(3), default="USD")
    default_window_min: Mapped[int] = mapped_column(default=30)
    message_template: Mapped[str | None] = mapped_column(String(MAX_TEMPLATE_LENGTH))
    notifications_on: Mapped[bool] = mapped_column(default=True)
    phone_region: Mapped[str | None] = mapped_column(String(2))
    qr_image_hash: Mapped[str | None] = mapped_column(String(64))
    field_updated_at: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)

    def advance_settings_sequence(self) -> None:
        """Make the next pull return the settings. The caller holds this row's lock."""
        self.sequence += 1
        self.settings_sequence = self.sequence


class QrImage(Base):
    __tablename__ = "qr_images"

    seller_id: Mapped[str] = mapped_column(
        ForeignKey(Seller.id, ondelete="CASCADE"), primary_key=True
    )
    png: Mapped[bytes] = mapped_column(MEDIUMBLOB, deferred=True)


class DeletedSeller(Base):
    """All that remains of a deleted account. It tells the other phones to erase their copy."""

    __tablename__ = "deleted_sellers"

    id: Mapped[str] = mapped_column(UUID_STRING, primary_key=True)
