from uuid import uuid4

from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/documents",
    build_payload=lambda client, project: {
        "projectId": project["id"],
        "name": "Grundriss.pdf",
        "fileRef": str(uuid4()),
        "mime": "application/pdf",
    },
    changes={"name": "Grundriss OG.pdf"},
    worker_access=WorkerAccess.EDIT,
    is_writable_in_closed_project=True,
)
