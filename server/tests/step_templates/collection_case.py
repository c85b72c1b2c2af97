from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/step-templates",
    build_payload=lambda client, project: {"trade": "Gerüstbau", "titles": ["Gerüst stellen"]},
    changes={"titles": ["Gerüst stellen", "Gerüst freigeben"]},
    worker_access=WorkerAccess.READ,
)
