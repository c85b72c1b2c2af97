from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.database import Base
from lotwerk.records.models import CompanyReference, MemberReference


class UploadState(StrEnum):
    """The state as the server knows it. Only the uploading phone knows that an upload failed."""

    PENDING = auto()
    UPLOADED = auto()


class UploadStateMixin:
    """For a record that can arrive before its files. The state is kept by `files.ownership`."""

    upload_state: Mapped[UploadState] = mapped_column(default=UploadState.PENDING)


class StoredFile(Base):
    """An uploaded or generated file. Its content never changes."""

    __tablename__ = "stored_files"

    company_id: Mapped[CompanyReference] = mapped_column(primary_key=True)
    file_ref: Mapped[UUID] = mapped_column(primary_key=True)
    object_key: Mapped[str]
    thumbnail_key: Mapped[str | None]
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    uploaded_by: Mapped[MemberReference]
    uploaded_at: Mapped[datetime]


class FileLink(Base):
    """States that a record owns a file. The file may not have been uploaded yet."""

    __tablename__ = "file_links"

    company_id: Mapped[CompanyReference] = mapped_column(primary_key=True)
    file_ref: Mapped[UUID] = mapped_column(primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    project_id: Mapped[UUID | None] = mapped_column(index=True)


class DiscardedObject(Base):
    """An object to remove from the file store once the deleting transaction has committed."""

    __tablename__ = "discarded_objects"

    object_key: Mapped[str] = mapped_column(primary_key=True)
