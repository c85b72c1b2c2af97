from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/steps",
    build_payload=lambda client, project: {"projectId": project["id"], "title": "Grundieren"},
    changes={"done": True},
    worker_access=WorkerAccess.EDIT,
)
