import pytest

from tests.clients import join_company, read_success
from tests.factories import list_records, read_error


@pytest.fixture(name="payload")
def build_sick_day(worker_client):
    return {
        "memberId": worker_client.member_id,
        "kind": "sick",
        "start": "2027-01-14",
        "end": "2027-01-14",
    }


@pytest.fixture(name="absence")
def create_sick_day(office_client, payload):
    return read_success(office_client.post("/absences", json=payload))


def test_member_sees_own_absence_with_its_kind(worker_client, absence):
    assert list_records(worker_client, "/absences") == [absence]


def test_worker_does_not_see_absence_of_colleague(owner_client, absence):
    colleague_client = join_company(owner_client, role="worker")

    assert list_records(colleague_client, "/absences") == []


def test_worker_cannot_record_absence(worker_client, payload):
    assert read_error(worker_client.post("/absences", json=payload)) == (403, "forbidden")


def test_create_rejects_end_before_start(owner_client, payload):
    response = owner_client.post("/absences", json=payload | {"end": "2027-01-13"})

    assert read_error(response) == (422, "end_before_start")


def test_update_rejects_start_after_end(owner_client, absence):
    response = owner_client.patch(f"/absences/{absence['id']}", json={"start": "2027-01-15"})

    assert read_error(response) == (422, "end_before_start")


def test_member_id_cannot_change(owner_client, absence):
    changes = {"memberId": owner_client.member_id}

    response = owner_client.patch(f"/absences/{absence['id']}", json=changes)

    assert read_error(response) == (422, "validation_failed")


def test_member_of_other_company_is_not_found(other_company_client, payload):
    assert read_error(other_company_client.post("/absences", json=payload)) == (404, "not_found")
