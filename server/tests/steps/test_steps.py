from uuid import uuid4

import pytest

from lotwerk.input_limits import MAX_LIST_LENGTH
from tests.clients import read_success
from tests.factories import create_project, create_record, list_records, read_error, update_record


@pytest.fixture(name="project")
def create_project_with_steps(owner_client):
    return create_project(owner_client, steps=[{"title": title} for title in "ABC"])


@pytest.fixture(name="steps")
def load_steps_by_title(owner_client, project):
    return {step["title"]: step for step in list_steps(owner_client, project)}


def list_steps(client, project):
    steps = list_records(client, "/steps", project_id=project["id"])
    return sorted(steps, key=lambda step: step["order"])


def list_titles(client, project):
    return [step["title"] for step in list_steps(client, project)]


def post_order(client, project, steps):
    payload = {"projectId": project["id"], "stepIds": [step["id"] for step in steps]}
    return client.post("/steps/reorder", json=payload)


def test_step_without_order_is_appended(owner_client, project):
    step = create_record(owner_client, "/steps", project_id=project["id"], title="D")

    assert step["order"] == 3


def test_create_rejects_step_beyond_limit(owner_client):
    project = create_project(owner_client, steps=[{"title": "A"}] * MAX_LIST_LENGTH)

    response = owner_client.post("/steps", json={"projectId": project["id"], "title": "B"})

    assert read_error(response) == (422, "limit_exceeded")


def test_create_rejects_id_of_existing_step(owner_client, project, steps):
    payload = {"id": steps["A"]["id"], "projectId": project["id"], "title": "D"}

    assert read_error(owner_client.post("/steps", json=payload)) == (409, "duplicate_id")


def test_new_project_rejects_repeated_step_id(owner_client, project):
    step = {"id": str(uuid4()), "title": "A"}
    payload = {"name": "Dach", "contactId": project["contactId"], "steps": [step, step]}

    assert read_error(owner_client.post("/projects", json=payload)) == (409, "duplicate_id")


def test_ticking_records_time(owner_client, steps):
    step = update_record(owner_client, "/steps", steps["A"], done=True)

    assert step["doneAt"] == "2027-01-12T10:00:00Z"


def test_ticking_offline_keeps_time_of_phone(owner_client, steps):
    done_at = "2027-01-11T15:30:00Z"

    step = update_record(owner_client, "/steps", steps["A"], done=True, done_at=done_at)

    assert step["doneAt"] == done_at


def test_unticking_clears_time(owner_client, steps):
    update_record(owner_client, "/steps", steps["A"], done=True)

    assert update_record(owner_client, "/steps", steps["A"], done=False)["doneAt"] is None


def test_reorder_follows_listed_ids(owner_client, project, steps):
    read_success(post_order(owner_client, project, [steps["C"], steps["A"], steps["B"]]))

    assert list_titles(owner_client, project) == ["C", "A", "B"]


def test_reorder_skips_step_deleted_meanwhile(owner_client, project, steps):
    read_success(owner_client.delete(f"/steps/{steps['B']['id']}"))

    read_success(post_order(owner_client, project, [steps["C"], steps["B"], steps["A"]]))

    assert list_titles(owner_client, project) == ["C", "A"]


def test_reorder_appends_unlisted_steps(owner_client, project, steps):
    read_success(post_order(owner_client, project, [steps["C"]]))

    assert list_titles(owner_client, project) == ["C", "A", "B"]


def test_reorder_leaves_steps_of_other_project(owner_client, project, steps):
    other_project = create_project(owner_client)

    read_success(post_order(owner_client, other_project, [steps["C"], steps["B"], steps["A"]]))

    assert list_titles(owner_client, project) == ["A", "B", "C"]


def test_reorder_rejects_closed_project(owner_client, project, steps):
    update_record(owner_client, "/projects", project, status="done")

    response = post_order(owner_client, project, [steps["C"]])

    assert read_error(response) == (409, "project_read_only")


def test_reorder_rejects_unassigned_worker(worker_client, project, steps):
    assert read_error(post_order(worker_client, project, [steps["C"]])) == (404, "not_found")
