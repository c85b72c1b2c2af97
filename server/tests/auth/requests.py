"""Requests that the tests of sign-in, members and accounts share."""

from tests.clients import PASSWORD, MemberClient, generate_email, read_success

NEW_PASSWORD = "a different password"


def post_sign_in(client, *, password=PASSWORD):
    payload = {"email": client.member["email"], "password": password}
    return client.http_client.post("/auth/signin", json=payload)


def open_second_session(client):
    return MemberClient(client.http_client, read_success(post_sign_in(client)))


def post_join(http_client, code, **fields):
    payload = {"inviteCode": code, "email": generate_email(), "password": PASSWORD, "name": "Lena"}
    return http_client.post("/auth/join", json=payload | fields)


def post_password_reset(client, code):
    payload = {"email": client.member["email"], "code": code, "password": NEW_PASSWORD}
    return client.http_client.post("/auth/reset-password", json=payload)


def create_reset_code(owner_client, client, **options):
    response = owner_client.post(f"/members/{client.member_id}/reset-code", **options)
    return read_success(response)["code"]


def patch_member(acting_client, client, **changes):
    return acting_client.patch(f"/members/{client.member_id}", json=changes)
