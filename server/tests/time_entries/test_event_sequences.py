"""Phones report timer events late and in any order. No order may cause a server error."""

import random
from itertools import pairwise

import pytest

from tests.time_entries.factories import (
    list_intervals,
    patch_entry,
    pause_timer,
    post_entry,
    resume_timer,
    start_timer,
    to_instant,
)

EVENT_COUNT = 40
TIMES = [f"{hour:02}:{minute:02}" for hour in range(1, 24) for minute in (0, 30)]


def send_random_event(generator, client, project, entry):
    time, other_time = generator.choices(TIMES, k=2)
    break_min = generator.choice([0, 30, 600])
    previous_timer = {"start": entry["start"], "breakMin": break_min}
    send_event = generator.choice(
        [
            lambda: post_entry(client, project, time),
            lambda: post_entry(client, project, time, previous_timer=previous_timer),
            lambda: post_entry(client, project, time, other_time),
            lambda: pause_timer(client, entry, time),
            lambda: resume_timer(client, entry, time, break_min=break_min),
            lambda: patch_entry(client, entry, start=to_instant(time)),
            lambda: patch_entry(client, entry, end=to_instant(time)),
        ]
    )
    return send_event()


@pytest.mark.parametrize("seed", range(5))
def test_random_events_leave_consecutive_entries(worker_client, bathroom, seed):
    generator = random.Random(seed)
    entries = [start_timer(worker_client, bathroom, "07:00")]

    for _ in range(EVENT_COUNT):
        response = send_random_event(generator, worker_client, bathroom, generator.choice(entries))
        assert response.status_code in (200, 201, 409, 422)
        if response.status_code == 201:
            entries.append(response.json())

    intervals = [(start, end) for start, end, _ in list_intervals(worker_client) if start != end]
    assert all(end and end <= next_start for (_, end), (next_start, _) in pairwise(intervals))
