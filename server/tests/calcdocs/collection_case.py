from tests.calcdocs.factories import build_line
from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/calcdocs",
    build_payload=lambda client, project: {
        "projectId": project["id"],
        "kind": "quote",
        "lines": [build_line()],
    },
    changes={"discountPct": "3"},
    worker_access=WorkerAccess.NONE,
)
