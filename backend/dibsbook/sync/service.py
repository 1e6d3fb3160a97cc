from collections.abc import Mapping
from typing import NamedTuple

import orjson
from sqlalchemy import Connection

from dibsbook.auth.sessions import authenticate_seller
from dibsbook.auth.tokens import Claims
from dibsbook.clock import format_timestamp, get_utc_now
from dibsbook.schemas import Schema
from dibsbook.sync.cursor import decode_cursor, encode_cursor
from dibsbook.sync.merge import RecordSet, merge_changes
from dibsbook.sync.reads import Documents, load_page, load_related_records, load_settings
from dibsbook.sync.schemas import SyncChanges, SyncRequest
from dibsbook.sync.validation import check_references
from dibsbook.sync.writes import save_changes

# A page spans this many sequences. It holds fewer records when some have changed again since.
PAGE_SIZE = 2000


class SyncResult(NamedTuple):
    response_json: bytes
    has_changed: bool


def sync_records(
    connection: Connection, claims: Claims, request: SyncRequest, epoch: int
) -> SyncResult:
    """Apply one sync request and return its SyncResponse, serialized."""
    seller_id = claims.seller_id
    is_push = not request.changes.is_empty
    sequences = authenticate_seller(connection, claims, lock=is_push)
    cursor_sequence = decode_cursor(request.cursor, epoch, sequences.latest)

    merged, latest_sequence = RecordSet(), sequences.latest
    if is_push:
        merged, latest_sequence = push_changes(
            connection, seller_id, sequences.latest, request.changes
        )

    # The page ends before this push's own sequences, whose records are already in `merged`.
    unread_sequences = range(cursor_sequence + 1, sequences.latest + 1)
    page_sequences = unread_sequences[:PAGE_SIZE]
    has_more = len(unread_sequences) > PAGE_SIZE
    page = load_page(connection, seller_id, page_sequences)
    if merged.settings is None and sequences.settings in page_sequences:
        merged.settings = load_settings(connection, seller_id)

    response = {
        "cursor": encode_cursor(epoch, page_sequences[-1] if has_more else latest_sequence),
        "hasMore": has_more,
        "serverTime": format_timestamp(get_utc_now()),
        "records": _combine_records(page, merged),
    }
    return SyncResult(orjson.dumps(response), has_changed=latest_sequence > sequences.latest)


def push_changes(
    connection: Connection, seller_id: str, latest_sequence: int, changes: SyncChanges
) -> tuple[RecordSet, int]:
    """Merge and store `changes` for a locked seller. Return the result and the new sequence."""
    stored = load_related_records(connection, seller_id, changes)
    merged = merge_changes(stored, changes)
    check_references(stored, merged)
    return merged, save_changes(connection, seller_id, latest_sequence, stored, merged)


def _combine_records(page: Documents, merged: RecordSet) -> dict[str, object]:
    pulled_deleted_ids = page["deletedOrderIds"].keys()
    return {
        "settings": merged.settings and merged.settings.model_dump(),
        "sessions": _combine_documents(page["sessions"], merged.sessions),
        "customers": _combine_documents(page["customers"], merged.customers),
        "orders": _combine_documents(page["orders"], merged.orders),
        "events": _combine_documents(page["events"], merged.events),
        "deletedOrderIds": [
            *pulled_deleted_ids,
            *sorted(merged.deleted_order_ids - pulled_deleted_ids),
        ],
    }


def _combine_documents(
    pulled: dict[str, str], merged: Mapping[str, Schema]
) -> list[orjson.Fragment]:
    pushed = {record_id: record.model_dump_json() for record_id, record in merged.items()}
    return [orjson.Fragment(document) for document in (pulled | pushed).values()]
