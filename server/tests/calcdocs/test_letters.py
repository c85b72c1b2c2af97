import io
from decimal import Decimal
from unittest.mock import patch

import pytest
from PIL import Image
from pypdf import PdfReader

from lotwerk.fields import Language
from lotwerk.letters import images
from lotwerk.letters.renderer import PRINTABLE_CHARACTERS
from lotwerk.letters.texts import load_texts
from tests.calcdocs.factories import (
    BUSINESS_CUSTOMER,
    COMPANY_DATA,
    build_line,
    create_billable_project,
    create_quote,
    extract_text,
    issue_invoice,
    issue_quote,
    open_pdf,
    read_pdf_text,
    update_company,
)
from tests.factories import upload_file


def test_languages_define_same_texts():
    german_keys, english_keys = (
        {section: list(texts) for section, texts in load_texts(language).items()}
        for language in Language
    )

    assert german_keys == english_keys


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("de", "1.234,500 m² 0,125 € 154,31 €"), ("en", "1,234.500 m² €0.125 €154.31")],
)
def test_numbers_follow_language_of_document(owner_client, project, language, expected_text):
    lines = [build_line(qty="1234.5", unit_price="0.125")]

    quote = issue_quote(owner_client, project, lines=lines, language=language)

    assert expected_text in read_pdf_text(owner_client, quote)


def test_following_page_repeats_table_header_and_is_numbered(owner_client, project):
    quote = issue_quote(owner_client, project, lines=[build_line()] * 30, language="de")

    text = extract_text(open_pdf(owner_client, quote).pages[1])

    assert "Pos. Leistung Menge Einzelpreis Gesamt" in text
    assert "Seite 2 von 2" in text


@pytest.mark.parametrize("name", ["<b>Müller & Söhne</b> #1 $x$", "Şahin Dvořák"])
def test_customer_name_is_printed_literally(owner_client, name):
    invoice = issue_invoice(owner_client, create_billable_project(owner_client, name=name))

    assert name in read_pdf_text(owner_client, invoice)


def test_pasted_text_is_printed(owner_client, project):
    lines = [build_line(name="Danke 👍", description="\uf0b7 Grund\x00ieren\x0b\uf0b7 Streichen")]

    text = read_pdf_text(owner_client, issue_invoice(owner_client, project, lines=lines))

    assert "Danke 👍 • Grundieren • Streichen" in text


@pytest.mark.parametrize("separator", ["", " ", "\n"])
def test_characters_that_skip_the_trial_rendering_are_printable(owner_client, project, separator):
    opening_text = separator.join(sorted(PRINTABLE_CHARACTERS))

    quote = issue_quote(owner_client, project, opening_text=opening_text)

    assert "ž" in read_pdf_text(owner_client, quote)


def test_unbroken_name_wraps_over_several_lines(owner_client, project):
    quote = issue_quote(owner_client, project, lines=[build_line(name="x" * 200)], language="de")

    text_lines = open_pdf(owner_client, quote).pages[0].extract_text().splitlines()

    assert 0 < max(line.count("x") for line in text_lines) < 70


def test_line_breaks_in_company_data_keep_letter_on_one_page(owner_client, project):
    update_company(owner_client, website="a\n" * 100, legal_notice="b\n" * 100)

    assert len(open_pdf(owner_client, issue_quote(owner_client, project)).pages) == 1


def test_private_customer_gets_labour_share_after_discount(owner_client, project):
    lines = [build_line(kind=kind) for kind in ("service", "machine", "material")]

    invoice = issue_invoice(owner_client, project, lines=lines, discount_pct="10", language="de")

    assert "Maschinenkosten von 214,20 €, davon 34,20 €" in read_pdf_text(owner_client, invoice)


@pytest.mark.parametrize(("is_business", "is_expected"), [(False, True), (True, False)])
def test_only_private_customer_gets_retention_notice(owner_client, is_business, is_expected):
    project = create_billable_project(owner_client, is_business=is_business)

    text = read_pdf_text(owner_client, issue_invoice(owner_client, project))

    assert ("14b" in text) is is_expected


@pytest.mark.parametrize("language", ["de", "en"])
@pytest.mark.parametrize(
    ("tax_treatment", "expected_text"),
    [
        ("reverse_charge", "Steuerschuldnerschaft des Leistungsempfängers"),
        ("small_business", "Steuerbefreiung für Kleinunternehmer"),
    ],
)
def test_exemption_has_statutory_wording(owner_client, language, tax_treatment, expected_text):
    project = create_billable_project(owner_client, **BUSINESS_CUSTOMER)

    invoice = issue_invoice(owner_client, project, tax_treatment=tax_treatment, language=language)

    assert expected_text in read_pdf_text(owner_client, invoice)


@pytest.mark.usefixtures("threaded_workers")
def test_payment_code_holds_account_amount_and_number(owner_client, project):
    update_company(owner_client, name="Becker\nAusbau")

    with patch.object(images, "make_epc_qr", wraps=images.make_epc_qr) as make_epc_qr:
        issue_invoice(owner_client, project)

    make_epc_qr.assert_called_once_with(
        "Becker Ausbau", COMPANY_DATA["iban"], Decimal("119.00"), text="RE-2027-0001"
    )


def test_letterhead_carries_logo(owner_client, project):
    logo = io.BytesIO()
    Image.new("RGBA", (300, 100), "navy").save(logo, "PNG")
    uploaded_file = upload_file(owner_client, content=logo.getvalue(), name="logo.png")
    update_company(owner_client, logo_ref=uploaded_file["fileRef"])

    [page] = open_pdf(owner_client, issue_quote(owner_client, project)).pages

    assert [embedded.image.size for embedded in page.images] == [(300, 100)]


def test_undecodable_logo_is_omitted():
    assert images.build_logo_svg(b"not an image") == ""


def test_preview_is_marked_as_draft(owner_client, project):
    draft = create_quote(owner_client, project, language="en")

    response = owner_client.get(f"/calcdocs/{draft['id']}/preview")

    assert "Quote (Draft)" in extract_text(*PdfReader(io.BytesIO(response.content)).pages)
