from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto


class WorkerAccess(Enum):
    """What a worker in the project may do with a record that the owner created."""

    NONE = auto()
    READ = auto()
    EDIT = auto()


@dataclass(frozen=True)
class CollectionCase:
    """Describes a collection to tests/records/test_collections.py.

    Each replicated table declares one as `CASE` in tests/<table name>/collection_case.py.
    """

    path: str
    # Takes the owner's client and a project, and returns the JSON body of a valid POST.
    build_payload: Callable
    # The JSON body of a valid PATCH.
    changes: dict
    worker_access: WorkerAccess
    is_writable_in_closed_project: bool = False
