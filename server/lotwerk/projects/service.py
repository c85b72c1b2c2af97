from typing import Any
from uuid import UUID

from lotwerk.addresses import clear_outdated_coordinates
from lotwerk.calcdocs.models import CalcDoc, CalcDocKind, CalcDocStatus
from lotwerk.contacts.models import Contact
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.files.models import FileLink
from lotwerk.files.ownership import unlink_files
from lotwerk.members.models import Member
from lotwerk.projects.models import Project, ProjectStatus
from lotwerk.projects.schemas import InitialStep, ProjectCreate
from lotwerk.records.queries import (
    count_visible_records,
    get_visible_record,
    get_visible_records,
    require_open_project,
)
from lotwerk.records.schemas import DeletedRecord
from lotwerk.records.transactions import WriteTransaction
from lotwerk.records.writes import (
    delete_record,
    insert_record,
    insert_records,
    stamp_record,
    update_record,
)
from lotwerk.step_templates.service import list_template_titles
from lotwerk.steps.models import Step
from lotwerk.time_entries.timers import stop_project_timers
from lotwerk.validation import require_ordered_dates


def apply_schedule_rules(project: Project) -> None:
    """Validate the dates, and keep a project that has not begun planned while it has a start."""
    require_ordered_dates(start=project.start, end=project.end)
    if project.status in (ProjectStatus.DRAFT, ProjectStatus.PLANNED):
        project.status = ProjectStatus.PLANNED if project.start else ProjectStatus.DRAFT


async def stamp_contact(transaction: WriteTransaction, *, contact_id: UUID) -> None:
    """Send the contact again: a worker who gains the project has never received it."""
    stamp_record(transaction, await get_visible_record(transaction, Contact, contact_id))


async def resolve_member_ids(transaction: WriteTransaction, member_ids: list[UUID]) -> list[UUID]:
    members = await get_visible_records(transaction, Member, list(dict.fromkeys(member_ids)))
    return [member.id for member in members]


async def insert_project(transaction: WriteTransaction, *, payload: ProjectCreate) -> Project:
    # Both ids name a feed's scope.
    if payload.id == transaction.company_id:
        raise ConflictError(ErrorCode.DUPLICATE_ID, f"id={payload.id} is the company's id")
    project = Project(
        **payload.model_dump(exclude={"steps", "member_ids"}),
        member_ids=await resolve_member_ids(transaction, payload.member_ids),
        status=ProjectStatus.DRAFT,
        chat_channel_id=payload.id,
        created_at=transaction.now,
    )
    apply_schedule_rules(project)
    await stamp_contact(transaction, contact_id=project.contact_id)
    await insert_record(transaction, project)

    initial_steps = payload.steps
    if initial_steps is None:
        titles = await list_template_titles(transaction, trades=project.trades)
        initial_steps = [InitialStep(title=title) for title in titles]
    steps = [
        Step(id=step.id, project_id=project.id, title=step.title, order=index, done=False)
        for index, step in enumerate(initial_steps)
    ]
    await insert_records(transaction, steps)
    return project


async def apply_project_changes(
    transaction: WriteTransaction, project: Project, *, changes: dict[str, Any]
) -> None:
    if set(changes) != {"status"}:
        require_open_project(project)
    if "member_ids" in changes:
        changes["member_ids"] = await resolve_member_ids(transaction, changes["member_ids"])
    if "member_ids" in changes or "contact_id" in changes:
        await stamp_contact(transaction, contact_id=changes.get("contact_id", project.contact_id))

    await update_record(transaction, project, clear_outdated_coordinates(project, changes))
    apply_schedule_rules(project)
    if not project.is_closed:
        project.closed_at = None
    elif project.closed_at is None:
        project.closed_at = transaction.now
        await stop_project_timers(transaction, project_id=project.id)


async def add_project_members(
    transaction: WriteTransaction, project: Project, *, member_ids: list[UUID]
) -> None:
    if not set(member_ids).issubset(project.member_ids):
        changes = {"member_ids": [*project.member_ids, *member_ids]}
        await apply_project_changes(transaction, project, changes=changes)


async def delete_project_tree(transaction: WriteTransaction, project: Project) -> DeletedRecord:
    """Delete the project with its records and files. Its tombstone stands for all of them."""
    invoice_count = await count_visible_records(
        transaction,
        CalcDoc,
        CalcDoc.project_id == project.id,
        CalcDoc.kind == CalcDocKind.INVOICE,
        CalcDoc.status == CalcDocStatus.FINAL,
    )
    if invoice_count > 0:
        raise ConflictError(
            ErrorCode.PROJECT_HAS_INVOICES,
            f"project_id={project.id} has {invoice_count} final invoices that must be retained",
        )
    await unlink_files(transaction, FileLink.project_id == project.id)
    return await delete_record(transaction, project)
