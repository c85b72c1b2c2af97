from uuid import uuid4

from tests.collection_case import CollectionCase, WorkerAccess


def build_sketch_payload(client, project):
    return {"projectId": project["id"], "vectorJson": '{"version":1}', "pngRef": str(uuid4())}


CASE = CollectionCase(
    path="/sketches",
    build_payload=build_sketch_payload,
    changes={"name": "Fensterwand"},
    worker_access=WorkerAccess.EDIT,
)
