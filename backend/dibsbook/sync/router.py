from fastapi import APIRouter, Response, WebSocket

from dibsbook import errors
from dibsbook.auth.dependencies import ClaimsDep
from dibsbook.dependencies import ResourcesDep
from dibsbook.errors import BODY_ERRORS, ErrorResponse, describe_errors
from dibsbook.sync import service
from dibsbook.sync.schemas import InvalidRecordsResponse, SyncRequest, SyncResponse
from dibsbook.sync.updates import serve_updates
from dibsbook.sync.validation import InvalidRecordsError

router = APIRouter(prefix="/sync", tags=["sync"])

SYNC_ERRORS = describe_errors(
    *BODY_ERRORS, errors.InvalidTokenError, errors.CursorInvalidError, InvalidRecordsError
)
SYNC_ERRORS[InvalidRecordsError.status_code]["model"] = InvalidRecordsResponse | ErrorResponse


@router.post("", response_model=SyncResponse, responses=SYNC_ERRORS)
async def sync_records(body: SyncRequest, claims: ClaimsDep, resources: ResourcesDep) -> Response:
    """Merge the pushed records, then return them with one page of changes after the cursor."""
    response_json = await service.sync_records(resources, claims, body)
    return Response(response_json, media_type="application/json")


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket, resources: ResourcesDep) -> None:
    await serve_updates(websocket, resources)
