import pytest

from tests.clients import read_success
from tests.factories import (
    create_catalog_item,
    create_project,
    create_record,
    list_records,
    read_error,
    update_record,
)
from tests.measurements.factories import create_measurement, create_room

PATH = "/catalog-items"


def post_item(client, **fields):
    return client.post(
        PATH, json={"name": "Grundieren", "unit": "m2", "unitPrice": "2.40"} | fields
    )


def test_item_without_formula_gets_default_of_unit(owner_client):
    assert create_catalog_item(owner_client, unit="m3")["formula"] == "l*w*h"


@pytest.mark.parametrize(("formula", "expected_formula"), [("l*w", "l"), ("2*(l+w)", "2*(l+w)")])
def test_unit_change_replaces_only_a_default_formula(owner_client, formula, expected_formula):
    item = create_catalog_item(owner_client, unit="m2", formula=formula)

    assert update_record(owner_client, PATH, item, unit="m")["formula"] == expected_formula


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"formula": "l*"}, "formula_invalid"),
        ({"formula": "l/0"}, "division_by_zero"),
        ({"formula": "l+" * 100 + "l"}, "validation_failed"),
        ({"unitPrice": "-1"}, "validation_failed"),
        ({"name": " "}, "validation_failed"),
    ],
)
def test_invalid_item_is_rejected(owner_client, fields, expected_code):
    assert read_error(post_item(owner_client, **fields)) == (422, expected_code)


def test_update_names_unknown_variable(owner_client):
    item = create_catalog_item(owner_client)

    response = owner_client.patch(f"{PATH}/{item['id']}", json={"formula": "l*b"})

    assert response.json()["details"] == {"reason": "unknown_variable", "token": "b"}


def test_create_rejects_taken_code(owner_client):
    create_catalog_item(owner_client, code="FL-1")

    assert read_error(post_item(owner_client, code="FL-1")) == (409, "catalog_code_taken")


def test_update_rejects_taken_code(owner_client):
    create_catalog_item(owner_client, code="FL-1")
    item = create_catalog_item(owner_client, code="FL-2")

    response = owner_client.patch(f"{PATH}/{item['id']}", json={"code": "FL-1"})

    assert read_error(response) == (409, "catalog_code_taken")


def test_update_may_repeat_own_code(owner_client):
    item = create_catalog_item(owner_client, code="FL-1")

    assert update_record(owner_client, PATH, item, code="FL-1")["code"] == "FL-1"


def test_several_items_may_have_no_code(owner_client):
    create_catalog_item(owner_client, code="")

    assert post_item(owner_client, code="").status_code == 201


def test_code_of_other_company_is_free(owner_client, other_company_client):
    create_catalog_item(other_company_client, code="FL-1")

    assert post_item(owner_client, code="FL-1").status_code == 201


def test_item_beyond_limit_is_rejected(owner_client, monkeypatch):
    monkeypatch.setattr("lotwerk.catalog_items.service.MAX_CATALOG_ITEMS", 1)
    create_catalog_item(owner_client)

    error = post_item(owner_client).json()

    assert (error["code"], error["details"]) == ("limit_exceeded", {"limit": "1"})


def test_worker_reads_item_without_price(owner_client, worker_client):
    create_catalog_item(owner_client)

    assert list_records(worker_client, PATH)[0]["unitPrice"] is None


def test_worker_cannot_create_item(worker_client):
    assert read_error(post_item(worker_client)) == (403, "forbidden")


def test_measurement_of_deleted_item_becomes_free_item(owner_client):
    item = create_catalog_item(owner_client)
    create_measurement(owner_client, create_room(owner_client), item_id=item["id"])

    deletion = read_success(owner_client.delete(f"{PATH}/{item['id']}"))

    [measurement] = list_records(owner_client, "/measurements")
    assert (measurement["itemId"], measurement["freeName"]) == (None, item["name"])
    assert measurement["revision"] == deletion["revision"]


def test_usage_of_deleted_item_becomes_free_item(owner_client):
    item = create_catalog_item(owner_client, kind="material")
    fields = {"date": "2027-01-12", "kind": "material", "qty": "2", "unit": "m2"}
    project_id = create_project(owner_client)["id"]
    create_record(owner_client, "/usages", project_id=project_id, item_id=item["id"], **fields)

    owner_client.delete(f"{PATH}/{item['id']}")

    [usage] = list_records(owner_client, "/usages")
    assert (usage["itemId"], usage["freeName"]) == (None, item["name"])
