from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/projects",
    build_payload=lambda client, project: {
        "name": "Dachausbau",
        "contactId": project["contactId"],
        "memberIds": project["memberIds"],
    },
    changes={"name": "Dachgeschoss"},
    worker_access=WorkerAccess.READ,
)
