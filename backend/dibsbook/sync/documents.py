"""SQL expressions that render a synced row as the JSON of its record.

All tables then share one row shape, so a single UNION reads them, and a pull passes the JSON on
without decoding it column by column in Python.
"""

from typing import Any, NamedTuple

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, func, literal_column

from dibsbook.sync.models import (
    Customer,
    LiveSession,
    Order,
    OrderEvent,
    OrderTombstone,
    SyncedModel,
    TimestampString,
)


class DocumentSource(NamedTuple):
    model: type[SyncedModel]
    # The list of SyncRecords that the rows belong to, such as "orders".
    key: str
    key_column: ColumnElement[str]
    document_column: ColumnElement[str]


def _inline_string(constant: str) -> ColumnElement[str]:
    """As a bound parameter, `constant` would be escaped again on every execution."""
    return literal_column(f"'{constant}'")


def _render_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if not isinstance(column.type, TimestampString):
        return column
    iso_time = func.replace(column, _inline_string(" "), _inline_string("T"))
    return func.concat(iso_time, _inline_string("Z"))


def _build_source(model: type[SyncedModel], key: str) -> DocumentSource:
    arguments: list[ColumnElement[Any]] = []
    for name, column in model.__table__.columns.items():
        if name not in ("seller_id", "sequence"):
            arguments += [_inline_string(to_camel(name)), _render_column(column)]
    return DocumentSource(model, key, _inline_string(key), func.json_object(*arguments))


DOCUMENT_SOURCES = (
    _build_source(LiveSession, "sessions"),
    _build_source(Customer, "customers"),
    _build_source(Order, "orders"),
    _build_source(OrderEvent, "events"),
    _build_source(OrderTombstone, "deletedOrderIds"),
)
# An event needs only the existence of its order, so this source renders no document.
PARENT_ORDER_SOURCE = DocumentSource(
    Order, "parentOrderIds", _inline_string("parentOrderIds"), _inline_string("")
)
