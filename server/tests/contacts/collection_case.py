from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/contacts",
    build_payload=lambda client, project: {"name": "Dr. Yilmaz"},
    changes={"notes": "Ruft zurück"},
    worker_access=WorkerAccess.NONE,
)
