"""Finds the invalid records of a push, so that the phone can set them aside and send the rest."""

from collections.abc import Iterator

from fastapi.exceptions import RequestValidationError

from dibsbook.currencies import get_max_price_minor
from dibsbook.errors import DibsbookError, ErrorCode
from dibsbook.sync.merge import RecordSet
from dibsbook.sync.schemas import InvalidReason, InvalidRecord, InvalidRecordsResponse, RecordType

MAX_REPORTED_ID_LENGTH = 64

RECORD_TYPES_BY_KEY = {
    "sessions": RecordType.SESSION,
    "customers": RecordType.CUSTOMER,
    "orders": RecordType.ORDER,
    "events": RecordType.EVENT,
}

REASONS_BY_PYDANTIC_TYPE = {
    "missing": InvalidReason.REQUIRED,
    "string_too_short": InvalidReason.REQUIRED,
    "string_too_long": InvalidReason.TOO_LONG,
    "greater_than_equal": InvalidReason.OUT_OF_RANGE,
    "less_than_equal": InvalidReason.OUT_OF_RANGE,
}


class InvalidRecordsError(DibsbookError):
    status_code = 422
    code = ErrorCode.INVALID_RECORDS
    default_message = "Some records are invalid. Nothing was stored."

    def __init__(self, records: list[InvalidRecord]) -> None:
        super().__init__()
        self.records = records

    def build_body(self) -> InvalidRecordsResponse:
        return InvalidRecordsResponse(code=self.code, message=str(self), records=self.records)


def extract_invalid_records(error: RequestValidationError) -> list[InvalidRecord]:
    """Return the schema violations in `error` that lie inside a pushed record."""
    invalid_records = []
    for violation in error.errors():
        match violation["loc"]:
            case ("body", "changes", "settings", *path):
                record_type, record_id = RecordType.SETTINGS, None
            case ("body", "changes", "deletedOrderIds" as key, index):
                record_type, record_id = RecordType.ORDER, error.body["changes"][key][index]
                path = ["id"]
            case ("body", "changes", key, index, *path):
                record = error.body["changes"][key][index]
                record_type = RECORD_TYPES_BY_KEY[key]
                record_id = record.get("id") if isinstance(record, dict) else None
            case _:
                continue
        invalid_records.append(
            InvalidRecord(
                type=record_type,
                id=_sanitize_id(record_id),
                field=path[0] if path else None,
                reason=REASONS_BY_PYDANTIC_TYPE.get(violation["type"], InvalidReason.INVALID_VALUE),
            )
        )
    return invalid_records


def _sanitize_id(value: object) -> str | None:
    """The id is unvalidated input, and a lone surrogate in it could not be serialized."""
    if isinstance(value, str) and value.isascii() and len(value) <= MAX_REPORTED_ID_LENGTH:
        return value
    return None


def check_references(stored: RecordSet, merged: RecordSet) -> None:
    """Apply the rules that depend on a record's parents."""
    invalid_records = [
        InvalidRecord(type=record_type, id=record_id, field=field, reason=reason)
        for record_type, record_id, field, reason in _find_violations(stored, merged)
    ]
    if invalid_records:
        raise InvalidRecordsError(invalid_records)


def _find_violations(
    stored: RecordSet, merged: RecordSet
) -> Iterator[tuple[RecordType, str, str, InvalidReason]]:
    sessions = stored.sessions | merged.sessions
    customers = stored.customers | merged.customers
    order_ids = stored.parent_order_ids | merged.orders.keys()

    for order in merged.orders.values():
        session = sessions.get(order.session_id)
        if session is None:
            yield RecordType.ORDER, order.id, "sessionId", InvalidReason.MISSING_PARENT
        elif order.price_minor > get_max_price_minor(session.currency):
            yield RecordType.ORDER, order.id, "priceMinor", InvalidReason.OUT_OF_RANGE
        if order.customer_id not in customers:
            yield RecordType.ORDER, order.id, "customerId", InvalidReason.MISSING_PARENT

    for event in merged.events.values():
        if event.order_id not in order_ids:
            yield RecordType.EVENT, event.id, "orderId", InvalidReason.MISSING_PARENT
