from tests.collection_case import CollectionCase, WorkerAccess
from tests.factories import create_node


def build_entry_payload(client, project):
    node = create_node(client, project_id=project["id"])
    return {"projectId": project["id"], "nodeId": node["id"], "condition": "worn"}


CASE = CollectionCase(
    path="/survey-entries",
    build_payload=build_entry_payload,
    changes={"condition": "damaged"},
    worker_access=WorkerAccess.EDIT,
)
