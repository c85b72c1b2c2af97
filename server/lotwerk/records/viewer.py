"""The member on whose behalf a request runs, as a Python value and as parts of a statement."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Row, bindparam, select

from lotwerk.auth.models import AuthSession
from lotwerk.companies.models import Company
from lotwerk.members.models import Member, Role


@dataclass(frozen=True)
class Viewer:
    """What permissions and feeds need of a member. It loads faster than the `Member` record."""

    id: UUID
    company_id: UUID
    role: Role
    epoch: UUID

    @property
    def is_worker(self) -> bool:
        return self.role is Role.WORKER


# The fields of `Viewer`, then the company's latest revision and its time zone.
ViewerRow = Row[UUID, UUID, Role, UUID, int, str]

# The fields of `Viewer` for the parameter `session_id`. There is no row when the session has ended.
SELECT_VIEWER = (
    select(Member.id, Member.company_id, Member.role, Member.epoch)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), Member.active)
)
SELECT_VIEWER_AND_COMPANY = SELECT_VIEWER.add_columns(
    Company.latest_revision, Company.time_zone
).join(Company, Company.id == Member.company_id)
HAS_WORKER_ROLE = (Member.role == Role.WORKER).label("is_worker")

# With these, one statement both authenticates a session and reads, which saves a round trip.
VIEWER = SELECT_VIEWER_AND_COMPANY.add_columns(HAS_WORKER_ROLE).cte("viewer")
HAS_SESSION = select(VIEWER.c.id).correlate(None).exists()
IS_WORKER = select(VIEWER.c.is_worker).correlate(None).scalar_subquery()
MEMBER_ID = select(VIEWER.c.id).correlate(None).scalar_subquery()
TIME_ZONE = select(VIEWER.c.time_zone).correlate(None).scalar_subquery()
