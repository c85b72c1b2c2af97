"""The last statement of every write, which makes its changes known to the phones."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    CTE,
    Select,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    insert,
    select,
    true,
    update,
)

from lotwerk.events.bus import Event, EventName, build_notify_parameters, get_notify_statement
from lotwerk.projects.models import Project
from lotwerk.records.models import StoredResponse
from lotwerk.records.transactions import DeferredInsert, WriteTransaction, execute_plain_query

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


@cache
def build_final_statement(
    notify_statement: Select[Any], *, has_response: bool, inserted_rows: CTE | None
) -> Select[int]:
    """Join what ends a write into one statement, because the company's other writes wait for it.

    If `inserted_rows` turns out empty, the statement has no effect and returns no row.
    """
    is_applied = true() if inserted_rows is None else select(inserted_rows).exists()
    writes = [STAMP_PROJECTS.where(is_applied).cte()]
    if has_response:
        response = select(*RESPONSE_PARAMETERS.values()).where(is_applied)
        writes.append(insert(RESPONSES).from_select(list(RESPONSE_PARAMETERS), response).cte())
    [notification] = notify_statement.subquery().columns
    notification_count = select(func.count(notification)).scalar_subquery()
    return select(notification_count).where(is_applied).add_cte(*writes)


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


async def execute_final_statement(
    transaction: WriteTransaction, *, deferred_insert: DeferredInsert | None
) -> bool:
    """Return False, without any effect, if `deferred_insert` inserted nothing."""
    event = build_changed_event(transaction)
    statement = build_final_statement(
        get_notify_statement(event),
        has_response=transaction.response is not None,
        inserted_rows=deferred_insert.inserted_rows if deferred_insert else None,
    )
    parameters = {
        **build_notify_parameters(event),
        **build_response_parameters(transaction.response),
        **(deferred_insert.parameters if deferred_insert else {}),
        "project_ids": list(transaction.changed_project_ids),
        "new_revision": transaction.revision,
    }
    await transaction.session.flush()
    return (await execute_plain_query(transaction, statement, parameters)).first() is not None


async def publish_changes(transaction: WriteTransaction) -> None:
    """Stamp the projects whose feeds have news, store the response, and notify on commit."""
    if deferred_insert := transaction.deferred_insert:
        if await execute_final_statement(transaction, deferred_insert=deferred_insert):
            return
        await deferred_insert.run_fallback()
    await execute_final_statement(transaction, deferred_insert=None)
