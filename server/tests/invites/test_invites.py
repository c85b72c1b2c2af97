import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.auth.requests import post_join
from tests.clients import read_success
from tests.company_data import is_text_stored
from tests.factories import create_record, list_records, read_error


@pytest.fixture(name="invite")
def create_worker_invite(owner_client):
    return create_record(owner_client, "/invites", role="worker", label="Lena")


def test_code_has_no_confusable_characters(invite):
    assert re.fullmatch(r"[2-9A-HJ-NP-Z]{5}-[2-9A-HJ-NP-Z]{5}", invite["code"])


def test_code_is_not_stored_in_clear(owner_client, execute_sql):
    headers = {"Idempotency-Key": "key"}

    invite = read_success(owner_client.post("/invites", json={"role": "worker"}, headers=headers))

    assert not is_text_stored(execute_sql, invite["code"])


@pytest.mark.parametrize("role", ["owner", "office", "worker"])
def test_join_adds_member_with_the_invited_role(anonymous_client, owner_client, role):
    invite = create_record(owner_client, "/invites", role=role)

    member = read_success(post_join(anonymous_client, invite["code"]))["member"]

    assert (member["companyId"], member["role"]) == (owner_client.member["companyId"], role)


def test_join_ignores_case_and_spaces(anonymous_client, invite):
    typed_code = " ".join(invite["code"].replace("-", "").lower())

    assert post_join(anonymous_client, typed_code).status_code == 201


def test_join_rejects_unknown_code(anonymous_client):
    assert read_error(post_join(anonymous_client, "AAAAA-AAAAA")) == (422, "invite_invalid")


def test_join_rejects_used_code(anonymous_client, invite):
    post_join(anonymous_client, invite["code"])

    assert read_error(post_join(anonymous_client, invite["code"])) == (422, "invite_used")


def test_join_rejects_code_after_14_days(anonymous_client, invite, clock):
    clock.now += timedelta(days=14)

    assert read_error(post_join(anonymous_client, invite["code"])) == (422, "invite_expired")


def test_join_rejects_revoked_code(anonymous_client, owner_client, invite):
    read_success(owner_client.delete(f"/invites/{invite['id']}"))

    assert read_error(post_join(anonymous_client, invite["code"])) == (422, "invite_invalid")


def test_taken_email_leaves_the_code_valid(anonymous_client, owner_client, invite):
    post_join(anonymous_client, invite["code"], email=owner_client.member["email"])

    assert post_join(anonymous_client, invite["code"]).status_code == 201


def test_concurrent_joins_redeem_the_code_once(anonymous_client, invite):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(post_join, [anonymous_client] * 4, [invite["code"]] * 4)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


@pytest.mark.parametrize(
    ("role", "expected_status"), [("worker", 201), ("office", 403), ("owner", 403)]
)
def test_office_invites_only_workers(office_client, role, expected_status):
    assert office_client.post("/invites", json={"role": role}).status_code == expected_status


def test_worker_cannot_manage_invites(worker_client, invite):
    responses = [
        worker_client.get("/invites"),
        worker_client.post("/invites", json={"role": "worker"}),
        worker_client.delete(f"/invites/{invite['id']}"),
    ]

    assert {response.status_code for response in responses} == {403}


def test_list_shows_open_invite_without_its_code(owner_client, invite):
    del invite["code"]

    assert list_records(owner_client, "/invites") == [invite]


def test_list_omits_used_invite(anonymous_client, owner_client, invite):
    post_join(anonymous_client, invite["code"])

    assert list_records(owner_client, "/invites") == []


def test_list_omits_expired_invite(owner_client, invite, clock):
    clock.now += timedelta(days=14)

    assert list_records(owner_client, "/invites") == []


def test_office_cannot_revoke_invite_for_an_owner(owner_client, office_client):
    invite = create_record(owner_client, "/invites", role="owner")

    assert office_client.delete(f"/invites/{invite['id']}").status_code == 404


def test_other_company_cannot_revoke_invite(other_company_client, invite):
    assert other_company_client.delete(f"/invites/{invite['id']}").status_code == 404
