from uuid import UUID

from fastapi import APIRouter

from lotwerk.daily_reports.models import DailyReport
from lotwerk.daily_reports.schemas import DailyReportRead
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record

router = APIRouter(prefix="/daily-reports", tags=["daily-reports"], route_class=IdempotentRoute)


@router.get("")
async def list_daily_reports(
    query: PageQuery, transaction: MemberSnapshot
) -> Page[DailyReportRead]:
    return await load_page(transaction, DailyReport, DailyReportRead, query)


@router.get("/{daily_report_id}")
async def get_daily_report(daily_report_id: UUID, transaction: MemberSnapshot) -> DailyReportRead:
    daily_report = await get_visible_record(transaction, DailyReport, daily_report_id)
    return serialize_record(transaction, DailyReportRead, daily_report)
