import pytest

from tests.clients import read_success
from tests.factories import (
    build_payload,
    create_project,
    create_record,
    read_error,
    update_record,
    upload_file,
)

TAKEN_AT = "2027-01-12T09:00:00Z"
USAGE = {"name": "Flexkleber", "kind": "material", "qty": "50.000", "unit": "kg", "hours": None}
TIME_ENTRY = {
    "start": "2027-01-12T06:30:00Z",
    "end": "2027-01-12T09:30:00Z",
    "breakMin": 15,
    "kind": "work",
    "note": "",
}
CONTENT = {
    "timeEntries": [TIME_ENTRY],
    "usages": [USAGE],
    "tasks": [{"title": "Boden ausgleichen"}],
    "photos": [],
}
SIGNATURE = {"signerName": "Petra Weber", "path": "M10 20L30 40", "signedAt": TAKEN_AT}


@pytest.fixture(name="draft")
def create_draft(worker_client, project):
    return read_success(post_report(worker_client, project))


@pytest.fixture(name="submitted_report")
def create_submitted_report(worker_client, project):
    return read_success(submit_report(worker_client, project, signature=SIGNATURE))


def post_report(client, project, **fields):
    payload = build_payload(project_id=project["id"], **{"date": "2027-01-12"} | fields)
    return client.post("/daily-reports", json=payload)


def submit_report(client, project, **fields):
    return post_report(client, project, status="submitted", **{"content": CONTENT} | fields)


def patch_report(client, report, **fields):
    return client.patch(f"/daily-reports/{report['id']}", json=build_payload(**fields))


def create_photo(client, project):
    file_ref = upload_file(client)["fileRef"]
    return create_record(
        client, "/photos", project_id=project["id"], file_ref=file_ref, taken_at=TAKEN_AT
    )


def build_photo_content(photo):
    return CONTENT | {"photos": [{"fileRef": photo["fileRef"], "note": "", "takenAt": TAKEN_AT}]}


def test_office_reads_submitted_content_and_signature(office_client, submitted_report):
    report = read_success(office_client.get(f"/daily-reports/{submitted_report['id']}"))

    assert (report["content"], report["signature"]) == (CONTENT, SIGNATURE)


def test_submitting_draft_records_time(worker_client, draft):
    response = patch_report(worker_client, draft, status="submitted", content=CONTENT)

    assert read_success(response)["submittedAt"] == "2027-01-12T10:00:00Z"


def test_submitting_offline_keeps_time_of_phone(worker_client, project):
    response = submit_report(worker_client, project, submitted_at=TAKEN_AT)

    assert read_success(response)["submittedAt"] == TAKEN_AT


def test_submitting_requires_content(worker_client, draft):
    response = patch_report(worker_client, draft, status="submitted")

    assert read_error(response) == (422, "validation_failed")


def test_unsigned_draft_stores_no_content(worker_client, draft):
    assert read_success(patch_report(worker_client, draft, content=CONTENT))["content"] is None


def test_signing_requires_content(worker_client, draft):
    response = patch_report(worker_client, draft, signature=SIGNATURE)

    assert read_error(response) == (422, "validation_failed")


def test_signed_draft_is_submitted_with_signed_content(worker_client, draft):
    read_success(patch_report(worker_client, draft, signature=SIGNATURE, content=CONTENT))

    response = patch_report(worker_client, draft, status="submitted")

    assert read_success(response)["content"] == CONTENT


@pytest.mark.parametrize(
    "fields",
    [
        {"content": CONTENT | {"usages": []}},
        {"notes": "Nachtrag"},
        {"weather": "rain"},
        {"notes": "Nachtrag", "signature": SIGNATURE},
        {"notes": "Nachtrag", "status": "submitted"},
    ],
)
def test_signed_fields_cannot_change_under_their_signature(worker_client, draft, fields):
    read_success(patch_report(worker_client, draft, signature=SIGNATURE, content=CONTENT))

    response = patch_report(worker_client, draft, **fields)

    assert read_error(response) == (409, "daily_report_signed")


@pytest.mark.parametrize("signature", [None, SIGNATURE | {"path": "M1 2L3 4"}])
def test_signed_notes_change_together_with_the_signature(worker_client, draft, signature):
    read_success(patch_report(worker_client, draft, signature=SIGNATURE, content=CONTENT))

    response = patch_report(worker_client, draft, notes="Nachtrag", signature=signature)

    assert read_success(response)["notes"] == "Nachtrag"


def test_signed_fields_can_be_sent_again(worker_client, draft):
    fields = {"signature": SIGNATURE, "content": CONTENT, "notes": "Estrich", "weather": "rain"}
    read_success(patch_report(worker_client, draft, **fields))

    assert patch_report(worker_client, draft, status="submitted", **fields).status_code == 200


