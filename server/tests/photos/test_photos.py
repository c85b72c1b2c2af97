from tests.factories import (
    create_node,
    create_project,
    create_record,
    list_records,
    read_error,
    update_record,
    upload_file,
)
from tests.files.factories import build_image, create_photo


def test_photo_is_pending_until_its_file_arrives(owner_client, project_id):
    assert create_photo(owner_client, project_id=project_id)["uploadState"] == "pending"


def test_photo_is_uploaded_when_its_file_came_first(owner_client, project_id):
    file_ref = upload_file(owner_client, content=build_image())["fileRef"]

    photo = create_photo(owner_client, project_id=project_id, file_ref=file_ref)

    assert photo["uploadState"] == "uploaded"


def test_feed_reports_the_arrival_of_the_file(owner_client, project_id):
    photo = create_photo(owner_client, project_id=project_id)
    cursor = owner_client.get(f"/projects/{project_id}/sync").json()["cursor"]

    upload_file(owner_client, content=build_image(), file_ref=photo["fileRef"])

    page = owner_client.get(f"/projects/{project_id}/sync", params={"cursor": cursor}).json()
    assert [photo["uploadState"] for photo in page["records"]["photos"]] == ["uploaded"]


def test_author_is_the_signed_in_member(owner_client, office_client, project_id):
    photo = create_photo(office_client, project_id=project_id, created_by=owner_client.member_id)

    assert photo["createdBy"] == office_client.member_id


def test_changing_the_note_keeps_the_room(owner_client, project_id):
    node = create_node(owner_client, project_id=project_id)
    photo = create_photo(owner_client, project_id=project_id, node_id=node["id"])

    assert update_record(owner_client, "/photos", photo, note="Riss")["nodeId"] == node["id"]


def test_room_of_another_project_is_refused(owner_client, project_id):
    node = create_node(owner_client, project_id=create_project(owner_client)["id"])
    photo = create_photo(owner_client, project_id=project_id)

    response = owner_client.patch(f"/photos/{photo['id']}", json={"nodeId": node["id"]})

    assert read_error(response) == (404, "not_found")


def test_photo_of_a_room_deleted_meanwhile_is_stored_untagged(owner_client, project_id):
    node = create_node(owner_client, project_id=project_id)
    owner_client.delete(f"/structure-nodes/{node['id']}")

    assert create_photo(owner_client, project_id=project_id, node_id=node["id"])["nodeId"] is None


def test_deleting_a_photo_removes_it_from_survey_entries(owner_client, project_id):
    node = create_node(owner_client, project_id=project_id)
    photo_ids = [create_photo(owner_client, project_id=project_id)["id"] for _ in range(2)]
    create_record(
        owner_client,
        "/survey-entries",
        project_id=project_id,
        node_id=node["id"],
        condition="worn",
        photo_ids=photo_ids,
    )

    owner_client.delete(f"/photos/{photo_ids[0]}")

    assert list_records(owner_client, "/survey-entries")[0]["photoIds"] == photo_ids[1:]
