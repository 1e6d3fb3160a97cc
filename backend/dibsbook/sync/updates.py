"""The WebSocket /sync/updates."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from dibsbook.auth.sessions import authenticate_seller
from dibsbook.auth.tokens import Claims
from dibsbook.dependencies import Resources
from dibsbook.errors import InvalidTokenError
from dibsbook.sync.schemas import UpdatesAuthFrame, UpdatesFrame

AUTH_FRAME_TIMEOUT_SECONDS = 10
CLOSE_CODE_INVALID_TOKEN = 4401

READY_FRAME = UpdatesFrame(type="ready").model_dump_json()
CHANGED_FRAME = UpdatesFrame(type="changed").model_dump_json()
HEARTBEAT_FRAME = UpdatesFrame(type="heartbeat").model_dump_json()


async def serve_updates(websocket: WebSocket, resources: Resources) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        try:
            claims = await _receive_claims(websocket, resources)
        except (InvalidTokenError, TimeoutError, ValidationError):
            await websocket.close(CLOSE_CODE_INVALID_TOKEN)
            return
        async with asyncio.TaskGroup() as task_group:
            sender = task_group.create_task(_send_until_closed(websocket, resources, claims))
            await _wait_for_disconnect(websocket)
            sender.cancel()


async def _receive_claims(websocket: WebSocket, resources: Resources) -> Claims:
    message = await asyncio.wait_for(websocket.receive(), AUTH_FRAME_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    frame = UpdatesAuthFrame.model_validate_json(message.get("text") or "")
    return resources.token_codec.decode_token(frame.access_token, "access")


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _send_until_closed(websocket: WebSocket, resources: Resources, claims: Claims) -> None:
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout(claims.seconds_until_expiry):
                await _send_frames(websocket, resources, claims)
        except (InvalidTokenError, TimeoutError):
            await websocket.close(CLOSE_CODE_INVALID_TOKEN)
        except DBAPIError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _send_frames(websocket: WebSocket, resources: Resources, claims: Claims) -> None:
    """Reread the seller on each notification and heartbeat, which also detects a revocation."""
    database = resources.database
    with resources.change_feed.subscribe(claims.seller_id) as notification:
        sequences = await database.run_with_connection(authenticate_seller, claims)
        await websocket.send_text(READY_FRAME)
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(resources.settings.heartbeat_interval_seconds):
                    await notification.wait()
            is_heartbeat_due = not notification.is_set()
            notification.clear()

            previous_sequences = sequences
            sequences = await database.run_with_connection(authenticate_seller, claims)
            if sequences != previous_sequences:
                await websocket.send_text(CHANGED_FRAME)
            elif is_heartbeat_due:
                await websocket.send_text(HEARTBEAT_FRAME)
