"""Serves the test application on a loopback port, so that real WebSockets can connect to it."""

import socket
from contextlib import ExitStack

import pytest
import uvicorn
from websockets.sync.client import connect

from tests.factories import create_contact
from tests.sockets.socket_client import SocketClient


@pytest.fixture(scope="session")
def socket_url(anonymous_client):
    config = uvicorn.Config(anonymous_client.app, lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        # The database pool belongs to the event loop of the test client.
        server_task = anonymous_client.portal.start_task_soon(server.serve, [listener])
        yield f"ws://127.0.0.1:{listener.getsockname()[1]}/socket.io/?EIO=4&transport=websocket"
        server.should_exit = True
        server_task.result()


@pytest.fixture
def open_socket(socket_url):
    """Return a function that connects with a Socket.IO `auth` payload."""
    with ExitStack() as stack:
        yield lambda auth: SocketClient(
            stack.enter_context(connect(socket_url, proxy=None, max_queue=None)), auth=auth
        )


@pytest.fixture
def connect_member(open_socket):
    return lambda client: open_socket({"token": client.access_token})


@pytest.fixture
def owner_socket(connect_member, owner_client):
    return connect_member(owner_client)


@pytest.fixture
def worker_socket(connect_member, worker_client):
    return connect_member(worker_client)


@pytest.fixture
def collect_events(owner_client, owner_socket):
    """Return a function that lists the payloads which all writes so far have sent to a socket."""

    def collect_payloads(socket_client, event_name):
        # Events are emitted in commit order, so this write's event follows all earlier ones.
        owner_socket.wait_for_revision(create_contact(owner_client)["revision"])
        # An acknowledgement follows everything that was already emitted to its socket.
        socket_client.emit_event("join", {})
        return socket_client.list_payloads(event_name)

    return collect_payloads
