import json
from uuid import uuid4

import pytest

from lotwerk.input_limits import MAX_NAME_LENGTH, MAX_SKETCH_VECTOR_BYTES
from tests.clients import read_success
from tests.factories import (
    build_payload,
    create_node,
    create_project,
    create_record,
    list_records,
    read_error,
    update_record,
    upload_file,
)

VECTOR_JSON = '{"version": 1, "shapes": [{"type": "text", "text": "Tür <b>"}]}'


def post_sketch(client, **fields):
    defaults = {"vector_json": VECTOR_JSON, "png_ref": str(uuid4())}
    return client.post("/sketches", json=build_payload(**defaults | fields))


def create_sketch(client, **fields):
    return read_success(post_sketch(client, **fields))


def redraw_sketch(client, sketch, *, vector_json):
    """Save a new drawing that started from `sketch`."""
    png_ref = upload_file(client)["fileRef"]
    fields = {"vector_json": vector_json, "png_ref": png_ref, "previous_png_ref": sketch["pngRef"]}
    return update_record(client, "/sketches", sketch, **fields)


def create_deleted_node_id(client, *, project_id):
    node = create_node(client, project_id=project_id)
    read_success(client.delete(f"/structure-nodes/{node['id']}"))
    return node["id"]


def test_vector_is_stored_verbatim(owner_client, project_id):
    assert create_sketch(owner_client, project_id=project_id)["vectorJson"] == VECTOR_JSON


def test_sketch_keeps_existing_node(owner_client, project_id):
    node_id = create_node(owner_client, project_id=project_id)["id"]

    assert create_sketch(owner_client, project_id=project_id, node_id=node_id)["nodeId"] == node_id


def test_create_with_deleted_node_stores_untagged_sketch(owner_client, project_id):
    node_id = create_deleted_node_id(owner_client, project_id=project_id)

    assert create_sketch(owner_client, project_id=project_id, node_id=node_id)["nodeId"] is None


def test_update_with_deleted_node_stores_drawing(owner_client, project_id):
    sketch = create_sketch(owner_client, project_id=project_id, vector_json='{"version":1}')
    node_id = create_deleted_node_id(owner_client, project_id=project_id)

    sketch = update_record(
        owner_client, "/sketches", sketch, node_id=node_id, vector_json=VECTOR_JSON
    )

    assert (sketch["nodeId"], sketch["vectorJson"]) == (None, VECTOR_JSON)


def test_node_of_other_project_is_not_found(owner_client, project_id):
    node_id = create_node(owner_client, project_id=create_project(owner_client)["id"])["id"]

    response = post_sketch(owner_client, project_id=project_id, node_id=node_id)

    assert read_error(response) == (404, "not_found")


def test_sketch_keeps_time_of_offline_edit(owner_client, project_id):
    sketch = create_sketch(owner_client, project_id=project_id, updated_at="2027-01-11T07:30:00Z")

    assert sketch["updatedAt"] == "2027-01-11T07:30:00Z"


def test_new_png_deletes_superseded_png(owner_client, project_id):
    png_ref = upload_file(owner_client)["fileRef"]
    sketch = create_sketch(owner_client, project_id=project_id, png_ref=png_ref)

    update_record(owner_client, "/sketches", sketch, png_ref=str(uuid4()))

    assert owner_client.get(f"/files/{png_ref}").status_code == 404


def test_consecutive_edits_leave_one_sketch(owner_client, project_id):
    sketch = create_sketch(owner_client, project_id=project_id)
    sketch = redraw_sketch(owner_client, sketch, vector_json='{"version":2}')

    redraw_sketch(owner_client, sketch, vector_json='{"version":3}')

    assert len(list_records(owner_client, "/sketches")) == 1


def test_concurrent_edits_keep_both_drawings(owner_client, project_id):
    sketch = create_sketch(owner_client, project_id=project_id, name="Wand")
    redraw_sketch(owner_client, sketch, vector_json='{"version":2}')

    redraw_sketch(owner_client, sketch, vector_json='{"version":3}')

    vectors = {item["name"]: item["vectorJson"] for item in list_records(owner_client, "/sketches")}
    assert vectors == {"Wand": '{"version":3}', "Wand (2)": '{"version":2}'}


def test_concurrent_edits_keep_first_png(owner_client, project_id):
    sketch = create_sketch(owner_client, project_id=project_id)
    first_edit = redraw_sketch(owner_client, sketch, vector_json='{"version":2}')

    redraw_sketch(owner_client, sketch, vector_json='{"version":3}')

    assert owner_client.get(f"/files/{first_edit['pngRef']}").status_code == 200


def test_name_of_copy_stays_within_limit(owner_client, project_id):
    sketch = create_sketch(owner_client, project_id=project_id, name="x" * MAX_NAME_LENGTH)
    redraw_sketch(owner_client, sketch, vector_json='{"version":2}')

    redraw_sketch(owner_client, sketch, vector_json='{"version":3}')

    name_lengths = [len(item["name"]) for item in list_records(owner_client, "/sketches")]
    assert name_lengths == [MAX_NAME_LENGTH, MAX_NAME_LENGTH]


def test_base_file_outlives_its_photo(owner_client, project_id):
    file_ref = upload_file(owner_client)["fileRef"]
    photo_fields = {"file_ref": file_ref, "taken_at": "2027-01-11T07:30:00Z"}
    photo = create_record(owner_client, "/photos", project_id=project_id, **photo_fields)
    create_sketch(owner_client, project_id=project_id, base_file_ref=file_ref)

    read_success(owner_client.delete(f"/photos/{photo['id']}"))

    assert owner_client.get(f"/files/{file_ref}").status_code == 200


@pytest.mark.parametrize(
    "vector_json",
    [
        pytest.param("<svg/>", id="not_json"),
        pytest.param("[]", id="not_an_object"),
        pytest.param('{"shapes": []}', id="no_version"),
        pytest.param('{"version": 1, "text": "\x00"}', id="nul"),
        pytest.param('{"version": 1, "text": "\ud83d"}', id="unpaired_surrogate"),
        pytest.param("[" * 100_000, id="deeply_nested"),
        pytest.param(
            '{"version": 1, "text": "' + "ä" * (MAX_SKETCH_VECTOR_BYTES // 2) + '"}', id="too_large"
        ),
    ],
)
def test_invalid_vector_is_rejected(owner_client, project_id, vector_json):
    payload = {"projectId": project_id, "vectorJson": vector_json, "pngRef": str(uuid4())}

    response = owner_client.post(
        "/sketches", content=json.dumps(payload), headers={"Content-Type": "application/json"}
    )

    assert read_error(response) == (422, "validation_failed")
