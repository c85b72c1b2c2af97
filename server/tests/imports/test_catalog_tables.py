import pytest

from tests.clients import read_success
from tests.factories import create_catalog_item, list_records
from tests.imports.requests import build_workbook, post_import, run_import

HEADER = "Nr.;Bezeichnung;Einheit;Preis (€);Formel\n"


def import_rows(client, rows):
    return run_import(client, "catalog-items", HEADER + rows)


def list_item_values(client, field_name):
    items = sorted(list_records(client, "/catalog-items"), key=lambda item: item["code"])
    return [item[field_name] for item in items]


@pytest.mark.parametrize(
    ("text", "expected_unit"),
    [("m²", "m2"), ("qm", "m2"), ("lfm", "m"), ("Stk.", "pc"), ("St", "pc"), ("Std.", "h")],
)
def test_unit_is_read_as_people_write_it(owner_client, text, expected_unit):
    import_rows(owner_client, f"1;Fliesen;{text};10")

    assert list_item_values(owner_client, "unit") == [expected_unit]


@pytest.mark.parametrize(
    ("text", "expected_price"),
    [
        ("15,38", "15.38"),
        ("15.38", "15.38"),
        ("1.234,56 €", "1234.56"),
        ("EUR 12,-", "12.00"),
        ("3,25E+01", "32.50"),
    ],
)
def test_price_is_read_as_people_write_it(owner_client, text, expected_price):
    import_rows(owner_client, f"1;Fliesen;m;{text}")

    assert list_item_values(owner_client, "unitPrice") == [expected_price]


def test_other_prices_of_column_decide_ambiguous_one(owner_client):
    import_rows(owner_client, "1;Bad;St;1.234\n2;Fuge;m;4,50")

    assert list_item_values(owner_client, "unitPrice") == ["1234.00", "4.50"]


def test_number_cell_of_workbook_is_not_ambiguous(owner_client):
    workbook = build_workbook(Preise=[["Name", "Unit", "Price"], ["Dübel", "pc", 1.234]])

    run_import(owner_client, "catalog-items", workbook)

    assert list_item_values(owner_client, "unitPrice") == ["1.234"]


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_problem"),
    [
        ("1;Bad;St;1.234", "Preis (€)", "ambiguous_number"),
        ("1;Bad;St;auf Anfrage", "Preis (€)", "invalid_number"),
        ("1;Bad;St;-5", "Preis (€)", "invalid_number"),
        ("1;Bad;Fuder;5", "Einheit", "unknown_value"),
        ("1;Bad;qm;5;l*x", "Formel", "invalid_formula"),
        ("1;Bad;qm;5;l/0", "Formel", "invalid_formula"),
        ("1;Bad;;5", "", "missing_unit"),
        ("1;Bad;St;", "", "missing_price"),
    ],
)
def test_skipped_row_names_column_and_problem(owner_client, row, expected_column, expected_problem):
    [skipped] = import_rows(owner_client, row)["skippedRows"]

    assert (skipped["column"], skipped["problem"]) == (expected_column, expected_problem)


def test_row_with_known_code_updates_item(owner_client):
    create_catalog_item(owner_client, code="F-1", unit_price="30.00")

    import_rows(owner_client, "F-1;Fliesen;qm;35")

    assert list_item_values(owner_client, "unitPrice") == ["35.00"]


@pytest.mark.parametrize(("formula", "expected_formula"), [("", "l"), ("2*l", "2*l")])
def test_only_default_formula_follows_imported_unit(owner_client, formula, expected_formula):
    create_catalog_item(owner_client, code="F-1", unit="m2", formula=formula)

    import_rows(owner_client, "F-1;Fliesen;lfm;35")

    assert list_item_values(owner_client, "formula") == [expected_formula]


def test_updated_item_reaches_the_feed(owner_client):
    item = create_catalog_item(owner_client, code="F-1")
    cursor = read_success(owner_client.get("/sync"))["cursor"]

    import_rows(owner_client, "F-1;Fliesen;qm;35")

    feed = read_success(owner_client.get("/sync", params={"cursor": cursor}))
    assert [record["id"] for record in feed["records"]["catalogItems"]] == [item["id"]]


def test_row_without_code_is_not_imported_twice(owner_client):
    import_rows(owner_client, ";Fliesen;qm;35")

    assert import_rows(owner_client, ";Fliesen;qm;35")["unchangedCount"] == 1


@pytest.mark.usefixtures("threaded_workers")
def test_failed_import_keeps_none_of_its_changes(owner_client, monkeypatch):
    create_catalog_item(owner_client, code="F-1", unit_price="30.00")
    monkeypatch.setattr("lotwerk.catalog_items.service.MAX_CATALOG_ITEMS", 1)

    post_import(owner_client, "catalog-items", HEADER + "F-1;Fliesen;qm;35\nF-2;Fuge;m;4")

    assert list_item_values(owner_client, "unitPrice") == ["30.00"]


@pytest.mark.parametrize("language", ["de", "en"])
def test_export_imports_again_unchanged(owner_client, other_company_client, language):
    item = create_catalog_item(
        owner_client,
        code="007",
        kind="machine",
        trade="plumbing",
        description="- eins\n- zwei",
        unit_price="1.234",
        formula="2*(l+w)*h",
        deduction_threshold="2.500",
        active=False,
    )
    exported = owner_client.get("/exports/catalog-items", params={"language": language}).content

    run_import(other_company_client, "catalog-items", exported)

    [imported] = list_records(other_company_client, "/catalog-items")
    assert imported | {"id": item["id"]} == item


def test_row_without_code_does_not_overwrite_item_of_coded_row(owner_client):
    create_catalog_item(owner_client, code="F-1", name="Fliesen")

    import_rows(owner_client, "F-1;Fliesen XL;qm;35\n;Fliesen;qm;10")

    assert list_item_values(owner_client, "unitPrice") == ["10.00", "35.00"]


def test_blank_protected_name_is_reported_as_missing(owner_client):
    [skipped] = import_rows(owner_client, '1;=" ";m;4;')["skippedRows"]

    assert skipped["problem"] == "missing_name"
