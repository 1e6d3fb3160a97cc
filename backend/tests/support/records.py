"""Record factories, based on the defaults of the shared merge cases."""

import json
from datetime import UTC, datetime, timedelta
from functools import partial
from io import BytesIO
from uuid import uuid4

from PIL import Image

from dibsbook.clock import format_timestamp
from tests.support.processes import BACKEND_DIRECTORY


def load_cases(name):
    return json.loads((BACKEND_DIRECTORY.parent / "cases" / f"{name}.json").read_bytes())


DEFAULTS = load_cases("merge")["defaults"]


def build_record(key, /, **overrides):
    record = DEFAULTS[key] | overrides
    if "fieldUpdatedAt" in record:
        timestamps = DEFAULTS[key]["fieldUpdatedAt"] | record["fieldUpdatedAt"]
        record["fieldUpdatedAt"] = {group: time for group, time in timestamps.items() if time}
    return record


build_settings = partial(build_record, "settings")
build_session = partial(build_record, "sessions")
build_customer = partial(build_record, "customers")
build_order = partial(build_record, "orders")
build_event = partial(build_record, "events")


def wrap_record(key, record):
    """Return the `changes` that hold only `record`."""
    return {key: record if key == "settings" else [record]}


def generate_id():
    return str(uuid4())


def generate_orders(count):
    return [build_order(id=generate_id()) for _ in range(count)]


def generate_orders_with_events(count):
    orders = generate_orders(count)
    events = [build_event(id=generate_id(), orderId=order["id"]) for order in orders]
    return {"orders": orders, "events": events}


def build_timestamp(minutes):
    """Return the time `minutes` after the timestamps of the default records."""
    return format_timestamp(datetime(2027, 1, 8, 20, tzinfo=UTC) + timedelta(minutes=minutes))


def encode_image(image_format="PNG", *, mode="RGB", size=(40, 20), color="black", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()
