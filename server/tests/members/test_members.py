from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.auth.requests import (
    create_reset_code,
    patch_member,
    post_join,
    post_password_reset,
    post_sign_in,
)
from tests.clients import join_company, read_success
from tests.factories import create_project, create_record, list_records, read_error

parametrize_access_loss = pytest.mark.parametrize(
    "changes", [{"role": "office"}, {"active": False}], ids=["demotion", "deactivation"]
)


@pytest.fixture(name="second_owner_client")
def join_as_owner(owner_client):
    return join_company(owner_client, role="owner")


def test_role_change_applies_to_the_next_request(owner_client, office_client):
    read_success(patch_member(owner_client, office_client, role="worker"))

    assert office_client.post("/contacts", json={"name": "Weber"}).status_code == 403


@pytest.mark.parametrize(("role", "is_reset_expected"), [("worker", True), ("office", False)])
def test_only_a_new_role_resets_the_feed(owner_client, office_client, role, is_reset_expected):
    cursor = read_success(office_client.get("/sync"))["cursor"]

    patch_member(owner_client, office_client, role=role)

    page = read_success(office_client.get("/sync", params={"cursor": cursor}))
    assert page["isReset"] == is_reset_expected


@pytest.mark.parametrize("changes", [{"role": "office"}, {"active": False}, {"name": "Jo"}])
def test_office_cannot_change_a_colleague(office_client, worker_client, changes):
    assert read_error(patch_member(office_client, worker_client, **changes)) == (403, "forbidden")


def test_worker_changes_own_name(worker_client):
    assert read_success(patch_member(worker_client, worker_client, name="Jo"))["name"] == "Jo"


def test_worker_cannot_change_own_role(worker_client):
    assert patch_member(worker_client, worker_client, name="Jo", role="owner").status_code == 403


def test_member_of_other_company_is_not_found(other_company_client, worker_client):
    assert patch_member(other_company_client, worker_client, role="owner").status_code == 404


@pytest.mark.parametrize(
    "changes", [{"role": None}, {"role": "chief"}, {"active": None}, {"name": ""}, {"email": "a"}]
)
def test_update_rejects_invalid_changes(owner_client, worker_client, changes):
    assert patch_member(owner_client, worker_client, **changes).status_code == 422


@parametrize_access_loss
def test_last_active_owner_cannot_step_down(owner_client, second_owner_client, changes):
    patch_member(owner_client, second_owner_client, active=False)

    assert read_error(patch_member(owner_client, owner_client, **changes)) == (409, "last_owner")


def test_concurrent_resignations_leave_one_owner(owner_client, second_owner_client):
    def resign_ownership(client):
        return patch_member(client, client, role="office").status_code

    with ThreadPoolExecutor() as executor:
        statuses = executor.map(resign_ownership, [owner_client, second_owner_client])

    assert sorted(statuses) == [200, 409]


def test_deactivated_member_cannot_sign_in(owner_client, worker_client):
    patch_member(owner_client, worker_client, active=False)

    assert read_error(post_sign_in(worker_client)) == (401, "account_deactivated")


def test_deactivation_stops_the_running_timer(owner_client, worker_client):
    project = create_project(owner_client, member_ids=[worker_client.member_id])
    timer = {"start": "2027-01-12T07:00:00Z", "source": "timer"}
    create_record(worker_client, "/time-entries", project_id=project["id"], **timer)

    patch_member(owner_client, worker_client, active=False)

    assert list_records(owner_client, "/time-entries")[0]["end"] == "2027-01-12T10:00:00Z"


def test_sessions_stay_revoked_after_reactivation(owner_client, worker_client):
    patch_member(owner_client, worker_client, active=False)
    patch_member(owner_client, worker_client, active=True)

    assert read_error(worker_client.get("/sync")) == (401, "session_ended")


def test_reactivated_member_can_sign_in(owner_client, worker_client):
    patch_member(owner_client, worker_client, active=False)
    patch_member(owner_client, worker_client, active=True)

    assert post_sign_in(worker_client).status_code == 200


@parametrize_access_loss
def test_former_owner_loses_their_invites(owner_client, second_owner_client, changes):
    code = create_record(second_owner_client, "/invites", role="owner")["code"]

    patch_member(owner_client, second_owner_client, **changes)

    assert read_error(post_join(owner_client.http_client, code)) == (422, "invite_invalid")


@parametrize_access_loss
def test_former_owner_loses_their_reset_codes(owner_client, second_owner_client, changes):
    code = create_reset_code(second_owner_client, owner_client)

    patch_member(owner_client, second_owner_client, **changes)

    assert read_error(post_password_reset(owner_client, code)) == (422, "reset_code_invalid")


def test_worker_receives_no_email_addresses(worker_client):
    assert [member["email"] for member in list_records(worker_client, "/members")] == [None, None]
