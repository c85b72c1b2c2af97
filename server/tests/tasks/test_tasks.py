import pytest

from tests.factories import build_payload, create_project, create_task, read_error, update_record


@pytest.fixture(name="task")
def create_open_task(owner_client, worker_client):
    project = create_project(owner_client, member_ids=[worker_client.member_id])
    return create_task(owner_client, project_id=project["id"])


def test_completing_records_member_and_time(worker_client, task):
    task = update_record(worker_client, "/tasks", task, status="done")

    assert (task["doneById"], task["doneAt"]) == (worker_client.member_id, "2027-01-12T10:00:00Z")


def test_completing_offline_keeps_time_of_phone(worker_client, task):
    done_at = "2027-01-11T15:30:00Z"

    task = update_record(worker_client, "/tasks", task, status="done", done_at=done_at)

    assert task["doneAt"] == done_at


def test_task_created_as_done_records_member(owner_client, task):
    done_task = create_task(owner_client, project_id=task["projectId"], status="done")

    assert done_task["doneById"] == owner_client.member_id


def test_renaming_keeps_member_who_completed(owner_client, worker_client, task):
    update_record(worker_client, "/tasks", task, status="done")

    task = update_record(owner_client, "/tasks", task, title="Dusche abdichten")

    assert task["doneById"] == worker_client.member_id


def test_reopening_clears_completion(worker_client, task):
    update_record(worker_client, "/tasks", task, status="done")

    task = update_record(worker_client, "/tasks", task, status="doing")

    assert (task["doneById"], task["doneAt"]) == (None, None)


def test_assignee_of_other_company_is_not_found(owner_client, other_company_client, task):
    changes = {"assigneeId": other_company_client.member_id}

    response = owner_client.patch(f"/tasks/{task['id']}", json=changes)

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    "fields", [{"title": ""}, {"title": None}, {"status": "late"}, {"due": "2027-02-30"}]
)
def test_update_rejects_invalid_input(owner_client, task, fields):
    response = owner_client.patch(f"/tasks/{task['id']}", json=build_payload(**fields))

    assert read_error(response) == (422, "validation_failed")
