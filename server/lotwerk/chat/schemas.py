from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from lotwerk.chat.models import ATTACHMENT_URL_PREFIX
from lotwerk.fields import NORMALIZED
from lotwerk.input_limits import MAX_CHAT_MESSAGE_LENGTH
from lotwerk.records.schemas import RecordCreate, RecordRead
from lotwerk.schemas import ApiModel

UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"

MessageText = Annotated[str, Field(max_length=MAX_CHAT_MESSAGE_LENGTH), NORMALIZED]
MessageSequence = Annotated[int, Field(ge=0, lt=2**31)]
AttachmentUrl = Annotated[str, Field(pattern=f"^{ATTACHMENT_URL_PREFIX}{UUID_PATTERN}$")]


class ChannelJoin(ApiModel):
    """Payload of the client's `join` event."""

    channel_id: UUID


class ChannelStatus(ApiModel):
    """Acknowledges `join`, and tells the client whether it has missed messages."""

    last_sequence: int


class ChatMessageCreate(RecordCreate):
    """Payload of the client's `message` event. A repeated `id` stores nothing new."""

    channel_id: UUID
    text: MessageText = ""
    # The `url` that `POST /files` returned.
    attachment_url: AttachmentUrl | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.attachment_url is None:
            raise ValueError("expected text or attachmentUrl")
        return self


class ChatMessageRead(RecordRead):
    """Payload of the server's `message` event, and the acknowledgement of the client's."""

    channel_id: UUID
    sequence: int
    sender_uid: UUID
    text: str
    attachment_url: str | None
    sent_at: datetime


class MessagePageParameters(ApiModel):
    after: MessageSequence | None = None
    before: MessageSequence | None = None
    limit: int = Field(default=50, ge=1, le=500)


class MessagePage(ApiModel):
    # In ascending order of `sequence`.
    items: list[ChatMessageRead]
    # The next request's `after` if this request had one, otherwise its `before`.
    next_cursor: int | None
