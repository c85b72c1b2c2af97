import pytest

from tests.calcdocs.factories import (
    build_line,
    cancel_invoice,
    create_invoice,
    issue_invoice,
    issue_quote,
    post_finalise,
)
from tests.clients import read_success
from tests.factories import build_payload, create_project, create_record, read_error


@pytest.fixture(name="usage")
def create_usage(owner_client, project):
    fields = {"date": "2027-01-11", "kind": "material", "free_name": "Fugenmörtel"}
    return create_record(
        owner_client, "/usages", project_id=project["id"], qty="5", unit="kg", **fields
    )


@pytest.fixture(name="lines")
def build_lines_from_usage(usage):
    source = {"kind": "usage", "id": usage["id"], "value": usage["qty"]}
    return [build_line(name="Fugenmörtel", sources=[source])]


def test_source_cannot_be_billed_twice(owner_client, project, lines):
    issue_invoice(owner_client, project, lines=lines)

    response = post_finalise(owner_client, create_invoice(owner_client, project, lines=lines))

    assert read_error(response) == (409, "source_already_billed")
    assert response.json()["details"] == {"lineName": "Fugenmörtel", "number": "RE-2027-0001"}


def test_quoted_source_can_be_billed(owner_client, project, lines):
    issue_quote(owner_client, project, lines=lines)

    assert issue_invoice(owner_client, project, lines=lines)["status"] == "final"


def test_cancelling_frees_sources(owner_client, project, lines):
    _, draft = cancel_invoice(owner_client, issue_invoice(owner_client, project, lines=lines))

    assert post_finalise(owner_client, draft).status_code == 200


def test_final_invoice_repeats_sources_of_progress_invoice(owner_client, project, lines):
    issue_invoice(owner_client, project, lines=lines, invoice_type="progress")
    draft = create_invoice(owner_client, project, lines=lines, invoice_type="final")

    assert post_finalise(owner_client, draft).status_code == 200


def test_source_of_other_project_is_not_found(owner_client, lines):
    other_project = create_project(owner_client)
    payload = build_payload(project_id=other_project["id"], kind="quote", lines=lines)

    assert owner_client.post("/calcdocs", json=payload).status_code == 404


def test_draft_stays_editable_after_its_source_is_deleted(owner_client, project, usage, lines):
    draft = create_invoice(owner_client, project, lines=lines)
    read_success(owner_client.delete(f"/usages/{usage['id']}"))

    response = owner_client.patch(
        f"/calcdocs/{draft['id']}", json={"lines": [*lines, build_line()]}
    )

    assert response.status_code == 200
