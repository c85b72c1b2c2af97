from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/time-entries",
    build_payload=lambda client, project: {
        "projectId": project["id"],
        "start": "2027-01-11T06:00:00Z",
        "end": "2027-01-11T14:00:00Z",
    },
    changes={"breakMin": 30},
    worker_access=WorkerAccess.NONE,
)
