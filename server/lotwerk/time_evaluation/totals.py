"""The sums by member and by project, read with one statement that also authorizes."""

from sqlalchemy import JSON, func, select

from lotwerk.auth.tokens import TokenClaims
from lotwerk.records.permissions import require_office
from lotwerk.records.transactions import begin_read, connect_autocommit
from lotwerk.records.viewer import IS_WORKER, TIME_ZONE
from lotwerk.resources import Resources
from lotwerk.time_entries.models import TimeEntry
from lotwerk.time_evaluation.entry_query import (
    TOTAL_SECONDS,
    build_entry_condition,
    build_filter_parameters,
)
from lotwerk.time_evaluation.schemas import EvaluationFilter, TimeTotals

# Each row has either a member or a project. There is none for a worker or an ended session.
SUMS = (
    select(TimeEntry.member_id, TimeEntry.project_id, TOTAL_SECONDS.label("seconds"))
    .where(~IS_WORKER, build_entry_condition(TIME_ZONE))
    .group_by(func.grouping_sets(TimeEntry.member_id, TimeEntry.project_id))
    .subquery()
)
SELECT_TOTALS = select(
    *(
        func.json_object_agg(key, SUMS.c.seconds, type_=JSON).filter(key.is_not(None))
        for key in (SUMS.c.member_id, SUMS.c.project_id)
    )
)


async def load_totals(
    resources: Resources, claims: TokenClaims, entry_filter: EvaluationFilter
) -> TimeTotals:
    parameters = build_filter_parameters(entry_filter, company_id=claims.company_id)
    async with connect_autocommit(resources) as connection:
        result = await connection.execute(
            SELECT_TOTALS, parameters | {"session_id": claims.session_id}
        )
    by_member_id, by_project_id = (seconds_by_id or {} for seconds_by_id in result.one())
    if not by_member_id:
        # Tells a period without entries from a refusal.
        async with begin_read(resources, claims) as transaction:
            require_office(transaction.member)
    return TimeTotals(
        total_seconds=sum(by_member_id.values()),
        seconds_by_member_id=by_member_id,
        seconds_by_project_id=by_project_id,
    )
