"""The /events WebSocket. The token arrives in the first message, so it is never in a URL."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from sliprow.auth.sessions import get_active_user_session
from sliprow.auth.tokens import SessionClaims, decode_session_token
from sliprow.context import AppContext, Context
from sliprow.errors import ApiError, ErrorCode
from sliprow.events.listener import EventListener, NotificationQueue
from sliprow.events.schemas import AccountDeletedEvent, EventSubscription, SubscribedEvent

SUBSCRIPTION_TIMEOUT_SECONDS = 10
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_subscription(websocket, context)
        except ApiError as error:
            if error.code is ErrorCode.ACCOUNT_DELETED:
                await websocket.send_text(AccountDeletedEvent().model_dump_json())
            await websocket.close(UNAUTHENTICATED_CLOSE_CODE)
        except (TimeoutError, OperationalError, PoolTimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _serve_subscription(websocket: WebSocket, context: AppContext) -> None:
    listener: EventListener = websocket.app.state.event_listener
    async with asyncio.timeout(SUBSCRIPTION_TIMEOUT_SECONDS):
        claims = decode_session_token(context.settings, await _receive_token(websocket))
        await listener.is_listening.wait()

    with listener.subscribe(claims.account_id) as queue:
        await run_in_threadpool(_check_session, context, claims)
        await websocket.send_text(SubscribedEvent().model_dump_json())
        forwarding = asyncio.create_task(_forward_events(websocket, context, claims, queue))
        disconnection = asyncio.create_task(_wait_for_disconnect(websocket))
        try:
            finished_tasks, _ = await asyncio.wait(
                [forwarding, disconnection], return_when=asyncio.FIRST_COMPLETED
            )
        finally:
            forwarding.cancel()
            disconnection.cancel()
        for task in finished_tasks:
            task.result()


async def _receive_token(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    try:
        return EventSubscription.model_validate_json(message.get("text") or "").token
    except ValidationError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The first message has no token.") from error


async def _forward_events(
    websocket: WebSocket, context: AppContext, claims: SessionClaims, queue: NotificationQueue
) -> None:
    while (notification := await queue.get()) is not None:
        if notification.excluded_session_id != claims.session_id:
            # Raises once the session is signed out or the account is deleted.
            await run_in_threadpool(_check_session, context, claims)
            await websocket.send_text(notification.event.model_dump_json())
    # Events were missed. The client catches up with its next read of the spreadsheet.
    await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


def _check_session(context: AppContext, claims: SessionClaims) -> None:
    with context.session_factory() as session:
        get_active_user_session(session, claims)
