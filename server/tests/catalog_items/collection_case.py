from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/catalog-items",
    build_payload=lambda client, project: {"name": "Grundieren", "unit": "m2", "unitPrice": "2.40"},
    changes={"unitPrice": "2.60"},
    worker_access=WorkerAccess.READ,
)
