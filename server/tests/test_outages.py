"""An outage must answer 503: after repeated 500s, the app stops retrying a write."""

import asyncio
import errno
import socket
from unittest.mock import AsyncMock

import asyncpg
import pytest
from fastapi.testclient import TestClient
from obstore.store import MemoryStore, S3Store

from lotwerk.main import create_app
from tests.clients import sign_up_company
from tests.factories import read_error


@pytest.fixture
def unconnected_client(settings):
    """A client of a server that has opened no database connection yet."""
    return TestClient(create_app(settings, file_store=MemoryStore()), raise_server_exceptions=False)


@pytest.fixture
def unreachable_bucket():
    # A bound socket that does not listen refuses connections.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield S3Store(
            "lotwerk",
            endpoint=f"http://127.0.0.1:{bound_socket.getsockname()[1]}",
            access_key_id="test",
            secret_access_key="test",
            client_options={"allow_http": True},
            retry_config={"max_retries": 0},
        )


@pytest.mark.parametrize(
    "error",
    [
        socket.gaierror(socket.EAI_NONAME, "Name or service not known"),
        OSError(errno.EHOSTUNREACH, "No route to host"),
        asyncpg.CannotConnectNowError("the database system is starting up"),
        asyncpg.TooManyConnectionsError("too many clients already"),
        asyncpg.InterfaceError("connection is closed"),
    ],
    ids=lambda error: type(error).__name__,
)
def test_failed_database_connection_answers_503(unconnected_client, monkeypatch, error):
    monkeypatch.setattr(asyncpg, "connect", AsyncMock(side_effect=error))

    assert read_error(unconnected_client.get("/health/ready")) == (503, "service_unavailable")


def test_other_system_error_answers_500(unconnected_client, monkeypatch):
    monkeypatch.setattr(asyncpg, "connect", AsyncMock(side_effect=OSError(errno.EBADF, "")))

    assert read_error(unconnected_client.get("/health/ready")) == (500, "internal_error")


def test_readiness_times_out_when_database_does_not_answer(unconnected_client, monkeypatch):
    monkeypatch.setattr("lotwerk.health.router.READINESS_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(asyncpg, "connect", lambda *arguments, **options: asyncio.Event().wait())

    assert read_error(unconnected_client.get("/health/ready")) == (503, "service_unavailable")


def test_upload_to_unreachable_bucket_answers_503(settings, unreachable_bucket):
    with TestClient(create_app(settings, file_store=unreachable_bucket)) as http_client:
        response = sign_up_company(http_client).post("/files", files={"file": b"site notes"})

    assert read_error(response) == (503, "service_unavailable")
