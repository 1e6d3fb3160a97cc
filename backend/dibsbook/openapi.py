"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dibsbook.api import create_api
from dibsbook.sync.schemas import UpdatesAuthFrame, UpdatesFrame

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    document = create_api().openapi()
    # OpenAPI cannot describe a WebSocket route, so its frames are added as plain components.
    for frame in (UpdatesAuthFrame, UpdatesFrame):
        document["components"]["schemas"][frame.__name__] = frame.model_json_schema()
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi())