def test_removing_signature_clears_content(worker_client, draft):
    read_success(patch_report(worker_client, draft, signature=SIGNATURE, content=CONTENT))

    assert read_success(patch_report(worker_client, draft, signature=None))["content"] is None


def test_content_stores_no_price(owner_client, project):
    content = CONTENT | {"usages": [USAGE | {"unitPrice": "1.20"}]}

    report = read_success(submit_report(owner_client, project, content=content))

    assert report["content"]["usages"] == [USAGE]


@pytest.mark.usefixtures("submitted_report")
def test_second_report_of_member_project_and_date_is_rejected(worker_client, project):
    assert read_error(submit_report(worker_client, project)) == (409, "daily_report_exists")


@pytest.mark.usefixtures("submitted_report")
def test_colleague_reports_same_project_and_date(owner_client, project):
    assert submit_report(owner_client, project).status_code == 201


@pytest.mark.usefixtures("submitted_report")
def test_member_reports_other_date(worker_client, project):
    assert submit_report(worker_client, project, date="2027-01-11").status_code == 201


def test_office_writes_report_for_worker(office_client, worker_client, project):
    response = post_report(office_client, project, member_id=worker_client.member_id)

    assert read_success(response)["memberId"] == worker_client.member_id


def test_worker_cannot_write_report_for_colleague(owner_client, worker_client, project):
    response = post_report(worker_client, project, member_id=owner_client.member_id)

    assert read_error(response) == (403, "forbidden")


def test_member_of_other_company_is_not_found(owner_client, other_company_client, project):
    response = post_report(owner_client, project, member_id=other_company_client.member_id)

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "fields",
    [
        {"notes": "Nachtrag"},
        {"status": "submitted", "content": CONTENT},
        {"status": "draft", "notes": "Nachtrag"},
    ],
)
def test_submitted_report_rejects_edit(owner_client, submitted_report, fields):
    response = patch_report(owner_client, submitted_report, **fields)

    assert read_error(response) == (409, "daily_report_submitted")


def test_submitted_report_rejects_deletion(worker_client, submitted_report):
    response = worker_client.delete(f"/daily-reports/{submitted_report['id']}")

    assert read_error(response) == (409, "daily_report_submitted")


def test_worker_cannot_reopen(worker_client, submitted_report):
    response = patch_report(worker_client, submitted_report, status="draft")

    assert read_error(response) == (403, "forbidden")


def test_reopening_clears_content_and_signature(office_client, submitted_report):
    report = read_success(patch_report(office_client, submitted_report, status="draft"))

    assert (report["content"], report["signature"], report["submittedAt"]) == (None, None, None)


def test_worker_submits_reopened_report_again(office_client, worker_client, submitted_report):
    read_success(patch_report(office_client, submitted_report, status="draft"))

    response = patch_report(worker_client, submitted_report, status="submitted", content=CONTENT)

    assert read_success(response)["status"] == "submitted"


def test_report_stays_readable_in_closed_project(
    owner_client, worker_client, project, submitted_report
):
    update_record(owner_client, "/projects", project, status="done")

    response = worker_client.get(f"/daily-reports/{submitted_report['id']}")

    assert read_success(response) == submitted_report


def test_report_keeps_file_of_deleted_photo(owner_client, worker_client, project):
    photo = create_photo(worker_client, project)
    read_success(submit_report(worker_client, project, content=build_photo_content(photo)))

    read_success(worker_client.delete(f"/photos/{photo['id']}"))

    assert owner_client.get(f"/files/{photo['fileRef']}").status_code == 200


def test_create_rejects_photo_of_other_project(owner_client, project):
    content = build_photo_content(create_photo(owner_client, create_project(owner_client)))

    assert read_error(submit_report(owner_client, project, content=content)) == (404, "not_found")


def test_update_rejects_photo_of_other_project(owner_client, draft):
    content = build_photo_content(create_photo(owner_client, create_project(owner_client)))

    response = patch_report(owner_client, draft, status="submitted", content=content)

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "fields",
    [
        {"signature": SIGNATURE | {"path": 'M1 1"/><b>'}},
        {"signature": SIGNATURE | {"path": ""}},
        {"signature": SIGNATURE | {"signerName": ""}},
        {"content": CONTENT | {"tasks": [{"title": "A"}] * 501}},
        {"notes": "x" * 10_001},
    ],
)
def test_create_rejects_invalid_input(owner_client, project, fields):
    assert read_error(submit_report(owner_client, project, **fields)) == (422, "validation_failed")
