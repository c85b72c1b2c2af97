from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/daily-reports",
    build_payload=lambda client, project: {"projectId": project["id"], "date": "2027-01-12"},
    changes={"weather": "rain"},
    worker_access=WorkerAccess.NONE,
)
