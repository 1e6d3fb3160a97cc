"""The synced records and their merge groups."""

from collections.abc import Mapping
from typing import Any, ClassVar, Literal

from pydantic import StrictBool
from typing_extensions import TypedDict

from dibsbook.schemas import Schema
from dibsbook.sync import fields
from dibsbook.sync.fields import RecordId, Timestamp

OrderStatus = Literal["pending", "paid", "cancelled", "waitlisted"]
OrderEventType = Literal[
    "created", "extended", "paid", "cancelled", "promoted", "edited", "messaged"
]


class MergeableRecord(Schema):
    # Each key of `field_updated_at`, with the attributes that are merged as a unit under it.
    merge_groups: ClassVar[Mapping[str, tuple[str, ...]]]

    field_updated_at: Mapping[str, Any]


class SettingsFieldUpdatedAt(TypedDict, total=False):
    currency: Timestamp
    defaultWindowMin: Timestamp
    messageTemplate: Timestamp
    notificationsOn: Timestamp
    phoneRegion: Timestamp


class SettingsRecord(MergeableRecord):
    merge_groups: ClassVar = {
        "currency": ("currency",),
        "defaultWindowMin": ("default_window_min",),
        "messageTemplate": ("message_template",),
        "notificationsOn": ("notifications_on",),
        "phoneRegion": ("phone_region",),
    }

    currency: fields.Currency
    default_window_min: fields.WindowMinutes
    message_template: fields.MessageTemplate | None
    notifications_on: StrictBool
    phone_region: fields.PhoneRegion | None
    field_updated_at: SettingsFieldUpdatedAt


class StoredSettings(SettingsRecord):
    qr_image_hash: str | None
    has_password: bool


class SessionFieldUpdatedAt(TypedDict, total=False):
    title: Timestamp
    endedAt: Timestamp


class SessionRecord(MergeableRecord):
    merge_groups: ClassVar = {"title": ("title",), "endedAt": ("ended_at",)}

    id: RecordId
    title: fields.Title
    currency: fields.Currency
    started_at: Timestamp
    ended_at: Timestamp | None
    field_updated_at: SessionFieldUpdatedAt


class CustomerFieldUpdatedAt(TypedDict, total=False):
    name: Timestamp
    phone: Timestamp
    lastUsedAt: Timestamp
    mergedIntoId: Timestamp


class CustomerRecord(MergeableRecord):
    merge_groups: ClassVar = {
        "name": ("name",),
        "phone": ("phone",),
        "lastUsedAt": ("last_used_at",),
        "mergedIntoId": ("merged_into_id",),
    }

    id: RecordId
    name: fields.CustomerName
    phone: fields.PhoneNumber | None
    last_used_at: Timestamp
    merged_into_id: RecordId | None = None
    field_updated_at: CustomerFieldUpdatedAt


class OrderFieldUpdatedAt(TypedDict, total=False):
    status: Timestamp
    timer: Timestamp
    customer: Timestamp
    itemDescription: Timestamp
    itemCode: Timestamp
    priceMinor: Timestamp
    messageSentAt: Timestamp


class OrderRecord(MergeableRecord):
    merge_groups: ClassVar = {
        "status": ("status", "paid_at", "cancelled_at", "cancel_reason"),
        "timer": ("reserved_at", "deadline_at", "extensions_count"),
        "customer": ("customer_id", "customer_name"),
        "itemDescription": ("item_description",),
        "itemCode": ("item_code",),
        "priceMinor": ("price_minor",),
        "messageSentAt": ("message_sent_at",),
    }

    id: RecordId
    session_id: RecordId
    customer_id: RecordId
    customer_name: fields.CustomerName
    item_description: fields.ItemDescription
    item_code: fields.ItemCode | None
    price_minor: fields.PriceMinor
    status: OrderStatus
    reserved_at: Timestamp
    deadline_at: Timestamp
    extensions_count: fields.ExtensionCount
    paid_at: Timestamp | None
    cancelled_at: Timestamp | None
    cancel_reason: fields.CancelReason | None
    message_sent_at: Timestamp | None
    updated_at: Timestamp
    field_updated_at: OrderFieldUpdatedAt


class OrderEventRecord(Schema):
    id: RecordId
    order_id: RecordId
    type: OrderEventType
    minutes: fields.ExtensionMinutes | None
    at: Timestamp
