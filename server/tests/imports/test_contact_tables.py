from uuid import uuid4

import pytest

from lotwerk.input_limits import MAX_IMPORT_ROWS, MAX_NOTE_LENGTH
from tests.factories import create_contact, list_records, read_error
from tests.imports.requests import (
    ERROR_CELL,
    build_workbook,
    build_workbook_from_xml,
    post_import,
    run_import,
)

ZIP_DIRECTORY_SIGNATURE = b"PK\x01\x02"
ZIP_VERSION_OFFSET = 6
CLEAN_CSV = """Name;Straße;PLZ;Ort
Jürgen Müller;Königsbrücker Straße 5;01099;Dresden
Bäckerei Groß;Große Bäckerstraße 2;21335;Lüneburg
"""
EXPECTED_CONTACTS = [
    ("Bäckerei Groß", "Große Bäckerstraße 2", "21335", "Lüneburg"),
    ("Jürgen Müller", "Königsbrücker Straße 5", "01099", "Dresden"),
]
WORKBOOK_ROWS = [
    ["Name", "Straße", "PLZ", "Ort"],
    *([name, street, int(code), city] for name, street, code, city in EXPECTED_CONTACTS),
]
SAVED_FORMS = {
    "clean": CLEAN_CSV,
    "commas": CLEAN_CSV.replace(";", ","),
    "tabs in UTF-16": CLEAN_CSV.replace(";", "\t").encode("utf-16"),
    "Windows-1252": CLEAN_CSV.replace("\n", "\r\n").encode("cp1252"),
    "byte order mark": CLEAN_CSV.encode("utf-8-sig"),
    "title": f"Kundenliste, Stand Januar\n\n{CLEAN_CSV}",
    "empty rows": CLEAN_CSV.replace("\n", "\n;;;\n"),
    "upper-case header": CLEAN_CSV.replace("Name;Straße", "NAME;STRASSE"),
    "lost leading zero": CLEAN_CSV.replace("01099", "1099"),
    "workbook": build_workbook(Deckblatt=[["Kunden"]], Liste=WORKBOOK_ROWS),
}


def list_contact_fields(client, *field_names):
    contacts = sorted(list_records(client, "/contacts"), key=lambda contact: contact["name"])
    return [tuple(contact[name] for name in field_names) for contact in contacts]


@pytest.mark.parametrize("content", SAVED_FORMS.values(), ids=SAVED_FORMS)
def test_saved_form_gives_same_contacts(owner_client, content):
    run_import(owner_client, "contacts", content)

    assert (
        list_contact_fields(owner_client, "name", "address", "postalCode", "city")
        == EXPECTED_CONTACTS
    )


def test_dry_run_reports_without_changing_anything(owner_client):
    report = run_import(owner_client, "contacts", CLEAN_CSV, is_dry_run=True)

    assert (report["createdCount"], list_records(owner_client, "/contacts")) == (2, [])


def test_second_import_creates_no_duplicates(owner_client):
    run_import(owner_client, "contacts", CLEAN_CSV)

    report = run_import(owner_client, "contacts", CLEAN_CSV)

    assert (report["createdCount"], report["updatedCount"], report["unchangedCount"]) == (0, 0, 2)


def test_import_completes_existing_contact_and_keeps_its_other_fields(owner_client):
    create_contact(owner_client, name="Weber", email="w@post.example", type="prospect")

    run_import(owner_client, "contacts", "Name;E-Mail;Ort\nWeber;w@post.example;Hanau")

    assert list_contact_fields(owner_client, "type", "city") == [("prospect", "Hanau")]


def test_namesake_with_other_email_is_new_contact(owner_client):
    create_contact(owner_client, name="Weber", email="first@post.example")

    report = run_import(owner_client, "contacts", "Name;E-Mail\nWeber;second@post.example")

    assert report["createdCount"] == 1


def test_name_column_beside_first_name_is_last_name(owner_client):
    run_import(owner_client, "contacts", "Name;Vorname\nSchmidt;Anna")

    assert list_contact_fields(owner_client, "name") == [("Anna Schmidt",)]


def test_outlook_addresses_are_not_mixed(owner_client):
    content = (
        "Nachname,Straße geschäftlich,Straße privat,Ort privat\nRoth,Werkweg 1,Am Bach 2,Hanau"
    )

    run_import(owner_client, "contacts", content)

    assert list_contact_fields(owner_client, "address", "city", "notes") == [
        ("Werkweg 1", "", "Am Bach 2 Hanau")
    ]


def test_austrian_postcode_gets_no_leading_zero(owner_client):
    run_import(owner_client, "contacts", "Name;PLZ;Ort\nHuber;1010;Wien")

    assert list_contact_fields(owner_client, "postalCode", "countryCode") == [("1010", "AT")]


def test_user_maps_unrecognized_column(owner_client):
    content = "Auftraggeber;Ort\nWeber;Hanau"

    run_import(
        owner_client, "contacts", content, options={"columnFields": {"0": "name", "1": None}}
    )

    assert list_contact_fields(owner_client, "name", "city") == [("Weber", "")]


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_problem"),
    [
        (";0171 3920045;", "", "missing_name"),
        ("Weber;4,91714E+11;", "Handy", "damaged_by_spreadsheet"),
        ("Weber;;Atlantis", "Land", "unknown_value"),
        (f"{'W' * 201};;", "Name", "too_long"),
        ("Weber;;DE;surplus", "", "extra_cells"),
        ("Roth;;", "", "duplicate"),
    ],
    ids=range(6),
)
def test_skipped_row_names_row_column_and_problem(
    owner_client, row, expected_column, expected_problem
):
    report = run_import(owner_client, "contacts", f"Name;Handy;Land\nRoth;;\n{row}")

    [skipped] = report["skippedRows"]
    assert (skipped["row"], skipped["column"], skipped["problem"]) == (
        3,
        expected_column,
        expected_problem,
    )


