import re

from dibsbook.errors import CursorInvalidError

CURSOR_PATTERN = re.compile(r"(?P<epoch>[0-9]{1,18})\.(?P<sequence>[0-9]{1,18})")


def encode_cursor(epoch: int, sequence: int) -> str:
    return f"{epoch}.{sequence}"


def decode_cursor(cursor: str | None, epoch: int) -> int:
    """Return the last sequence that the holder of `cursor` has pulled."""
    if cursor is None:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None or int(match["epoch"]) != epoch:
        raise CursorInvalidError
    return int(match["sequence"])


def check_cursor_position(cursor_sequence: int, latest_sequence: int) -> None:
    """A cursor ahead of its seller means that the database has lost acknowledged writes."""
    if cursor_sequence > latest_sequence:
        raise CursorInvalidError
