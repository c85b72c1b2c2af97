"""The Socket.IO server: authenticates sockets and delivers events to their recipients."""

import socketio
from sqlalchemy import bindparam, select

from lotwerk.auth.models import AuthSession
from lotwerk.auth.tokens import TokenKind, decode_token
from lotwerk.errors import ApiError
from lotwerk.events.bus import Event, EventName
from lotwerk.events.schemas import ChangedEvent
from lotwerk.members.models import Member, Role
from lotwerk.projects.models import Project
from lotwerk.records.transactions import begin_read
from lotwerk.resources import Resources
from lotwerk.schemas import ApiModel

SELECT_COMPANY_SESSIONS = (
    select(AuthSession.id)
    .join(Member)
    .where(Member.company_id == bindparam("company_id"), Member.active)
)
SELECT_PROJECT_SESSIONS = SELECT_COMPANY_SESSIONS.join(
    Project, Project.company_id == Member.company_id
).where(
    Project.id == bindparam("project_id"),
    (Member.role != Role.WORKER) | (Member.id == Project.member_ids.any_()),
)


def create_socket_server(resources: Resources) -> socketio.AsyncServer:
    # WebSocket only, so that no sticky sessions are needed. Any origin may connect because a
    # socket authenticates with a token and not with a cookie.
    server = socketio.AsyncServer(
        async_mode="asgi", transports=["websocket"], cors_allowed_origins="*"
    )

    async def authenticate_socket(socket_id: str, environ: object, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            claims = decode_token(resources, str(token), TokenKind.ACCESS)
            async with begin_read(resources, claims):
                await server.save_session(socket_id, {"claims": claims})
                await server.enter_room(socket_id, str(claims.session_id))
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error

    server.on("connect", authenticate_socket)
    return server


async def emit_to_recipients(
    server: socketio.AsyncServer, resources: Resources, event: Event, payload: ApiModel
) -> None:
    """Compute the recipients per event, so that an open socket loses access immediately."""
    statement = SELECT_PROJECT_SESSIONS if event.project_id else SELECT_COMPANY_SESSIONS
    parameters = {"company_id": event.company_id, "project_id": event.project_id}
    async with resources.session_factory() as session:
        rooms = [str(session_id) for session_id in await session.scalars(statement, parameters)]
    # An empty `to` would broadcast to every connected socket.
    if rooms:
        await server.emit(event.name, payload.model_dump(mode="json", by_alias=True), to=rooms)


async def emit_changed(server: socketio.AsyncServer, resources: Resources, event: Event) -> None:
    payload = ChangedEvent(revision=event.revision, project_id=event.project_id)
    await emit_to_recipients(server, resources, event, payload)


async def broadcast_missed_changes(server: socketio.AsyncServer) -> None:
    """Make every phone pull: events published while the listener was disconnected are lost."""
    payload = ChangedEvent(revision=None, project_id=None)
    await server.emit(EventName.CHANGED, payload.model_dump(mode="json", by_alias=True))
