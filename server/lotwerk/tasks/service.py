from lotwerk.records.transactions import Transaction
from lotwerk.tasks.models import Task, TaskStatus


def align_task_completion(transaction: Transaction, task: Task) -> None:
    """Set `done_at` and `done_by_id` exactly while the task is done. The first member counts."""
    if task.status is TaskStatus.DONE:
        task.done_at = task.done_at or transaction.now
        task.done_by_id = task.done_by_id or transaction.member.id
    else:
        task.done_at = None
        task.done_by_id = None
