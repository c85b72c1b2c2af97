from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/structure-nodes",
    build_payload=lambda client, project: {
        "projectId": project["id"],
        "label": "Bad",
        "kind": "room",
    },
    changes={"label": "Gäste-WC"},
    worker_access=WorkerAccess.EDIT,
)
