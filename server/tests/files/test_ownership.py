from uuid import uuid4

import pytest

from tests.factories import create_project, read_error, upload_file
from tests.files.factories import build_image, create_document, create_photo


@pytest.fixture
def file_ref(owner_client):
    return upload_file(owner_client, content=build_image())["fileRef"]


@pytest.fixture(params=["", "/thumbnail", "/status"])
def url(request, file_ref):
    return f"/files/{file_ref}{request.param}"


def test_status_confirms_an_unowned_file_to_its_uploader(owner_client, file_ref):
    assert owner_client.get(f"/files/{file_ref}/status").json()["fileRef"] == file_ref


def test_status_is_404_while_the_file_of_a_record_is_missing(owner_client, project_id):
    file_ref = create_photo(owner_client, project_id=project_id)["fileRef"]

    assert read_error(owner_client.get(f"/files/{file_ref}/status")) == (404, "not_found")


def test_download_requires_a_session(anonymous_client, url):
    assert anonymous_client.get(url).status_code == 401


def test_file_is_hidden_from_another_company(other_company_client, url):
    assert other_company_client.get(url).status_code == 404


def test_file_without_a_record_is_hidden_from_colleagues(office_client, url):
    assert office_client.get(url).status_code == 404


def test_worker_downloads_a_file_of_an_assigned_project(
    owner_client, worker_client, project_id, file_ref, url
):
    create_photo(owner_client, project_id=project_id, file_ref=file_ref)

    assert worker_client.get(url).status_code == 200


def test_file_of_an_unassigned_project_is_hidden_from_a_worker(
    owner_client, worker_client, file_ref, url
):
    create_photo(owner_client, project_id=create_project(owner_client)["id"], file_ref=file_ref)

    assert worker_client.get(url).status_code == 404


def test_file_of_an_office_only_document_is_hidden_from_a_worker(
    owner_client, worker_client, project_id, file_ref, url
):
    create_document(owner_client, project_id=project_id, file_ref=file_ref, is_office_only=True)

    assert worker_client.get(url).status_code == 404


def test_worker_cannot_attach_a_hidden_file_to_a_photo(
    owner_client, worker_client, project_id, file_ref
):
    create_document(owner_client, project_id=project_id, file_ref=file_ref, is_office_only=True)
    payload = {"projectId": project_id, "fileRef": file_ref, "takenAt": "2027-01-12T09:30:00Z"}

    assert read_error(worker_client.post("/photos", json=payload)) == (404, "not_found")


def test_two_companies_can_use_the_same_ref(owner_client, other_company_client):
    file_ref = str(uuid4())
    upload_file(owner_client, content=b"ours", file_ref=file_ref)

    upload_file(other_company_client, content=b"theirs", file_ref=file_ref)

    assert other_company_client.get(f"/files/{file_ref}").content == b"theirs"


def test_deleting_the_record_removes_file_and_thumbnail(
    owner_client, project_id, file_ref, count_objects
):
    photo = create_photo(owner_client, project_id=project_id, file_ref=file_ref)

    owner_client.delete(f"/photos/{photo['id']}")

    assert count_objects() == 0


def test_file_stays_while_another_record_owns_it(owner_client, project_id, file_ref, url):
    photo = create_photo(owner_client, project_id=project_id, file_ref=file_ref)
    create_document(owner_client, project_id=project_id, file_ref=file_ref)

    owner_client.delete(f"/photos/{photo['id']}")

    assert owner_client.get(url).status_code == 200


def test_deleting_the_project_removes_its_files(owner_client, project_id, file_ref, count_objects):
    create_document(owner_client, project_id=project_id, file_ref=file_ref)

    owner_client.delete(f"/projects/{project_id}")

    assert count_objects() == 0


def test_record_can_be_deleted_after_its_objects_were_lost(
    owner_client, project_id, file_ref, file_store
):
    photo = create_photo(owner_client, project_id=project_id, file_ref=file_ref)
    file_store.delete([entry["path"] for entry in file_store.list().collect()])

    assert owner_client.delete(f"/photos/{photo['id']}").status_code == 200
