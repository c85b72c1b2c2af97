from tests.collection_case import CollectionCase, WorkerAccess
from tests.factories import create_node

CASE = CollectionCase(
    path="/measurements",
    build_payload=lambda client, project: {
        "projectId": project["id"],
        "nodeId": create_node(client, project_id=project["id"])["id"],
        "freeName": "Estrich ausgleichen",
        "unit": "m2",
        "dims": {"l": 4.2, "w": 3.5},
    },
    changes={"dims": {"l": 4.0, "w": 3.5}},
    worker_access=WorkerAccess.EDIT,
)
