import pytest

from lotwerk.auth.tokens import ACCESS_TOKEN_LIFETIME


def sign_out(client):
    client.http_client.post("/auth/signout", json={"refreshToken": client.refresh_token})


@pytest.mark.parametrize(
    "auth", [None, ["token"], {"token": None}, {"token": "not-a-token"}, {"token": "\ud83d"}]
)
def test_connection_without_valid_token_is_refused(open_socket, auth):
    with pytest.raises(ConnectionRefusedError, match="invalid_token"):
        open_socket(auth)


def test_refresh_token_is_refused(open_socket, owner_client):
    with pytest.raises(ConnectionRefusedError, match="invalid_token"):
        open_socket({"token": owner_client.refresh_token})


def test_expired_token_is_refused(connect_member, owner_client, clock):
    clock.now += ACCESS_TOKEN_LIFETIME

    with pytest.raises(ConnectionRefusedError, match="invalid_token"):
        connect_member(owner_client)


def test_token_of_ended_session_is_refused(connect_member, owner_client):
    sign_out(owner_client)

    with pytest.raises(ConnectionRefusedError, match="session_ended"):
        connect_member(owner_client)


def test_open_socket_outlives_its_access_token(worker_socket, project, clock):
    clock.now += ACCESS_TOKEN_LIFETIME

    response = worker_socket.emit_event("message", {"channelId": project["id"], "text": "Moin"})

    assert response["text"] == "Moin"


def test_open_socket_cannot_send_after_sign_out(worker_client, worker_socket, project):
    sign_out(worker_client)

    response = worker_socket.emit_event("message", {"channelId": project["id"], "text": "Moin"})

    assert response["code"] == "session_ended"


def test_open_socket_receives_no_message_after_sign_out(
    worker_client, worker_socket, owner_socket, project, collect_events
):
    sign_out(worker_client)

    owner_socket.emit_event("message", {"channelId": project["id"], "text": "Moin"})

    assert collect_events(worker_socket, "message") == []


def test_socket_is_refused_while_database_is_down(owner_client, connect_member, monkeypatch):
    def refuse_connection(resources, claims):
        raise ConnectionRefusedError

    monkeypatch.setattr("lotwerk.events.sockets.begin_read", refuse_connection)

    with pytest.raises(ConnectionRefusedError, match="service_unavailable"):
        connect_member(owner_client)
