"""Scoped queries. Every id in a path or a payload is resolved through these functions."""

from collections.abc import Collection, Sequence
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select

from lotwerk.errors import ConflictError, ErrorCode, NotFoundError
from lotwerk.projects.models import Project
from lotwerk.records.models import ProjectRecord, Record
from lotwerk.records.permissions import (
    build_role_visibility,
    build_viewer_parameters,
    build_visibility,
)
from lotwerk.records.transactions import Transaction

RecordT = TypeVar("RecordT", bound=Record)
ProjectRecordT = TypeVar("ProjectRecordT", bound=ProjectRecord)


class RecordNotFoundError(NotFoundError):
    def __init__(self, model: type[Record], record_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{model.__name__} with id={record_id} not found")


def select_visible(transaction: Transaction, model: type[RecordT]) -> Select[RecordT]:
    return select(model).where(build_visibility(model, transaction.member))


async def find_visible_records(
    transaction: Transaction, model: type[RecordT], *conditions: ColumnElement[bool]
) -> Sequence[RecordT]:
    statement = select_visible(transaction, model).where(*conditions)
    return (await transaction.session.scalars(statement)).all()


async def count_visible_records(
    transaction: Transaction, model: type[Record], *conditions: ColumnElement[bool]
) -> int:
    statement = select(func.count(model.id)).where(
        build_visibility(model, transaction.member), *conditions
    )
    return (await transaction.session.execute(statement)).scalar_one()


@cache
def build_record_query(model: type[Record], *, is_worker: bool) -> Select[Any]:
    """Built once, because SQLAlchemy takes longer to build it than PostgreSQL to answer it."""
    visibility = build_role_visibility(model, is_worker=is_worker)
    return select(model).where(visibility, model.id == bindparam("record_id"))


async def get_visible_record(
    transaction: Transaction,
    model: type[RecordT],
    record_id: UUID,
    *conditions: ColumnElement[bool],
) -> RecordT:
    statement = build_record_query(model, is_worker=transaction.member.is_worker)
    if conditions:
        statement = statement.where(*conditions)
    parameters = build_viewer_parameters(transaction.member) | {"record_id": record_id}
    record: RecordT | None = await transaction.session.scalar(statement, parameters)
    if record is None:
        raise RecordNotFoundError(model, record_id)
    return record


async def get_visible_records(
    transaction: Transaction,
    model: type[RecordT],
    record_ids: Collection[UUID],
    *conditions: ColumnElement[bool],
) -> list[RecordT]:
    """Return the records in the order of `record_ids`; raise if any is not visible."""
    if not record_ids:
        return []
    records = await find_visible_records(transaction, model, model.id.in_(record_ids), *conditions)
    records_by_id = {record.id: record for record in records}
    for record_id in record_ids:
        if record_id not in records_by_id:
            raise RecordNotFoundError(model, record_id)
    return [records_by_id[record_id] for record_id in record_ids]


async def check_reference(
    transaction: Transaction, model: type[Record], record_id: UUID | None
) -> None:
    """Raise unless the optional `record_id` names a visible record."""
    if record_id is not None:
        await get_visible_record(transaction, model, record_id)


async def check_project_reference(
    transaction: Transaction,
    model: type[ProjectRecord],
    record_id: UUID | None,
    *,
    project_id: UUID,
) -> None:
    """Raise unless the optional `record_id` names a visible record of the project."""
    if record_id is not None:
        await get_visible_record(transaction, model, record_id, model.project_id == project_id)


def require_open_project(project: Project) -> None:
    if project.is_closed:
        raise ConflictError(
            ErrorCode.PROJECT_READ_ONLY, f"project_id={project.id} has status={project.status}"
        )


async def get_writable_project(transaction: Transaction, project_id: UUID) -> Project:
    project = await get_visible_record(transaction, Project, project_id)
    require_open_project(project)
    return project


async def get_writable_record(
    transaction: Transaction, model: type[ProjectRecordT], record_id: UUID
) -> ProjectRecordT:
    record = await get_visible_record(transaction, model, record_id)
    await get_writable_project(transaction, record.project_id)
    return record
