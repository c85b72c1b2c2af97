import pytest

from tests.factories import (
    create_contact,
    create_project,
    create_task,
    list_records,
    read_error,
    update_record,
)


@pytest.mark.parametrize(("start", "expected_status"), [(None, "draft"), ("2027-03-01", "planned")])
def test_new_project_is_planned_when_it_has_start(owner_client, start, expected_status):
    assert create_project(owner_client, start=start)["status"] == expected_status


def test_setting_start_makes_draft_planned(owner_client):
    project = create_project(owner_client)

    updated = update_record(owner_client, "/projects", project, start="2027-03-01")

    assert updated["status"] == "planned"


def test_end_before_stored_start_is_rejected(owner_client):
    project = create_project(owner_client, start="2027-03-10")

    response = owner_client.patch(f"/projects/{project['id']}", json={"end": "2027-03-09"})

    assert read_error(response) == (422, "end_before_start")


def test_contact_of_other_company_is_not_found(owner_client, other_company_client):
    payload = {"name": "Bad", "contactId": create_contact(other_company_client)["id"]}

    assert read_error(owner_client.post("/projects", json=payload)) == (404, "not_found")


def test_member_of_other_company_is_not_found(owner_client, other_company_client):
    project = create_project(owner_client)
    changes = {"memberIds": [other_company_client.member_id]}

    assert owner_client.patch(f"/projects/{project['id']}", json=changes).status_code == 404


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_closed_project_cannot_be_edited(owner_client, status):
    project = update_record(owner_client, "/projects", create_project(owner_client), status=status)

    response = owner_client.patch(f"/projects/{project['id']}", json={"name": "Neu"})

    assert read_error(response) == (409, "project_read_only")


def test_office_reopens_closed_project(office_client):
    project = update_record(
        office_client, "/projects", create_project(office_client), status="done"
    )

    reopened = update_record(office_client, "/projects", project, status="active")

    assert (reopened["status"], reopened["closedAt"]) == ("active", None)


def test_worker_list_omits_unassigned_project(owner_client, worker_client):
    create_project(owner_client)

    assert list_records(worker_client, "/projects") == []


@pytest.mark.parametrize(("city", "expected_lat"), [("Offenbach", None), ("Frankfurt", 50.1)])
def test_coordinates_are_cleared_only_when_address_changes(owner_client, city, expected_lat):
    project = create_project(owner_client, city="Frankfurt", lat=50.1, lng=8.6)

    assert update_record(owner_client, "/projects", project, city=city)["lat"] == expected_lat


def test_delete_project_removes_its_records(owner_client):
    project = create_project(owner_client)
    create_task(owner_client, project_id=project["id"])

    owner_client.delete(f"/projects/{project['id']}")

    assert list_records(owner_client, "/tasks") == []
