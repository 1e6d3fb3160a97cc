from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from functools import cache
from operator import itemgetter

from sqlalchemy import Connection, Executable, Select, and_, bindparam, select, union_all

from dibsbook.account.models import Seller
from dibsbook.errors import InvalidTokenError
from dibsbook.sync import records
from dibsbook.sync.documents import DOCUMENT_SOURCES, PARENT_ORDER_SOURCE, DocumentSource
from dibsbook.sync.json_table import build_json_table
from dibsbook.sync.merge import RecordSet
from dibsbook.sync.schemas import SyncChanges

# The key of a DocumentSource, such as "orders", a seller id and a record id.
RecordReference = tuple[str, str, str]

SELECT_SETTINGS = select(
    *(Seller.__table__.c[name] for name in records.SettingsRecord.model_fields),
    Seller.qr_image_hash,
    Seller.password_hash.is_not(None).label("has_password"),
).where(Seller.id == bindparam("seller_id"))

SELECT_BY_SEQUENCE = union_all(
    *(
        select(model.sequence, key_column, model.id, document_column)
        .where(
            model.seller_id == bindparam("seller_id"),
            model.sequence.between(bindparam("first"), bindparam("last")),
        )
        # For a full page, MySQL would otherwise scan all rows of the seller by primary key.
        .with_hint(model, f"FORCE INDEX (ix_{model.__tablename__}_seller_id_sequence)")
        for model, _, key_column, document_column in DOCUMENT_SOURCES
    )
)


def _build_lookup(source: DocumentSource) -> Select[str, str, str, str]:
    model, key, key_column, document_column = source
    ids = build_json_table(key, list(model.__table__.primary_key))
    return (
        select(key_column, model.seller_id, model.id, document_column)
        .join_from(ids, model, and_(model.seller_id == ids.c.seller_id, model.id == ids.c.id))
        # With stale statistics, MySQL could otherwise choose to scan the table.
        .prefix_with("STRAIGHT_JOIN")
    )


@cache
def _build_select_by_id(keys: frozenset[str]) -> Executable:
    sources = (*DOCUMENT_SOURCES, PARENT_ORDER_SOURCE)
    return union_all(*(_build_lookup(source) for source in sources if source.key in keys))


@dataclass
class Page:
    settings: records.StoredSettings | None = None
    # JSON text by list key and record id, in sequence order.
    documents: dict[str, dict[str, str]] = field(default_factory=lambda: defaultdict(dict))


def load_page(
    connection: Connection, seller_id: str, sequences: range, settings_sequence: int
) -> Page:
    """Return the records whose last change is in `sequences`."""
    page = Page()
    parameters = {"seller_id": seller_id, "first": sequences[0], "last": sequences[-1]}
    rows = connection.execute(SELECT_BY_SEQUENCE, parameters).all()
    # An ORDER BY would make MySQL copy the union into a temporary table.
    for _, key, record_id, document in sorted(rows, key=itemgetter(0)):
        page.documents[key][record_id] = document
    if settings_sequence in sequences:
        page.settings = _load_settings(connection, seller_id)
    return page


def load_related_records(
    connection: Connection, changes_by_seller: Mapping[str, SyncChanges]
) -> dict[str, RecordSet]:
    """Return, by seller, the stored state of the pushed records and of their parents."""
    stored_by_seller = {
        seller_id: RecordSet(_load_settings(connection, seller_id) if changes.settings else None)
        for seller_id, changes in changes_by_seller.items()
    }
    references = {
        reference
        for seller_id, changes in changes_by_seller.items()
        for reference in _list_references(seller_id, changes)
    }
    _load_references(connection, references, stored_by_seller)

    further_references = {
        reference
        for seller_id, changes in changes_by_seller.items()
        for reference in _list_further_references(seller_id, changes, stored_by_seller[seller_id])
    }
    _load_references(connection, further_references - references, stored_by_seller)
    return stored_by_seller


def _load_settings(connection: Connection, seller_id: str) -> records.StoredSettings:
    row = connection.execute(SELECT_SETTINGS, {"seller_id": seller_id}).mappings().one_or_none()
    if row is None:
        # The seller was erased after the transaction that authenticated this request.
        raise InvalidTokenError
    return records.StoredSettings.model_validate(row)


def _list_references(seller_id: str, changes: SyncChanges) -> Iterator[RecordReference]:
    for session in changes.sessions:
        yield "sessions", seller_id, session.id
    for customer in changes.customers:
        yield "customers", seller_id, customer.id
    for order in changes.orders:
        yield "orders", seller_id, order.id
        yield "deletedOrderIds", seller_id, order.id
        yield from _list_parent_references(seller_id, order)
    pushed_order_ids = {order.id for order in changes.orders}
    for event in changes.events:
        yield "events", seller_id, event.id
        if event.order_id not in pushed_order_ids:
            yield "parentOrderIds", seller_id, event.order_id
    for order_id in changes.deleted_order_ids:
        yield "deletedOrderIds", seller_id, order_id


def _list_further_references(
    seller_id: str, changes: SyncChanges, stored: RecordSet
) -> Iterator[RecordReference]:
    # A stored order can have other parents than its pushed copy.
    for order in stored.orders.values():
        yield from _list_parent_references(seller_id, order)
    for event in changes.events:
        if event.order_id not in stored.parent_order_ids:
            yield "deletedOrderIds", seller_id, event.order_id


def _list_parent_references(seller_id: str, order: records.OrderRecord) -> list[RecordReference]:
    return [("sessions", seller_id, order.session_id), ("customers", seller_id, order.customer_id)]


def _load_references(
    connection: Connection,
    references: set[RecordReference],
    stored_by_seller: Mapping[str, RecordSet],
) -> None:
    if not references:
        return
    ids_by_key: dict[str, list[tuple[str, str]]] = defaultdict(list)
    for key, seller_id, record_id in references:
        ids_by_key[key].append((seller_id, record_id))

    rows = connection.execute(_build_select_by_id(frozenset(ids_by_key)), ids_by_key)
    for key, seller_id, record_id, document in rows:
        stored = stored_by_seller[seller_id]
        match key:
            case "sessions":
                stored.sessions[record_id] = records.SessionRecord.model_validate_json(document)
            case "customers":
                stored.customers[record_id] = records.CustomerRecord.model_validate_json(document)
            case "orders":
                stored.orders[record_id] = records.OrderRecord.model_validate_json(document)
            case "events":
                stored.events[record_id] = records.OrderEventRecord.model_validate_json(document)
            case "deletedOrderIds":
                stored.deleted_order_ids.add(record_id)
            case "parentOrderIds":
                stored.parent_order_ids.add(record_id)
