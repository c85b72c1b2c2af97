import asyncio

from lotwerk.after_restore import CompanyNumbering, prepare_restored_database
from tests.calcdocs.factories import update_company
from tests.clients import read_success


def test_feed_of_every_member_resets(settings, owner_client, worker_client, other_company_client):
    clients = [owner_client, worker_client, other_company_client]
    cursors = {client: read_success(client.get("/sync"))["cursor"] for client in clients}

    asyncio.run(prepare_restored_database(settings))

    pages = [client.get("/sync", params={"cursor": cursors[client]}).json() for client in clients]
    assert [page["isReset"] for page in pages] == [True, True, True]


def test_report_names_owner_and_next_numbers(settings, owner_client, worker_client):
    update_company(owner_client, next_quote_no=7, next_invoice_no=42)

    numberings = asyncio.run(prepare_restored_database(settings))

    expected = CompanyNumbering(
        company_name="Becker Ausbau",
        owner_emails=owner_client.member["email"],
        numbering_year=2027,
        next_quote_no=7,
        next_invoice_no=42,
    )
    assert expected in numberings
