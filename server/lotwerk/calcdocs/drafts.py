"""Creating and editing drafts."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from lotwerk.calcdocs.models import CalcDoc, CalcDocKind, CalcDocStatus, InvoiceType, TaxTreatment
from lotwerk.calcdocs.schemas import CalcDocCreate, CalcDocUpdate, CalcLine, CalcLineInput
from lotwerk.calcdocs.sources import check_new_references, parse_lines
from lotwerk.calcdocs.totals import calculate_totals, get_applied_tax_rate, require_amount_in_range
from lotwerk.companies.models import Company
from lotwerk.errors import ConflictError, ErrorCode, InvalidInputError
from lotwerk.money import calculate_line_total
from lotwerk.records.queries import get_visible_record
from lotwerk.records.transactions import WriteTransaction, load_company
from lotwerk.records.writes import insert_record, update_record
from lotwerk.validation import require_ordered_dates


def require_draft(calcdoc: CalcDoc, *, expected_version_id: UUID | None = None) -> None:
    if calcdoc.is_final:
        raise ConflictError(ErrorCode.CALCDOC_FINAL, f"calcdoc_id={calcdoc.id} is final")
    if expected_version_id not in (None, calcdoc.version_id):
        raise ConflictError(
            ErrorCode.CALCDOC_CHANGED,
            f"version_id={calcdoc.version_id}, expected {expected_version_id}",
        )


def get_company_defaults(company: Company, kind: CalcDocKind) -> dict[str, object]:
    is_quote = kind is CalcDocKind.QUOTE
    return {
        "language": company.language,
        "opening_text": company.quote_opening_text if is_quote else company.invoice_opening_text,
        "closing_text": company.quote_closing_text if is_quote else company.invoice_closing_text,
        "tax_rate_pct": company.tax_rate_pct,
        "tax_treatment": (
            TaxTreatment.SMALL_BUSINESS if company.is_small_business else TaxTreatment.STANDARD
        ),
    }


def build_line(line_input: CalcLineInput) -> CalcLine:
    total = calculate_line_total(qty=line_input.qty, unit_price=line_input.unit_price)
    require_amount_in_range(total, field_name="total")
    return CalcLine(**dict(line_input), total=total)


async def replace_lines(
    transaction: WriteTransaction, draft: CalcDoc, line_inputs: Sequence[CalcLineInput]
) -> None:
    lines = [build_line(line_input) for line_input in line_inputs]
    if len({line.id for line in lines}) < len(lines):
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "lines contains an id twice")
    await check_new_references(transaction, draft, lines)
    draft.lines = [line.model_dump(mode="json") for line in lines]


def apply_draft_rules(draft: CalcDoc) -> None:
    """Validate the service period, and derive the invoice type and the totals."""
    require_ordered_dates(start=draft.service_start, end=draft.service_end)
    is_invoice = draft.kind is CalcDocKind.INVOICE
    draft.invoice_type = (draft.invoice_type or InvoiceType.STANDARD) if is_invoice else None
    totals = calculate_totals(
        (line.total for line in parse_lines(draft)),
        discount_pct=draft.discount_pct,
        tax_rate_pct=get_applied_tax_rate(draft.tax_treatment, draft.tax_rate_pct),
    )
    for field_name, amount in asdict(totals).items():
        require_amount_in_range(amount, field_name=field_name)
        setattr(draft, field_name, amount)


async def insert_draft(transaction: WriteTransaction, *, payload: CalcDocCreate) -> CalcDoc:
    if payload.quote_id:
        await get_visible_record(
            transaction,
            CalcDoc,
            payload.quote_id,
            CalcDoc.project_id == payload.project_id,
            CalcDoc.kind == CalcDocKind.QUOTE,
            CalcDoc.status == CalcDocStatus.FINAL,
        )
    defaults = get_company_defaults(await load_company(transaction), payload.kind)
    fields = defaults | payload.model_dump(exclude={"lines"}, exclude_none=True)
    draft = CalcDoc(**fields, lines=[], status=CalcDocStatus.DRAFT, created_at=transaction.now)
    await replace_lines(transaction, draft, payload.lines)
    apply_draft_rules(draft)
    return await insert_record(transaction, draft)


async def update_draft(
    transaction: WriteTransaction, draft: CalcDoc, *, payload: CalcDocUpdate
) -> None:
    require_draft(draft, expected_version_id=payload.expected_version_id)
    if payload.quote_decision:
        raise ConflictError(ErrorCode.CALCDOC_NOT_FINAL, "quote_decision needs a final quote")
    if "lines" in payload.model_fields_set:
        await replace_lines(transaction, draft, payload.lines)
    changes = payload.model_dump(exclude_unset=True, exclude={"lines", "expected_version_id"})
    await update_record(transaction, draft, changes | {"version_id": payload.version_id})
    apply_draft_rules(draft)


async def apply_calcdoc_changes(
    transaction: WriteTransaction, calcdoc: CalcDoc, *, payload: CalcDocUpdate
) -> None:
    is_final_quote = calcdoc.is_final and calcdoc.kind is CalcDocKind.QUOTE
    if is_final_quote and payload.model_fields_set == {"quote_decision"}:
        await update_record(transaction, calcdoc, payload.get_changes())
    else:
        await update_draft(transaction, calcdoc, payload=payload)
