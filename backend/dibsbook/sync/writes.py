from collections import defaultdict
from collections.abc import Mapping
from operator import itemgetter
from typing import Any

from sqlalchemy import Connection, bindparam, case, delete, select, update
from sqlalchemy.dialects.mysql import Insert, insert

from dibsbook.account.models import Seller
from dibsbook.schemas import Schema
from dibsbook.sync.json_table import build_json_table, convert_to_column_type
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

Row = dict[str, Any]


def _build_insert(model: type[SyncedModel], *, is_upsert: bool) -> Insert:
    """The statement's parameter `rows` takes tuples in the order of the table's columns."""
    columns = model.__table__.columns
    rows = build_json_table("rows", list(columns))
    values = {
        column.name: convert_to_column_type(rows.c[column.name], column) for column in columns
    }
    statement = insert(model).from_select(list(values), select(*values.values()))
    if not is_upsert:
        return statement
    return statement.on_duplicate_key_update(
        {column.name: values[column.name] for column in columns if not column.primary_key}
    )


# Parents come before their children.
WRITE_STATEMENTS: Mapping[type[SyncedModel], Insert] = {
    LiveSession: _build_insert(LiveSession, is_upsert=True),
    Customer: _build_insert(Customer, is_upsert=True),
    Order: _build_insert(Order, is_upsert=True),
    OrderEvent: _build_insert(OrderEvent, is_upsert=False),
    OrderTombstone: _build_insert(OrderTombstone, is_upsert=False),
}
DELETE_ORDERS = delete(Order).where(
    Order.seller_id == bindparam("seller_id"), Order.id.in_(bindparam("order_ids"))
)
UPDATE_SETTINGS = update(Seller).where(Seller.id == bindparam("seller_id"))


class ChangeWriter:
    """Collects the changes of locked sellers, and stores them with one statement per table."""

    def __init__(self) -> None:
        self._rows_by_model: dict[type[SyncedModel], list[Row]] = defaultdict(list)
        self._settings_rows: list[Row] = []
        self._deleted_ids_by_seller: dict[str, list[str]] = {}
        self._sequences_by_seller: dict[str, int] = {}

    def add_changes(
        self, seller_id: str, latest_sequence: int, stored: RecordSet, merged: RecordSet
    ) -> int:
        """Give the next sequences to what differs from `stored`, and return the last one."""
        deleted_ids = sorted(merged.deleted_order_ids - stored.deleted_order_ids)
        changed_rows: dict[type[SyncedModel], list[Row]] = {
            LiveSession: _find_changed_rows(stored.sessions, merged.sessions),
            Customer: _find_changed_rows(stored.customers, merged.customers),
            Order: _find_changed_rows(stored.orders, merged.orders),
            OrderEvent: _find_changed_rows(stored.events, merged.events),
            OrderTombstone: [{"id": order_id} for order_id in deleted_ids],
        }
        sequence = latest_sequence

        if merged.settings and merged.settings != stored.settings:
            sequence += 1
            row = merged.settings.model_dump(
                include=set(SettingsRecord.model_fields), by_alias=False
            )
            self._settings_rows.append(
                {**row, "seller_id": seller_id, "settings_sequence": sequence}
            )
        for model, rows in changed_rows.items():
            for row in rows:
                sequence += 1
                self._rows_by_model[model].append(
                    {**row, "seller_id": seller_id, "sequence": sequence}
                )

        if deleted_ids:
            self._deleted_ids_by_seller[seller_id] = deleted_ids
        if sequence > latest_sequence:
            self._sequences_by_seller[seller_id] = sequence
        return sequence

    def write_changes(self, connection: Connection) -> None:
        for model, statement in WRITE_STATEMENTS.items():
            if rows := self._rows_by_model[model]:
                get_values = itemgetter(*model.__table__.columns.keys())
                connection.execute(statement, {"rows": list(map(get_values, rows))})
        for seller_id, order_ids in self._deleted_ids_by_seller.items():
            connection.execute(DELETE_ORDERS, {"seller_id": seller_id, "order_ids": order_ids})
        if self._settings_rows:
            connection.execute(UPDATE_SETTINGS, self._settings_rows)
        if self._sequences_by_seller:
            connection.execute(
                update(Seller)
                .where(Seller.id.in_(list(self._sequences_by_seller)))
                .values(sequence=case(self._sequences_by_seller, value=Seller.id))
            )


def _find_changed_rows(stored: Mapping[str, Schema], merged: Mapping[str, Schema]) -> list[Row]:
    """A record's attributes have the names of its table's columns."""
    return [
        vars(record)
        for record_id, record in merged.items()
        if record_id not in stored or record != stored[record_id]
    ]
