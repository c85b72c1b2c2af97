import asyncio
from unittest.mock import Mock, patch
from uuid import UUID

import pytest

from lotwerk.calcdocs import files
from lotwerk.letters import renderer
from tests.calcdocs.factories import (
    build_line,
    create_billable_project,
    create_invoice,
    create_quote,
    get_calcdoc,
    issue_invoice,
    issue_quote,
    post_finalise,
    read_pdf_text,
    update_company,
)
from tests.factories import create_project, list_records, read_error, update_record


def read_missing_keys(response):
    assert read_error(response) == (422, "calcdoc_incomplete")
    return response.json()["details"]["missing"].split(",")


@pytest.fixture(name="unrendered_invoice")
def issue_invoice_while_rendering_fails(owner_client, project):
    with patch.object(files, "render_outputs", Mock(side_effect=OSError("disk full"))):
        return issue_invoice(owner_client, project)


def test_quote_of_new_company_appears_in_documents(owner_client):
    quote = issue_quote(owner_client, create_project(owner_client), language="de")

    [document] = list_records(owner_client, "/documents")

    assert (document["name"], document["fileRef"]) == ("Angebot AN-2027-0001.pdf", quote["pdfRef"])


def test_quote_is_valid_for_company_term(owner_client, project):
    assert issue_quote(owner_client, project)["validUntil"] == "2027-02-11"


def test_invoice_is_due_after_company_term(owner_client, project):
    assert issue_invoice(owner_client, project)["dueDate"] == "2027-01-26"


def test_invoice_due_before_issue_date_is_refused(owner_client, project):
    draft = create_invoice(owner_client, project, due_date="2027-01-11")

    assert read_error(post_finalise(owner_client, draft)) == (422, "due_date_in_past")


def test_invoice_may_be_due_on_issue_date(owner_client, project):
    assert issue_invoice(owner_client, project, due_date="2027-01-12")["dueDate"] == "2027-01-12"


def test_draft_keeps_due_date_in_past(owner_client, project):
    draft = create_invoice(owner_client, project)

    updated_draft = update_record(owner_client, "/calcdocs", draft, due_date="2027-01-11")

    assert updated_draft["dueDate"] == "2027-01-11"


def test_draft_without_lines_is_refused(owner_client, project):
    response = post_finalise(owner_client, create_quote(owner_client, project, lines=[]))

    assert read_error(response) == (422, "calcdoc_empty")


def test_draft_changed_by_colleague_is_refused(owner_client, office_client, project):
    draft = create_quote(owner_client, project)
    update_record(office_client, "/calcdocs", draft, discount_pct="50")

    response = post_finalise(owner_client, draft, expected_version_id=draft["versionId"])

    assert read_error(response) == (409, "calcdoc_changed")


def test_draft_of_closed_project_is_refused(owner_client, project):
    draft = create_quote(owner_client, project)
    update_record(owner_client, "/projects", project, status="done")

    assert read_error(post_finalise(owner_client, draft)) == (409, "project_read_only")


def test_worker_cannot_finalise(owner_client, worker_client, project):
    assert post_finalise(worker_client, create_quote(owner_client, project)).status_code == 403


def test_other_company_cannot_finalise(owner_client, other_company_client, project):
    draft = create_quote(owner_client, project)

    assert post_finalise(other_company_client, draft).status_code == 404


def test_assigned_worker_cannot_download_pdf(owner_client, worker_client):
    project = create_project(owner_client, member_ids=[worker_client.member_id])
    quote = issue_quote(owner_client, project)

    assert worker_client.get(f"/files/{quote['pdfRef']}").status_code == 404


def test_invoice_lists_all_missing_mandatory_data(owner_client):
    draft = create_invoice(owner_client, create_project(owner_client), service_start=None)

    missing_keys = read_missing_keys(post_finalise(owner_client, draft))

    assert missing_keys == ["companyAddress", "companyTaxId", "customerAddress", "serviceDate"]


def test_reverse_charge_needs_vat_id_of_customer(owner_client, project):
    draft = create_invoice(owner_client, project, tax_treatment="reverse_charge")

    assert read_missing_keys(post_finalise(owner_client, draft)) == ["customerVatId"]


def test_vat_id_needs_country_prefix(owner_client, project):
    update_company(owner_client, vat_id="123456788")

    response = post_finalise(owner_client, create_invoice(owner_client, project))

    assert read_missing_keys(response) == ["companyVatId"]


def test_customer_with_buyer_reference_needs_data_of_xrechnung(owner_client):
    project = create_billable_project(owner_client, buyer_reference="04011000-12345-03")
    update_company(owner_client, phone="", iban="")

    response = post_finalise(owner_client, create_invoice(owner_client, project))

    assert read_missing_keys(response) == ["companyContact", "companyIban", "customerEmail"]


@pytest.mark.parametrize("character", ["漢", "\uf0a7"])
def test_unprintable_character_is_named_with_its_line(owner_client, project, character):
    lines = [build_line(), build_line(description=f"Muster {character}")]

    response = post_finalise(owner_client, create_quote(owner_client, project, lines=lines))

    assert read_error(response) == (422, "unprintable_character")
    assert response.json()["details"] == {"character": character, "field": "line", "position": "2"}


def test_unprintable_character_is_traced_to_customer(owner_client):
    project = create_billable_project(owner_client, name="王 Bau")

    response = post_finalise(owner_client, create_quote(owner_client, project))

    assert response.json()["details"] == {"character": "王", "field": "customer"}


def test_latin_text_needs_no_trial_rendering(owner_client, project):
    draft = create_quote(owner_client, project, opening_text="Grüße,\nHerr Dvořák – 12 m² für 5 €")

    with patch.object(renderer, "compile_letter") as compile_trial_letter:
        post_finalise(owner_client, draft).raise_for_status()

    compile_trial_letter.assert_not_called()


def test_invoice_stays_final_when_rendering_fails(unrendered_invoice):
    assert (unrendered_invoice["status"], unrendered_invoice["pdfRef"]) == ("final", None)


def test_periodic_job_renders_missing_pdf(owner_client, resources, unrendered_invoice):
    owner_client.http_client.portal.call(files.retry_unrendered_calcdocs, resources)

    invoice = get_calcdoc(owner_client, unrendered_invoice)
    assert "RE-2027-0001" in read_pdf_text(owner_client, invoice)


def test_concurrent_rendering_leaves_one_object(owner_client, resources, unrendered_invoice):
    async def render_twice():
        calcdoc_id = UUID(unrendered_invoice["id"])
        await asyncio.gather(*(files.store_final_files(resources, calcdoc_id) for _ in range(2)))

    owner_client.http_client.portal.call(render_twice)

    assert len(resources.file_store.list(owner_client.member["companyId"]).collect()) == 1


def test_repeated_finalising_adds_no_second_document(owner_client, project):
    post_finalise(owner_client, issue_quote(owner_client, project))

    assert len(list_records(owner_client, "/documents")) == 1
