from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Body, Response

from lotwerk.calcdocs.cancellation import cancel_invoice
from lotwerk.calcdocs.drafts import apply_calcdoc_changes, insert_draft, require_draft
from lotwerk.calcdocs.files import render_preview, try_store_final_files
from lotwerk.calcdocs.finalising import finalise_draft
from lotwerk.calcdocs.models import CalcDoc
from lotwerk.calcdocs.reports import list_export_rows, list_summaries
from lotwerk.calcdocs.schemas import (
    CalcDocCreate,
    CalcDocRead,
    CalcDocSummary,
    CalcDocUpdate,
    CancellationCreate,
    VersionCondition,
)
from lotwerk.csv_export import CsvResponse, create_csv_response
from lotwerk.fields import Language
from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    OfficeSnapshot,
    OfficeTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record, get_writable_project, get_writable_record
from lotwerk.records.schemas import DeletedRecord, Page, WriteResult
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record
from lotwerk.resources import AppResources

router = APIRouter(prefix="/calcdocs", tags=["calcdocs"], route_class=IdempotentRoute)


class PdfResponse(Response):
    media_type = "application/pdf"


@router.get("", response_model=Page[CalcDocRead])
async def list_calcdocs(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, CalcDoc, CalcDocRead, query)


@router.get("/summaries")
async def list_calcdoc_summaries(transaction: OfficeSnapshot) -> Page[CalcDocSummary]:
    """List the documents of all projects without their lines, in one page."""
    return Page(items=await list_summaries(transaction), next_cursor=None)


@router.get("/export", response_class=CsvResponse)
async def export_invoices(
    transaction: OfficeSnapshot,
    start: date = date(2000, 1, 1),
    end: date = date(2099, 12, 31),
    language: Language = Language.DE,
) -> CsvResponse:
    rows = await list_export_rows(transaction, start=start, end=end, language=language)
    return create_csv_response(rows, language=language)


@router.get("/{calcdoc_id}")
async def get_calcdoc(calcdoc_id: UUID, transaction: MemberSnapshot) -> CalcDocRead:
    calcdoc = await get_visible_record(transaction, CalcDoc, calcdoc_id)
    return serialize_record(transaction, CalcDocRead, calcdoc)


@router.post("", status_code=201)
async def create_calcdoc(payload: CalcDocCreate, transaction: OfficeTransaction) -> CalcDocRead:
    await get_writable_project(transaction, payload.project_id)
    draft = await insert_draft(transaction, payload=payload)
    return serialize_record(transaction, CalcDocRead, draft)


@router.patch("/{calcdoc_id}")
async def update_calcdoc(
    calcdoc_id: UUID, payload: CalcDocUpdate, transaction: OfficeTransaction
) -> CalcDocRead:
    calcdoc = await get_writable_record(transaction, CalcDoc, calcdoc_id)
    await apply_calcdoc_changes(transaction, calcdoc, payload=payload)
    return serialize_record(transaction, CalcDocRead, calcdoc)


@router.delete("/{calcdoc_id}")
async def delete_calcdoc(calcdoc_id: UUID, transaction: OfficeTransaction) -> DeletedRecord:
    draft = await get_writable_record(transaction, CalcDoc, calcdoc_id)
    require_draft(draft)
    return await delete_record(transaction, draft)


@router.get("/{calcdoc_id}/preview", response_class=PdfResponse)
async def preview_calcdoc(
    calcdoc_id: UUID, resources: AppResources, claims: AccessClaims
) -> PdfResponse:
    pdf = await render_preview(resources, claims, calcdoc_id=calcdoc_id)
    return PdfResponse(pdf, headers={"Cache-Control": "no-store"})


@router.post("/{calcdoc_id}/finalise")
async def finalise_calcdoc(
    calcdoc_id: UUID,
    payload: Annotated[VersionCondition, Body(default_factory=VersionCondition)],
    resources: AppResources,
    claims: AccessClaims,
    background_tasks: BackgroundTasks,
) -> CalcDocRead:
    """Assign the next number; a repeat returns the same one. `pdfRef` is set shortly afterwards."""
    calcdoc = await finalise_draft(
        resources, claims, calcdoc_id=calcdoc_id, expected_version_id=payload.expected_version_id
    )
    background_tasks.add_task(try_store_final_files, resources, calcdoc_id)
    return calcdoc


@router.post("/{calcdoc_id}/cancel", status_code=201)
async def cancel_calcdoc(
    calcdoc_id: UUID,
    payload: Annotated[CancellationCreate, Body(default_factory=CancellationCreate)],
    resources: AppResources,
    transaction: OfficeTransaction,
    background_tasks: BackgroundTasks,
) -> WriteResult[CalcDocRead]:
    """Return the numbered cancellation, followed by a copy of the invoice as a draft."""
    cancellation, draft = await cancel_invoice(
        transaction, calcdoc_id=calcdoc_id, draft_id=payload.draft_id
    )
    background_tasks.add_task(try_store_final_files, resources, cancellation.id)
    items = [serialize_record(transaction, CalcDocRead, item) for item in (cancellation, draft)]
    return WriteResult(revision=transaction.revision, items=items)
