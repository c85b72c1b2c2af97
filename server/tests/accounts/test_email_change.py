import pytest

from lotwerk.auth.throttling import MAX_ATTEMPT_COUNT
from tests.auth.requests import (
    NEW_PASSWORD,
    create_reset_code,
    open_second_session,
    post_sign_in,
)
from tests.clients import PASSWORD, generate_email, read_success
from tests.factories import read_error


@pytest.fixture(name="new_email")
def generate_new_email():
    return generate_email()


def post_email_change(client, email, *, password=PASSWORD):
    return client.post("/account/email", json={"email": email, "password": password})


def test_member_signs_in_with_new_email(anonymous_client, worker_client, new_email):
    post_email_change(worker_client, new_email)

    response = anonymous_client.post(
        "/auth/signin", json={"email": new_email, "password": PASSWORD}
    )

    assert read_success(response)["member"]["id"] == worker_client.member_id


def test_previous_email_no_longer_signs_in(worker_client, new_email):
    post_email_change(worker_client, new_email)

    assert read_error(post_sign_in(worker_client)) == (401, "invalid_credentials")


def test_email_is_trimmed_and_lower_case(worker_client, new_email):
    response = post_email_change(worker_client, f" {new_email.upper()} ")

    assert read_success(response) == {"email": new_email}


def test_malformed_email_is_rejected(worker_client):
    assert read_error(post_email_change(worker_client, "jonas@")) == (422, "validation_failed")


def test_email_of_another_account_is_rejected(worker_client, other_company_client):
    response = post_email_change(worker_client, other_company_client.member["email"].upper())

    assert read_error(response) == (409, "email_taken")


def test_wrong_password_is_forbidden(worker_client, new_email):
    response = post_email_change(worker_client, new_email, password="wrong")

    assert read_error(response) == (403, "wrong_password")


def test_password_guesses_are_throttled(worker_client, new_email):
    for _ in range(MAX_ATTEMPT_COUNT):
        post_email_change(worker_client, new_email, password="wrong")

    assert read_error(post_email_change(worker_client, new_email)) == (429, "too_many_attempts")


def test_change_ends_only_the_other_sessions(worker_client, new_email):
    other_phone_client = open_second_session(worker_client)

    post_email_change(worker_client, new_email)

    assert worker_client.get("/company").status_code == 200
    assert read_error(other_phone_client.get("/company")) == (401, "session_ended")


def test_change_can_be_repeated_after_lost_response(worker_client, new_email):
    post_email_change(worker_client, new_email)

    assert read_success(post_email_change(worker_client, new_email)) == {"email": new_email}


def test_change_invalidates_reset_codes(anonymous_client, owner_client, worker_client, new_email):
    code = create_reset_code(owner_client, worker_client)
    read_success(post_email_change(worker_client, new_email))

    payload = {"email": new_email, "code": code, "password": NEW_PASSWORD}
    response = anonymous_client.post("/auth/reset-password", json=payload)

    assert read_error(response) == (422, "reset_code_invalid")


def test_office_feed_carries_new_email(office_client, worker_client, new_email):
    cursor = read_success(office_client.get("/sync"))["cursor"]

    post_email_change(worker_client, new_email)

    feed = read_success(office_client.get("/sync", params={"cursor": cursor}))
    assert [member["email"] for member in feed["records"]["members"]] == [new_email]
