"""The last statement of every write, which makes its changes known to the phones."""

from functools import cache
from typing import Any

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, cast, insert, select, update

from lotwerk.events.bus import Event, EventName, build_notify_parameters, get_notify_statement
from lotwerk.projects.models import Project
from lotwerk.records.models import StoredResponse
from lotwerk.records.transactions import WriteTransaction, execute_plain_query

PROJECTS = Project.get_table()
# The subquery hides the array's length from PostgreSQL, which would otherwise plan each execution.
PROJECT_IDS = select(bindparam("project_ids", type_=ARRAY(Uuid))).scalar_subquery()
STAMP_PROJECTS = (
    update(PROJECTS)
    .where(PROJECTS.c.id == any_(cast(PROJECT_IDS, ARRAY(Uuid))))
    .values(revision=bindparam("new_revision"))
)
RESPONSES = StoredResponse.get_table()
RESPONSE_PARAMETERS = {
    column.key: bindparam(f"response_{column.key}", type_=column.type)
    for column in RESPONSES.columns
}
INSERT_RESPONSE = insert(RESPONSES).values(RESPONSE_PARAMETERS)


@cache
def build_final_statement(notify_statement: Select[Any], *, has_response: bool) -> Select[Any]:
    """Join what ends a write into one statement, because the company's other writes wait for it."""
    writes = [STAMP_PROJECTS, INSERT_RESPONSE] if has_response else [STAMP_PROJECTS]
    return notify_statement.add_cte(*(write.cte() for write in writes))


def build_changed_event(transaction: WriteTransaction) -> Event:
    project_ids = list(transaction.changed_project_ids)
    concerns_one_project = len(project_ids) == 1 and not transaction.has_company_changes
    project_id = project_ids[0] if concerns_one_project else None
    worker_ids = list(transaction.notified_worker_ids)
    return Event(
        name=EventName.CHANGED,
        company_id=transaction.company.id,
        project_id=project_id,
        worker_id=worker_ids[0] if len(worker_ids) == 1 else None,
        revision=transaction.revision,
        record_id=None if transaction.has_chat_message else project_id,
    )


def build_response_parameters(response: StoredResponse | None) -> dict[str, object]:
    if response is None:
        return {}
    return {bound.key: getattr(response, name) for name, bound in RESPONSE_PARAMETERS.items()}


async def publish_changes(transaction: WriteTransaction) -> None:
    """Stamp the projects whose feeds have news, store the response, and notify on commit."""
    event = build_changed_event(transaction)
    statement = build_final_statement(
        get_notify_statement(event), has_response=transaction.response is not None
    )
    parameters = {
        **build_notify_parameters(event),
        **build_response_parameters(transaction.response),
        "project_ids": list(transaction.changed_project_ids),
        "new_revision": transaction.revision,
    }
    await transaction.session.flush()
    await execute_plain_query(transaction, statement, parameters)
