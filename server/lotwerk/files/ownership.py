"""A file has the permissions of the records that own it, and is deleted with the last of them."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.database import Base
from lotwerk.errors import ErrorCode, NotFoundError
from lotwerk.files.models import (
    DiscardedObject,
    FileLink,
    StoredFile,
    UploadState,
    UploadStateMixin,
)
from lotwerk.records.models import ProjectRecord, Record
from lotwerk.records.queries import count_visible_records
from lotwerk.records.transactions import Transaction, WriteTransaction


class FileRefNotFoundError(NotFoundError):
    def __init__(self, file_ref: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"file_ref={file_ref} not found")


def get_owner_model(link: FileLink) -> type[Record]:
    models: dict[str, type[Record]] = {
        mapper.class_.__tablename__: mapper.class_ for mapper in Base.registry.mappers
    }
    return models[link.table_name]


async def find_file_links(transaction: Transaction, file_ref: UUID) -> Sequence[FileLink]:
    statement = select(FileLink).filter_by(company_id=transaction.company_id, file_ref=file_ref)
    return (await transaction.session.scalars(statement)).all()


async def find_stored_files(
    transaction: Transaction, file_refs: Iterable[UUID]
) -> Sequence[StoredFile]:
    statement = select(StoredFile).where(
        StoredFile.company_id == transaction.company_id, StoredFile.file_ref.in_(file_refs)
    )
    return (await transaction.session.scalars(statement)).all()


async def has_file_access(transaction: Transaction, file_ref: UUID) -> bool:
    """Return whether the member sees an owner of `file_ref`.

    A file without an owner is accessible to its uploader, and an unused ref to everyone.
    """
    links = await find_file_links(transaction, file_ref)
    if not links:
        stored_file = await transaction.session.get(StoredFile, (transaction.company_id, file_ref))
        return stored_file is None or stored_file.uploaded_by == transaction.member.id
    for link in links:
        model = get_owner_model(link)
        if await count_visible_records(transaction, model, model.id == link.record_id):
            return True
    return False


async def get_visible_file(transaction: Transaction, file_ref: UUID) -> StoredFile:
    stored_file = await transaction.session.get(StoredFile, (transaction.company_id, file_ref))
    if stored_file is None or not await has_file_access(transaction, file_ref):
        raise FileRefNotFoundError(file_ref)
    return stored_file


async def refresh_upload_state(transaction: Transaction, record: Record) -> None:
    if isinstance(record, UploadStateMixin):
        file_refs = set(filter(None, record.list_file_refs()))
        is_complete = len(await find_stored_files(transaction, file_refs)) == len(file_refs)
        record.upload_state = UploadState.UPLOADED if is_complete else UploadState.PENDING


async def link_files(
    transaction: WriteTransaction, record: Record, *, previous_refs: list[UUID | None]
) -> None:
    """Make `record` the owner of its current files instead of `previous_refs`."""
    current_refs = set(filter(None, record.list_file_refs()))
    for file_ref in current_refs.difference(previous_refs):
        if not await has_file_access(transaction, file_ref):
            raise FileRefNotFoundError(file_ref)
        transaction.session.add(
            FileLink(
                company_id=transaction.company_id,
                file_ref=file_ref,
                table_name=record.__tablename__,
                record_id=record.id,
                project_id=record.project_id if isinstance(record, ProjectRecord) else None,
            )
        )
    removed_refs = set(filter(None, previous_refs)) - current_refs
    if removed_refs:
        await unlink_files(
            transaction,
            FileLink.table_name == record.__tablename__,
            FileLink.record_id == record.id,
            FileLink.file_ref.in_(removed_refs),
        )
    await refresh_upload_state(transaction, record)


async def unlink_files(transaction: WriteTransaction, *conditions: ColumnElement[bool]) -> None:
    """Delete the company's links that match `conditions`, and the files left without an owner."""
    company_id = transaction.company_id
    statement = delete(FileLink).where(FileLink.company_id == company_id, *conditions)
    file_refs = set(await transaction.session.scalars(statement.returning(FileLink.file_ref)))
    if file_refs:
        await discard_unowned_files(
            transaction.session,
            StoredFile.company_id == company_id,
            StoredFile.file_ref.in_(file_refs),
        )
        transaction.has_discarded_files = True


async def discard_unowned_files(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    owner_link = select(FileLink).where(
        FileLink.company_id == StoredFile.company_id, FileLink.file_ref == StoredFile.file_ref
    )
    statement = (
        delete(StoredFile)
        .where(~owner_link.exists(), *conditions)
        .returning(StoredFile.object_key, StoredFile.thumbnail_key)
    )
    for object_keys in await session.execute(statement):
        session.add_all(DiscardedObject(object_key=key) for key in object_keys if key)
