from tests.collection_case import CollectionCase, WorkerAccess

CASE = CollectionCase(
    path="/absences",
    build_payload=lambda client, project: {
        "memberId": client.member_id,
        "kind": "leave",
        "start": "2027-01-14",
        "end": "2027-01-15",
    },
    changes={"kind": "sick"},
    worker_access=WorkerAccess.NONE,
)
