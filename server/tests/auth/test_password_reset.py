import re
from datetime import timedelta

import pytest

from lotwerk.auth.throttling import MAX_ATTEMPT_COUNT
from tests.auth.requests import (
    NEW_PASSWORD,
    create_reset_code,
    patch_member,
    post_password_reset,
    post_sign_in,
)
from tests.clients import generate_email, read_success
from tests.company_data import is_text_stored
from tests.factories import read_error

INVALID_CODE_ERROR = (422, "reset_code_invalid")


def request_reset_mail(client, **fields):
    payload = {"email": client.member["email"]} | fields
    return client.http_client.post("/auth/send-reset-code", json=payload)


@pytest.fixture(name="mailed_code")
def read_mailed_code(worker_client, sent_mails):
    request_reset_mail(worker_client)
    return re.search(r"^\w{5}-\w{5}$", sent_mails[0].get_content(), re.MULTILINE)[0]


def test_mailed_code_signs_the_member_in(worker_client, mailed_code):
    session = read_success(post_password_reset(worker_client, mailed_code))

    assert session["member"]["id"] == worker_client.member_id


def test_reset_replaces_the_password(worker_client, mailed_code):
    post_password_reset(worker_client, mailed_code)

    assert post_sign_in(worker_client).status_code == 401
    assert post_sign_in(worker_client, password=NEW_PASSWORD).status_code == 200


def test_reset_ends_earlier_sessions(worker_client, mailed_code):
    post_password_reset(worker_client, mailed_code)

    assert read_error(worker_client.get("/company")) == (401, "session_ended")


def test_code_works_once(worker_client, mailed_code):
    post_password_reset(worker_client, mailed_code)

    assert read_error(post_password_reset(worker_client, mailed_code)) == INVALID_CODE_ERROR


def test_reset_invalidates_other_codes(owner_client, worker_client, mailed_code):
    post_password_reset(worker_client, create_reset_code(owner_client, worker_client))

    assert read_error(post_password_reset(worker_client, mailed_code)) == INVALID_CODE_ERROR


def test_mailed_code_expires_after_one_hour(worker_client, mailed_code, clock):
    clock.now += timedelta(hours=1)

    assert read_error(post_password_reset(worker_client, mailed_code)) == INVALID_CODE_ERROR


def test_code_does_not_reset_another_account(owner_client, mailed_code):
    assert read_error(post_password_reset(owner_client, mailed_code)) == INVALID_CODE_ERROR


@pytest.mark.parametrize(("language", "expected_word"), [("de", "Passwort"), ("en", "password")])
def test_mail_is_in_the_requested_language(owner_client, sent_mails, language, expected_word):
    request_reset_mail(owner_client, language=language)

    assert expected_word in sent_mails[0]["Subject"]


def test_mail_goes_to_the_account_address(owner_client, sent_mails):
    request_reset_mail(owner_client)

    assert [mail["To"] for mail in sent_mails] == [owner_client.member["email"]]


def test_unknown_email_succeeds_without_mail(owner_client, sent_mails):
    response = request_reset_mail(owner_client, email=generate_email())

    assert (response.status_code, sent_mails) == (204, [])


def test_mails_per_account_are_limited(owner_client, sent_mails):
    for _ in range(MAX_ATTEMPT_COUNT + 1):
        request_reset_mail(owner_client)

    assert len(sent_mails) == MAX_ATTEMPT_COUNT


def test_server_without_smtp_reports_it(owner_client, replace_resources):
    replace_resources(send_mail=None)

    assert read_error(request_reset_mail(owner_client)) == (503, "mail_unavailable")


def test_issued_code_is_not_stored_in_clear(owner_client, worker_client, execute_sql):
    code = create_reset_code(owner_client, worker_client, headers={"Idempotency-Key": "key"})

    assert not is_text_stored(execute_sql, code)


def test_office_cannot_issue_code(office_client, worker_client):
    response = office_client.post(f"/members/{worker_client.member_id}/reset-code")

    assert read_error(response) == (403, "forbidden")


def test_owner_cannot_issue_own_code(owner_client):
    response = owner_client.post(f"/members/{owner_client.member_id}/reset-code")

    assert read_error(response) == (403, "forbidden")


def test_owner_cannot_issue_code_for_other_company(other_company_client, worker_client):
    response = other_company_client.post(f"/members/{worker_client.member_id}/reset-code")

    assert read_error(response) == (404, "not_found")


def test_owner_cannot_issue_code_for_deactivated_member(owner_client, worker_client):
    patch_member(owner_client, worker_client, active=False)

    response = owner_client.post(f"/members/{worker_client.member_id}/reset-code")

    assert read_error(response) == (409, "account_deactivated")
