import pytest

from tests.factories import create_project


@pytest.fixture
def bathroom(owner_client, worker_client):
    return create_project(owner_client, name="Bad", member_ids=[worker_client.member_id])


@pytest.fixture
def stairwell(owner_client, worker_client):
    return create_project(owner_client, name="Treppenhaus", member_ids=[worker_client.member_id])
