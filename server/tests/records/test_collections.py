"""The rules that hold for every collection. A collection without a case fails all of them."""

from importlib import import_module
from uuid import uuid4

import pytest
from pydantic.alias_generators import to_camel

from lotwerk.companies.models import Company
from lotwerk.members.models import Member
from lotwerk.records.models import ProjectRecord
from lotwerk.sync.collections import READ_SCHEMAS
from tests.clients import join_company, read_success
from tests.collection_case import WorkerAccess
from tests.factories import create_project, list_records, read_error, update_record

# Companies and members are created by signing up and joining, not through a collection route.
MODELS = [model for model in READ_SCHEMAS if model not in (Company, Member)]
PROJECT_MODELS = [model for model in MODELS if issubclass(model, ProjectRecord)]


def parametrize_models(models):
    return pytest.mark.parametrize("model", models, ids=lambda model: model.__tablename__)


@pytest.fixture(name="case")
def load_case(model):
    return import_module(f"tests.{model.__tablename__}.collection_case").CASE


@pytest.fixture(name="payload")
def build_case_payload(case, owner_client, project):
    return {"id": str(uuid4())} | case.build_payload(owner_client, project)


@pytest.fixture(name="record")
def create_case_record(case, owner_client, payload):
    return read_success(owner_client.post(case.path, json=payload))


def read_feed(client, model, project):
    is_project_scope = issubclass(model, ProjectRecord)
    return read_success(
        client.get(f"/projects/{project['id']}/sync" if is_project_scope else "/sync")
    )


def list_feed_ids(client, model, project):
    records = read_feed(client, model, project)["records"][to_camel(model.__tablename__)]
    return [record["id"] for record in records]


@parametrize_models(MODELS)
class TestEveryCollection:
    def test_request_without_token_is_unauthorized(self, case, anonymous_client):
        assert read_error(anonymous_client.get(case.path)) == (401, "invalid_token")

    def test_feed_carries_created_record(self, model, owner_client, project, record):
        records = read_feed(owner_client, model, project)["records"]

        assert record in records[to_camel(model.__tablename__)]

    def test_list_carries_created_record(self, case, owner_client, record):
        assert record in list_records(owner_client, case.path)

    def test_worker_list_equals_worker_feed(self, model, case, worker_client, project, record):
        records = read_feed(worker_client, model, project)["records"]

        expected = sorted(records[to_camel(model.__tablename__)], key=lambda item: item["id"])
        assert list_records(worker_client, case.path) == expected

    def test_update_increments_revision(self, case, owner_client, record):
        response = owner_client.patch(f"{case.path}/{record['id']}", json=case.changes)

        assert read_success(response)["revision"] > record["revision"]

    def test_feed_carries_deletion(self, model, case, owner_client, project, record):
        read_success(owner_client.delete(f"{case.path}/{record['id']}"))

        deletion = {"collection": to_camel(model.__tablename__), "id": record["id"]}
        assert deletion in read_feed(owner_client, model, project)["deletions"]

    def test_repeated_create_returns_first_response(self, case, owner_client, payload):
        headers = {"Idempotency-Key": str(uuid4())}
        first_response = owner_client.post(case.path, json=payload, headers=headers)

        second_response = owner_client.post(case.path, json=payload, headers=headers)

        assert (second_response.status_code, second_response.json()) == (201, first_response.json())

    def test_list_rejects_ended_session(self, case, owner_client, record, execute_sql):
        execute_sql("DELETE FROM auth_sessions WHERE member_id = :id", id=owner_client.member_id)

        assert read_error(owner_client.get(case.path)) == (401, "session_ended")

    def test_list_omits_record_of_other_company(self, case, other_company_client, record):
        listed_ids = [item["id"] for item in list_records(other_company_client, case.path)]

        assert record["id"] not in listed_ids

    def test_record_of_other_company_is_not_found(self, case, other_company_client, record):
        url = f"{case.path}/{record['id']}"

        responses = [
            other_company_client.get(url),
            other_company_client.patch(url, json=case.changes),
            other_company_client.delete(url),
        ]

        assert [response.status_code for response in responses] == [404, 404, 404]

    def test_worker_read_follows_access(self, case, worker_client, record):
        response = worker_client.get(f"{case.path}/{record['id']}")

        assert response.status_code == (404 if case.worker_access is WorkerAccess.NONE else 200)

    def test_worker_feed_follows_access(self, model, case, worker_client, project, record):
        is_in_feed = record["id"] in list_feed_ids(worker_client, model, project)

        assert is_in_feed == (case.worker_access is not WorkerAccess.NONE)

    def test_worker_feed_carries_deletion_of_visible_record_only(
        self, model, case, owner_client, worker_client, project, record
    ):
        read_success(owner_client.delete(f"{case.path}/{record['id']}"))

        deleted_ids = [item["id"] for item in read_feed(worker_client, model, project)["deletions"]]
        assert (record["id"] in deleted_ids) == (case.worker_access is not WorkerAccess.NONE)

    def test_worker_write_follows_access(self, case, worker_client, record):
        url = f"{case.path}/{record['id']}"

        responses = [worker_client.patch(url, json=case.changes), worker_client.delete(url)]

        expected_statuses = {200} if case.worker_access is WorkerAccess.EDIT else {403, 404}
        assert {response.status_code for response in responses} <= expected_statuses


@parametrize_models(PROJECT_MODELS)
class TestEveryProjectCollection:
    def test_create_in_project_of_other_company_is_not_found(
        self, case, other_company_client, payload
    ):
        assert other_company_client.post(case.path, json=payload).status_code == 404

    def test_unassigned_worker_cannot_read_record(self, case, owner_client, record):
        unassigned_client = join_company(owner_client, role="worker")

        assert unassigned_client.get(f"{case.path}/{record['id']}").status_code == 404

    def test_unassigned_worker_lists_no_record(self, case, owner_client, record):
        assert list_records(join_company(owner_client, role="worker"), case.path) == []

    def test_list_filters_by_project(self, case, owner_client, record):
        other_project = create_project(owner_client)

        assert list_records(owner_client, case.path, project_id=other_project["id"]) == []

    def test_project_id_cannot_change(self, case, owner_client, record):
        changes = {"projectId": create_project(owner_client)["id"]}

        assert owner_client.patch(f"{case.path}/{record['id']}", json=changes).status_code == 422

    def test_create_in_closed_project_follows_case(self, case, owner_client, project, payload):
        update_record(owner_client, "/projects", project, status="done")

        response = owner_client.post(case.path, json=payload)

        assert response.status_code == (201 if case.is_writable_in_closed_project else 409)

    def test_change_in_closed_project_follows_case(self, case, owner_client, project, record):
        update_record(owner_client, "/projects", project, status="cancelled")
        url = f"{case.path}/{record['id']}"

        responses = [owner_client.patch(url, json=case.changes), owner_client.delete(url)]

        expected_status = 200 if case.is_writable_in_closed_project else 409
        assert {response.status_code for response in responses} == {expected_status}
