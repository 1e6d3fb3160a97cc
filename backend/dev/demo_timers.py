"""Moves the demo stream to the present, leaving alone whatever a developer has changed."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from dev.demo_data import LIVE_ELAPSED_MINUTES
from dev.demo_records import LIVE_SESSION_KEY, build_demo_changes, derive_id
from dibsbook.account.models import Seller
from dibsbook.schemas import Schema
from dibsbook.sync.models import LiveSession, Order, OrderEvent, SyncedModel


def restart_demo_timers(session: Session, seller: Seller, now: datetime) -> None:
    live_session = session.get(LiveSession, (seller.id, derive_id(LIVE_SESSION_KEY)))
    if live_session is None or live_session.ended_at is not None:
        return

    # A row is unchanged if it equals what the previous start wrote.
    started_at = datetime.fromisoformat(live_session.started_at)
    previous = build_demo_changes(started_at + timedelta(minutes=LIVE_ELAPSED_MINUTES))
    current = build_demo_changes(now)

    if _is_equal(live_session, previous.sessions[-1]):
        _update_row(seller, live_session, vars(current.sessions[-1]))
    else:
        _update_row(seller, live_session, {"started_at": current.sessions[-1].started_at})

    moved_order_ids = set()
    for previous_order, current_order in zip(previous.orders, current.orders, strict=True):
        if current_order.session_id != live_session.id:
            continue
        order = session.get(Order, (seller.id, current_order.id))
        if order and _is_equal(order, previous_order):
            _update_row(seller, order, vars(current_order))
            moved_order_ids.add(order.id)

    for event in current.events:
        if event.order_id in moved_order_ids:
            _update_row(seller, session.get_one(OrderEvent, (seller.id, event.id)), vars(event))


def _is_equal(row: SyncedModel, record: Schema) -> bool:
    return all(getattr(row, name) == value for name, value in record)


def _update_row(seller: Seller, row: SyncedModel, values: dict[str, object]) -> None:
    for name, value in values.items():
        setattr(row, name, value)
    seller.sequence += 1
    row.sequence = seller.sequence
