"""Base models of replicated records, and the tables that replication needs."""

from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    true,
)
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import SchemaItem

from lotwerk.database import Base

CompanyReference = Annotated[UUID, mapped_column(ForeignKey("companies.id", ondelete="CASCADE"))]
# A member row is deleted only together with its company.
MemberReference = Annotated[UUID, mapped_column(ForeignKey("members.id", ondelete="CASCADE"))]

MemberId = UUID | ColumnElement[UUID]


class Record(Base):
    """A row that belongs to a company and carries the revision of its last change."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    company_id: Mapped[CompanyReference] = mapped_column(sort_order=-2)
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-2)

    @classmethod
    def build_worker_condition(cls, member_id: MemberId) -> ColumnElement[bool]:
        """Return which rows a worker may see. Project membership is checked in addition."""
        return true()

    def list_worker_ids(self) -> list[UUID] | None:
        """Return the workers who may learn that this record changed or was deleted; None is all."""
        return None

    def list_file_refs(self) -> list[UUID | None]:
        """Return the files that this record owns: they get its permissions and its lifetime."""
        return []


class ProjectRecord(Record):
    """A record that replicates in the feed of its project."""

    __abstract__ = True

    project_id: Mapped[UUID] = mapped_column(sort_order=-1)


def build_record_table_args(*extra_args: SchemaItem) -> tuple[SchemaItem, ...]:
    return (
        UniqueConstraint("company_id", "id"),
        Index(None, "company_id", "revision", "id"),
        *extra_args,
    )


def build_project_record_table_args(*extra_args: SchemaItem) -> tuple[SchemaItem, ...]:
    return (
        ForeignKeyConstraint(
            ["company_id", "project_id"], ["projects.company_id", "projects.id"], ondelete="CASCADE"
        ),
        UniqueConstraint("company_id", "id"),
        Index(None, "project_id", "revision", "id"),
        *extra_args,
    )


class Tombstone(Base):
    """Marks a deleted record, so that the feed can report the deletion."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "company_id", "scope_id", "revision", "record_id"),)

    company_id: Mapped[CompanyReference] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)
    table_name: Mapped[str] = mapped_column(primary_key=True)
    # The project id of a `ProjectRecord`, otherwise the company id.
    scope_id: Mapped[UUID]
    # The workers who could see the record, or None for all who read the feed.
    worker_ids: Mapped[list[UUID] | None]


class StoredResponse(Base):
    """The response to a write that carried an Idempotency-Key header."""

    __tablename__ = "stored_responses"

    member_id: Mapped[MemberReference] = mapped_column(primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    status_code: Mapped[int]
    body: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(index=True)
