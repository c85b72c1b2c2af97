from uuid import uuid4

import pytest

from tests.clients import read_success
from tests.factories import (
    build_payload,
    create_node,
    create_project,
    list_records,
    read_error,
    update_record,
)
from tests.measurements.factories import ROOM_DIMS, WALLS

TALLER_DIMS = ROOM_DIMS | {"h": 3}


@pytest.fixture(name="project")
def create_owner_project(owner_client):
    return create_project(owner_client)


@pytest.fixture(name="payload")
def build_three_room_payload(owner_client, project):
    node_ids = [create_node(owner_client, project_id=project["id"])["id"] for _ in range(3)]
    measurements = [build_payload(node_id=node_id, **WALLS) for node_id in node_ids]
    return {"projectId": project["id"], "dims": ROOM_DIMS, "measurements": measurements}


@pytest.fixture(name="group")
def create_group(owner_client, payload):
    return read_success(owner_client.post("/measurements/groups", json=payload))["items"]


def patch_group(client, group, **fields):
    return client.patch(f"/measurements/groups/{group[0]['groupId']}", json=build_payload(**fields))


def list_quantities(client):
    return sorted(measurement["quantity"] for measurement in list_records(client, "/measurements"))


def test_create_gives_each_room_a_measurement_with_the_group_id(owner_client, payload):
    group_id = str(uuid4())

    result = read_success(
        owner_client.post("/measurements/groups", json=payload | {"id": group_id})
    )

    summaries = [(item["groupId"], item["quantity"]) for item in result["items"]]
    assert summaries == [(group_id, "30.000")] * 3


def test_create_with_one_invalid_measurement_saves_none(owner_client, payload):
    payload["measurements"][2]["formula"] = "l-w"

    response = owner_client.post("/measurements/groups", json=payload)

    assert (response.status_code, list_quantities(owner_client)) == (422, [])


def test_create_rejects_repeated_id(owner_client, payload):
    payload["measurements"] = [payload["measurements"][0] | {"id": str(uuid4())}] * 2

    response = owner_client.post("/measurements/groups", json=payload)

    assert read_error(response) == (409, "duplicate_id")


def test_update_of_dims_changes_all(owner_client, group):
    patch_group(owner_client, group, dims=TALLER_DIMS)

    assert list_quantities(owner_client) == ["36.000"] * 3


def test_dims_of_one_measurement_apply_to_its_group(owner_client, group):
    update_record(owner_client, "/measurements", group[0], dims=TALLER_DIMS)

    assert list_quantities(owner_client) == ["36.000"] * 3


def test_detached_measurement_changes_alone(owner_client, group):
    update_record(owner_client, "/measurements", group[0], group_id=None, dims=TALLER_DIMS)

    assert list_quantities(owner_client) == ["30.000", "30.000", "36.000"]


def test_update_skips_measurement_that_was_detached_meanwhile(owner_client, group):
    update_record(owner_client, "/measurements", group[0], group_id=None)

    patch_group(owner_client, group, dims=TALLER_DIMS, removed_ids=[group[0]["id"]])

    assert list_quantities(owner_client) == ["30.000", "36.000", "36.000"]


def test_added_measurement_takes_dims_of_group(owner_client, group):
    ceiling = build_payload(node_id=group[0]["nodeId"], free_name="Decke", unit="m2")

    result = read_success(patch_group(owner_client, group, added_measurements=[ceiling]))

    assert result["items"][-1]["quantity"] == "9.000"


def test_update_changes_fields_of_one_measurement(owner_client, group):
    patch_group(owner_client, group, changes_by_id={group[0]["id"]: {"formula": "2*l*h"}})

    assert list_quantities(owner_client) == ["15.000", "30.000", "30.000"]


def test_update_removes_measurements(owner_client, group):
    patch_group(owner_client, group, removed_ids=[group[0]["id"], group[1]["id"]])

    assert list_quantities(owner_client) == ["30.000"]


def test_update_by_other_company_is_not_found(other_company_client, group):
    assert read_error(patch_group(other_company_client, group)) == (404, "not_found")


def test_update_by_unassigned_worker_is_not_found(worker_client, group):
    assert read_error(patch_group(worker_client, group)) == (404, "not_found")


def test_update_in_closed_project_is_rejected(owner_client, project, group):
    update_record(owner_client, "/projects", project, status="done")

    assert read_error(patch_group(owner_client, group)) == (409, "project_read_only")
