"""The Socket.IO server: authenticates sockets and delivers events to their recipients."""

import logging
from collections.abc import Awaitable, Callable, Mapping
from functools import partial

import socketio
from pydantic import ValidationError

from lotwerk.auth.tokens import TokenClaims, TokenKind, decode_token
from lotwerk.database import JsonObject
from lotwerk.errors import ApiError, ErrorCode
from lotwerk.events.bus import Event, EventName
from lotwerk.events.schemas import ChangedEvent
from lotwerk.records.transactions import begin_read
from lotwerk.resources import Resources
from lotwerk.schemas import ApiModel
from lotwerk.text import normalize_text

logger = logging.getLogger(__name__)

# Takes the unvalidated payload of a client's event and returns the acknowledgement.
EventHandler = Callable[[Resources, TokenClaims, object], Awaitable[ApiModel]]

UNKNOWN_CHANGE = ChangedEvent(revision=None, project_id=None)


def serialize_payload(payload: ApiModel) -> JsonObject:
    return payload.model_dump(mode="json", by_alias=True)


async def convert_errors(result: Awaitable[ApiModel]) -> ApiModel:
    """Return the handler's result, or its failure as the `ErrorResponse` of the HTTP API."""
    try:
        return await result
    except ApiError as error:
        return error.to_response()
    except ValidationError as error:
        message = "; ".join(f"{list(issue['loc'])}: {issue['msg']}" for issue in error.errors())
        return ApiError(ErrorCode.VALIDATION_FAILED, message).to_response()
    except Exception:
        logger.exception("socket event failed")
        return ApiError(ErrorCode.INTERNAL_ERROR, "internal server error").to_response()


def create_socket_server(
    resources: Resources, *, event_handlers: Mapping[str, EventHandler]
) -> socketio.AsyncServer:
    # WebSocket only, so that no sticky sessions are needed. Any origin may connect because a
    # socket authenticates with a token and not with a cookie.
    server = socketio.AsyncServer(
        async_mode="asgi",
        transports=["websocket"],
        cors_allowed_origins="*",
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
    )

    async def authenticate_socket(socket_id: str, environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            claims = decode_token(resources, normalize_text(str(token)), TokenKind.ACCESS)
            async with begin_read(resources, claims):
                await server.save_session(socket_id, {"claims": claims})
                await server.enter_room(socket_id, str(claims.session_id))
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        except Exception as error:
            # Without an answer, the phone would keep waiting and receive no events.
            logger.exception("socket authentication failed")
            code = ErrorCode.SERVICE_UNAVAILABLE
            raise socketio.exceptions.ConnectionRefusedError(code) from error

    async def answer_event(handler: EventHandler, socket_id: str, *arguments: object) -> JsonObject:
        # The claims outlive their access token. Each transaction checks that the session is open.
        claims = (await server.get_session(socket_id))["claims"]
        data = arguments[0] if len(arguments) == 1 else None
        return serialize_payload(await convert_errors(handler(resources, claims, data)))

    server.on("connect", authenticate_socket)
    for event_name, handler in event_handlers.items():
        server.on(event_name, partial(answer_event, handler))
    return server


async def emit_to_recipients(server: socketio.AsyncServer, event: Event, payload: ApiModel) -> None:
    # An empty `to` would broadcast to every connected socket.
    if event.session_ids:
        await server.emit(event.name, serialize_payload(payload), to=event.session_ids)


async def emit_changed(server: socketio.AsyncServer, event: Event) -> None:
    payload = ChangedEvent(revision=event.revision, project_id=event.record_id)
    await emit_to_recipients(server, event, payload)


async def emit_session_ended(server: socketio.AsyncServer, event: Event) -> None:
    """Make the phone of the revoked session `event.record_id` pull, and so learn of its end."""
    await server.emit(EventName.CHANGED, serialize_payload(UNKNOWN_CHANGE), to=str(event.record_id))


async def broadcast_missed_changes(server: socketio.AsyncServer) -> None:
    """Make every phone pull: events published while the listener was disconnected are lost."""
    await server.emit(EventName.CHANGED, serialize_payload(UNKNOWN_CHANGE))
