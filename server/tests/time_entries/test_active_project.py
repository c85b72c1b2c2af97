"""A finished entry in an active project is inserted directly, under the same rules."""

import pytest

from tests.clients import join_company, read_success
from tests.factories import read_error, update_record
from tests.time_entries.factories import create_entry, list_intervals, post_entry, start_timer


@pytest.fixture(name="project")
def activate_project(owner_client, bathroom):
    return update_record(owner_client, "/projects", bathroom, status="active")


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
