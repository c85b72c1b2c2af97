import pytest

from tests.calcdocs.factories import (
    build_line,
    cancel_invoice,
    create_invoice,
    create_payment,
    finalise_draft,
    issue_invoice,
    post_cancel,
    read_pdf_text,
)
from tests.factories import list_records, read_error


@pytest.fixture(name="invoice")
def issue_invoice_with_half_cent_of_tax(owner_client, project):
    lines = [build_line(unit_price="317.50")]
    return issue_invoice(owner_client, project, lines=lines, language="de")


def test_cancellation_reverses_tax_to_the_cent(owner_client, invoice):
    cancellation, _ = cancel_invoice(owner_client, invoice)

    assert (invoice["tax"], cancellation["tax"]) == ("60.33", "-60.33")


@pytest.mark.parametrize(
    "expected_text", ["Stornorechnung RE-2027-0002", "Rechnung RE-2027-0001 vom 12.01.2027"]
)
def test_cancellation_prints_own_number_and_original(owner_client, invoice, expected_text):
    cancellation, _ = cancel_invoice(owner_client, invoice)

    assert expected_text in read_pdf_text(owner_client, cancellation)


def test_cancelling_copies_invoice_to_draft(owner_client, invoice):
    _, draft = cancel_invoice(owner_client, invoice)

    assert (draft["status"], draft["number"], draft["lines"]) == ("draft", None, invoice["lines"])


def test_corrected_invoice_takes_over_payments(owner_client, invoice):
    create_payment(owner_client, invoice, "100.00")
    _, draft = cancel_invoice(owner_client, invoice)

    finalise_draft(owner_client, draft)

    [payment] = list_records(owner_client, "/payments")
    assert payment["calcdocId"] == draft["id"]


@pytest.mark.parametrize(
    ("paid_amount", "expected_text"),
    [("100.00", "Bitte überweisen Sie 277,83 €"), ("377.83", "keine Zahlung mehr offen")],
)
def test_corrected_invoice_requests_only_unpaid_amount(
    owner_client, invoice, paid_amount, expected_text
):
    create_payment(owner_client, invoice, paid_amount)
    _, draft = cancel_invoice(owner_client, invoice)

    assert expected_text in read_pdf_text(owner_client, finalise_draft(owner_client, draft))


def test_invoice_cannot_be_cancelled_twice(owner_client, invoice):
    cancel_invoice(owner_client, invoice)

    assert read_error(post_cancel(owner_client, invoice)) == (409, "calcdoc_cancelled")


def test_cancellation_cannot_be_cancelled(owner_client, invoice):
    cancellation, _ = cancel_invoice(owner_client, invoice)

    assert read_error(post_cancel(owner_client, cancellation)) == (409, "calcdoc_cancelled")


def test_draft_cannot_be_cancelled(owner_client, project):
    response = post_cancel(owner_client, create_invoice(owner_client, project))

    assert read_error(response) == (409, "calcdoc_not_final")
