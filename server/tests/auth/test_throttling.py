import pytest

from lotwerk.auth.throttling import ATTEMPT_WINDOW, MAX_ATTEMPT_COUNT
from tests.auth.requests import create_reset_code, post_password_reset, post_sign_in
from tests.factories import read_error


def fail_sign_in(client, *, attempt_count=MAX_ATTEMPT_COUNT):
    for _ in range(attempt_count):
        assert post_sign_in(client, password="wrong").status_code == 401


def test_correct_password_is_refused_after_too_many_attempts(owner_client):
    fail_sign_in(owner_client)

    assert read_error(post_sign_in(owner_client)) == (429, "too_many_attempts")


def test_sign_in_succeeds_after_the_attempt_window(owner_client, clock):
    fail_sign_in(owner_client)
    clock.now += ATTEMPT_WINDOW

    assert post_sign_in(owner_client).status_code == 200


def test_successful_sign_in_resets_the_attempt_count(owner_client):
    fail_sign_in(owner_client, attempt_count=MAX_ATTEMPT_COUNT - 1)
    post_sign_in(owner_client)

    assert post_sign_in(owner_client).status_code == 200


def test_attempts_count_per_account(owner_client, worker_client):
    fail_sign_in(owner_client)

    assert post_sign_in(worker_client).status_code == 200


def test_throttled_account_can_reset_its_password(owner_client, worker_client):
    fail_sign_in(worker_client)

    response = post_password_reset(worker_client, create_reset_code(owner_client, worker_client))

    assert response.status_code == 200


def test_correct_reset_code_is_refused_after_too_many_attempts(owner_client, worker_client):
    code = create_reset_code(owner_client, worker_client)
    for _ in range(MAX_ATTEMPT_COUNT):
        post_password_reset(worker_client, "AAAAA-AAAAA")

    assert read_error(post_password_reset(worker_client, code)) == (429, "too_many_attempts")


def test_password_confirmations_count_as_attempts(worker_client):
    for _ in range(MAX_ATTEMPT_COUNT):
        worker_client.post("/account/delete", json={"password": "wrong"})

    assert read_error(post_sign_in(worker_client)) == (429, "too_many_attempts")


@pytest.mark.parametrize(
    "action", ["signup", "signin", "join", "send-reset-code", "reset-password"]
)
def test_public_route_limits_requests_per_client(anonymous_client, settings, monkeypatch, action):
    monkeypatch.setattr(settings, "auth_requests_per_minute", 1)
    anonymous_client.post(f"/auth/{action}", json={})

    response = anonymous_client.post(f"/auth/{action}", json={})

    assert read_error(response) == (429, "too_many_attempts")
