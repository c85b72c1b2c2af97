from typing import Any

from sqlalchemy import select

from lotwerk.daily_reports.models import DailyReport, DailyReportStatus
from lotwerk.daily_reports.schemas import DailyReportCreate, DailyReportFields, DailyReportUpdate
from lotwerk.errors import ConflictError, ErrorCode, InvalidInputError
from lotwerk.files.models import FileLink
from lotwerk.files.ownership import FileRefNotFoundError
from lotwerk.members.models import Member
from lotwerk.records.permissions import require_office
from lotwerk.records.queries import check_reference, count_visible_records
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import insert_record, update_record


def build_submission_fields(transaction: Transaction, payload: DailyReportFields) -> dict[str, Any]:
    """Return `content` and `submitted_at` as the status of `payload` requires them."""
    if payload.status is DailyReportStatus.DRAFT:
        return {"content": None, "submitted_at": None}
    if payload.content is None:
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "status=submitted requires content")
    return {
        "content": payload.content.model_dump(),
        "submitted_at": payload.submitted_at or transaction.now,
    }


async def reject_foreign_files(transaction: Transaction, report: DailyReport) -> None:
    """Raise if a photo's file belongs outside the project. It need not have been uploaded yet."""
    statement = select(FileLink.file_ref).where(
        FileLink.company_id == transaction.company.id,
        FileLink.file_ref.in_(report.list_file_refs()),
        FileLink.project_id.is_distinct_from(report.project_id),
    )
    if file_ref := await transaction.session.scalar(statement):
        raise FileRefNotFoundError(file_ref)


async def reject_second_report(transaction: Transaction, report: DailyReport) -> None:
    report_count = await count_visible_records(
        transaction,
        DailyReport,
        DailyReport.member_id == report.member_id,
        DailyReport.project_id == report.project_id,
        DailyReport.date == report.date,
    )
    if report_count > 0:
        raise ConflictError(
            ErrorCode.DAILY_REPORT_EXISTS,
            f"member_id={report.member_id} has a report for project_id={report.project_id}"
            f" and date={report.date}",
        )


async def insert_daily_report(
    transaction: WriteTransaction, *, payload: DailyReportCreate
) -> DailyReport:
    report = DailyReport(**payload.model_dump() | build_submission_fields(transaction, payload))
    report.member_id = payload.member_id or transaction.member.id
    if report.member_id != transaction.member.id:
        require_office(transaction.member)
        await check_reference(transaction, Member, report.member_id)
    await reject_second_report(transaction, report)
    await reject_foreign_files(transaction, report)
    return await insert_record(transaction, report)


async def reopen_daily_report(transaction: WriteTransaction, report: DailyReport) -> None:
    """Make the report a draft again. The signature goes too, because it confirmed the content."""
    require_office(transaction.member)
    cleared_fields = dict.fromkeys(("content", "signature", "submitted_at"))
    await update_record(transaction, report, {"status": DailyReportStatus.DRAFT, **cleared_fields})


async def apply_daily_report_update(
    transaction: WriteTransaction, report: DailyReport, *, payload: DailyReportUpdate
) -> None:
    changes = payload.get_changes()
    if report.status is DailyReportStatus.DRAFT:
        changes |= build_submission_fields(transaction, payload)
        await update_record(transaction, report, changes)
        await reject_foreign_files(transaction, report)
    elif changes == {"status": DailyReportStatus.DRAFT}:
        await reopen_daily_report(transaction, report)
    else:
        raise ConflictError(
            ErrorCode.DAILY_REPORT_SUBMITTED,
            f"daily_report_id={report.id} is submitted and accepts only status=draft",
        )
