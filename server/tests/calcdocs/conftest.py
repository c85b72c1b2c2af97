import pytest

from tests.calcdocs.factories import create_billable_project


@pytest.fixture(name="project")
def create_default_project(owner_client):
    return create_billable_project(owner_client)
