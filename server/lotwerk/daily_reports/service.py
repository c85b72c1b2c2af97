from typing import Any

from sqlalchemy import select

from lotwerk.daily_reports.models import DailyReport, DailyReportStatus
from lotwerk.daily_reports.schemas import DailyReportCreate, DailyReportFields
from lotwerk.errors import ConflictError, ErrorCode, InvalidInputError
from lotwerk.files.models import FileLink
from lotwerk.files.ownership import FileRefNotFoundError
from lotwerk.members.models import Member
from lotwerk.records.permissions import require_office
from lotwerk.records.queries import check_reference, count_visible_records
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import insert_record, update_record

SIGNED_FIELD_NAMES = ("weather", "notes", "content")


def derive_submission_fields(transaction: Transaction, fields: dict[str, Any]) -> dict[str, Any]:
    """Return `content` and `submitted_at` as `status` and `signature` in `fields` require them."""
    is_submitted = fields.get("status") is DailyReportStatus.SUBMITTED
    needs_content = is_submitted or fields["signature"] is not None
    if needs_content and fields["content"] is None:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, "status=submitted and signature each require content"
        )
    return {
        "content": fields["content"] if needs_content else None,
        "submitted_at": (fields.get("submitted_at") or transaction.now) if is_submitted else None,
    }


async def reject_foreign_files(transaction: Transaction, report: DailyReport) -> None:
    """Raise if a photo's file belongs outside the project. It need not have been uploaded yet."""
    statement = select(FileLink.file_ref).where(
        FileLink.company_id == transaction.company_id,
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
    fields = payload.model_dump()
    report = DailyReport(**fields | derive_submission_fields(transaction, fields))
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


def reject_signed_field_changes(report: DailyReport, changes: dict[str, Any]) -> None:
    if report.signature is None:
        return
    # Parsing gives the stored JSON the value types that `changes` has.
    stored = DailyReportFields.model_validate(report).model_dump()
    updated = stored | changes
    changed_names = [name for name in SIGNED_FIELD_NAMES if updated[name] != stored[name]]
    if changed_names and updated["signature"] == stored["signature"]:
        raise ConflictError(
            ErrorCode.DAILY_REPORT_SIGNED,
            f"{changed_names} of daily_report_id={report.id} change only with its signature",
        )


async def apply_daily_report_changes(
    transaction: WriteTransaction, report: DailyReport, *, changes: dict[str, Any]
) -> None:
    if report.status is DailyReportStatus.DRAFT:
        reject_signed_field_changes(report, changes)
        fields = {"signature": report.signature, "content": report.content} | changes
        derived_fields = derive_submission_fields(transaction, fields)
        await update_record(transaction, report, changes | derived_fields)
        await reject_foreign_files(transaction, report)
    elif changes == {"status": DailyReportStatus.DRAFT}:
        await reopen_daily_report(transaction, report)
    else:
        raise ConflictError(
            ErrorCode.DAILY_REPORT_SUBMITTED,
            f"daily_report_id={report.id} is submitted and accepts only status=draft",
        )
