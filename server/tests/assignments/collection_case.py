from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/assignments",
    build_payload=lambda client, project: {
        "projectId": project["id"],
        "date": "2027-01-11",
        "memberId": client.member_id,
    },
    changes={"date": "2027-01-12"},
    worker_access=WorkerAccess.READ,
)
