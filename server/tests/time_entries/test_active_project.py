"""A finished entry in an active project is inserted directly, under the same rules."""

from uuid import uuid4

import pytest

from tests.clients import join_company, read_success
from tests.factories import read_error, update_record
from tests.time_entries.factories import (
    create_entry,
    list_intervals,
    post_entry,
    start_timer,
    to_instant,
)


@pytest.fixture(name="project")
def activate_project(owner_client, bathroom):
    return update_record(owner_client, "/projects", bathroom, status="active")


@pytest.fixture
def repeatable_request(project):
    payload = {"projectId": project["id"], "start": to_instant("08:00"), "end": to_instant("12:00")}
    return {"json": payload, "headers": {"Idempotency-Key": str(uuid4())}}


def test_feed_carries_the_entry(worker_client, project):
    entry = create_entry(worker_client, project, "08:00", "12:00", break_min=15, note="Fugen")

    page = read_success(worker_client.get(f"/projects/{project['id']}/sync"))

    assert page["records"]["timeEntries"] == [entry]


def test_entry_stamps_the_project(worker_client, project):
    entry = create_entry(worker_client, project, "08:00", "12:00")

    stamped_project = read_success(worker_client.get(f"/projects/{project['id']}"))

    assert stamped_project["revision"] == entry["revision"]


def test_unassigned_worker_is_rejected(owner_client, project):
    unassigned_client = join_company(owner_client, role="worker")

    response = post_entry(unassigned_client, project, "08:00", "12:00")

    assert read_error(response) == (404, "not_found")


def test_other_company_is_rejected(other_company_client, project):
    response = post_entry(other_company_client, project, "08:00", "12:00")

    assert read_error(response) == (404, "not_found")


def test_member_of_another_company_is_rejected(owner_client, other_company_client, project):
    member_id = other_company_client.member_id

    response = post_entry(owner_client, project, "08:00", "12:00", member_id=member_id)

    assert read_error(response) == (404, "not_found")


def test_entry_before_a_running_timer_is_accepted(worker_client, project):
    start_timer(worker_client, project, "13:00")

    create_entry(worker_client, project, "08:00", "12:00")

    assert list_intervals(worker_client) == [("08:00", "12:00", 0), ("13:00", None, 0)]


def test_repeated_request_returns_the_first_response(worker_client, repeatable_request):
    entry = read_success(worker_client.post("/time-entries", **repeatable_request))

    repeated_entry = read_success(worker_client.post("/time-entries", **repeatable_request))

    assert repeated_entry == entry


def test_repeated_request_does_not_restore_a_deleted_entry(worker_client, repeatable_request):
    entry = read_success(worker_client.post("/time-entries", **repeatable_request))
    read_success(worker_client.delete(f"/time-entries/{entry['id']}"))

    read_success(worker_client.post("/time-entries", **repeatable_request))

    assert list_intervals(worker_client) == []


def test_rejected_request_is_not_replayed_as_a_success(worker_client, project, repeatable_request):
    create_entry(worker_client, project, "09:00", "10:00")
    worker_client.post("/time-entries", **repeatable_request)

    response = worker_client.post("/time-entries", **repeatable_request)

    assert read_error(response) == (409, "time_entry_overlap")


def test_response_equals_the_stored_entry_beside_a_running_timer(worker_client, project):
    start_timer(worker_client, project, "13:00")

    entry = create_entry(worker_client, project, "08:00", "12:00")

    assert read_success(worker_client.get(f"/time-entries/{entry['id']}")) == entry
