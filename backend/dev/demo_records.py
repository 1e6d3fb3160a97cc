"""Builds the demo seller's records, as a phone would have pushed them."""

from datetime import datetime, timedelta
from random import Random
from typing import TypeVar
from uuid import NAMESPACE_OID, uuid5

from dev import demo_data
from dev.demo_data import DemoClaim, DemoSession
from dibsbook.clock import format_timestamp
from dibsbook.sync.records import (
    CustomerRecord,
    MergeableRecord,
    OrderEventRecord,
    OrderEventType,
    OrderRecord,
    SessionRecord,
)
from dibsbook.sync.schemas import SyncChanges

WINDOW_MINUTES = 30
LIVE_SESSION_KEY = "live"

Record = TypeVar("Record", bound=MergeableRecord)


def derive_id(key: str) -> str:
    return str(uuid5(NAMESPACE_OID, key))


def format_default_title(started_at: datetime) -> str:
    local_time = started_at.astimezone()
    return f"Live {local_time:%b} {local_time.day}"


def build_demo_changes(now: datetime) -> SyncChanges:
    changes = SyncChanges()
    for past_session in demo_data.PAST_SESSIONS:
        started_at = now - timedelta(days=past_session.days_ago, hours=1)
        session = _build_session(f"past-{past_session.days_ago}", started_at, past_session.title)
        session.ended_at = format_timestamp(started_at + timedelta(hours=2, minutes=15))
        _add_session(changes, session, _generate_claims(past_session))

    started_at = now - timedelta(minutes=demo_data.LIVE_ELAPSED_MINUTES)
    _add_session(changes, _build_session(LIVE_SESSION_KEY, started_at), demo_data.LIVE_CLAIMS)

    last_used_times = {order.customer_name: order.reserved_at for order in changes.orders}
    changes.customers = [
        _build_record(
            CustomerRecord,
            last_used_at,
            id=derive_id(name),
            name=name,
            phone=demo_data.PHONES_BY_CUSTOMER_NAME[name],
            last_used_at=last_used_at,
        )
        for name, last_used_at in last_used_times.items()
    ]
    return changes


def _build_record(schema: type[Record], timestamp: str, **values: object) -> Record:
    field_updated_at = dict.fromkeys(schema.merge_groups, timestamp)
    return schema.model_validate({**values, "field_updated_at": field_updated_at})


def _build_session(key: str, started_at: datetime, title: str | None = None) -> SessionRecord:
    return _build_record(
        SessionRecord,
        format_timestamp(started_at),
        id=derive_id(key),
        title=title or format_default_title(started_at),
        currency="USD",
        started_at=format_timestamp(started_at),
        ended_at=None,
    )


def _generate_claims(session: DemoSession) -> list[DemoClaim]:
    random = Random(session.days_ago)
    names = sorted(demo_data.PHONES_BY_CUSTOMER_NAME.keys() - {demo_data.NEVER_PAID_CUSTOMER_NAME})
    paid_order_count = session.order_count - session.late_order_count
    return [
        DemoClaim(
            item_code=f"A{index + 1}",
            item_description=" ".join(
                map(random.choice, (demo_data.PAST_ITEM_STYLES, demo_data.PAST_ITEM_TYPES))
            ),
            price_minor=random.choice(demo_data.PAST_PRICES_MINOR),
            customer_name=random.choice(names),
            status="paid" if index < paid_order_count else "pending",
            minutes_after_start=2 * index + 1,
        )
        for index in range(session.order_count)
    ]


def _add_session(changes: SyncChanges, session: SessionRecord, claims: list[DemoClaim]) -> None:
    orders = [_build_order(session, claim) for claim in claims]
    changes.sessions.append(session)
    changes.orders += orders
    changes.events += [event for order in orders for event in _build_events(order)]


def _build_order(session: SessionRecord, claim: DemoClaim) -> OrderRecord:
    def format_time_after_claim(minutes: float) -> str:
        offset = timedelta(minutes=claim.minutes_after_start + minutes)
        return format_timestamp(datetime.fromisoformat(session.started_at) + offset)

    reserved_at = format_time_after_claim(0)
    paid_at = format_time_after_claim(9) if claim.status == "paid" else None
    cancelled_at = format_time_after_claim(35) if claim.status == "cancelled" else None
    is_messaged = (
        paid_at or cancelled_at or claim.customer_name in demo_data.MESSAGED_CUSTOMER_NAMES
    )
    message_sent_at = format_time_after_claim(0.5) if is_messaged else None
    updated_at = paid_at or cancelled_at or message_sent_at or reserved_at
    return _build_record(
        OrderRecord,
        updated_at,
        id=derive_id(f"{session.id}/{claim.item_code}/{claim.customer_name}"),
        session_id=session.id,
        customer_id=derive_id(claim.customer_name),
        customer_name=claim.customer_name,
        item_description=claim.item_description,
        item_code=claim.item_code,
        price_minor=claim.price_minor,
        status=claim.status,
        reserved_at=reserved_at,
        deadline_at=format_time_after_claim(0 if claim.status == "waitlisted" else WINDOW_MINUTES),
        extensions_count=0,
        paid_at=paid_at,
        cancelled_at=cancelled_at,
        cancel_reason="No reply" if cancelled_at else None,
        message_sent_at=message_sent_at,
        updated_at=updated_at,
    )


def _build_events(order: OrderRecord) -> list[OrderEventRecord]:
    times_by_type: dict[OrderEventType, str | None] = {
        "created": order.reserved_at,
        "messaged": order.message_sent_at,
        "paid": order.paid_at,
        "cancelled": order.cancelled_at,
    }
    return [
        OrderEventRecord(
            id=derive_id(f"{order.id}/{event_type}"),
            order_id=order.id,
            type=event_type,
            minutes=None,
            at=time,
        )
        for event_type, time in times_by_type.items()
        if time
    ]
