import pytest

from tests.factories import list_records
from tests.imports.requests import run_import


def build_card(*lines, version="3.0"):
    return "\r\n".join(["BEGIN:VCARD", f"VERSION:{version}", *lines, "END:VCARD", ""])


def import_card(client, *lines, version="3.0"):
    run_import(client, "contacts", build_card(*lines, version=version))
    [contact] = list_records(client, "/contacts")
    return contact


@pytest.mark.parametrize(
    ("version", "line"),
    [
        ("2.1", "TEL;CELL;PREF:+491713920045"),
        ("3.0", "item1.TEL;type=CELL;type=VOICE:+491713920045"),
        ("4.0", 'TEL;VALUE=uri;TYPE="voice,cell":tel:+491713920045'),
    ],
)
def test_mobile_number_is_read_from_each_version(owner_client, version, line):
    contact = import_card(owner_client, "FN:Weber", line, version=version)

    assert contact["phones"] == [{"label": "mobile", "number": "+491713920045"}]


@pytest.mark.parametrize(
    ("line", "expected_name"),
    [
        ("N:Weber;Anna;;;", "Anna Weber"),
        ("FN:Anna We\r\r\n ber", "Anna Weber"),
        ("FN:Weber, Anna", "Weber, Anna"),
        ("FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=BC=\r\nller", "Müller"),
        ("FN;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:M=FCller", "Müller"),
        ("FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Weber=80", "Weber\ufffd"),
        ("ORG:Roth, Lang und Partner;Einkauf", "Roth, Lang und Partner"),
    ],
)
def test_name_is_read(owner_client, line, expected_name):
    assert import_card(owner_client, line, version="2.1")["name"] == expected_name


def test_further_addresses_are_kept_in_notes(owner_client):
    contact = import_card(
        owner_client,
        "FN:Weber",
        "EMAIL:first@post.example",
        "EMAIL:second@post.example",
        "ADR:;;Am Bach 2;Hanau;;63450;",
        "ADR:;;Werkweg 1;Mainz;;55116;",
    )

    assert (contact["city"], contact["notes"]) == (
        "Hanau",
        "second@post.example\nWerkweg 1 55116 Mainz",
    )


def test_damaged_card_does_not_reject_file(owner_client):
    report = run_import(
        owner_client, "contacts", build_card("no property") + build_card("FN:Weber")
    )

    assert (report["createdCount"], [row["row"] for row in report["skippedRows"]]) == (1, [1])


def test_cards_with_carriage_returns_as_line_ends_are_all_read(owner_client):
    cards = [f"BEGIN:VCARD\rVERSION:3.0\rFN:{name}\rEND:VCARD\r" for name in ("Weber", "Roth")]

    assert run_import(owner_client, "contacts", "".join(cards))["createdCount"] == 2


def test_card_with_an_indented_first_line_is_read(owner_client):
    content = build_card("FN:Weber") + "  " + build_card("FN:Roth")

    assert run_import(owner_client, "contacts", content)["createdCount"] == 2
