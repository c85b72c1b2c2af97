import pytest

from tests.clients import read_success
from tests.factories import create_record, list_records, read_error, update_record
from tests.time_entries.factories import (
    create_entry,
    list_intervals,
    patch_entry,
    pause_timer,
    post_entry,
    resume_timer,
    start_timer,
    to_datetime,
    to_instant,
)


@pytest.fixture
def close_bathroom(owner_client, bathroom, clock):
    def close_project(time):
        clock.now = to_datetime(time)
        update_record(owner_client, "/projects", bathroom, status="done")

    return close_project


def test_starting_a_timer_stops_the_running_one(worker_client, bathroom, stairwell):
    start_timer(worker_client, bathroom, "07:00")

    start_timer(worker_client, stairwell, "09:00")

    assert list_intervals(worker_client) == [("07:00", "09:00", 0), ("09:00", None, 0)]


def test_starting_a_timer_leaves_a_colleagues_timer_running(owner_client, worker_client, bathroom):
    start_timer(worker_client, bathroom, "07:00")

    start_timer(owner_client, bathroom, "09:00")

    assert list_intervals(owner_client) == [("07:00", None, 0), ("09:00", None, 0)]


def test_timer_without_start_begins_at_the_server_time(worker_client, bathroom, clock):
    clock.now = to_datetime("08:15", "2027-01-13")

    timer = create_record(worker_client, "/time-entries", project_id=bathroom["id"])

    assert (timer["start"], timer["source"]) == (to_instant("08:15", "2027-01-13"), "timer")


def test_starting_a_timer_stops_one_in_a_project_that_the_worker_has_left(
    owner_client, worker_client, bathroom, stairwell
):
    start_timer(worker_client, bathroom, "07:00")
    update_record(owner_client, "/projects", bathroom, member_ids=[])

    start_timer(worker_client, stairwell, "09:00")

    assert list_intervals(owner_client) == [("07:00", "09:00", 0), ("09:00", None, 0)]


@pytest.mark.parametrize("later_end", [None, "11:00"])
def test_earlier_start_that_arrives_late_ends_where_the_later_starts(
    worker_client, bathroom, stairwell, later_end
):
    create_entry(worker_client, stairwell, "09:00", later_end, source="timer")

    start_timer(worker_client, bathroom, "07:00")

    assert list_intervals(worker_client) == [("07:00", "09:00", 0), ("09:00", later_end, 0)]


def test_start_that_arrives_late_divides_two_other_timers(worker_client, bathroom, stairwell):
    start_timer(worker_client, bathroom, "07:00")
    start_timer(worker_client, bathroom, "12:00")

    start_timer(worker_client, stairwell, "09:00")

    expected = [("07:00", "09:00", 0), ("09:00", "12:00", 0), ("12:00", None, 0)]
    assert list_intervals(worker_client) == expected


def test_two_starts_at_the_same_instant_leave_one_running(worker_client, bathroom, stairwell):
    start_timer(worker_client, bathroom, "07:00")

    start_timer(worker_client, stairwell, "07:00")

    assert set(list_intervals(worker_client)) == {("07:00", "07:00", 0), ("07:00", None, 0)}


def test_start_inside_an_entry_is_rejected(worker_client, bathroom):
    create_entry(worker_client, bathroom, "07:00", "12:00")

    assert read_error(post_entry(worker_client, bathroom, "09:00")) == (409, "time_entry_overlap")


def test_automatic_stop_ends_before_an_entry_made_in_advance(worker_client, bathroom):
    start_timer(worker_client, bathroom, "07:00", date="2027-01-12")
    create_entry(worker_client, bathroom, "13:00", "14:00", date="2027-01-12")

    start_timer(worker_client, bathroom, "15:00", date="2027-01-12")

    assert list_intervals(worker_client)[0] == ("07:00", "13:00", 0)


def test_pause_sets_the_start_of_the_break(worker_client, bathroom):
    timer = start_timer(worker_client, bathroom, "07:00")

    response = pause_timer(worker_client, timer, "12:00")

    assert read_success(response)["breakStartedAt"] == to_instant("12:00")


def test_resume_ends_the_break(worker_client, bathroom):
    timer = start_timer(worker_client, bathroom, "07:00")
    pause_timer(worker_client, timer, "12:00")

    resumed = read_success(resume_timer(worker_client, timer, "12:30", break_min=30))

    assert (resumed["breakStartedAt"], resumed["breakMin"], resumed["end"]) == (None, 30, None)


