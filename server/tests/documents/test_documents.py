from uuid import uuid4

import pytest

from lotwerk.input_limits import MAX_UPLOAD_BYTES
from tests.documents.collection_case import CASE
from tests.factories import list_records, read_error, update_record
from tests.files.factories import create_document


@pytest.fixture
def document(owner_client, project):
    return create_document(owner_client, project_id=project["id"])


def post_document(client, project, **fields):
    return client.post("/documents", json=CASE.build_payload(client, project) | fields)


def read_feed(client, project, **parameters):
    return client.get(f"/projects/{project['id']}/sync", params=parameters).json()


def test_name_keeps_umlauts_spaces_and_slashes(owner_client, project):
    response = post_document(owner_client, project, name="Maße Bad/Küche.pdf")

    assert response.json()["name"] == "Maße Bad/Küche.pdf"


def test_document_added_offline_keeps_its_time(owner_client, project):
    response = post_document(owner_client, project, uploadedAt="2027-01-08T16:00:00Z")

    assert response.json()["uploadedAt"] == "2027-01-08T16:00:00Z"


@pytest.mark.parametrize(
    "fields",
    [{"name": " "}, {"name": "x" * 201}, {"sizeBytes": -1}, {"sizeBytes": MAX_UPLOAD_BYTES + 1}],
)
def test_invalid_field_is_refused(owner_client, project, fields):
    assert read_error(post_document(owner_client, project, **fields)) == (422, "validation_failed")


def test_client_cannot_declare_a_document_the_pdf_of_an_invoice(owner_client, project):
    assert post_document(owner_client, project, calcdocId=str(uuid4())).json()["calcdocId"] is None


@pytest.mark.parametrize(
    ("method", "payload"),
    [("PATCH", {"name": "Alt.pdf"}), ("PATCH", {"isOfficeOnly": False}), ("DELETE", None)],
)
def test_pdf_of_a_final_calcdoc_is_immutable(owner_client, document, execute_sql, method, payload):
    execute_sql(
        "UPDATE documents SET calcdoc_id = gen_random_uuid() WHERE id = :id", id=document["id"]
    )

    response = owner_client.send_request(method, f"/documents/{document['id']}", json=payload)

    assert read_error(response) == (409, "calcdoc_final")


def test_office_only_document_is_not_listed_for_a_worker(office_client, worker_client, project):
    create_document(office_client, project_id=project["id"], is_office_only=True)

    assert list_records(worker_client, "/documents") == []


def test_worker_cannot_create_an_office_only_document(worker_client, project):
    assert read_error(post_document(worker_client, project, isOfficeOnly=True)) == (
        403,
        "forbidden",
    )


def test_worker_cannot_restrict_a_document(worker_client, document):
    response = worker_client.patch(f"/documents/{document['id']}", json={"isOfficeOnly": True})

    assert read_error(response) == (403, "forbidden")


def test_restricting_a_document_deletes_it_in_the_feed_of_a_worker(
    owner_client, worker_client, project, document
):
    cursor = read_feed(worker_client, project)["cursor"]

    update_record(owner_client, "/documents", document, is_office_only=True)

    page = read_feed(worker_client, project, cursor=cursor)
    assert page["deletions"] == [{"collection": "documents", "id": document["id"]}]
    assert page["records"]["documents"] == []


def test_office_receives_a_restricted_document_when_a_page_ends_at_its_deletion(
    office_client, project, document
):
    cursor = read_feed(office_client, project)["cursor"]
    restricted = update_record(office_client, "/documents", document, is_office_only=True)

    first_page = read_feed(office_client, project, cursor=cursor, limit=1)
    second_page = read_feed(office_client, project, cursor=first_page["cursor"])

    assert second_page["records"]["documents"] == [restricted]
    assert second_page["deletions"] == []


def test_write_after_restricting_a_document_takes_the_next_revision(owner_client, document):
    restricted = update_record(owner_client, "/documents", document, is_office_only=True)

    renamed = update_record(owner_client, "/documents", document, name="Plan.pdf")

    assert renamed["revision"] == restricted["revision"] + 1


def test_lifting_the_restriction_sends_the_document_to_a_worker(
    owner_client, worker_client, project, document
):
    update_record(owner_client, "/documents", document, is_office_only=True)
    cursor = read_feed(worker_client, project)["cursor"]

    released = update_record(owner_client, "/documents", document, is_office_only=False)

    assert read_feed(worker_client, project, cursor=cursor)["records"]["documents"] == [released]