@pytest.mark.parametrize(
    ("content", "expected_problem"),
    [
        (b"", "no_rows"),
        (b"PK\x03\x04 truncated", "unknown_format"),
        ('Name;Ort\n"Weber;Hanau\nRoth;Mainz', "broken_quoting"),
        ("Name\n" + "Weber\n" * (MAX_IMPORT_ROWS + 1), "too_many_rows"),
    ],
    ids=range(4),
)
def test_unreadable_file_names_problem(owner_client, content, expected_problem):
    response = post_import(owner_client, "contacts", content)

    assert (response.status_code, response.json()["details"]["problem"]) == (422, expected_problem)


@pytest.mark.parametrize("target", ["contacts", "catalog-items", "supplier-articles"])
def test_worker_cannot_import(worker_client, target):
    assert read_error(post_import(worker_client, target, CLEAN_CSV)) == (403, "forbidden")


@pytest.mark.parametrize("language", ["de", "en"])
def test_export_imports_again_unchanged(owner_client, other_company_client, language):
    contact = create_contact(
        owner_client,
        type="supplier",
        name="=Müller; & Söhne",
        company="ACME",
        phones=[
            {"label": "fax", "number": "+49 69 90009 1"},
            {"label": "other", "number": "069 2"},
        ],
        postal_code="1010",
        country_code="AT",
        notes='Zeile "eins"\nZeile zwei',
    )
    exported = owner_client.get("/exports/contacts", params={"language": language}).content

    run_import(other_company_client, "contacts", exported)

    [imported] = list_records(other_company_client, "/contacts")
    assert imported | {"id": contact["id"]} == contact


@pytest.mark.parametrize(("city", "expected_latitude"), [("Hanau", 50.1), ("Mainz", None)])
def test_coordinates_are_cleared_when_address_changes(owner_client, city, expected_latitude):
    create_contact(owner_client, name="Petra Weber", city="Hanau", lat=50.1, lng=8.9)

    run_import(owner_client, "contacts", f"Name;Ort;Notizen\nPetra Weber;{city};Hund im Hof")

    [contact] = list_records(owner_client, "/contacts")
    assert contact["lat"] == expected_latitude


def test_row_is_skipped_when_merged_notes_exceed_limit(owner_client):
    create_contact(owner_client, name="Petra Weber", notes="x" * MAX_NOTE_LENGTH)

    report = run_import(owner_client, "contacts", "Name;Notizen\nPetra Weber;Hund im Hof")

    assert [row["problem"] for row in report["skippedRows"]] == ["too_long"]


def test_error_cell_of_workbook_is_reported(owner_client):
    workbook = build_workbook(Liste=[["Name", "Telefon"], ["Petra Weber", ERROR_CELL]])

    [skipped] = run_import(owner_client, "contacts", workbook)["skippedRows"]

    assert (skipped["column"], skipped["problem"]) == ("Telefon", "damaged_by_spreadsheet")


def test_row_with_shared_email_is_matched_before_namesake_without_one(owner_client):
    contact = create_contact(owner_client, name="Weber", email="w@post.example")

    run_import(
        owner_client, "contacts", "Name;E-Mail;Ort\nWeber;;Mainz\nWeber;w@post.example;Hanau"
    )

    assert owner_client.get(f"/contacts/{contact['id']}").json()["city"] == "Hanau"


def test_workbook_with_unsupported_zip_version_is_unreadable(owner_client):
    workbook = bytearray(build_workbook(Liste=WORKBOOK_ROWS))
    workbook[workbook.index(ZIP_DIRECTORY_SIGNATURE) + ZIP_VERSION_OFFSET] = 99

    response = post_import(owner_client, "contacts", bytes(workbook))

    assert read_error(response) == (422, "import_unreadable")


def test_workbook_with_undecodable_member_name_is_unreadable(owner_client):
    workbook = build_workbook(Büro=WORKBOOK_ROWS).replace("ü".encode(), b"\xff\xff")

    response = post_import(owner_client, "contacts", workbook)

    assert read_error(response) == (422, "import_unreadable")


def test_workbook_with_malformed_worksheet_is_unreadable(owner_client):
    response = post_import(owner_client, "contacts", build_workbook_from_xml(Liste="<row><c>"))

    assert read_error(response) == (422, "import_unreadable")


def test_lowest_id_wins_among_identical_namesakes(owner_client):
    lower_id, higher_id = sorted(str(uuid4()) for _ in range(2))
    create_contact(owner_client, id=higher_id, name="Weber")
    create_contact(owner_client, id=lower_id, name="Weber")

    run_import(owner_client, "contacts", "Name;Ort\nWeber;Mainz")

    assert owner_client.get(f"/contacts/{lower_id}").json()["city"] == "Mainz"


@pytest.mark.parametrize("cell", ['=" "', "069 1 :::   ::: 069 2"])
def test_blank_phone_number_does_not_skip_its_row(owner_client, cell):
    report = run_import(owner_client, "contacts", f"Name;Telefon\nWeber;{cell}")

    assert report["skippedRows"] == []
