import datetime
from uuid import UUID

from lotwerk.daily_reports.models import DailyReportStatus
from lotwerk.records.schemas import ProjectRecordRead


class DailyReportRead(ProjectRecordRead):
    date: datetime.date
    member_id: UUID
    weather: str
    notes: str
    status: DailyReportStatus
