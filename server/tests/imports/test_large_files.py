"""A large file must neither stall other requests nor be parsed only to be refused."""

import threading
from unittest.mock import Mock

import pytest

from lotwerk.imports import router
from lotwerk.imports.sheets import MAX_GRID_ROW_COUNT
from lotwerk.imports.storage import BATCH_SIZE
from lotwerk.input_limits import MAX_IMPORT_ROWS
from tests.factories import read_error
from tests.imports.requests import build_zip, post_import, run_import

TABLE = "Name;Einheit;Preis\nFuge;m;4"
DATANORM_HEADER = "V;050;A;20270112;EUR;Baustoffe Nord;\r\n"


def build_datanorm_file(*article_numbers):
    records = [f"A;N;{number};Flexkleber;grau;PCE;1;1;2850;\r\n" for number in article_numbers]
    return DATANORM_HEADER + "".join(records)


def forbid_call(monkeypatch, target):
    monkeypatch.setattr(target, Mock(side_effect=AssertionError(f"{target} was called")))


@pytest.mark.parametrize(
    ("target", "function_name"),
    [("contacts", "merge_contacts"), ("catalog-items", "merge_catalog_items")],
)
def test_rows_are_merged_outside_the_event_loop(owner_client, monkeypatch, target, function_name):
    merge_threads = []

    def record_thread(*_arguments, **_options):
        merge_threads.append(threading.current_thread())
        return []

    monkeypatch.setattr(router, function_name, record_thread)

    run_import(owner_client, target, TABLE)

    [merge_thread] = merge_threads
    assert merge_thread is not owner_client.http_client.portal.call(threading.current_thread)


@pytest.mark.parametrize("target", ["contacts", "catalog-items"])
def test_dry_run_takes_no_company_lock(owner_client, monkeypatch, target):
    forbid_call(monkeypatch, "lotwerk.imports.router.begin_write")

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
def test_excessive_rows_are_refused_before_decoding(owner_client, monkeypatch, content):
    forbid_call(monkeypatch, "charset_normalizer.from_bytes")

    response = post_import(owner_client, "contacts", content)

    assert response.json()["details"]["problem"] == "too_many_rows"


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
