from datetime import UTC, datetime

from sqlalchemy import (
    JSON,
    BigInteger,
    Dialect,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    SmallInteger,
    String,
    TypeDecorator,
)
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import Mapped, mapped_column

from dibsbook.account.models import Seller
from dibsbook.clock import format_timestamp
from dibsbook.models import TABLE_OPTIONS, UUID_STRING, Base
from dibsbook.sync import fields
from dibsbook.sync.records import OrderEventType, OrderStatus


class TimestampString(TypeDecorator[str]):
    """A timestamp in the API's format, stored as DATETIME(3) in UTC."""

    impl = mysql.DATETIME(fsp=3)
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        return value and value.removesuffix("Z")

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> str | None:
        return None if value is None else format_timestamp(value.replace(tzinfo=UTC))


class SyncedModel(Base):
    """Phones choose `id`, so the key includes the seller: no id can address another's row."""

    __abstract__ = True

    seller_id: Mapped[str] = mapped_column(
        UUID_STRING, ForeignKey(Seller.id), primary_key=True, sort_order=-1
    )
    id: Mapped[str] = mapped_column(UUID_STRING, primary_key=True, sort_order=-1)
    # The seller's sequence at the row's last change.
    sequence: Mapped[int] = mapped_column(BigInteger, sort_order=-1)


class LiveSession(SyncedModel):
    __tablename__ = "live_sessions"
    __table_args__ = (Index(None, "seller_id", "sequence"), TABLE_OPTIONS)

    title: Mapped[str] = mapped_column(String(fields.MAX_TITLE_LENGTH))
    currency: Mapped[str] = mapped_column(String(3))
    started_at: Mapped[str] = mapped_column(TimestampString)
    ended_at: Mapped[str | None] = mapped_column(TimestampString)
    field_updated_at: Mapped[dict[str, str]] = mapped_column(JSON)


class Customer(SyncedModel):
    __tablename__ = "customers"
    __table_args__ = (Index(None, "seller_id", "sequence"), TABLE_OPTIONS)

    name: Mapped[str] = mapped_column(String(fields.MAX_NAME_LENGTH))
    phone: Mapped[str | None] = mapped_column(String(16))
    last_used_at: Mapped[str] = mapped_column(TimestampString)
    # No foreign key: the target can arrive in a later push, and two customers can form a cycle.
    merged_into_id: Mapped[str | None] = mapped_column(UUID_STRING)
    field_updated_at: Mapped[dict[str, str]] = mapped_column(JSON)


class Order(SyncedModel):
    __tablename__ = "orders"
    __table_args__ = (Index(None, "seller_id", "sequence"), TABLE_OPTIONS)

    # A push checks these two parents under the seller's lock, and only an erasure deletes one.
    # Foreign keys would slow every insert with two indexes that no query reads.
    session_id: Mapped[str] = mapped_column(UUID_STRING)
    customer_id: Mapped[str] = mapped_column(UUID_STRING)
    customer_name: Mapped[str] = mapped_column(String(fields.MAX_NAME_LENGTH))
    item_description: Mapped[str] = mapped_column(String(fields.MAX_DESCRIPTION_LENGTH))
    item_code: Mapped[str | None] = mapped_column(String(fields.MAX_ITEM_CODE_LENGTH))
    price_minor: Mapped[int] = mapped_column(BigInteger)
    status: Mapped[OrderStatus] = mapped_column(String(16))
    reserved_at: Mapped[str] = mapped_column(TimestampString)
    deadline_at: Mapped[str] = mapped_column(TimestampString)
    extensions_count: Mapped[int] = mapped_column(SmallInteger)
    paid_at: Mapped[str | None] = mapped_column(TimestampString)
    cancelled_at: Mapped[str | None] = mapped_column(TimestampString)
    cancel_reason: Mapped[str | None] = mapped_column(String(fields.MAX_CANCEL_REASON_LENGTH))
    message_sent_at: Mapped[str | None] = mapped_column(TimestampString)
    updated_at: Mapped[str] = mapped_column(TimestampString)
    field_updated_at: Mapped[dict[str, str]] = mapped_column(JSON)


class OrderEvent(SyncedModel):
    __tablename__ = "order_events"
    __table_args__ = (
        ForeignKeyConstraint(
            ["seller_id", "order_id"], [Order.seller_id, Order.id], ondelete="CASCADE"
        ),
        Index(None, "seller_id", "sequence"),
        TABLE_OPTIONS,
    )

    # The foreign key to the order implies the seller. Checking both would slow every insert.
    seller_id: Mapped[str] = mapped_column(UUID_STRING, primary_key=True, sort_order=-2)
    order_id: Mapped[str] = mapped_column(UUID_STRING)
    type: Mapped[OrderEventType] = mapped_column(String(16))
    minutes: Mapped[int | None] = mapped_column(SmallInteger)
    at: Mapped[str] = mapped_column(TimestampString)


class OrderTombstone(SyncedModel):
    """The id of a deleted order, kept for phones that have not seen the deletion."""

    __tablename__ = "order_tombstones"
    __table_args__ = (Index(None, "seller_id", "sequence"), TABLE_OPTIONS)
