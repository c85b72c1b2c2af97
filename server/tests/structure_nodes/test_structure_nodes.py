from uuid import uuid4

import pytest

from lotwerk.input_limits import MAX_STRUCTURE_DEPTH
from tests.clients import read_success
from tests.factories import (
    create_node,
    create_record,
    list_records,
    read_error,
    update_record,
)
from tests.measurements.factories import create_measurement, create_room
from tests.photos.collection_case import CASE as PHOTO_CASE
from tests.sketches.collection_case import CASE as SKETCH_CASE

PATH = "/structure-nodes"


def build_node(**fields):
    return {"id": str(uuid4()), "label": "Raum", "kind": "room"} | fields


def build_chain(depth):
    """Return nodes of which each is the parent of the next."""
    nodes = [build_node()]
    while len(nodes) < depth:
        nodes.append(build_node(parentId=nodes[-1]["id"]))
    return nodes


def post_batch(client, project, nodes):
    return client.post(f"{PATH}/batch", json={"projectId": project["id"], "nodes": nodes})


def create_chain(client, project, *, depth):
    return read_success(post_batch(client, project, build_chain(depth)))["items"]


def move_node(client, node, *, parent):
    return client.patch(f"{PATH}/{node['id']}", json={"parentId": parent["id"]})


def post_order(client, project, node_ids):
    return client.post(f"{PATH}/reorder", json={"projectId": project["id"], "nodeIds": node_ids})


def test_level_beyond_depth_limit_is_rejected(owner_client, project):
    response = post_batch(owner_client, project, build_chain(MAX_STRUCTURE_DEPTH + 1))

    assert read_error(response) == (422, "structure_too_deep")


def test_node_beyond_count_limit_is_rejected(owner_client, project, monkeypatch):
    monkeypatch.setattr("lotwerk.structure_nodes.tree.MAX_STRUCTURE_NODES", 2)
    read_success(post_batch(owner_client, project, [build_node(), build_node()]))

    error = post_batch(owner_client, project, [build_node()]).json()

    assert (error["code"], error["details"]) == ("limit_exceeded", {"limit": "2"})


def test_batch_rejects_repeated_id(owner_client, project):
    assert read_error(post_batch(owner_client, project, [build_node()] * 2)) == (
        409,
        "duplicate_id",
    )


def test_parent_in_other_project_is_not_found(owner_client, project):
    node = build_node(parentId=create_room(owner_client)["id"])

    assert read_error(post_batch(owner_client, project, [node])) == (404, "not_found")


def test_node_moves_to_top_level(owner_client, project):
    _, room = create_chain(owner_client, project, depth=2)

    assert update_record(owner_client, PATH, room, parent_id=None)["parentId"] is None


@pytest.mark.parametrize("parent_index", [0, 2], ids=["itself", "descendant"])
def test_move_that_makes_a_cycle_is_rejected(owner_client, project, parent_index):
    chain = create_chain(owner_client, project, depth=3)

    response = move_node(owner_client, chain[0], parent=chain[parent_index])

    assert read_error(response) == (422, "structure_cycle")


def test_move_counts_descendants_towards_depth_limit(owner_client, project):
    chain = create_chain(owner_client, project, depth=MAX_STRUCTURE_DEPTH)
    floor, _ = create_chain(owner_client, project, depth=2)

    response = move_node(owner_client, floor, parent=chain[-2])

    assert read_error(response) == (422, "structure_too_deep")


def test_reorder_sets_order_to_index(owner_client, project):
    node_ids = [create_node(owner_client, project_id=project["id"])["id"] for _ in range(3)]

    post_order(owner_client, project, node_ids[::-1])

    orders = {node["id"]: node["order"] for node in list_records(owner_client, PATH)}
    assert [orders[node_id] for node_id in node_ids] == [2, 1, 0]


def test_reorder_skips_node_that_was_deleted_meanwhile(owner_client, project):
    node = create_node(owner_client, project_id=project["id"])

    result = read_success(post_order(owner_client, project, [str(uuid4()), node["id"]]))

    assert [item["order"] for item in result["items"]] == [1]


def test_reorder_does_not_find_node_of_other_company(owner_client, other_company_client, project):
    node_ids = [create_room(other_company_client)["id"]]

    assert read_error(post_order(owner_client, project, node_ids)) == (404, "not_found")


def test_feed_reports_everything_deleted_with_a_node(owner_client, project):
    _, floor, room = create_chain(owner_client, project, depth=3)
    measurement = create_measurement(owner_client, room)
    entry = create_record(
        owner_client,
        "/survey-entries",
        project_id=project["id"],
        node_id=room["id"],
        condition="worn",
    )

    owner_client.delete(f"{PATH}/{floor['id']}")

    deletions = read_success(owner_client.get(f"/projects/{project['id']}/sync"))["deletions"]
    expected_ids = {record["id"] for record in (floor, room, measurement, entry)}
    assert {deletion["id"] for deletion in deletions} == expected_ids


@pytest.mark.parametrize("case", [PHOTO_CASE, SKETCH_CASE], ids=lambda case: case.path)
def test_delete_untags_record_of_descendant(owner_client, project, case):
    floor, room = create_chain(owner_client, project, depth=2)
    payload = case.build_payload(owner_client, project) | {"nodeId": room["id"]}
    read_success(owner_client.post(case.path, json=payload))

    deletion = read_success(owner_client.delete(f"{PATH}/{floor['id']}"))

    [record] = list_records(owner_client, case.path)
    assert (record["nodeId"], record["revision"]) == (None, deletion["revision"])
