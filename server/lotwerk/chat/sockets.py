"""The chat's Socket.IO events."""

import socketio

from lotwerk.auth.tokens import TokenClaims
from lotwerk.chat.models import ChatMessage
from lotwerk.chat.schemas import ChannelJoin, ChannelStatus, ChatMessageCreate, ChatMessageRead
from lotwerk.chat.service import store_message
from lotwerk.events.bus import Event
from lotwerk.events.sockets import EventHandler, emit_to_recipients
from lotwerk.projects.models import Project
from lotwerk.records.company_lock import begin_write
from lotwerk.records.queries import get_visible_record
from lotwerk.records.serialization import serialize_record
from lotwerk.records.transactions import begin_read
from lotwerk.resources import Resources


async def handle_join(resources: Resources, claims: TokenClaims, data: object) -> ChannelStatus:
    """Enter no room: a room would keep delivering to a member who has left the project."""
    payload = ChannelJoin.model_validate(data)
    async with begin_read(resources, claims) as transaction:
        project = await get_visible_record(transaction, Project, payload.channel_id)
        return ChannelStatus(last_sequence=project.last_message_sequence)


async def handle_message(
    resources: Resources, claims: TokenClaims, data: object
) -> ChatMessageRead:
    payload = ChatMessageCreate.model_validate(data)
    async with begin_write(resources, claims) as transaction:
        message = await store_message(transaction, payload)
        return serialize_record(transaction, ChatMessageRead, message)


CHAT_EVENT_HANDLERS: dict[str, EventHandler] = {"join": handle_join, "message": handle_message}


async def emit_message(server: socketio.AsyncServer, resources: Resources, event: Event) -> None:
    async with resources.session_factory() as session:
        message = await session.get(ChatMessage, event.record_id)
    # The project may have been deleted since the event was published.
    if message is not None:
        await emit_to_recipients(server, event, ChatMessageRead.model_validate(message))
