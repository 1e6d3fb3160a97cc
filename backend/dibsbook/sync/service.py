from collections.abc import Mapping

import orjson
from pydantic_core import to_json

from dibsbook.auth.sessions import authenticate_seller
from dibsbook.auth.tokens import Claims
from dibsbook.clock import format_timestamp, get_utc_now
from dibsbook.dependencies import Resources
from dibsbook.schemas import Schema
from dibsbook.sync.cursor import check_cursor_position, decode_cursor, encode_cursor
from dibsbook.sync.merge import RecordSet
from dibsbook.sync.push import Push, PushResult
from dibsbook.sync.reads import Page, load_page
from dibsbook.sync.schemas import SyncRequest

# A page spans this many sequences. It holds fewer records when some have changed again since.
PAGE_SIZE = 2000


async def sync_records(resources: Resources, claims: Claims, request: SyncRequest) -> bytes:
    """Push, then pull. Return the SyncResponse as JSON."""
    epoch = resources.settings.sync_epoch
    cursor_sequence = decode_cursor(request.cursor, epoch)
    result = await _push_changes(resources, Push(claims, cursor_sequence, request.changes))
    previous_sequences = result.previous_sequences

    # The page ends before this push's own sequences, whose records are already in `result`.
    unread_sequences = range(cursor_sequence + 1, previous_sequences.latest + 1)
    page_sequences = unread_sequences[:PAGE_SIZE]
    has_more = len(unread_sequences) > PAGE_SIZE
    page = Page()
    if page_sequences:
        page = await resources.database.run_with_connection(
            load_page, claims.seller_id, page_sequences, previous_sequences.settings
        )

    next_cursor_sequence = page_sequences[-1] if has_more else result.latest_sequence
    return orjson.dumps(
        {
            "cursor": encode_cursor(epoch, next_cursor_sequence),
            "hasMore": has_more,
            "serverTime": format_timestamp(get_utc_now()),
            "records": _combine_records(page, result.merged),
        }
    )


async def _push_changes(resources: Resources, push: Push) -> PushResult:
    if push.changes.record_count == 0:
        sequences = await resources.database.run_with_connection(authenticate_seller, push.claims)
        check_cursor_position(push.cursor_sequence, sequences.latest)
        return PushResult(sequences, sequences.latest, RecordSet())

    result = await resources.push_batcher.submit_push(push)
    if result.latest_sequence > result.previous_sequences.latest:
        resources.change_feed.publish(push.claims.seller_id)
    return result


def _combine_records(page: Page, merged: RecordSet) -> dict[str, object]:
    settings = merged.settings or page.settings
    pulled_deleted_ids = page.documents["deletedOrderIds"].keys()
    pushed_deleted_ids = sorted(merged.deleted_order_ids - pulled_deleted_ids)
    return {
        "settings": settings and settings.model_dump(),
        "sessions": _combine_documents(page.documents["sessions"], merged.sessions),
        "customers": _combine_documents(page.documents["customers"], merged.customers),
        "orders": _combine_documents(page.documents["orders"], merged.orders),
        "events": _combine_documents(page.documents["events"], merged.events),
        "deletedOrderIds": [*pulled_deleted_ids, *pushed_deleted_ids],
    }


def _combine_documents(pulled: dict[str, str], merged: Mapping[str, Schema]) -> orjson.Fragment:
    """Return a JSON array. A record that is in both arguments is taken from `merged`."""
    documents = [document for record_id, document in pulled.items() if record_id not in merged]
    if merged:
        # One call for the whole list is twice as fast as one per record.
        merged_array = to_json(list(merged.values()), by_alias=True).decode()
        documents.append(merged_array.removeprefix("[").removesuffix("]"))
    return orjson.Fragment(f"[{','.join(documents)}]")
