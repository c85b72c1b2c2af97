from uuid import UUID

from lotwerk.documents.models import Document
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.records.company_lock import take_next_revision
from lotwerk.records.models import Tombstone
from lotwerk.records.queries import get_visible_record
from lotwerk.records.transactions import WriteTransaction


async def get_editable_document(transaction: WriteTransaction, document_id: UUID) -> Document:
    """Return the document even if its project is closed, but not the PDF of a quote or invoice."""
    document = await get_visible_record(transaction, Document, document_id)
    if document.calcdoc_id is not None:
        raise ConflictError(
            ErrorCode.CALCDOC_FINAL,
            f"document_id={document_id} is the PDF of calcdoc_id={document.calcdoc_id}",
        )
    return document


async def withdraw_from_workers(transaction: WriteTransaction, document: Document) -> None:
    """Make workers' phones drop `document`. Call it before the update that restricts it.

    Every feed reports a deletion. The update follows in a revision of its own, which restores the
    record for the members who may still see it, wherever a feed page ends.
    """
    transaction.session.add(
        Tombstone(
            company_id=transaction.company_id,
            revision=transaction.revision,
            record_id=document.id,
            table_name=Document.__tablename__,
            scope_id=document.project_id,
        )
    )
    await take_next_revision(transaction)
