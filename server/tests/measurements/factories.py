from tests.clients import read_success
from tests.factories import build_payload, create_node, create_project

ROOM_DIMS = {"l": 3, "w": 3, "h": 2.5}
WALLS = {"free_name": "Wände streichen", "unit": "m2", "formula": "2*(l+w)*h"}


def create_room(client):
    """Create a room in a new project."""
    return create_node(client, project_id=create_project(client)["id"])


def post_measurement(client, node, **fields):
    """Without an `item_id`, the measurement is of the free item `WALLS`."""
    fields = {"dims": ROOM_DIMS} | ({} if "item_id" in fields else WALLS) | fields
    payload = build_payload(project_id=node["projectId"], node_id=node["id"], **fields)
    return client.post("/measurements", json=payload)


def create_measurement(client, node, **fields):
    return read_success(post_measurement(client, node, **fields))
