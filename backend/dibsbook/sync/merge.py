"""The merge rule. These functions are pure."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import TypeVar

from dibsbook.sync.records import (
    CustomerRecord,
    MergeableRecord,
    OrderEventRecord,
    OrderRecord,
    SessionRecord,
    StoredSettings,
)
from dibsbook.sync.schemas import SyncChanges

CLOSED_STATUSES = ("paid", "cancelled")

Mergeable = TypeVar("Mergeable", bound=MergeableRecord)
Identified = TypeVar("Identified", SessionRecord, CustomerRecord, OrderRecord)


@dataclass
class RecordSet:
    """Some records of one seller, by id."""

    settings: StoredSettings | None = None
    sessions: dict[str, SessionRecord] = field(default_factory=dict)
    customers: dict[str, CustomerRecord] = field(default_factory=dict)
    orders: dict[str, OrderRecord] = field(default_factory=dict)
    events: dict[str, OrderEventRecord] = field(default_factory=dict)
    deleted_order_ids: set[str] = field(default_factory=set)
    # Orders that exist, but need not be in `orders`.
    parent_order_ids: set[str] = field(default_factory=set)


def merge_changes(stored: RecordSet, changes: SyncChanges) -> RecordSet:
    """Return the merged state of every record in `changes`."""
    deleted_ids = stored.deleted_order_ids.union(changes.deleted_order_ids)
    pushed_orders = (order for order in changes.orders if order.id not in deleted_ids)
    merged = RecordSet(
        sessions=_merge_by_id(stored.sessions, changes.sessions),
        customers=_merge_by_id(stored.customers, changes.customers),
        orders={
            order_id: _derive_updated_at(order)
            for order_id, order in _merge_by_id(stored.orders, pushed_orders).items()
        },
        deleted_order_ids=deleted_ids,
    )
    for pushed_event in changes.events:
        event = stored.events.get(pushed_event.id, pushed_event)
        if event.order_id not in deleted_ids:
            merged.events.setdefault(event.id, event)
    if stored.settings and changes.settings:
        merged.settings = merge_record(stored.settings, changes.settings)
    return merged


def merge_record(stored: Mergeable, pushed: MergeableRecord) -> Mergeable:
    """Return `stored` with each group in which `pushed` takes precedence."""
    winning_timestamps = {
        group: timestamp
        for group, timestamp in pushed.field_updated_at.items()
        if _get_precedence(pushed, group) > _get_precedence(stored, group)
    }
    if not winning_timestamps:
        return stored
    values = {
        name: getattr(pushed, name)
        for group in winning_timestamps
        for name in pushed.merge_groups[group]
    }
    values["field_updated_at"] = {**stored.field_updated_at, **winning_timestamps}
    return stored.model_copy(update=values)


def _get_precedence(record: MergeableRecord, group: str) -> tuple[bool, str]:
    """A closed status wins over any open one; otherwise the later timestamp wins."""
    is_closed_status = (
        group == "status" and isinstance(record, OrderRecord) and record.status in CLOSED_STATUSES
    )
    return is_closed_status, record.field_updated_at.get(group, "")


def _merge_by_id(
    stored: Mapping[str, Identified], pushed_records: Iterable[Identified]
) -> dict[str, Identified]:
    merged: dict[str, Identified] = {}
    for pushed in pushed_records:
        current = merged.get(pushed.id) or stored.get(pushed.id)
        merged[pushed.id] = merge_record(current, pushed) if current else pushed
    return merged


def _derive_updated_at(order: OrderRecord) -> OrderRecord:
    updated_at = max(map(str, order.field_updated_at.values()), default=order.updated_at)
    if updated_at == order.updated_at:
        return order
    return order.model_copy(update={"updated_at": updated_at})
