from datetime import timedelta

import pytest

from tests.auth.requests import open_second_session, post_sign_in
from tests.clients import PASSWORD, generate_email, read_success
from tests.factories import read_error


def get_company(http_client, token):
    return http_client.get("/company", headers={"Authorization": f"Bearer {token}"})


def post_refresh(http_client, token):
    return http_client.post("/auth/refresh", json={"refreshToken": token})


def sign_out(client):
    response = client.http_client.post("/auth/signout", json={"refreshToken": client.refresh_token})
    assert response.status_code == 204


def test_sign_in_returns_the_member(owner_client):
    assert read_success(post_sign_in(owner_client))["member"] == owner_client.member


def test_sign_in_rejects_wrong_password(owner_client):
    assert read_error(post_sign_in(owner_client, password="wrong")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(anonymous_client, owner_client):
    payload = {"email": generate_email(), "password": PASSWORD}

    response = anonymous_client.post("/auth/signin", json=payload)

    assert response.json() == post_sign_in(owner_client, password="wrong").json()


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
def test_access_token_lasts_15_minutes(
    anonymous_client, owner_client, clock, minutes, expected_status
):
    clock.now += timedelta(minutes=minutes)

    assert get_company(anonymous_client, owner_client.access_token).status_code == expected_status


def test_refresh_replaces_expired_access_token(anonymous_client, owner_client, clock):
    clock.now += timedelta(days=1)

    tokens = read_success(post_refresh(anonymous_client, owner_client.refresh_token))

    assert get_company(anonymous_client, tokens["accessToken"]).status_code == 200


def test_unused_session_ends_after_90_days(anonymous_client, owner_client, clock):
    clock.now += timedelta(days=90)

    response = post_refresh(anonymous_client, owner_client.refresh_token)

    assert read_error(response) == (401, "session_ended")


def test_refresh_extends_the_session(anonymous_client, owner_client, clock):
    clock.now += timedelta(days=89)
    read_success(post_refresh(anonymous_client, owner_client.refresh_token))
    clock.now += timedelta(days=89)

    assert post_refresh(anonymous_client, owner_client.refresh_token).status_code == 200


def test_refresh_token_is_not_an_access_token(anonymous_client, owner_client):
    response = get_company(anonymous_client, owner_client.refresh_token)

    assert read_error(response) == (401, "invalid_token")


def test_access_token_is_not_a_refresh_token(anonymous_client, owner_client):
    response = post_refresh(anonymous_client, owner_client.access_token)

    assert read_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("token", ["", "not a token", "a.b.c", "ü.ü.ü"])
def test_refresh_rejects_malformed_token(anonymous_client, token):
    assert read_error(post_refresh(anonymous_client, token)) == (401, "invalid_token")


def test_sign_out_revokes_both_tokens(anonymous_client, owner_client):
    sign_out(owner_client)

    responses = [
        get_company(anonymous_client, owner_client.access_token),
        post_refresh(anonymous_client, owner_client.refresh_token),
    ]

    assert {read_error(response) for response in responses} == {(401, "session_ended")}


def test_sign_out_keeps_other_sessions(owner_client):
    sign_out(open_second_session(owner_client))

    assert owner_client.get("/company").status_code == 200
