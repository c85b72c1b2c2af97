from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from lotwerk.records.models import MemberReference, ProjectRecord, build_project_record_table_args

ATTACHMENT_URL_PREFIX = "/files/"


class ChatMessage(ProjectRecord):
    """Has a project record's permissions, but is paged on demand instead of replicated."""

    __tablename__ = "chat_messages"
    __table_args__ = build_project_record_table_args(UniqueConstraint("project_id", "sequence"))

    # Counts from 1 within a channel without gaps, so that a phone can detect a missed message.
    sequence: Mapped[int]
    sender_uid: Mapped[MemberReference]
    text: Mapped[str]
    attachment_ref: Mapped[UUID | None]
    sent_at: Mapped[datetime]

    @property
    def channel_id(self) -> UUID:
        return self.project_id

    @property
    def attachment_url(self) -> str | None:
        return f"{ATTACHMENT_URL_PREFIX}{self.attachment_ref}" if self.attachment_ref else None

    def list_file_refs(self) -> list[UUID | None]:
        return [self.attachment_ref]
