"""The last statement of every write, which makes its changes known to the phones."""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, Select, bindparam, func, insert, select, true, update

from lotwerk.events.bus import Event, EventName, build_notify_parameters, get_notify_statement
from lotwerk.projects.models import Project
from lotwerk.records.models import StoredResponse
from lotwerk.records.transactions import DeferredInsert, WriteTransaction

PROJECTS = Project.get_table()
STAMP_PROJECTS = update(PROJECTS).values(revision=bindparam("new_revision"))
# For an array of ids, PostgreSQL's reusable plan would assume ten and may scan the whole table.
# With a null `only_project_id`, this matches no row.
STAMP_ONLY_PROJECT = STAMP_PROJECTS.where(PROJECTS.c.id == bindparam("only_project_id"))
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
    writes = [STAMP_ONLY_PROJECT.where(is_applied).cte()]
    if has_response:
        response = select(*RESPONSE_PARAMETERS.values()).where(is_applied)
        writes.append(insert(RESPONSES).from_select(list(RESPONSE_PARAMETERS), response).cte())
    [notification] = notify_statement.subquery().columns
    notification_count = select(func.count(notification)).scalar_subquery()
    return select(notification_count).where(is_applied).add_cte(*writes)


def get_only_id(ids: Collection[UUID | None]) -> UUID | None:
    return next(iter(ids)) if len(ids) == 1 else None


def build_changed_event(transaction: WriteTransaction) -> Event:
    only_project_id = get_only_id(transaction.changed_project_ids)
    project_id = None if transaction.has_company_changes else only_project_id
    return Event(
        name=EventName.CHANGED,
        company_id=transaction.company_id,
        project_id=project_id,
        worker_id=get_only_id(transaction.notified_worker_ids),
        revision=transaction.revision,
        record_id=None if transaction.has_chat_message else project_id,
    )


def build_response_parameters(response: StoredResponse | None) -> dict[str, object]:
    if response is None:
        return {}
    return {bound.key: getattr(response, name) for name, bound in RESPONSE_PARAMETERS.items()}


async def stamp_changed_projects(transaction: WriteTransaction) -> None:
    statement = STAMP_PROJECTS.where(PROJECTS.c.id.in_(transaction.changed_project_ids))
    await transaction.connection.execute(statement, {"new_revision": transaction.revision})


async def execute_final_statement(
    transaction: WriteTransaction, *, deferred_insert: DeferredInsert | None
) -> bool:
    """Return False, with nothing stored or notified, if `deferred_insert` inserted nothing."""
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
        "only_project_id": get_only_id(transaction.changed_project_ids),
        "new_revision": transaction.revision,
    }
    await transaction.session.flush()
    # The final statement can stamp only one project.
    if len(transaction.changed_project_ids) > 1:
        await stamp_changed_projects(transaction)
    return (await transaction.connection.execute(statement, parameters)).first() is not None


async def publish_changes(transaction: WriteTransaction) -> None:
    """Stamp the projects whose feeds have news, store the response, and notify on commit."""
    if deferred_insert := transaction.deferred_insert:
        if await execute_final_statement(transaction, deferred_insert=deferred_insert):
            return
        await deferred_insert.run_fallback()
    await execute_final_statement(transaction, deferred_insert=None)
