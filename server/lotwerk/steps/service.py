from uuid import UUID

from sqlalchemy import select

from lotwerk.input_limits import MAX_LIST_LENGTH
from lotwerk.records.queries import find_visible_records
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import insert_record, update_record
from lotwerk.steps.models import Step
from lotwerk.steps.schemas import StepCreate
from lotwerk.validation import require_count_within_limit


def align_step_completion(transaction: Transaction, step: Step) -> None:
    """Set `done_at` exactly while the step is done."""
    step.done_at = (step.done_at or transaction.now) if step.done else None


async def insert_step(transaction: WriteTransaction, *, payload: StepCreate) -> Step:
    statement = select(Step.order).filter_by(project_id=payload.project_id)
    orders = (await transaction.session.scalars(statement)).all()
    require_count_within_limit("step_count", len(orders) + 1, limit=MAX_LIST_LENGTH)
    step = Step(**payload.model_dump())
    if payload.order is None:
        step.order = max(orders, default=-1) + 1
    align_step_completion(transaction, step)
    return await insert_record(transaction, step)


async def apply_step_order(
    transaction: WriteTransaction, *, project_id: UUID, step_ids: list[UUID]
) -> list[Step]:
    """Renumber the project's steps in the order of `step_ids`, and return them in that order.

    The list may have been made offline: an id that names no step of the project is skipped, and
    a step that the list lacks follows the listed ones.
    """
    indexes = {step_id: index for index, step_id in enumerate(step_ids)}
    steps = sorted(
        await find_visible_records(transaction, Step, Step.project_id == project_id),
        key=lambda step: (indexes.get(step.id, len(step_ids)), step.order, step.id),
    )
    for order, step in enumerate(steps):
        if step.order != order:
            await update_record(transaction, step, {"order": order})
    return steps
