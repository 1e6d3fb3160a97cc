"""The transactions that merge and store pushes."""

from collections.abc import Mapping
from dataclasses import dataclass

from sqlalchemy import Connection

from dibsbook.auth.sessions import SellerSequences, authenticate_seller, lock_available_sellers
from dibsbook.auth.tokens import Claims
from dibsbook.errors import DibsbookError
from dibsbook.sync.cursor import check_cursor_position
from dibsbook.sync.merge import RecordSet, merge_changes
from dibsbook.sync.reads import load_related_records
from dibsbook.sync.schemas import SyncChanges
from dibsbook.sync.validation import check_references
from dibsbook.sync.writes import ChangeWriter


@dataclass(frozen=True)
class Push:
    claims: Claims
    cursor_sequence: int
    changes: SyncChanges


@dataclass(frozen=True)
class PushResult:
    previous_sequences: SellerSequences
    latest_sequence: int
    merged: RecordSet


# A refusal is returned and not raised, because the rest of its batch must still commit.
PushOutcome = PushResult | DibsbookError


def apply_push(connection: Connection, push: Push) -> PushOutcome:
    """Apply one push, waiting for its seller's lock."""
    seller_id = push.claims.seller_id
    sequences = authenticate_seller(connection, push.claims, lock=True)
    return _apply_under_lock(connection, {seller_id: push}, {seller_id: sequences})[seller_id]


def apply_batch(connection: Connection, pushes: Mapping[str, Push]) -> dict[str, PushOutcome]:
    """Apply `pushes`, keyed by seller. A seller that cannot be locked at once gets no outcome."""
    locked_sellers = lock_available_sellers(connection, [push.claims for push in pushes.values()])
    return _apply_under_lock(connection, pushes, locked_sellers)


def _apply_under_lock(
    connection: Connection,
    pushes: Mapping[str, Push],
    locked_sellers: Mapping[str, SellerSequences],
) -> dict[str, PushOutcome]:
    stored_by_seller = load_related_records(
        connection, {seller_id: pushes[seller_id].changes for seller_id in locked_sellers}
    )
    writer = ChangeWriter()
    outcomes: dict[str, PushOutcome] = {}
    for seller_id, sequences in locked_sellers.items():
        push, stored = pushes[seller_id], stored_by_seller[seller_id]
        merged = merge_changes(stored, push.changes)
        try:
            check_cursor_position(push.cursor_sequence, sequences.latest)
            check_references(stored, merged)
        except DibsbookError as error:
            outcomes[seller_id] = error
        else:
            latest_sequence = writer.add_changes(seller_id, sequences.latest, stored, merged)
            outcomes[seller_id] = PushResult(sequences, latest_sequence, merged)
    writer.write_changes(connection)
    return outcomes
