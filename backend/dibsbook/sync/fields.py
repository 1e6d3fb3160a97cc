"""Validated field types of the synced records."""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from dibsbook.currencies import MINOR_UNIT_DIGITS, get_max_price_minor


def check_calendar_date(timestamp: str) -> str:
    datetime.fromisoformat(timestamp)
    return timestamp


def check_currency(currency: str) -> str:
    if currency not in MINOR_UNIT_DIGITS:
        raise ValueError("currency must be an ISO 4217 code")
    return currency


# Ids and timestamps stay strings. Each has one spelling, and timestamps sort chronologically,
# so a merge compares them as they are and a response needs no formatting.
RecordId = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
Timestamp = Annotated[
    str,
    Field(
        pattern=r"^[1-9][0-9]{3}(-[0-9]{2}){2}T([01][0-9]|2[0-3])(:[0-9]{2}){2}\.[0-9]{3}Z$",
        json_schema_extra={"format": "date-time"},
    ),
    AfterValidator(check_calendar_date),
]

MAX_TITLE_LENGTH = 80
MAX_NAME_LENGTH = 60
MAX_DESCRIPTION_LENGTH = 120
MAX_ITEM_CODE_LENGTH = 20
MAX_CANCEL_REASON_LENGTH = 200
MAX_TEMPLATE_LENGTH = 1000

Title = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
CustomerName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
ItemDescription = Annotated[str, Field(min_length=1, max_length=MAX_DESCRIPTION_LENGTH)]
ItemCode = Annotated[str, Field(max_length=MAX_ITEM_CODE_LENGTH)]
CancelReason = Annotated[str, Field(max_length=MAX_CANCEL_REASON_LENGTH)]
MessageTemplate = Annotated[str, Field(max_length=MAX_TEMPLATE_LENGTH)]

Currency = Annotated[str, AfterValidator(check_currency)]
PhoneNumber = Annotated[str, Field(pattern=r"^\+[1-9][0-9]{1,14}$")]
PhoneRegion = Annotated[str, Field(pattern=r"^[A-Z]{2}$")]

WindowMinutes = Annotated[int, Field(strict=True, ge=5, le=1440)]
ExtensionMinutes = Annotated[int, Field(strict=True, ge=1, le=1440)]
ExtensionCount = Annotated[int, Field(strict=True, ge=0, le=10)]
# The limit of the order's own currency is checked once its session is known.
PriceMinor = Annotated[
    int, Field(strict=True, ge=1, le=max(map(get_max_price_minor, MINOR_UNIT_DIGITS)))
]
