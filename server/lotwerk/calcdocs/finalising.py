"""Turns a draft into a numbered, immutable document."""

from uuid import UUID

from lotwerk.auth.tokens import TokenClaims
from lotwerk.calcdocs.content import CalcDocContent, resolve_draft_content
from lotwerk.calcdocs.drafts import require_draft
from lotwerk.calcdocs.mandatory_data import require_mandatory_data
from lotwerk.calcdocs.models import CalcDoc, CalcDocKind, CalcDocStatus
from lotwerk.calcdocs.queries import list_invoices_to_settle, list_payments_to_transfer
from lotwerk.calcdocs.schemas import CalcDocRead
from lotwerk.calcdocs.sources import reject_billed_sources
from lotwerk.companies.models import Company
from lotwerk.companies.numbering import take_next_number
from lotwerk.errors import ConflictError, ErrorCode, InvalidInputError
from lotwerk.letters.renderer import require_printable
from lotwerk.records.company_lock import begin_write
from lotwerk.records.permissions import require_office
from lotwerk.records.queries import get_visible_record, get_writable_project
from lotwerk.records.serialization import serialize_record
from lotwerk.records.transactions import Transaction, WriteTransaction, begin_read, load_company
from lotwerk.records.writes import update_record
from lotwerk.resources import Resources

FROZEN_FIELDS = {"issue_date", "valid_until", "due_date", "amount_due", "logo_ref", "snapshot"}


async def validate_draft(
    transaction: Transaction, draft: CalcDoc, company: Company, *, expected_version_id: UUID | None
) -> CalcDocContent:
    """Return the content that finalising would freeze, or raise the reason against it."""
    project = await get_writable_project(transaction, draft.project_id)
    require_draft(draft, expected_version_id=expected_version_id)
    if not draft.lines:
        raise InvalidInputError(ErrorCode.CALCDOC_EMPTY, f"calcdoc_id={draft.id} has no lines")
    content = await resolve_draft_content(transaction, draft, project, company)
    if draft.kind is CalcDocKind.INVOICE:
        require_mandatory_data(content)
        await reject_billed_sources(transaction, content)
    return content


async def freeze_draft(
    transaction: WriteTransaction, draft: CalcDoc, company: Company, content: CalcDocContent
) -> None:
    for payment in await list_payments_to_transfer(transaction, draft):
        await update_record(transaction, payment, {"calcdoc_id": draft.id})
    for invoice in await list_invoices_to_settle(transaction, draft):
        await update_record(transaction, invoice, {"settled_by_id": draft.id})
    changes = content.model_dump(include=FROZEN_FIELDS) | {
        "status": CalcDocStatus.FINAL,
        "number": await take_next_number(transaction, company, draft.kind),
        "finalised_by": transaction.member.id,
    }
    await update_record(transaction, draft, changes)


async def finalise_draft(
    resources: Resources, claims: TokenClaims, *, calcdoc_id: UUID, expected_version_id: UUID | None
) -> CalcDocRead:
    """Finalise the draft, or return the document unchanged if it is already final."""
    async with begin_read(resources, claims) as snapshot:
        require_office(snapshot.member)
        calcdoc = await get_visible_record(snapshot, CalcDoc, calcdoc_id)
        if calcdoc.is_final:
            return serialize_record(snapshot, CalcDocRead, calcdoc)
        company = await load_company(snapshot)
        checked_content = await validate_draft(
            snapshot, calcdoc, company, expected_version_id=expected_version_id
        )

    # Content that cannot be printed must fail here: before it has a number, and without the lock.
    await require_printable(checked_content)

    async with begin_write(resources, claims) as transaction:
        calcdoc = await get_visible_record(transaction, CalcDoc, calcdoc_id)
        if not calcdoc.is_final:
            company = await load_company(transaction)
            content = await validate_draft(
                transaction, calcdoc, company, expected_version_id=checked_content.version_id
            )
            if content.snapshot != checked_content.snapshot:
                raise ConflictError(
                    ErrorCode.CALCDOC_CHANGED, f"snapshot of calcdoc_id={calcdoc_id} has changed"
                )
            await freeze_draft(transaction, calcdoc, company, content)
        return serialize_record(transaction, CalcDocRead, calcdoc)
