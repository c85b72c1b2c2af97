import pytest

from tests.auth.requests import NEW_PASSWORD, open_second_session, patch_member, post_sign_in
from tests.clients import PASSWORD, build_sign_up_payload
from tests.company_data import is_text_stored
from tests.factories import create_project, create_task, list_records, read_error


def post_password_change(client, *, new_password=NEW_PASSWORD):
    payload = {"password": PASSWORD, "newPassword": new_password}
    return client.post("/account/password", json=payload)


def post_account_deletion(client):
    return client.post("/account/delete", json={"password": PASSWORD})


@pytest.mark.parametrize("path", ["/account/password", "/account/delete", "/company/delete"])
def test_wrong_password_is_forbidden(owner_client, path):
    response = owner_client.post(path, json={"password": "wrong", "newPassword": NEW_PASSWORD})

    assert read_error(response) == (403, "wrong_password")


def test_password_change_replaces_the_password(worker_client):
    post_password_change(worker_client)

    assert post_sign_in(worker_client).status_code == 401
    assert post_sign_in(worker_client, password=NEW_PASSWORD).status_code == 200


def test_password_change_ends_only_the_other_sessions(worker_client):
    other_phone_client = open_second_session(worker_client)

    post_password_change(worker_client)

    assert worker_client.get("/company").status_code == 200
    assert read_error(other_phone_client.get("/company")) == (401, "session_ended")


def test_password_change_rejects_short_password(worker_client):
    assert post_password_change(worker_client, new_password="short").status_code == 422


def test_account_deletion_erases_the_email_everywhere(office_client, execute_sql):
    path = f"/members/{office_client.member_id}"
    office_client.patch(path, json={"name": "Thomas"}, headers={"Idempotency-Key": "key"})

    post_account_deletion(office_client)

    assert not is_text_stored(execute_sql, office_client.member["email"])


def test_account_deletion_erases_the_password_hash(worker_client, execute_sql):
    post_account_deletion(worker_client)

    statement = "SELECT password_hash FROM members WHERE id = :id"
    assert execute_sql(statement, id=worker_client.member_id) == [(None,)]


def test_account_deletion_deletes_all_sessions(worker_client, execute_sql):
    open_second_session(worker_client)

    post_account_deletion(worker_client)

    statement = "SELECT id FROM auth_sessions WHERE member_id = :id"
    assert execute_sql(statement, id=worker_client.member_id) == []


def test_account_deletion_keeps_work_records(owner_client, worker_client):
    project = create_project(owner_client, member_ids=[worker_client.member_id])
    task = create_task(worker_client, project_id=project["id"], assignee_id=worker_client.member_id)

    assert post_account_deletion(worker_client).status_code == 204
    assert list_records(owner_client, "/tasks") == [task]


def test_email_of_deleted_account_can_sign_up_again(anonymous_client, worker_client):
    post_account_deletion(worker_client)
    payload = build_sign_up_payload(email=worker_client.member["email"])

    assert anonymous_client.post("/auth/signup", json=payload).status_code == 201


def test_deleted_account_cannot_be_reactivated(owner_client, worker_client):
    post_account_deletion(worker_client)

    assert patch_member(owner_client, worker_client, active=True).status_code == 404


def test_last_owner_cannot_delete_account(owner_client):
    assert read_error(post_account_deletion(owner_client)) == (409, "last_owner")


def test_owner_deletes_account_after_transferring_ownership(owner_client, office_client):
    patch_member(owner_client, office_client, role="owner")

    assert post_account_deletion(owner_client).status_code == 204
