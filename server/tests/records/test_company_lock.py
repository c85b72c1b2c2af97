"""Writes that wait for the company's lock while another server process holds it."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.clients import read_success
from tests.factories import list_records, read_error

TIMEOUT_SECONDS = 30
SELECT_BLOCKED = """
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
def hold_company_lock(anonymous_client, resources, owner_client):
    """Run a write in a transaction of its own, which commits when the block ends."""
    company_id = read_success(owner_client.get("/company"))["id"]
    lock_statement = "UPDATE companies SET latest_revision = latest_revision + 1 WHERE id = :id"
    portal = anonymous_client.portal

    @contextmanager
    def hold_lock(statement, **parameters):
        with portal.wrap_async_context_manager(resources.session_factory.begin()) as session:
            portal.call(session.execute, text(lock_statement), {"id": company_id})
            portal.call(session.execute, text(statement), parameters)
            yield

    return hold_lock


@pytest.fixture
def post_blocked_contact(execute_sql):
    """Start a request and return its future once it waits for a lock."""

    def post_contact(client, **options):
        future = executor.submit(client.post, "/contacts", json={"name": "Weber"}, **options)
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while not execute_sql(SELECT_BLOCKED):
            assert time.monotonic() < deadline
        return future

    with ThreadPoolExecutor() as executor:
        yield post_contact


def test_waiting_write_takes_the_next_revision(
    owner_client, hold_company_lock, post_blocked_contact
):
    revision = read_success(owner_client.get("/sync"))["revision"]

    with hold_company_lock("SELECT 1"):
        future = post_blocked_contact(owner_client)

    assert read_success(future.result())["revision"] == revision + 2


def test_waiting_write_sees_role_change(office_client, hold_company_lock, post_blocked_contact):
    statement = "UPDATE members SET role = 'worker' WHERE id = :id"

    with hold_company_lock(statement, id=office_client.member_id):
        future = post_blocked_contact(office_client)

    assert read_error(future.result()) == (403, "forbidden")


def test_waiting_write_sees_deactivation(office_client, hold_company_lock, post_blocked_contact):
    statement = "UPDATE members SET active = false WHERE id = :id"

    with hold_company_lock(statement, id=office_client.member_id):
        future = post_blocked_contact(office_client)

    assert read_error(future.result()) == (401, "session_ended")


def test_waiting_write_sees_revoked_session(office_client, hold_company_lock, post_blocked_contact):
    statement = "DELETE FROM auth_sessions WHERE member_id = :id"

    with hold_company_lock(statement, id=office_client.member_id):
        future = post_blocked_contact(office_client)

    assert read_error(future.result()) == (401, "session_ended")


def test_write_that_waits_behind_its_original_is_not_applied(
    owner_client, hold_company_lock, post_blocked_contact
):
    key = str(uuid4())
    statement = """
        INSERT INTO stored_responses (member_id, idempotency_key, status_code, body, created_at)
        VALUES (:id, :key, 201, '"first response"', now())
    """

    with hold_company_lock(statement, id=owner_client.member_id, key=key):
        future = post_blocked_contact(owner_client, headers={"Idempotency-Key": key})

    assert read_success(future.result()) == "first response"
    assert list_records(owner_client, "/contacts") == []
