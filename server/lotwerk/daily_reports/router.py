from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.daily_reports.models import DailyReport, DailyReportStatus
from lotwerk.daily_reports.schemas import DailyReportCreate, DailyReportRead, DailyReportUpdate
from lotwerk.daily_reports.service import apply_daily_report_changes, insert_daily_report
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    MemberTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record, get_writable_project, get_writable_record
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record
from lotwerk.resources import AppResources

router = APIRouter(prefix="/daily-reports", tags=["daily-reports"], route_class=IdempotentRoute)


@router.get("", response_model=Page[DailyReportRead])
async def list_daily_reports(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, DailyReport, DailyReportRead, query)


@router.get("/{daily_report_id}")
async def get_daily_report(daily_report_id: UUID, transaction: MemberSnapshot) -> DailyReportRead:
    report = await get_visible_record(transaction, DailyReport, daily_report_id)
    return serialize_record(transaction, DailyReportRead, report)


@router.post("", status_code=201)
async def create_daily_report(
    payload: DailyReportCreate, transaction: MemberTransaction
) -> DailyReportRead:
    await get_writable_project(transaction, payload.project_id)
    report = await insert_daily_report(transaction, payload=payload)
    return serialize_record(transaction, DailyReportRead, report)


@router.patch("/{daily_report_id}")
async def update_daily_report(
    daily_report_id: UUID, payload: DailyReportUpdate, transaction: MemberTransaction
) -> DailyReportRead:
    """Edit or submit a draft. Owner and office reopen a submitted report with `status=draft`."""
    report = await get_writable_record(transaction, DailyReport, daily_report_id)
    await apply_daily_report_changes(transaction, report, changes=payload.get_changes())
    return serialize_record(transaction, DailyReportRead, report)


@router.delete("/{daily_report_id}")
async def delete_daily_report(
    daily_report_id: UUID, transaction: MemberTransaction
) -> DeletedRecord:
    report = await get_writable_record(transaction, DailyReport, daily_report_id)
    if report.status is DailyReportStatus.SUBMITTED:
        raise ConflictError(
            ErrorCode.DAILY_REPORT_SUBMITTED,
            f"daily_report_id={report.id} is submitted and must be reopened before deletion",
        )
    return await delete_record(transaction, report)
