from uuid import uuid4

from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/photos",
    build_payload=lambda client, project: {
        "projectId": project["id"],
        "fileRef": str(uuid4()),
        "takenAt": "2027-01-12T09:30:00Z",
    },
    changes={"note": "Riss über dem Fenster"},
    worker_access=WorkerAccess.EDIT,
)
