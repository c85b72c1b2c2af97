"""Times of day are `HH:MM` in Berlin on Monday, 2027-01-11, the day before the clock's default."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from tests.clients import read_success
from tests.factories import build_payload, list_records

BERLIN = ZoneInfo("Europe/Berlin")
DEFAULT_DATE = "2027-01-11"


def to_datetime(time, date=DEFAULT_DATE):
    return datetime.fromisoformat(f"{date}T{time}").replace(tzinfo=BERLIN).astimezone(UTC)


def to_instant(time, date=DEFAULT_DATE):
    return time and to_datetime(time, date).isoformat().replace("+00:00", "Z")


def to_time(instant):
    return instant and f"{datetime.fromisoformat(instant).astimezone(BERLIN):%H:%M}"


def post_entry(client, project, start, end=None, *, date=DEFAULT_DATE, **fields):
    payload = build_payload(
        project_id=project["id"], start=to_instant(start, date), end=to_instant(end, date), **fields
    )
    return client.post("/time-entries", json=payload)


def create_entry(client, project, start, end, **fields):
    return read_success(post_entry(client, project, start, end, **fields))


def start_timer(client, project, start, **fields):
    return read_success(post_entry(client, project, start, **fields))


def patch_entry(client, entry, **fields):
    return client.patch(f"/time-entries/{entry['id']}", json=build_payload(**fields))


def pause_timer(client, timer, time):
    return client.post(f"/time-entries/{timer['id']}/pause", json={"pausedAt": to_instant(time)})


def resume_timer(client, timer, time, *, break_min):
    payload = {"resumedAt": to_instant(time), "breakMin": break_min}
    return client.post(f"/time-entries/{timer['id']}/resume", json=payload)


def list_intervals(client):
    """Return `(start, end, break minutes)` of each visible entry, ordered by start."""
    entries = sorted(list_records(client, "/time-entries"), key=lambda entry: entry["start"])
    return [
        (to_time(entry["start"]), to_time(entry["end"]), entry["breakMin"]) for entry in entries
    ]
