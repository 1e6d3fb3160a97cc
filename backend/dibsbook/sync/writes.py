"""Stores merged records, with one batched statement per table that has changes."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import Connection, bindparam, delete, update
from sqlalchemy.dialects.mysql import Insert, insert

from dibsbook.account.models import Seller
from dibsbook.schemas import Schema
from dibsbook.sync.merge import RecordSet
from dibsbook.sync.models import (
    Customer,
    LiveSession,
    Order,
    OrderEvent,
    OrderTombstone,
    SyncedModel,
)
from dibsbook.sync.records import SettingsRecord


def _build_upsert(model: type[SyncedModel]) -> Insert:
    statement = insert(model)
    return statement.on_duplicate_key_update(
        {column.name: column for column in statement.inserted if not column.primary_key}
    )


UPSERT_SESSIONS = _build_upsert(LiveSession)
UPSERT_CUSTOMERS = _build_upsert(Customer)
UPSERT_ORDERS = _build_upsert(Order)
INSERT_EVENTS = insert(OrderEvent)
INSERT_TOMBSTONES = insert(OrderTombstone)
DELETE_ORDERS = delete(Order).where(
    Order.seller_id == bindparam("seller_id"), Order.id.in_(bindparam("order_ids"))
)
UPDATE_SELLER = update(Seller).where(Seller.id == bindparam("seller_id"))


def save_changes(
    connection: Connection,
    seller_id: str,
    latest_sequence: int,
    stored: RecordSet,
    merged: RecordSet,
) -> int:
    """Store each record of `merged` that differs from `stored`, and return the last sequence used.

    The caller holds the lock on the seller's row, so sequences are committed in order.
    """
    deleted_ids = sorted(merged.deleted_order_ids - stored.deleted_order_ids)
    batches: list[tuple[Insert, list[dict[str, Any]]]] = [
        (UPSERT_SESSIONS, _find_changed_rows(stored.sessions, merged.sessions)),
        (UPSERT_CUSTOMERS, _find_changed_rows(stored.customers, merged.customers)),
        (UPSERT_ORDERS, _find_changed_rows(stored.orders, merged.orders)),
        (INSERT_EVENTS, _find_changed_rows(stored.events, merged.events)),
        (INSERT_TOMBSTONES, [{"id": order_id} for order_id in deleted_ids]),
    ]
    sequence = latest_sequence
    seller_values: dict[str, Any] = {}

    if merged.settings and merged.settings != stored.settings:
        sequence += 1
        seller_values = merged.settings.model_dump(
            include=set(SettingsRecord.model_fields), by_alias=False
        )
        seller_values["settings_sequence"] = sequence

    for statement, rows in batches:
        for row in rows:
            sequence += 1
            row.update(seller_id=seller_id, sequence=sequence)
        if rows:
            connection.execute(statement, rows)

    if deleted_ids:
        connection.execute(DELETE_ORDERS, {"seller_id": seller_id, "order_ids": deleted_ids})
    if sequence > latest_sequence:
        connection.execute(
            UPDATE_SELLER, {**seller_values, "seller_id": seller_id, "sequence": sequence}
        )
    return sequence


def _find_changed_rows(
    stored: Mapping[str, Schema], merged: Mapping[str, Schema]
) -> list[dict[str, Any]]:
    """A record's attributes have the names of its table's columns."""
    return [
        vars(record).copy()
        for record_id, record in merged.items()
        if record_id not in stored or record != stored[record_id]
    ]
