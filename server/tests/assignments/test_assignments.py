from uuid import uuid4

import pytest

from lotwerk.input_limits import MAX_LIST_LENGTH
from tests.clients import read_success
from tests.factories import build_payload, create_project, list_records, read_error, update_record

MONDAY = "2027-01-11"
TUESDAY = "2027-01-12"


@pytest.fixture(name="project")
def create_unstaffed_project(owner_client):
    return create_project(owner_client)


def build_assignment(project, **fields):
    return build_payload(**{"project_id": project["id"], "date": MONDAY} | fields)


def post_assignment(client, project, **fields):
    return client.post("/assignments", json=build_assignment(project, **fields))


def post_batch(client, **fields):
    return client.post("/assignments/batch", json=build_payload(**fields))


def test_planning_a_worker_adds_them_to_the_project(owner_client, worker_client, project):
    post_assignment(owner_client, project, member_id=worker_client.member_id)

    records = read_success(worker_client.get("/sync"))["records"]
    assert [item["id"] for item in records["projects"]] == [project["id"]]
    assert [item["id"] for item in records["contacts"]] == [project["contactId"]]


def test_moving_an_assignment_adds_its_new_member(owner_client, worker_client, project):
    response = post_assignment(owner_client, project, member_id=owner_client.member_id)

    update_record(owner_client, "/assignments", response.json(), member_id=worker_client.member_id)

    [updated_project] = list_records(owner_client, "/projects")
    assert updated_project["memberIds"] == [owner_client.member_id, worker_client.member_id]


def test_conflicting_assignment_is_saved(owner_client, project):
    post_assignment(owner_client, create_project(owner_client), member_id=owner_client.member_id)

    response = post_assignment(owner_client, project, member_id=owner_client.member_id)

    assert response.status_code == 201


def test_material_keeps_its_quantity(owner_client, project):
    response = post_assignment(owner_client, project, material_name="Kleber", qty="75", unit="kg")

    assert (response.json()["qty"], response.json()["unit"]) == ("75.000", "kg")


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"machine_name": "  "},
        {"machine_name": "Gerüst", "material_name": "Kleber"},
        {"machine_name": "Gerüst", "qty": "1", "unit": "pc"},
        {"machine_name": "Gerüst", "date": "0001-01-01"},
        {"material_name": "Kleber", "qty": "75"},
        {"material_name": "Kleber", "qty": "0", "unit": "kg"},
    ],
)
def test_create_rejects_invalid_fields(owner_client, project, fields):
    response = post_assignment(owner_client, project, **fields)

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [
        ({"memberId": None}, (422, "validation_failed")),
        ({"machineName": "Gerüst"}, (422, "validation_failed")),
        ({"memberId": "00000000-0000-4000-8000-000000000000"}, (404, "not_found")),
    ],
)
def test_update_rejects_invalid_resource(owner_client, project, changes, expected_error):
    assignment = post_assignment(owner_client, project, member_id=owner_client.member_id).json()

    response = owner_client.patch(f"/assignments/{assignment['id']}", json=changes)

    assert read_error(response) == expected_error


def test_member_of_other_company_is_not_found(owner_client, other_company_client, project):
    response = post_assignment(owner_client, project, member_id=other_company_client.member_id)

    assert read_error(response) == (404, "not_found")


def test_deactivated_member_is_not_found(owner_client, worker_client, project, execute_sql):
    execute_sql("UPDATE members SET active = false WHERE id = :id", id=worker_client.member_id)

    response = post_assignment(owner_client, project, member_id=worker_client.member_id)

    assert read_error(response) == (404, "not_found")


def test_worker_cannot_plan(owner_client, worker_client):
    project = create_project(owner_client, member_ids=[worker_client.member_id])

    responses = [
        post_assignment(worker_client, project, machine_name="Gerüst"),
        post_batch(worker_client, created=[build_assignment(project, machine_name="Gerüst")]),
    ]

    assert [response.status_code for response in responses] == [403, 403]


def test_batch_adds_a_member_planned_on_several_days_once(owner_client, project):
    member_id = owner_client.member_id
    created = [
        build_assignment(project, member_id=member_id, date=day) for day in (MONDAY, TUESDAY)
    ]

    post_batch(owner_client, created=created)

    assert list_records(owner_client, "/projects")[0]["memberIds"] == [member_id]


def test_batch_moves_a_machine_to_another_project(owner_client, project):
    previous = post_assignment(owner_client, project, machine_name="Gerüst").json()
    replacement = build_assignment(create_project(owner_client), machine_name="Gerüst")

    post_batch(owner_client, created=[replacement], deleted_ids=[previous["id"]])

    [assignment] = list_records(owner_client, "/assignments")
    assert assignment["projectId"] == replacement["projectId"]


def test_batch_saves_nothing_when_one_project_is_closed(owner_client, project):
    closed = update_record(owner_client, "/projects", create_project(owner_client), status="done")
    created = [build_assignment(item, machine_name="Gerüst") for item in (project, closed)]

    response = post_batch(owner_client, created=created)

    assert read_error(response) == (409, "project_read_only")
    assert list_records(owner_client, "/assignments") == []


def test_batch_cannot_delete_from_closed_project(owner_client, project):
    assignment = post_assignment(owner_client, project, machine_name="Gerüst").json()
    update_record(owner_client, "/projects", project, status="done")

    response = post_batch(owner_client, deleted_ids=[assignment["id"]])

    assert read_error(response) == (409, "project_read_only")


def test_batch_ignores_ids_that_are_not_visible(owner_client, other_company_client, project):
    assignment = post_assignment(owner_client, project, machine_name="Gerüst").json()

    response = post_batch(other_company_client, deleted_ids=[assignment["id"], str(uuid4())])

    assert response.status_code == 200
    assert list_records(owner_client, "/assignments") == [assignment]


def test_batch_rejects_repeated_id(owner_client, project):
    assignment = build_assignment(project, id=str(uuid4()), machine_name="Gerüst")

    response = post_batch(owner_client, created=[assignment, assignment])

    assert read_error(response) == (409, "duplicate_id")


def test_batch_rejects_too_many_assignments(owner_client, project):
    created = [build_assignment(project, machine_name="Gerüst")] * (MAX_LIST_LENGTH + 1)

    assert read_error(post_batch(owner_client, created=created)) == (422, "validation_failed")
