"""A worker's phone never receives a price, whichever collection or field holds it."""

import re

import pytest

from tests.clients import read_success
from tests.company_data import populate_company
from tests.factories import create_catalog_item, create_node, create_record

PRICE_FIELD_PATTERN = re.compile(
    r"price|amount|estimate|cost|markup|hourlyRate|^(net|tax|gross|total)$", re.IGNORECASE
)


def find_price_fields(value):
    """Return the names of the price fields that have a value, at any depth."""
    if isinstance(value, list):
        return set().union(*map(find_price_fields, value))
    if not isinstance(value, dict):
        return set()
    names = {name for name in value if PRICE_FIELD_PATTERN.search(name) and value[name]}
    return names | find_price_fields(list(value.values()))


def read_feeds(client, project):
    return [read_success(client.get(path)) for path in ["/sync", f"/projects/{project['id']}/sync"]]


@pytest.fixture(name="project")
def create_priced_project(owner_client, worker_client):
    project = populate_company(owner_client, member_ids=[worker_client.member_id])
    project_id = project["id"]
    read_success(owner_client.patch("/company", json={"hourlyRate": "58.00"}))
    item = create_catalog_item(owner_client, kind="material", unit="kg")
    usage = {"date": "2027-01-12", "kind": "material", "qty": "2", "unit": "kg"}
    create_record(worker_client, "/usages", project_id=project_id, item_id=item["id"], **usage)
    node = create_node(owner_client, project_id=project_id)
    entry = {"node_id": node["id"], "condition": "worn", "estimate": "480.00"}
    create_record(owner_client, "/survey-entries", project_id=project_id, **entry)
    return project


def test_owner_feeds_hold_every_kind_of_price(owner_client, project):
    expected_fields = {"hourlyRate", "unitPrice", "estimate", "gross", "amount"}

    assert find_price_fields(read_feeds(owner_client, project)) >= expected_fields


def test_worker_feeds_hold_no_price(worker_client, project):
    assert find_price_fields(read_feeds(worker_client, project)) == set()
