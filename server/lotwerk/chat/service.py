from uuid import UUID

from lotwerk.chat.models import ATTACHMENT_URL_PREFIX, ChatMessage
from lotwerk.chat.schemas import (
    ChatMessageCreate,
    ChatMessageRead,
    MessagePage,
    MessagePageParameters,
)
from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.events.bus import Event, EventName, publish_event
from lotwerk.files.ownership import FileRefNotFoundError, find_file_links, get_visible_file
from lotwerk.projects.models import Project
from lotwerk.records.queries import get_visible_record, select_visible
from lotwerk.records.serialization import serialize_record
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import insert_record


async def resolve_attachment(transaction: Transaction, payload: ChatMessageCreate) -> UUID | None:
    """Accept an image of the channel's project, or the sender's upload that has no owner yet."""
    if payload.attachment_url is None:
        return None
    file_ref = UUID(payload.attachment_url.removeprefix(ATTACHMENT_URL_PREFIX))
    stored_file = await get_visible_file(transaction, file_ref)
    links = await find_file_links(transaction, file_ref)
    if any(link.project_id != payload.channel_id for link in links):
        raise FileRefNotFoundError(file_ref)
    if not stored_file.mime.startswith("image/"):
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, f"attachment has mime={stored_file.mime}, expected image/*"
        )
    return file_ref


async def store_message(transaction: WriteTransaction, payload: ChatMessageCreate) -> ChatMessage:
    """Append the message to its channel and publish it. A resend returns the stored message."""
    project = await get_visible_record(transaction, Project, payload.channel_id)
    stored_message = await transaction.session.scalar(
        select_visible(transaction, ChatMessage).filter_by(
            id=payload.id, project_id=project.id, sender_uid=transaction.member.id
        )
    )
    if stored_message is not None:
        return stored_message

    project.last_message_sequence += 1
    transaction.has_chat_message = True
    message = ChatMessage(
        id=payload.id,
        project_id=project.id,
        sequence=project.last_message_sequence,
        sender_uid=transaction.member.id,
        text=payload.text,
        attachment_ref=await resolve_attachment(transaction, payload),
        sent_at=transaction.now,
    )
    await insert_record(transaction, message)
    event = Event(
        name=EventName.MESSAGE,
        company_id=transaction.company_id,
        project_id=project.id,
        revision=transaction.revision,
        record_id=message.id,
    )
    await publish_event(transaction.session, event)
    return message


async def load_message_page(
    transaction: Transaction, *, channel_id: UUID, query: MessagePageParameters
) -> MessagePage:
    project = await get_visible_record(transaction, Project, channel_id)
    statement = select_visible(transaction, ChatMessage).filter_by(project_id=project.id)
    if query.before is not None:
        statement = statement.where(ChatMessage.sequence < query.before)
    if query.after is None:
        statement = statement.order_by(ChatMessage.sequence.desc())
    else:
        statement = statement.where(ChatMessage.sequence > query.after)
        statement = statement.order_by(ChatMessage.sequence)

    # The one message beyond the limit tells whether another page follows.
    messages = (await transaction.session.scalars(statement.limit(query.limit + 1))).all()
    page = [serialize_record(transaction, ChatMessageRead, row) for row in messages[: query.limit]]
    return MessagePage(
        items=sorted(page, key=lambda message: message.sequence),
        next_cursor=page[-1].sequence if len(messages) > query.limit else None,
    )
