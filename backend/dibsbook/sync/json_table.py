"""Passes many rows to MySQL as one JSON parameter.

Binding and escaping each value separately takes a third of a large push's time in Python.
"""

from collections.abc import Sequence
from typing import Any

import orjson
from sqlalchemy import (
    ColumnElement,
    Dialect,
    LargeBinary,
    String,
    TableValuedAlias,
    TypeDecorator,
    bindparam,
    cast,
    func,
    literal_column,
)
from sqlalchemy.dialects import mysql

from dibsbook.sync.models import TimestampString

TIMESTAMP_TEXT = mysql.CHAR(24, charset="ascii")
LENGTH_WITHOUT_ZONE = 23


class JsonRows(TypeDecorator[Sequence[tuple[Any, ...]]]):
    # PyMySQL sends bytes as hexadecimal, which is much faster than escaping a long string.
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: object, dialect: Dialect) -> bytes:
        return orjson.dumps(value)


def build_json_table(
    parameter_name: str, columns: Sequence[ColumnElement[Any]]
) -> TableValuedAlias:
    """Return a table of the tuples in `parameter_name`, which each hold one value per column."""
    definitions = ", ".join(
        f"`{column.name}` {_render_type(column)} PATH '$[{index}]' ERROR ON ERROR"
        for index, column in enumerate(columns)
    )
    return func.json_table(
        cast(bindparam(parameter_name, type_=JsonRows), String),
        literal_column(f"'$[*]' COLUMNS ({definitions})"),
    ).table_valued(*(column.name for column in columns))


def convert_to_column_type(
    value: ColumnElement[Any], column: ColumnElement[Any]
) -> ColumnElement[Any]:
    """A timestamp is text in a JSON table, because MySQL does not parse its "Z"."""
    if isinstance(column.type, TimestampString):
        return func.left(value, LENGTH_WITHOUT_ZONE)
    return value


def _render_type(column: ColumnElement[Any]) -> str:
    column_type = column.type
    if isinstance(column_type, TimestampString):
        column_type = TIMESTAMP_TEXT
    elif type(column_type) is String:
        # The default character set can be one without emoji.
        column_type = mysql.VARCHAR(column_type.length, charset="utf8mb4")
    return column_type.compile(mysql.dialect())
