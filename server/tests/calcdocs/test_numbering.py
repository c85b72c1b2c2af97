from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

from tests.calcdocs.factories import (
    create_quote,
    issue_invoice,
    issue_quote,
    post_finalise,
    update_company,
)
from tests.clients import read_success
from tests.factories import read_error


def test_number_has_prefix_year_of_finalising_and_padded_counter(owner_client, project, clock):
    clock.now = datetime(2025, 6, 2, tzinfo=UTC)

    assert issue_quote(owner_client, project)["number"] == "AN-2025-0001"


def test_quotes_and_invoices_count_separately(owner_client, project):
    issue_quote(owner_client, project)

    assert issue_invoice(owner_client, project)["number"] == "RE-2027-0001"


def test_concurrent_repeated_requests_number_each_draft_once(owner_client, project):
    drafts = [create_quote(owner_client, project) for _ in range(20)]

    def request_number(draft):
        return read_success(post_finalise(owner_client, draft))["number"]

    with ThreadPoolExecutor(max_workers=40) as executor:
        numbers = list(executor.map(request_number, drafts * 2))

    assert sorted(numbers[:20]) == [f"AN-2027-{counter:04d}" for counter in range(1, 21)]
    assert numbers[20:] == numbers[:20]


def test_counter_restarts_at_new_year_in_company_time_zone(owner_client, project, clock):
    clock.now = datetime(2026, 12, 31, 22, 30, tzinfo=UTC)
    update_company(owner_client, next_invoice_no=147)
    last_invoice = issue_invoice(owner_client, project)

    clock.now = datetime(2026, 12, 31, 23, 30, tzinfo=UTC)
    first_invoice = issue_invoice(owner_client, project)

    assert (last_invoice["number"], first_invoice["number"]) == ("RE-2026-0147", "RE-2027-0001")


def test_time_zone_change_back_into_old_year_repeats_no_number(owner_client, project, clock):
    clock.now = datetime(2026, 12, 31, 22, 30, tzinfo=UTC)
    issue_quote(owner_client, project)
    clock.now = datetime(2026, 12, 31, 23, 30, tzinfo=UTC)
    issue_quote(owner_client, project)

    update_company(owner_client, time_zone="Europe/London")

    assert issue_quote(owner_client, project)["number"] == "AN-2026-0002"


def test_next_number_cannot_be_lowered(owner_client):
    update_company(owner_client, next_quote_no=40)

    response = owner_client.patch("/company", json={"nextQuoteNo": 39})

    assert read_error(response) == (409, "next_number_too_low")
    assert response.json()["details"] == {"field": "nextQuoteNo", "minimum": "40"}


def test_minimum_of_next_number_restarts_in_new_year(owner_client, project, clock):
    clock.now = datetime(2026, 12, 30, tzinfo=UTC)
    update_company(owner_client, next_quote_no=500)
    clock.now = datetime(2027, 1, 2, tzinfo=UTC)

    update_company(owner_client, next_quote_no=10)

    assert issue_quote(owner_client, project)["number"] == "AN-2027-0010"


def test_refused_finalisation_consumes_no_number(owner_client, project):
    post_finalise(owner_client, create_quote(owner_client, project, opening_text="漢"))

    assert issue_quote(owner_client, project)["number"] == "AN-2027-0001"
