"""Reads synced records. One statement covers all tables, and MySQL renders each row as JSON.

Decoding a row column by column in Python would cost several times more than the rest of a pull.
"""

from collections import defaultdict
from collections.abc import Mapping
from operator import itemgetter
from typing import Any, TypeVar

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Connection, bindparam, func, literal_column, select, union_all
from sqlalchemy.sql import Executable

from dibsbook.account.models import Seller
from dibsbook.schemas import Schema
from dibsbook.sync import records
from dibsbook.sync.merge import RecordSet
from dibsbook.sync.models import (
    Customer,
    LiveSession,
    Order,
    OrderEvent,
    OrderTombstone,
    SyncedModel,
    TimestampString,
)
from dibsbook.sync.schemas import SyncChanges

Record = TypeVar("Record", bound=Schema)

# The key in SyncRecords, such as "orders", to record id to JSON text.
Documents = dict[str, dict[str, str]]


def _render_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, TimestampString):
        return func.concat(
            func.replace(column, _inline_string(" "), _inline_string("T")), _inline_string("Z")
        )
    return column


def _inline_string(constant: str) -> ColumnElement[str]:
    """Inline `constant`, which as a bound parameter would be escaped on every execution."""
    return literal_column(f"'{constant}'")


def _render_document(model: type[SyncedModel], schema: type[Schema]) -> ColumnElement[Any]:
    arguments: list[ColumnElement[Any]] = []
    for name in schema.model_fields:
        arguments += _inline_string(to_camel(name)), _render_column(model.__table__.c[name])
    return func.json_object(*arguments)


DOCUMENT_SOURCES: Mapping[str, tuple[type[SyncedModel], ColumnElement[Any]]] = {
    "sessions": (LiveSession, _render_document(LiveSession, records.SessionRecord)),
    "customers": (Customer, _render_document(Customer, records.CustomerRecord)),
    "orders": (Order, _render_document(Order, records.OrderRecord)),
    "events": (OrderEvent, _render_document(OrderEvent, records.OrderEventRecord)),
    "deletedOrderIds": (OrderTombstone, func.json_object()),
}

SELECT_BY_SEQUENCE = union_all(
    *(
        select(model.sequence, _inline_string(key), model.id, document).where(
            model.seller_id == bindparam("seller_id"),
            model.sequence.between(bindparam("first_sequence"), bindparam("last_sequence")),
        )
        for key, (model, document) in DOCUMENT_SOURCES.items()
    )
)

SELECT_BY_ID = union_all(
    *(
        select(model.sequence, _inline_string(key), model.id, document).where(
            model.seller_id == bindparam("seller_id"), model.id.in_(bindparam(key, []))
        )
        for key, (model, document) in DOCUMENT_SOURCES.items()
    )
)

SELECT_SETTINGS = select(
    *(Seller.__table__.c[name] for name in records.SettingsRecord.model_fields),
    Seller.qr_image_hash,
    Seller.password_hash.is_not(None).label("has_password"),
).where(Seller.id == bindparam("seller_id"))


def load_settings(connection: Connection, seller_id: str) -> records.StoredSettings:
    row = connection.execute(SELECT_SETTINGS, {"seller_id": seller_id}).mappings().one()
    return records.StoredSettings.model_validate(row)


def load_page(connection: Connection, seller_id: str, sequences: range) -> Documents:
    """Return the records whose last change is in `sequences`, in sequence order."""
    if not sequences:
        return defaultdict(dict)
    return _load_documents(
        connection,
        SELECT_BY_SEQUENCE,
        seller_id=seller_id,
        first_sequence=sequences[0],
        last_sequence=sequences[-1],
    )


def load_related_records(connection: Connection, seller_id: str, changes: SyncChanges) -> RecordSet:
    """Return the stored state of the records in `changes` and of their parents."""
    order_ids = {order.id for order in changes.orders} | {
        event.order_id for event in changes.events
    }
    stored = _load_by_id(
        connection,
        seller_id,
        sessions={session.id for session in changes.sessions}
        | {order.session_id for order in changes.orders},
        customers={customer.id for customer in changes.customers}
        | {order.customer_id for order in changes.orders},
        orders=order_ids,
        events={event.id for event in changes.events},
        deletedOrderIds=order_ids.union(changes.deleted_order_ids),
    )

    # A stored order can have other parents than its pushed copy.
    session_ids = {order.session_id for order in stored.orders.values()} - stored.sessions.keys()
    customer_ids = {order.customer_id for order in stored.orders.values()} - stored.customers.keys()
    if session_ids or customer_ids:
        parents = _load_by_id(connection, seller_id, sessions=session_ids, customers=customer_ids)
        stored.sessions |= parents.sessions
        stored.customers |= parents.customers

    if changes.settings:
        stored.settings = load_settings(connection, seller_id)
    return stored


def _load_by_id(connection: Connection, seller_id: str, **ids_by_key: set[str]) -> RecordSet:
    id_lists = {key: list(ids) for key, ids in ids_by_key.items()}
    documents = _load_documents(connection, SELECT_BY_ID, seller_id=seller_id, **id_lists)
    return RecordSet(
        sessions=_parse_documents(records.SessionRecord, documents["sessions"]),
        customers=_parse_documents(records.CustomerRecord, documents["customers"]),
        orders=_parse_documents(records.OrderRecord, documents["orders"]),
        events=_parse_documents(records.OrderEventRecord, documents["events"]),
        deleted_order_ids=set(documents["deletedOrderIds"]),
    )


def _load_documents(
    connection: Connection, statement: Executable, **parameters: object
) -> Documents:
    rows = connection.execute(statement, parameters).all()
    documents: Documents = defaultdict(dict)
    # An ORDER BY would make MySQL copy the union into a temporary table.
    for _, key, record_id, document in sorted(rows, key=itemgetter(0)):
        documents[key][record_id] = document
    return documents


def _parse_documents(schema: type[Record], documents: Mapping[str, str]) -> dict[str, Record]:
    return {record_id: schema.model_validate_json(text) for record_id, text in documents.items()}
