import pytest

from tests.calcdocs.factories import (
    build_line,
    cancel_invoice,
    create_payment,
    finalise_draft,
    get_calcdoc,
    issue_invoice,
    post_cancel,
    post_payment,
    read_pdf_text,
)
from tests.factories import list_records, read_error, update_record


@pytest.fixture(name="progress_invoice")
def issue_progress_invoice(owner_client, project):
    lines = [build_line(unit_price="3000")]
    return issue_invoice(owner_client, project, invoice_type="progress", lines=lines)


def issue_final_invoice(client, project):
    lines = [build_line(unit_price="10000")]
    return issue_invoice(client, project, invoice_type="final", lines=lines, language="de")


@pytest.mark.parametrize(
    ("paid_amount", "expected_amount_due"), [("3570.00", "8330.00"), ("1190.00", "10710.00")]
)
def test_final_invoice_deducts_payments_received(
    owner_client, project, progress_invoice, paid_amount, expected_amount_due
):
    create_payment(owner_client, progress_invoice, paid_amount)

    assert issue_final_invoice(owner_client, project)["amountDue"] == expected_amount_due


def test_final_invoice_prints_tax_of_deducted_payments(owner_client, project, progress_invoice):
    create_payment(owner_client, progress_invoice, "3570.00")

    text = read_pdf_text(owner_client, issue_final_invoice(owner_client, project))

    assert "RE-2027-0001 vom 12.01.2027 netto 3.000,00 €, Umsatzsteuer 570,00 €" in text


def test_payment_is_not_deducted_twice(owner_client, project, progress_invoice):
    create_payment(owner_client, progress_invoice, "3570.00")
    issue_final_invoice(owner_client, project)

    assert issue_final_invoice(owner_client, project)["amountDue"] == "11900.00"


def test_settled_progress_invoice_takes_no_payment(owner_client, project, progress_invoice):
    issue_final_invoice(owner_client, project)

    response = post_payment(owner_client, progress_invoice, "1.00")

    assert read_error(response) == (409, "calcdoc_settled")


def test_settled_progress_invoice_cannot_be_cancelled(owner_client, project, progress_invoice):
    issue_final_invoice(owner_client, project)

    assert read_error(post_cancel(owner_client, progress_invoice)) == (409, "calcdoc_settled")


def test_cancelling_final_invoice_reopens_progress_invoice(owner_client, project, progress_invoice):
    cancel_invoice(owner_client, issue_final_invoice(owner_client, project))

    assert get_calcdoc(owner_client, progress_invoice)["settledById"] is None


def test_corrected_final_invoice_deducts_payments_again(owner_client, project, progress_invoice):
    create_payment(owner_client, progress_invoice, "3570.00")
    _, draft = cancel_invoice(owner_client, issue_final_invoice(owner_client, project))

    assert finalise_draft(owner_client, draft)["amountDue"] == "8330.00"


def test_final_invoice_deducts_payment_on_cancelled_progress_invoice(
    owner_client, project, progress_invoice
):
    create_payment(owner_client, progress_invoice, "3570.00")
    cancel_invoice(owner_client, progress_invoice)

    assert issue_final_invoice(owner_client, project)["amountDue"] == "8330.00"


def test_final_invoice_omits_unpaid_cancelled_progress_invoice(
    owner_client, project, progress_invoice
):
    cancel_invoice(owner_client, progress_invoice)

    assert issue_final_invoice(owner_client, project)["snapshot"]["prepayments"] == []


def test_deducted_payment_does_not_move_to_corrected_invoice(owner_client, progress_invoice):
    create_payment(owner_client, progress_invoice, "1190.00")
    _, draft = cancel_invoice(owner_client, progress_invoice)
    update_record(owner_client, "/calcdocs", draft, invoice_type="final")

    finalise_draft(owner_client, draft)

    [payment] = list_records(owner_client, "/payments")
    assert payment["calcdocId"] == progress_invoice["id"]
