import io

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from lotwerk.imports.datanorm.reader import read_entries
from lotwerk.imports.datanorm.records import Entry
from lotwerk.imports.problems import UnreadableFileError
from lotwerk.imports.schemas import ImportReport
from tests.clients import read_success
from tests.imports.requests import build_zip, post_import, run_import

V4_HEADER = "V 120127" + "Baustoffe Nord".ljust(115) + "04EUR"
V4_PRICE_HEADER = "V 120127" + "Preispflege".ljust(115) + "04EUR"
V5_HEADER = "V;050;A;20270112;EUR;Baustoffe Nord;Artikel;"
V4_ARTICLE = "A;N;K-25;00;Flexkleber;grau 25 kg;1;0;Sack;2850;;;T1;"
V5_ARTICLE = "A;N;K-25;Flexkleber;grau 25 kg;PCE;1;1;2850" + ";" * 15 + "T1;"


def build_file(*lines, encoding="cp850"):
    return "\r\n".join([*lines, "\x1a"]).encode(encoding)


def import_lines(client, *lines, **arguments):
    return run_import(client, "supplier-articles", build_file(*lines), **arguments)


def search_values(client, field_name, query="kleber"):
    articles = read_success(client.get("/supplier-articles", params={"query": query}))
    return [article[field_name] for article in articles]


@pytest.mark.parametrize(
    ("lines", "expected_price"),
    [
        ([V4_HEADER, V4_ARTICLE], "28.50"),
        ([V5_HEADER, V5_ARTICLE], "28.50"),
        ([V4_HEADER, V4_ARTICLE.replace(";1;0;", ";1;3;")], "0.0285"),
        ([V5_HEADER, V5_ARTICLE.replace(";1;1;", ";1;100;")], "0.285"),
        ([V4_HEADER, V4_ARTICLE.replace(";1;0;", ";9;0;")], None),
        ([V4_HEADER, "P;A;K-25;1;85700;1;5500;;;;;", V4_ARTICLE], "385.65"),
        ([V4_HEADER, V4_ARTICLE, "P;A;K-25;2;88;;;;;;;K-25;1;240;1;0;;;;;"], "0.88"),
        ([V5_HEADER, V5_ARTICLE, "P;K-25;2;1;1999;;"], "19.99"),
    ],
)
def test_purchase_price_is_per_unit_and_after_discounts(owner_client, lines, expected_price):
    import_lines(owner_client, *lines)

    assert search_values(owner_client, "purchasePrice") == [expected_price]


@pytest.mark.parametrize(
    "lines",
    [
        [V4_HEADER, V4_ARTICLE, "T;N;T1;;1;;Für innen;2;;und außen;"],
        [V4_HEADER, "D;N;K-25;1;F;;Für innen;2;F;;und außen;", V4_ARTICLE],
        [V5_HEADER, "T;N;T1;1;02;und außen;", "T;N;T1;1;01;Für innen;", V5_ARTICLE],
    ],
)
@pytest.mark.parametrize("encoding", ["cp850", "utf-8"])
def test_long_text_becomes_description(owner_client, lines, encoding):
    run_import(owner_client, "supplier-articles", build_file(*lines, encoding=encoding))

    assert search_values(owner_client, "description") == ["Für innen\nund außen"]


def test_price_file_updates_supplier_that_has_its_articles(owner_client):
    import_lines(owner_client, V4_HEADER, V4_ARTICLE)

    report = import_lines(owner_client, V4_PRICE_HEADER, "P;A;K-25;2;2000;;;;;;;")

    assert (report["supplierName"], report["updatedCount"]) == ("Baustoffe Nord", 1)


def test_price_of_unknown_article_is_reported(owner_client):
    report = import_lines(owner_client, V4_HEADER, "P;A;X-1;2;2000;;;;;;;")

    assert report["skippedRows"] == [
        {"row": 2, "column": "", "value": "X-1", "problem": "unknown_article"}
    ]


