"""Lets one statement both authenticate a session and read, which saves a round trip."""

from sqlalchemy import select

from lotwerk.companies.models import Company
from lotwerk.members.models import Member, Role
from lotwerk.records.transactions import SELECT_MEMBER_AND_COMPANY

# The member of the parameter `session_id`. It has no row when the session has ended.
VIEWER = SELECT_MEMBER_AND_COMPANY.with_only_columns(
    Member.id,
    Member.company_id,
    Member.epoch,
    (Member.role == Role.WORKER).label("is_worker"),
    Company.latest_revision,
    Company.time_zone,
    maintain_column_froms=True,
).cte("viewer")
HAS_SESSION = select(VIEWER.c.id).correlate(None).exists()
IS_WORKER = select(VIEWER.c.is_worker).correlate(None).scalar_subquery()
MEMBER_ID = select(VIEWER.c.id).correlate(None).scalar_subquery()
TIME_ZONE = select(VIEWER.c.time_zone).correlate(None).scalar_subquery()
