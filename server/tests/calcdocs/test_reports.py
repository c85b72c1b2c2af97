import csv

import pytest

from tests.calcdocs.factories import (
    cancel_invoice,
    create_billable_project,
    create_invoice,
    create_payment,
    issue_invoice,
    issue_quote,
)
from tests.factories import list_records, update_record


def read_export(client, **parameters):
    response = client.get("/calcdocs/export", params=parameters).raise_for_status()
    return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines(), delimiter=";"))


def test_summaries_include_invoice_of_closed_project(owner_client, project):
    create_payment(owner_client, issue_invoice(owner_client, project), "19.00")
    update_record(owner_client, "/projects", project, status="done")

    [summary] = list_records(owner_client, "/calcdocs/summaries")

    assert (summary["buyerName"], summary["paidAmount"]) == ("Familie Weber", "19.00")


def test_export_has_german_amounts(owner_client, project):
    create_payment(owner_client, issue_invoice(owner_client, project), "19.50")

    [row] = read_export(owner_client)

    amounts = [row[header] for header in ("Netto", "Umsatzsteuer", "Bezahlt", "Offen")]
    assert amounts == ["100,00", "19,00", "19,50", "99,50"]


def test_export_omits_quotes_and_drafts(owner_client, project):
    issue_quote(owner_client, project)
    create_invoice(owner_client, project)

    assert read_export(owner_client) == []


def test_export_lists_cancellation_with_its_original(owner_client, project):
    cancel_invoice(owner_client, issue_invoice(owner_client, project))

    rows = [(row["Brutto"], row["Zu Rechnung"]) for row in read_export(owner_client)]

    assert rows == [("119,00", ""), ("-119,00", "RE-2027-0001")]


@pytest.mark.parametrize(("end", "expected_count"), [("2027-01-11", 0), ("2027-01-12", 1)])
def test_export_filters_by_issue_date(owner_client, project, end, expected_count):
    issue_invoice(owner_client, project)

    assert len(read_export(owner_client, start="2027-01-01", end=end)) == expected_count


def test_export_keeps_customer_name_as_text(owner_client):
    issue_invoice(owner_client, create_billable_project(owner_client, name="=1+1"))

    assert read_export(owner_client)[0]["Kunde"] == "'=1+1"


@pytest.mark.parametrize("path", ["/calcdocs/summaries", "/calcdocs/export"])
def test_worker_gets_no_report(worker_client, path):
    assert worker_client.get(path).status_code == 403