@pytest.mark.parametrize(
    ("header", "line", "expected_numbers"),
    [
        (V4_HEADER, "A;L;K-25;", []),
        (V5_HEADER, "B;L;K-25;", []),
        (V5_HEADER, "B;A;K-25;K-26;", ["K-26"]),
    ],
)
def test_later_file_deletes_or_renumbers_article(owner_client, header, line, expected_numbers):
    import_lines(owner_client, V4_HEADER, V4_ARTICLE)

    import_lines(owner_client, header, line)

    assert search_values(owner_client, "articleNumber") == expected_numbers


def test_archive_is_read_as_one_price_list(owner_client):
    files = {
        "DATANORM.001": build_file(V4_HEADER, V4_ARTICLE),
        "DATPREIS.001": build_file(V4_PRICE_HEADER, "P;A;K-25;2;2000;;;;;;;"),
    }

    run_import(owner_client, "supplier-articles", build_zip(files))

    assert search_values(owner_client, "purchasePrice") == ["20.00"]


def test_second_import_changes_nothing(owner_client):
    import_lines(owner_client, V4_HEADER, V4_ARTICLE)

    report = import_lines(owner_client, V4_HEADER, V4_ARTICLE)

    assert (report["createdCount"], report["updatedCount"], report["unchangedCount"]) == (0, 0, 1)


def test_dry_run_stores_nothing(owner_client):
    import_lines(owner_client, V4_HEADER, V4_ARTICLE, is_dry_run=True)

    assert read_success(owner_client.get("/suppliers")) == []


@pytest.mark.parametrize(
    ("content", "expected_problem"),
    [("Name;Preis", "not_datanorm"), (V5_HEADER.replace("EUR", "CHF"), "not_euro")],
)
def test_unreadable_file_names_problem(owner_client, content, expected_problem):
    response = post_import(owner_client, "supplier-articles", content)

    assert response.json()["details"]["problem"] == expected_problem


def test_archive_above_unpacked_limit_is_refused(owner_client, monkeypatch):
    monkeypatch.setattr("lotwerk.imports.sheets.MAX_UNPACKED_ARCHIVE_BYTES", 100)

    response = post_import(
        owner_client, "supplier-articles", build_zip({"DATANORM.001": V4_HEADER})
    )

    assert response.json()["details"]["problem"] == "archive_too_large"


def test_sale_price_includes_markup(owner_client):
    owner_client.patch("/company", json={"materialMarkupPct": "20"})
    import_lines(owner_client, V4_HEADER, V4_ARTICLE)

    assert search_values(owner_client, "salePrice") == ["34.20"]


@pytest.mark.parametrize(
    ("query", "expected_count"), [("dubel", 1), ("DUEBEL k-25", 1), ("d%bel", 0)]
)
def test_search_matches_umlaut_spellings_but_no_wildcards(owner_client, query, expected_count):
    import_lines(owner_client, V4_HEADER, V4_ARTICLE.replace("Flexkleber", "Spreizdübel"))

    assert len(search_values(owner_client, "name", query)) == expected_count


def test_search_omits_articles_of_other_company(owner_client, other_company_client):
    import_lines(other_company_client, V4_HEADER, V4_ARTICLE)

    assert search_values(owner_client, "name") == []


def test_worker_cannot_search_articles(worker_client):
    assert worker_client.get("/supplier-articles", params={"query": "kleber"}).status_code == 403


FIELDS = st.sampled_from(["", "0", "1", "2", "9", "L", "N", "5500", "9" * 30]) | st.text(max_size=4)
RECORDS = st.builds(
    lambda record_type, fields: ";".join([record_type, *fields]).encode(),
    st.sampled_from("ABDPTV"),
    st.lists(FIELDS, max_size=35),
)


@seed(20270112)
@settings(max_examples=150, deadline=None, database=None)
@given(
    st.sampled_from([V4_HEADER.encode(), V5_HEADER.encode(), b"PK\x03\x04"]),
    st.lists(RECORDS | st.binary(max_size=40), max_size=6),
)
def test_parser_raises_only_its_own_error(header, lines):
    try:
        entries = list(read_entries(io.BytesIO(b"\r\n".join([header, *lines])), ImportReport()))
    except UnreadableFileError:
        entries = []

    assert all(isinstance(entry, Entry) for _, entry in entries)
