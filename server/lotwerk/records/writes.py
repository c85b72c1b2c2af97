"""Write functions. They stamp revisions, leave tombstones and keep file ownership current."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.util import identity_key

from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.files.models import FileLink
from lotwerk.files.ownership import link_files, unlink_files
from lotwerk.records.models import ProjectRecord, Record, Tombstone
from lotwerk.records.queries import RecordT
from lotwerk.records.schemas import DeletedRecord
from lotwerk.records.transactions import WriteTransaction


def mark_scope_changed(transaction: WriteTransaction, record: Record) -> UUID:
    """Note that the feed which carries `record` has news, and return that feed's scope id."""
    if isinstance(record, ProjectRecord):
        transaction.changed_project_ids.add(record.project_id)
        # An office-only record notifies all workers, who must drop it if it was visible before.
        transaction.notified_worker_ids.update(record.list_worker_ids() or [None])
        return record.project_id
    transaction.has_company_changes = True
    return transaction.company_id


def stamp_record(transaction: WriteTransaction, record: Record) -> None:
    """Make the feed send `record` again."""
    record.revision = transaction.revision
    mark_scope_changed(transaction, record)


class DuplicateIdError(ConflictError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.DUPLICATE_ID, "a record with this id exists")


async def insert_records(transaction: WriteTransaction, records: Sequence[Record]) -> None:
    # SQLAlchemy would warn about an id that the session has loaded before the database rejects it.
    loaded_keys = transaction.session.identity_map
    if any(
        record.id and identity_key(type(record), record.id) in loaded_keys for record in records
    ):
        raise DuplicateIdError
    for record in records:
        record.company_id = transaction.company_id
        stamp_record(transaction, record)
    transaction.session.add_all(records)
    try:
        await transaction.session.flush()
    except IntegrityError as error:
        if '"pk_' not in str(error.orig):
            raise
        raise DuplicateIdError from None
    for record in records:
        if any(record.list_file_refs()):
            await link_files(transaction, record, previous_refs=[])


async def insert_record(transaction: WriteTransaction, record: RecordT) -> RecordT:
    await insert_records(transaction, [record])
    return record


async def update_record(
    transaction: WriteTransaction, record: Record, changes: Mapping[str, object]
) -> None:
    previous_refs = record.list_file_refs()
    for field_name, value in changes.items():
        setattr(record, field_name, value)
    stamp_record(transaction, record)
    if record.list_file_refs() != previous_refs:
        await link_files(transaction, record, previous_refs=previous_refs)


async def delete_records(transaction: WriteTransaction, records: Sequence[RecordT]) -> None:
    """Delete records of one model, with the files that no other record owns."""
    if not records:
        return
    model = type(records[0])
    transaction.session.add_all(
        Tombstone(
            company_id=transaction.company_id,
            revision=transaction.revision,
            record_id=record.id,
            table_name=model.__tablename__,
            worker_ids=record.list_worker_ids(),
            scope_id=mark_scope_changed(transaction, record),
        )
        for record in records
    )
    owner_ids = [record.id for record in records if any(record.list_file_refs())]
    if owner_ids:
        await unlink_files(
            transaction,
            FileLink.table_name == model.__tablename__,
            FileLink.record_id.in_(owner_ids),
        )
    record_ids = [record.id for record in records]
    await transaction.session.execute(delete(model).where(model.id.in_(record_ids)))


async def delete_record(transaction: WriteTransaction, record: Record) -> DeletedRecord:
    await delete_records(transaction, [record])
    return DeletedRecord(id=record.id, revision=transaction.revision)
