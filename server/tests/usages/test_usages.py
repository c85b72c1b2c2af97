import pytest

from tests.clients import read_success
from tests.factories import (
    build_payload,
    create_catalog_item,
    list_records,
    read_error,
    update_record,
)
from tests.vectors import parametrize_vectors


@pytest.fixture(name="adhesive")
def create_adhesive_item(owner_client):
    return create_catalog_item(
        owner_client, kind="material", name="Flexkleber", unit="kg", unit_price="1.20"
    )


def post_usage(client, project, **fields):
    defaults = {"date": "2027-01-12", "kind": "material", "qty": "50", "unit": "kg"}
    name = {} if "item_id" in fields else {"free_name": "Fugenmörtel"}
    payload = build_payload(project_id=project["id"], **defaults | name | fields)
    return client.post("/usages", json=payload)


def create_usage(client, project, **fields):
    return read_success(post_usage(client, project, **fields))


def list_prices(client):
    return [usage["unitPrice"] for usage in list_records(client, "/usages")]


def test_usage_belongs_to_member_who_logs_it(owner_client, worker_client, project):
    usage = create_usage(worker_client, project, member_id=owner_client.member_id)

    assert usage["memberId"] == worker_client.member_id


def test_usage_of_worker_stores_catalog_price(owner_client, worker_client, project, adhesive):
    create_usage(worker_client, project, item_id=adhesive["id"], unit_price=None)

    assert list_prices(owner_client) == ["1.20"]


def test_worker_receives_no_price(worker_client, project, adhesive):
    usage = create_usage(worker_client, project, item_id=adhesive["id"])

    feed = read_success(worker_client.get(f"/projects/{project['id']}/sync"))

    assert usage["unitPrice"] is None
    assert [usage["unitPrice"] for usage in feed["records"]["usages"]] == [None]


def test_price_survives_catalog_edit_and_quantity_correction(owner_client, project, adhesive):
    usage = create_usage(owner_client, project, item_id=adhesive["id"])
    update_record(owner_client, "/catalog-items", adhesive, unit_price="9.99")

    update_record(owner_client, "/usages", usage, qty="75", item_id=adhesive["id"])

    assert list_prices(owner_client) == ["1.20"]


def test_usage_in_other_unit_than_item_has_no_price(owner_client, project, adhesive):
    usage = create_usage(owner_client, project, item_id=adhesive["id"], unit="pc")

    assert usage["unitPrice"] is None


def test_worker_cannot_create_usage_with_price(worker_client, project):
    response = post_usage(worker_client, project, unit_price="2.00")

    assert read_error(response) == (403, "forbidden")


@pytest.mark.parametrize("unit_price", ["2.00", None])
def test_worker_cannot_change_price(worker_client, project, unit_price):
    usage = create_usage(worker_client, project)

    response = worker_client.patch(f"/usages/{usage['id']}", json={"unitPrice": unit_price})

    assert read_error(response) == (403, "forbidden")


def test_office_prices_free_item(office_client, worker_client, project):
    usage = create_usage(worker_client, project)

    update_record(office_client, "/usages", usage, unit_price="2.35")

    assert list_prices(office_client) == ["2.35"]


def test_linking_free_item_takes_catalog_price(owner_client, project, adhesive):
    usage = create_usage(owner_client, project)

    update_record(owner_client, "/usages", usage, item_id=adhesive["id"])

    assert list_prices(owner_client) == ["1.20"]


def test_linking_free_item_clears_free_name(owner_client, project, adhesive):
    usage = create_usage(owner_client, project)

    assert update_record(owner_client, "/usages", usage, item_id=adhesive["id"])["freeName"] is None


def test_replacing_item_with_free_item_clears_price(owner_client, worker_client, project, adhesive):
    usage = create_usage(worker_client, project, item_id=adhesive["id"])

    update_record(worker_client, "/usages", usage, item_id=None, free_name="Restposten")

    assert list_prices(owner_client) == [None]


def test_create_rejects_item_of_other_company(owner_client, other_company_client, project):
    item = create_catalog_item(other_company_client)

    response = post_usage(owner_client, project, item_id=item["id"], unit_price="1.00")

    assert read_error(response) == (404, "not_found")


def test_update_rejects_item_of_other_company(owner_client, other_company_client, project):
    usage = create_usage(owner_client, project)
    changes = {"itemId": create_catalog_item(other_company_client)["id"], "unitPrice": "1.00"}

    response = owner_client.patch(f"/usages/{usage['id']}", json=changes)

    assert read_error(response) == (404, "not_found")


@parametrize_vectors("usageHours.json")
def test_hours_follow_kind_and_unit(owner_client, project, vector):
    usage = create_usage(owner_client, project, **vector["usage"])

    assert usage["hours"] == vector["expectedHours"]


def test_hours_become_quantity_of_hourly_machine(owner_client, project):
    usage = create_usage(owner_client, project, kind="machine", unit="h", qty="1", hours=3.25)

    assert usage["qty"] == "3.250"


def test_quantity_correction_changes_hours_of_hourly_machine(owner_client, project):
    usage = create_usage(owner_client, project, kind="machine", unit="h", qty="2")

    assert update_record(owner_client, "/usages", usage, qty="4.5")["hours"] == 4.5


@pytest.mark.parametrize(
    "fields",
    [
        {"free_name": None},
        {"free_name": ""},
        {"qty": "0"},
        {"qty": "1000000000"},
        {"unit_price": "-1"},
        {"kind": "machine", "unit": "h", "hours": 0.0001},
        {"kind": "machine", "unit": "h", "hours": 1e30},
    ],
)
def test_create_rejects_invalid_input(owner_client, project, fields):
    assert read_error(post_usage(owner_client, project, **fields)) == (422, "validation_failed")


def test_update_rejects_removing_only_name(owner_client, project):
    usage = create_usage(owner_client, project)

    response = owner_client.patch(f"/usages/{usage['id']}", json={"freeName": None})

    assert read_error(response) == (422, "validation_failed")
