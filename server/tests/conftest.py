"""One server and one throwaway database per test process. Each test has its own company."""

import os
import secrets
from dataclasses import replace
from datetime import UTC, datetime

import pytest
from anyio import to_process, to_thread
from fastapi.testclient import TestClient
from obstore.store import MemoryStore
from sqlalchemy import make_url, text

from lotwerk.main import create_app
from lotwerk.provisioning import drop_database, provision_database
from lotwerk.settings import Settings
from tests.clients import join_company, sign_up_company
from tests.factories import create_project

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/lotwerk"
DEFAULT_TIME = datetime(2027, 1, 12, 10, 0, tzinfo=UTC)


class FakeClock:
    """Returns `now`, which a test may set. Clients refresh their tokens when they expire."""

    now = DEFAULT_TIME

    def __call__(self):
        return self.now


class FakeMailTransport:
    def __init__(self):
        self.messages = []

    async def __call__(self, message):
        self.messages.append(message)


@pytest.fixture(scope="session")
def settings():
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    database_url = server_url.set(database=f"lotwerk_test_{secrets.token_hex(4)}")
    settings = Settings(
        database_url=database_url.render_as_string(hide_password=False),
        secret_key=secrets.token_hex(),
        log_level="WARNING",
        password_hash_rounds=4,
        auth_requests_per_minute=1_000_000,
    )
    provision_database(settings)
    yield settings
    drop_database(settings)


@pytest.fixture(scope="session")
def anonymous_client(settings):
    app = create_app(
        settings, file_store=MemoryStore(), send_mail=FakeMailTransport(), clock=FakeClock()
    )
    with TestClient(app) as client:
        yield client


@pytest.fixture
def resources(anonymous_client):
    return anonymous_client.app.state.resources


@pytest.fixture
def replace_resources(anonymous_client, resources):
    state = anonymous_client.app.state

    def set_resources(**changes):
        state.resources = replace(resources, **changes)

    yield set_resources
    state.resources = resources


@pytest.fixture
def clock(resources):
    yield resources.get_current_time
    resources.get_current_time.now = DEFAULT_TIME


@pytest.fixture
def sent_mails(resources):
    resources.send_mail.messages.clear()
    return resources.send_mail.messages


@pytest.fixture
def threaded_workers(monkeypatch):
    """Run jobs in a thread, because a mock does not reach into a worker process."""

    async def run_in_thread(function, *arguments, cancellable, limiter):
        return await to_thread.run_sync(function, *arguments, limiter=limiter)

    monkeypatch.setattr(to_process, "run_sync", run_in_thread)


@pytest.fixture
def execute_sql(anonymous_client, resources):
    """Run one SQL statement in its own transaction and return its rows."""

    async def execute_statement(statement, parameters):
        async with resources.session_factory.begin() as session:
            result = await session.execute(text(statement), parameters)
            return result.all() if result.returns_rows else []

    return lambda statement, **parameters: anonymous_client.portal.call(
        execute_statement, statement, parameters
    )


@pytest.fixture
def owner_client(anonymous_client):
    return sign_up_company(anonymous_client)


@pytest.fixture
def office_client(owner_client):
    return join_company(owner_client, role="office")


@pytest.fixture
def worker_client(owner_client):
    return join_company(owner_client, role="worker")


@pytest.fixture
def other_company_client(anonymous_client):
    return sign_up_company(anonymous_client)


@pytest.fixture
def project(owner_client, worker_client):
    """A project to which the worker is assigned."""
    return create_project(owner_client, member_ids=[worker_client.member_id])


@pytest.fixture
def project_id(project):
    return project["id"]
