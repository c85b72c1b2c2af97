from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/tasks",
    build_payload=lambda client, project: {"projectId": project["id"], "title": "Abdichten"},
    changes={"status": "doing"},
    worker_access=WorkerAccess.EDIT,
)
