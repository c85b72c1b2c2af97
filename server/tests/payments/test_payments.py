import pytest

from tests.calcdocs.factories import (
    cancel_invoice,
    create_billable_project,
    create_invoice,
    create_payment,
    issue_invoice,
    issue_quote,
    post_payment,
)
from tests.factories import create_project, read_error


@pytest.fixture(name="project")
def create_default_project(owner_client):
    return create_billable_project(owner_client)


@pytest.fixture(name="invoice")
def issue_invoice_over_119(owner_client, project):
    return issue_invoice(owner_client, project)


def test_partial_payments_can_add_up_to_amount_due(owner_client, invoice):
    create_payment(owner_client, invoice, "100.00")

    assert post_payment(owner_client, invoice, "19.00").status_code == 201


def test_payment_above_open_amount_names_open_amount(owner_client, invoice):
    create_payment(owner_client, invoice, "100.00")

    response = post_payment(owner_client, invoice, "19.01")

    assert read_error(response) == (409, "payment_exceeds_open_amount")
    assert response.json()["details"] == {"openAmount": "19.00"}


@pytest.mark.parametrize(("amount", "expected_status"), [("119.00", 200), ("119.01", 409)])
def test_changed_amount_is_limited_to_amount_due(owner_client, invoice, amount, expected_status):
    payment = create_payment(owner_client, invoice, "100.00")

    response = owner_client.patch(f"/payments/{payment['id']}", json={"amount": amount})

    assert response.status_code == expected_status


@pytest.mark.parametrize("amount", ["0", "-1", "1.005", "NaN"])
def test_invalid_amount_is_refused(owner_client, invoice, amount):
    assert read_error(post_payment(owner_client, invoice, amount)) == (422, "validation_failed")


def test_draft_takes_no_payment(owner_client, project):
    response = post_payment(owner_client, create_invoice(owner_client, project), "1.00")

    assert read_error(response) == (409, "calcdoc_not_final")


def test_quote_takes_no_payment(owner_client, project):
    assert post_payment(owner_client, issue_quote(owner_client, project), "1.00").status_code == 404


def test_cancelled_invoice_takes_no_payment(owner_client, invoice):
    cancel_invoice(owner_client, invoice)

    assert read_error(post_payment(owner_client, invoice, "1.00")) == (409, "calcdoc_cancelled")


def test_payment_must_name_project_of_its_invoice(owner_client, invoice):
    other_project = create_project(owner_client)

    response = post_payment(owner_client, invoice | {"projectId": other_project["id"]}, "1.00")

    assert response.status_code == 404


def test_deducted_progress_payment_cannot_be_deleted(owner_client, project):
    progress_invoice = issue_invoice(owner_client, project, invoice_type="progress")
    payment = create_payment(owner_client, progress_invoice, "50.00")
    issue_invoice(owner_client, project, invoice_type="final")

    response = owner_client.delete(f"/payments/{payment['id']}")

    assert read_error(response) == (409, "calcdoc_settled")
