"""A large file must neither stall other requests nor be parsed only to be refused."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from lotwerk.imports import service
from lotwerk.imports.datanorm import merge
from lotwerk.imports.sheets import MAX_GRID_ROW_COUNT
from lotwerk.imports.storage import BATCH_SIZE
from lotwerk.input_limits import MAX_IMPORT_ROWS
from tests.factories import create_catalog_item, create_contact, read_error
from tests.imports.requests import (
    build_rows_xml,
    build_workbook,
    build_workbook_from_xml,
    build_zip,
    post_import,
    run_import,
)

TABLE = "Name;Einheit;Preis\nFuge;m;4"
CONTACT_TABLE = "Name;Ort\nWeber;Mainz"
WRITE_TIMEOUT_SECONDS = 30
DATANORM_HEADER = "V;050;A;20270112;EUR;Baustoffe Nord;\r\n"


def build_datanorm_file(*article_numbers):
    records = [f"A;N;{number};Flexkleber;grau;PCE;1;1;2850;\r\n" for number in article_numbers]
    return DATANORM_HEADER + "".join(records)


def list_contact_values(client):
    contacts = client.get("/contacts").json()["items"]
    return [(contact["name"], contact["city"], contact["notes"]) for contact in contacts]


def forbid_call(monkeypatch, target):
    monkeypatch.setattr(target, Mock(side_effect=AssertionError(f"{target} was called")))


@pytest.fixture
def write_during_planning(monkeypatch):
    """Return a function that schedules a write for the moment between planning and storing."""
    pending_writes = []
    plan_import = service.plan_import

    async def plan_and_write(*arguments, **options):
        plan = await plan_import(*arguments, **options)
        if pending_writes:
            await asyncio.wait_for(asyncio.to_thread(pending_writes.pop()), WRITE_TIMEOUT_SECONDS)
        return plan

    monkeypatch.setattr(service, "plan_import", plan_and_write)
    return pending_writes.append


@pytest.mark.parametrize("target", ["contacts", "catalog-items"])
@pytest.mark.parametrize("function_name", ["tables.read_grids", "plans.serialize_batches"])
def test_table_is_processed_in_another_process(owner_client, monkeypatch, target, function_name):
    forbid_call(monkeypatch, f"lotwerk.imports.{function_name}")

    assert run_import(owner_client, target, TABLE)["createdCount"] == 1


def test_contact_created_during_planning_is_matched(owner_client, write_during_planning):
    write_during_planning(lambda: create_contact(owner_client, name="Weber"))

    run_import(owner_client, "contacts", CONTACT_TABLE)

    assert list_contact_values(owner_client) == [("Weber", "Mainz", "")]


def test_edit_during_planning_is_kept(owner_client, write_during_planning):
    url = f"/contacts/{create_contact(owner_client, name='Weber')['id']}"
    write_during_planning(lambda: owner_client.patch(url, json={"notes": "Hund im Hof"}))

    run_import(owner_client, "contacts", CONTACT_TABLE)

    assert list_contact_values(owner_client) == [("Weber", "Mainz", "Hund im Hof")]


def test_contact_deleted_during_planning_is_not_restored(owner_client, write_during_planning):
    contact = create_contact(owner_client, name="Weber", notes="Hund im Hof")
    create_contact(owner_client, name="Adler")
    write_during_planning(lambda: owner_client.delete(f"/contacts/{contact['id']}"))

    run_import(owner_client, "contacts", CONTACT_TABLE)

    assert ("Weber", "Mainz", "") in list_contact_values(owner_client)


def test_other_write_during_planning_does_not_repeat_the_plan(
    owner_client, monkeypatch, write_during_planning
):
    def write_and_forbid_planning():
        create_catalog_item(owner_client)
        forbid_call(monkeypatch, "lotwerk.imports.service.plan_import")

    write_during_planning(write_and_forbid_planning)

    assert run_import(owner_client, "contacts", CONTACT_TABLE)["createdCount"] == 1


@pytest.mark.parametrize("target", ["contacts", "catalog-items"])
def test_dry_run_takes_no_company_lock(owner_client, monkeypatch, target):
    forbid_call(monkeypatch, "lotwerk.imports.service.begin_write")

    assert run_import(owner_client, target, TABLE, is_dry_run=True)["createdCount"] == 1


def test_rows_beyond_one_batch_are_stored_and_matched(owner_client):
    table = "Name\n" + "".join(f"Kunde {index}\n" for index in range(BATCH_SIZE + 1))
    run_import(owner_client, "contacts", table)

    assert run_import(owner_client, "contacts", table)["unchangedCount"] == BATCH_SIZE + 1


@pytest.mark.parametrize(
    "content",
    [
        "Name\n" + '"Weber"\n' * MAX_GRID_ROW_COUNT,
        "BEGIN:VCARD\nFN:Weber\nEND:VCARD\n" * (MAX_IMPORT_ROWS + 1),
    ],
    ids=["csv", "vcard"],
)
@pytest.mark.usefixtures("threaded_workers")
def test_excessive_rows_are_refused_before_decoding(owner_client, monkeypatch, content):
    forbid_call(monkeypatch, "charset_normalizer.from_bytes")

    response = post_import(owner_client, "contacts", content)

    assert response.json()["details"]["problem"] == "too_many_rows"


@pytest.mark.usefixtures("threaded_workers")
def test_line_breaks_within_cell_do_not_count_as_rows(owner_client, monkeypatch):
    monkeypatch.setattr("lotwerk.imports.sheets.MAX_GRID_ROW_COUNT", 2)

    report = run_import(owner_client, "contacts", 'Name;Notizen\nWeber;"Hund\nim\nHof"')

    assert report["createdCount"] == 1


@pytest.mark.parametrize(
    "content",
    [
        build_datanorm_file(1, 2),
        build_zip({"DATANORM.001": build_datanorm_file(1), "DATANORM.002": build_datanorm_file(2)}),
    ],
    ids=["file", "archive"],
)
def test_excessive_articles_are_refused_before_parsing(owner_client, monkeypatch, content):
    monkeypatch.setattr("lotwerk.imports.datanorm.reader.MAX_SUPPLIER_ARTICLES", 1)
    forbid_call(monkeypatch, "lotwerk.imports.datanorm.reader.parse_record")

    response = post_import(owner_client, "supplier-articles", content)

    assert read_error(response) == (422, "limit_exceeded")


def test_workbook_with_excessive_cell_range_is_refused(owner_client):
    wide_row = ["Name"] * 5_000
    workbook = build_workbook(Liste=[wide_row, *[["Weber"]] * 1_100])

    response = post_import(owner_client, "contacts", workbook, is_dry_run=True)

    assert response.json()["details"]["problem"] == "too_many_cells"


@pytest.mark.usefixtures("threaded_workers")
@pytest.mark.parametrize("declared_range", ["A1:XFD2000", None])
def test_distant_value_is_refused_before_the_workbook_is_loaded(
    owner_client, monkeypatch, declared_range
):
    forbid_call(monkeypatch, "lotwerk.imports.sheets.CalamineWorkbook")
    workbook = build_workbook_from_xml(
        declared_range=declared_range,
        Liste='<row r="1"><c r="XFD1"><v>1</v></c></row>'
        '<row r="2000"><c r="A2000"><v>2</v></c></row>',
    )

    response = post_import(owner_client, "contacts", workbook)

    assert response.json()["details"]["problem"] == "too_many_cells"


def test_workbook_with_a_small_declared_range_is_imported(owner_client):
    rows_xml = build_rows_xml([["Name"], ["Weber"]])
    workbook = build_workbook_from_xml(declared_range="A1:A2", Liste=rows_xml)

    assert run_import(owner_client, "contacts", workbook)["createdCount"] == 1


def test_distant_cell_with_only_a_style_does_not_count(owner_client):
    styled_row_xml = '<row r="2000"><c r="XFD2000" s="1"/></row>'
    workbook = build_workbook_from_xml(
        declared_range="A1:XFD2000", Liste=build_rows_xml([["Name"], ["Weber"]]) + styled_row_xml
    )

    assert run_import(owner_client, "contacts", workbook)["createdCount"] == 1


def test_repeated_plan_does_not_wait_for_other_imports(
    anonymous_client, owner_client, write_during_planning
):
    limiter = service.WORKER_PROCESS_LIMITER
    other_imports = [object() for _ in range(limiter.total_tokens)]
    portal = anonymous_client.portal

    def write_and_occupy_workers():
        create_contact(owner_client, name="Adler")
        for borrower in other_imports:
            portal.call(limiter.acquire_on_behalf_of, borrower)

    write_during_planning(write_and_occupy_workers)

    with ThreadPoolExecutor() as executor:
        report = executor.submit(run_import, owner_client, "contacts", CONTACT_TABLE)
        try:
            assert report.result(WRITE_TIMEOUT_SECONDS)["createdCount"] == 1
        finally:
            for borrower in other_imports:
                portal.call(limiter.release_on_behalf_of, borrower)


def test_datanorm_import_does_not_block_writes(owner_client, monkeypatch):
    report_outcomes = merge.report_outcomes

    async def write_and_report_outcomes(*arguments):
        write = asyncio.to_thread(create_contact, owner_client)
        await asyncio.wait_for(write, WRITE_TIMEOUT_SECONDS)
        await report_outcomes(*arguments)

    monkeypatch.setattr(merge, "report_outcomes", write_and_report_outcomes)

    report = run_import(owner_client, "supplier-articles", build_datanorm_file(1))

    assert report["createdCount"] == 1
