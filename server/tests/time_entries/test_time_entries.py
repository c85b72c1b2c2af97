import pytest

from lotwerk.time_entries.models import TimeEntry
from lotwerk.time_entries.rules import calculate_break_minutes
from tests.clients import read_success
from tests.factories import create_project, list_records, read_error, update_record
from tests.time_entries.factories import (
    create_entry,
    list_intervals,
    patch_entry,
    post_entry,
    start_timer,
    to_datetime,
    to_instant,
)
from tests.vectors import parametrize_vectors


@parametrize_vectors("timeIntervals.json")
def test_create_validates_the_interval(worker_client, bathroom, vector):
    response = post_entry(
        worker_client, bathroom, vector["start"], vector["end"], break_min=vector["breakMin"]
    )

    assert read_error(response) == (422 if vector["error"] else 201, vector["error"])


@parametrize_vectors("timeDurations.json")
def test_create_requires_confirmation_above_14_hours(worker_client, bathroom, vector):
    response = post_entry(worker_client, bathroom, vector["start"], vector["end"])

    expected = (422, "time_entry_too_long") if vector["needsConfirmation"] else (201, None)
    assert read_error(response) == expected


@parametrize_vectors("timerBreaks.json")
def test_calculate_break_minutes(vector):
    timer = TimeEntry(
        start=to_datetime(vector["start"]),
        break_min=vector["breakMin"],
        break_started_at=vector["breakStartedAt"] and to_datetime(vector["breakStartedAt"]),
    )

    assert calculate_break_minutes(timer, until=to_datetime(vector["until"])) == vector["expected"]


def test_confirmed_entry_above_14_hours_is_accepted(worker_client, bathroom):
    response = post_entry(worker_client, bathroom, "05:00", "21:00", long_duration_confirmed=True)

    assert response.status_code == 201


@pytest.mark.parametrize("break_min", [-1, 2**40])
def test_break_out_of_range_is_rejected(worker_client, bathroom, break_min):
    response = post_entry(worker_client, bathroom, "07:00", break_min=break_min)

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"end": to_instant("06:00")}, (422, "end_before_start")),
        ({"end": None}, (422, "validation_failed")),
        ({"break_min": 300}, (422, "break_too_long")),
        ({"end": to_instant("22:00")}, (422, "time_entry_too_long")),
        ({"start": to_instant("05:30")}, (409, "time_entry_overlap")),
    ],
)
def test_invalid_correction_is_rejected(worker_client, bathroom, changes, expected_error):
    create_entry(worker_client, bathroom, "05:00", "06:00")
    entry = create_entry(worker_client, bathroom, "07:00", "12:00")

    assert read_error(patch_entry(worker_client, entry, **changes)) == expected_error


def test_overlap_names_the_other_entry_in_the_company_time_zone(worker_client, bathroom, stairwell):
    create_entry(worker_client, stairwell, "12:00", "14:00")

    response = post_entry(worker_client, bathroom, "13:00", "16:30")

    assert read_error(response) == (409, "time_entry_overlap")
    expected = {"projectName": "Treppenhaus", "startTime": "12:00", "endTime": "14:00"}
    assert response.json()["details"] == expected


def test_overlap_omits_the_name_of_a_project_that_the_worker_has_left(
    owner_client, worker_client, bathroom, stairwell
):
    create_entry(worker_client, stairwell, "12:00", "14:00")
    update_record(owner_client, "/projects", stairwell, member_ids=[])

    response = post_entry(worker_client, bathroom, "13:00", "16:30")

    expected = {"context": "hidden", "startTime": "12:00", "endTime": "14:00"}
    assert response.json()["details"] == expected


def test_entries_that_touch_are_accepted(worker_client, bathroom):
    create_entry(worker_client, bathroom, "07:00", "12:00")

    assert post_entry(worker_client, bathroom, "12:00", "14:00").status_code == 201


def test_entry_during_a_running_timer_is_rejected(worker_client, bathroom):
    start_timer(worker_client, bathroom, "07:00")

    response = post_entry(worker_client, bathroom, "08:00", "09:00")

    assert read_error(response) == (409, "time_entry_overlap")


def test_start_of_a_running_timer_cannot_move_into_an_entry(worker_client, bathroom):
    create_entry(worker_client, bathroom, "06:00", "07:00")
    timer = start_timer(worker_client, bathroom, "08:00")

    response = patch_entry(worker_client, timer, start=to_instant("06:30"))

    assert read_error(response) == (409, "time_entry_overlap")


def test_repeated_id_is_rejected_as_a_duplicate(worker_client, bathroom):
    entry = create_entry(worker_client, bathroom, "07:00", "12:00")

    response = post_entry(worker_client, bathroom, "07:00", "12:00", id=entry["id"])

    assert read_error(response) == (409, "duplicate_id")


def test_repeated_timer_id_is_rejected_as_a_duplicate(worker_client, bathroom):
    timer = start_timer(worker_client, bathroom, "08:00")

    response = post_entry(worker_client, bathroom, "08:00", id=timer["id"])

    assert read_error(response) == (409, "duplicate_id")


@pytest.mark.parametrize("project_start", [None, "2027-01-18"])
def test_first_entry_activates_the_project(owner_client, project_start):
    project = create_project(owner_client, start=project_start)

    create_entry(owner_client, project, "07:00", "12:00")

    assert read_success(owner_client.get(f"/projects/{project['id']}"))["status"] == "active"


def test_office_enters_time_for_a_worker(office_client, worker_client, bathroom):
    create_entry(office_client, bathroom, "07:00", "12:00", member_id=worker_client.member_id)

    assert list_intervals(worker_client) == [("07:00", "12:00", 0)]


def test_worker_cannot_enter_time_for_a_colleague(owner_client, worker_client, bathroom):
    response = post_entry(worker_client, bathroom, "07:00", member_id=owner_client.member_id)

    assert read_error(response) == (403, "forbidden")


def test_member_of_another_company_is_not_found(owner_client, other_company_client, bathroom):
    response = post_entry(owner_client, bathroom, "07:00", member_id=other_company_client.member_id)

    assert read_error(response) == (404, "not_found")


def test_replacing_an_entry_moves_its_hours_to_another_project(worker_client, bathroom, stairwell):
    entry = create_entry(worker_client, bathroom, "07:00", "12:00")

    moved = create_entry(worker_client, stairwell, "07:00", "12:00", replaced_entry_id=entry["id"])

    assert list_records(worker_client, "/time-entries") == [moved]


def test_rejected_replacement_keeps_the_original(worker_client, bathroom, stairwell):
    entry = create_entry(worker_client, bathroom, "07:00", "12:00")

    post_entry(worker_client, stairwell, "07:00", "06:00", replaced_entry_id=entry["id"])

    assert list_records(worker_client, "/time-entries") == [entry]


def test_entry_cannot_replace_itself(worker_client, bathroom):
    entry_id = create_entry(worker_client, bathroom, "07:00", "12:00")["id"]

    response = post_entry(
        worker_client, bathroom, "07:00", "11:00", id=entry_id, replaced_entry_id=entry_id
    )

    assert read_error(response) == (409, "duplicate_id")


def test_worker_cannot_replace_a_colleagues_entry(owner_client, worker_client, bathroom):
    entry = create_entry(owner_client, bathroom, "07:00", "12:00")

    response = post_entry(worker_client, bathroom, "07:00", "12:00", replaced_entry_id=entry["id"])

    assert read_error(response) == (404, "not_found")
