import json
from pathlib import Path

# ISO 4217 code to minor-unit digits. Stored sessions refer to these codes, so none may be removed.
MINOR_UNIT_DIGITS: dict[str, int] = json.loads(
    Path(__file__).with_name("currencies.json").read_bytes()
)

MAX_PRICE_MAJOR = 1_000_000


def get_max_price_minor(currency: str) -> int:
    minor_units_per_major: int = 10 ** MINOR_UNIT_DIGITS[currency]
    return MAX_PRICE_MAJOR * minor_units_per_major
