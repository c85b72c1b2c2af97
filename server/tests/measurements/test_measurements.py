import pytest

from tests.factories import create_catalog_item, list_records, read_error, update_record
from tests.measurements.factories import create_measurement, create_room, post_measurement

WINDOW = {"label": "Fenster", "width": 1.5, "height": 2, "count": 1}
DOOR = {"label": "Tür", "width": 1.25, "height": 2, "count": 1}


@pytest.fixture(name="room")
def create_owner_room(owner_client):
    return create_room(owner_client)


def test_quantity_follows_formula_of_catalog_item(owner_client, room):
    item = create_catalog_item(owner_client, formula="l*w")

    measurement = create_measurement(
        owner_client, room, item_id=item["id"], dims={"l": 4.2, "w": 3.5}
    )

    assert (measurement["quantity"], measurement["unit"]) == ("14.700", "m2")


def test_quantity_in_request_is_ignored(owner_client, room):
    assert create_measurement(owner_client, room, quantity="1.000")["quantity"] == "30.000"


@pytest.mark.parametrize(("threshold", "expected_quantity"), [("2.5", "27.000"), ("0.1", "24.500")])
def test_deductions_follow_threshold_of_catalog_item(
    owner_client, room, threshold, expected_quantity
):
    item = create_catalog_item(owner_client, formula="2*(l+w)*h", deduction_threshold=threshold)

    measurement = create_measurement(
        owner_client, room, item_id=item["id"], deductions=[WINDOW, DOOR]
    )

    assert measurement["quantity"] == expected_quantity


def test_update_keeps_formula_after_catalog_edit(owner_client, room):
    item = create_catalog_item(owner_client, formula="l*w")
    measurement = create_measurement(owner_client, room, item_id=item["id"])
    update_record(owner_client, "/catalog-items", item, formula="l*w*2")

    updated = update_record(owner_client, "/measurements", measurement, dims={"l": 5, "w": 2})

    assert updated["quantity"] == "10.000"


def test_linking_catalog_item_clears_free_name_and_keeps_quantity(owner_client, room):
    measurement = create_measurement(owner_client, room)
    item = create_catalog_item(owner_client)

    updated = update_record(owner_client, "/measurements", measurement, item_id=item["id"])

    assert (updated["freeName"], updated["quantity"]) == (None, "30.000")


def test_offline_measurement_keeps_its_creation_time(owner_client, room):
    created_at = "2027-01-08T07:30:00Z"

    assert create_measurement(owner_client, room, created_at=created_at)["createdAt"] == created_at


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"formula": "l*x"}, "formula_invalid"),
        ({"dims": {"l": 3}}, "formula_invalid"),
        ({"formula": "h/(l-w)"}, "division_by_zero"),
        ({"dims": {"l": 3, "w": 3, "h": 0}}, "quantity_not_positive"),
        ({"dims": {"l": -3, "w": -3, "h": -1}}, "validation_failed"),
        ({"dims": {"l": 3, "w": 3, "h": 2, "x": 1}}, "validation_failed"),
        ({"dims": {"l": 1e8, "w": 1e8, "h": 1e8}}, "validation_failed"),
        ({"free_name": None}, "validation_failed"),
        ({"unit": None}, "validation_failed"),
        ({"unit": "m", "deductions": [DOOR]}, "validation_failed"),
        ({"deductions": [DOOR | {"count": -1}]}, "validation_failed"),
        (
            {"deductions": [DOOR | {"width": 9e8, "height": 9e8, "count": 500}]},
            "quantity_not_positive",
        ),
    ],
)
def test_invalid_measurement_is_rejected(owner_client, room, fields, expected_code):
    assert read_error(post_measurement(owner_client, room, **fields)) == (422, expected_code)


def test_rejected_update_changes_nothing(owner_client, room):
    measurement = create_measurement(owner_client, room)

    owner_client.patch(f"/measurements/{measurement['id']}", json={"formula": "l-w"})

    assert list_records(owner_client, "/measurements") == [measurement]


def test_room_of_other_project_is_not_found(owner_client, room):
    foreign_room = room | {"id": create_room(owner_client)["id"]}

    assert read_error(post_measurement(owner_client, foreign_room)) == (404, "not_found")


def test_move_to_room_of_other_project_is_not_found(owner_client, room):
    url = f"/measurements/{create_measurement(owner_client, room)['id']}"

    response = owner_client.patch(url, json={"nodeId": create_room(owner_client)["id"]})

    assert read_error(response) == (404, "not_found")


def test_item_of_other_company_is_not_found(owner_client, other_company_client, room):
    item_id = create_catalog_item(other_company_client)["id"]

    assert read_error(post_measurement(owner_client, room, item_id=item_id)) == (404, "not_found")
