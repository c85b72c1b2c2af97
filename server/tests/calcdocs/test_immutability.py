import pytest
from sqlalchemy.exc import IntegrityError

from tests.calcdocs.factories import (
    download_file,
    get_calcdoc,
    issue_invoice,
    issue_quote,
    update_company,
)
from tests.factories import list_records, read_error, update_record, upload_file


@pytest.fixture(name="invoice")
def issue_default_invoice(owner_client, project):
    return issue_invoice(owner_client, project)


@pytest.mark.parametrize("changes", [{"lines": []}, {"quoteDecision": "accepted"}])
def test_final_invoice_cannot_be_changed(owner_client, invoice, changes):
    response = owner_client.patch(f"/calcdocs/{invoice['id']}", json=changes)

    assert read_error(response) == (409, "calcdoc_final")


def test_final_invoice_cannot_be_deleted(owner_client, invoice):
    assert read_error(owner_client.delete(f"/calcdocs/{invoice['id']}")) == (409, "calcdoc_final")


def test_document_of_final_invoice_cannot_be_changed_or_deleted(owner_client, invoice):
    [document] = list_records(owner_client, "/documents")
    url = f"/documents/{document['id']}"

    responses = [owner_client.patch(url, json={"name": "x.pdf"}), owner_client.delete(url)]

    assert {read_error(response) for response in responses} == {(409, "calcdoc_final")}


def test_upload_cannot_replace_pdf_of_final_invoice(owner_client, invoice):
    original_pdf = download_file(owner_client, invoice["pdfRef"])

    upload_file(owner_client, file_ref=invoice["pdfRef"])

    assert download_file(owner_client, invoice["pdfRef"]) == original_pdf


def test_changes_to_company_and_customer_leave_invoice_unchanged(owner_client, project, invoice):
    update_company(owner_client, name="Neu GmbH", tax_rate_pct="7")
    update_record(owner_client, "/contacts", {"id": project["contactId"]}, city="Mainz")

    assert get_calcdoc(owner_client, invoice) == invoice


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE calcdocs SET gross = 1 WHERE id = :id",
        "UPDATE calcdocs SET status = 'draft' WHERE id = :id",
        "UPDATE calcdocs SET lines = '[]' WHERE id = :id",
        "UPDATE calcdocs SET pdf_ref = NULL WHERE id = :id",
        "DELETE FROM calcdocs WHERE id = :id",
        "DELETE FROM projects WHERE id = (SELECT project_id FROM calcdocs WHERE id = :id)",
    ],
)
def test_database_refuses_statement_against_final_invoice(execute_sql, invoice, statement):
    with pytest.raises(IntegrityError, match="is final"):
        execute_sql(statement, id=invoice["id"])


def test_deleting_company_removes_its_final_invoices(owner_client, execute_sql, invoice):
    execute_sql("DELETE FROM companies WHERE id = :id", id=owner_client.member["companyId"])

    assert execute_sql("SELECT id FROM calcdocs WHERE id = :id", id=invoice["id"]) == []


def test_project_with_only_final_quotes_can_be_deleted(owner_client, project):
    issue_quote(owner_client, project)

    assert owner_client.delete(f"/projects/{project['id']}").status_code == 200


def test_project_with_final_invoice_cannot_be_deleted(owner_client, invoice):
    response = owner_client.delete(f"/projects/{invoice['projectId']}")

    assert read_error(response) == (409, "project_has_invoices")
