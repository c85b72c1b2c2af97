from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/usages",
    build_payload=lambda client, project: {
        "projectId": project["id"],
        "date": "2027-01-12",
        "kind": "material",
        "freeName": "Flexkleber",
        "qty": "50",
        "unit": "kg",
    },
    changes={"qty": "75"},
    worker_access=WorkerAccess.EDIT,
)