def test_stop_during_a_break_counts_the_break(worker_client, bathroom):
    timer = start_timer(worker_client, bathroom, "07:00", break_min=15)
    pause_timer(worker_client, timer, "12:00")

    stopped = read_success(patch_entry(worker_client, timer, end=to_instant("12:20")))

    assert (stopped["breakStartedAt"], stopped["breakMin"]) == (None, 35)


def test_closing_a_project_counts_a_running_break(worker_client, bathroom, close_bathroom):
    pause_timer(worker_client, start_timer(worker_client, bathroom, "07:00"), "14:30")

    close_bathroom("15:00")

    assert list_intervals(worker_client) == [("07:00", "15:00", 30)]


def test_automatic_stop_above_14_hours_is_saved_unconfirmed(
    worker_client, bathroom, close_bathroom
):
    start_timer(worker_client, bathroom, "07:00", long_duration_confirmed=True)

    close_bathroom("23:00")

    [entry] = list_records(worker_client, "/time-entries")
    assert (entry["end"], entry["longDurationConfirmed"]) == (to_instant("23:00"), False)


class TestTimerThatTheServerStoppedAt1500:
    @pytest.fixture
    def timer(self, worker_client, bathroom, close_bathroom):
        timer = start_timer(worker_client, bathroom, "07:00")
        close_bathroom("15:00")
        return timer

    @pytest.fixture
    def reopened_timer(self, owner_client, bathroom, timer):
        update_record(owner_client, "/projects", bathroom, status="active")
        return timer

    def test_stop_is_rejected_while_the_project_is_closed(self, worker_client, timer):
        response = patch_entry(worker_client, timer, end=to_instant("17:00"))

        assert read_error(response) == (409, "project_read_only")

    def test_stop_is_accepted_after_reopening(self, worker_client, reopened_timer):
        patch_entry(worker_client, reopened_timer, end=to_instant("17:00"))

        assert list_intervals(worker_client) == [("07:00", "17:00", 0)]

    def test_later_pause_keeps_the_hours_until_the_pause(self, worker_client, reopened_timer):
        pause_timer(worker_client, reopened_timer, "16:00")

        assert list_intervals(worker_client) == [("07:00", "16:00", 0)]

    def test_later_break_is_not_deducted_from_earlier_hours(self, worker_client, reopened_timer):
        pause_timer(worker_client, reopened_timer, "16:00")

        resume_timer(worker_client, reopened_timer, "16:30", break_min=30)

        assert list_intervals(worker_client) == [("07:00", "16:30", 30)]

    def test_earlier_break_does_not_shorten_the_entry(self, worker_client, reopened_timer):
        pause_timer(worker_client, reopened_timer, "12:00")

        resume_timer(worker_client, reopened_timer, "12:30", break_min=30)

        assert list_intervals(worker_client) == [("07:00", "15:00", 30)]

    @pytest.mark.parametrize("switch_time", ["14:00", "17:00"])
    def test_switch_ends_it_where_the_next_timer_starts(
        self, worker_client, stairwell, timer, switch_time
    ):
        previous_timer = {"start": timer["start"], "breakMin": 30}

        start_timer(worker_client, stairwell, switch_time, previous_timer=previous_timer)

        assert list_intervals(worker_client) == [("07:00", switch_time, 30), (switch_time, None, 0)]


def test_break_after_another_device_switched_changes_no_hours(worker_client, bathroom, stairwell):
    timer = start_timer(worker_client, bathroom, "07:00")
    start_timer(worker_client, stairwell, "09:00")

    response = resume_timer(worker_client, timer, "12:30", break_min=30)

    assert read_error(response) == (409, "time_entry_overlap")
    assert list_intervals(worker_client) == [("07:00", "09:00", 0), ("09:00", None, 0)]


def test_switch_does_not_change_an_end_that_a_member_entered(
    worker_client, bathroom, stairwell, close_bathroom
):
    timer = start_timer(worker_client, bathroom, "07:00")
    patch_entry(worker_client, timer, end=to_instant("12:00"))
    close_bathroom("15:00")

    start_timer(
        worker_client, stairwell, "17:00", previous_timer={"start": timer["start"], "breakMin": 0}
    )

    assert list_intervals(worker_client) == [("07:00", "12:00", 0), ("17:00", None, 0)]
