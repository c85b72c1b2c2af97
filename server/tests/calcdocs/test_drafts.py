from uuid import uuid4

import pytest

from tests.calcdocs.factories import build_line, create_quote, issue_quote, update_company
from tests.factories import build_payload, create_project, read_error, update_record

LINE_ID = "11111111-1111-4111-8111-111111111111"


def patch_calcdoc(client, calcdoc, **fields):
    return client.patch(f"/calcdocs/{calcdoc['id']}", json=build_payload(**fields))


def test_server_computes_totals_and_ignores_those_sent(owner_client, project):
    lines = [
        build_line(qty="14.7", unit_price="32.50", total="1.00"),
        build_line(qty="2", unit="pc", unit_price="19.99"),
    ]

    quote = create_quote(owner_client, project, lines=lines, gross="1.00")

    assert (quote["net"], quote["tax"], quote["gross"]) == ("517.73", "98.37", "616.10")


def test_changed_rate_recomputes_totals(owner_client, project):
    quote = create_quote(owner_client, project)

    assert update_record(owner_client, "/calcdocs", quote, tax_rate_pct="7")["gross"] == "107.00"


def test_new_draft_takes_company_defaults(owner_client, project):
    update_company(owner_client, quote_opening_text="Guten Tag", is_small_business=True)

    quote = create_quote(owner_client, project)

    assert (quote["openingText"], quote["taxTreatment"]) == ("Guten Tag", "small_business")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"lines": [build_line(qty="0")]}, id="zero quantity"),
        pytest.param({"lines": [build_line(name=" ")]}, id="blank name"),
        pytest.param({"lines": [build_line(id=LINE_ID)] * 2}, id="duplicate line id"),
        pytest.param({"lines": [build_line()] * 2001}, id="too many lines"),
        pytest.param({"lines": [build_line(qty="999999999")]}, id="line total out of range"),
        pytest.param({"lines": [build_line(unit_price="999999999")]}, id="gross out of range"),
        pytest.param({"discount_pct": "101"}, id="discount above 100"),
        pytest.param({"tax_rate_pct": None}, id="null rate"),
        pytest.param({"invoice_type": "cancellation"}, id="cancellation as a draft"),
        pytest.param({"status": "final"}, id="status"),
    ],
)
def test_invalid_change_is_refused(owner_client, project, fields):
    response = patch_calcdoc(owner_client, create_quote(owner_client, project), **fields)

    assert read_error(response) == (422, "validation_failed")


def test_service_period_cannot_end_before_it_starts(owner_client, project):
    draft = create_quote(owner_client, project, service_start="2027-01-04")

    response = patch_calcdoc(owner_client, draft, service_end="2027-01-03")

    assert read_error(response) == (422, "end_before_start")


def test_edit_of_outdated_version_is_refused(owner_client, office_client, project):
    draft = create_quote(owner_client, project)
    update_record(office_client, "/calcdocs", draft, discount_pct="3")

    response = patch_calcdoc(owner_client, draft, lines=[], expected_version_id=draft["versionId"])

    assert read_error(response) == (409, "calcdoc_changed")


def test_offline_edits_chain_through_client_version_ids(owner_client, project):
    draft = create_quote(owner_client, project)
    version_id = str(uuid4())
    update_record(owner_client, "/calcdocs", draft, discount_pct="3", version_id=version_id)

    response = patch_calcdoc(owner_client, draft, lines=[], expected_version_id=version_id)

    assert response.status_code == 200


def test_final_quote_can_be_accepted(owner_client, project):
    quote = issue_quote(owner_client, project)

    response = patch_calcdoc(owner_client, quote, quote_decision="accepted")

    assert response.json()["quoteDecision"] == "accepted"


def test_draft_cannot_be_accepted(owner_client, project):
    draft = create_quote(owner_client, project)

    response = patch_calcdoc(owner_client, draft, quote_decision="accepted")

    assert read_error(response) == (409, "calcdoc_not_final")


def test_quote_of_other_project_cannot_be_referenced(owner_client, project):
    quote = issue_quote(owner_client, create_project(owner_client))
    payload = build_payload(project_id=project["id"], kind="invoice", quote_id=quote["id"])

    assert owner_client.post("/calcdocs", json=payload).status_code == 404
