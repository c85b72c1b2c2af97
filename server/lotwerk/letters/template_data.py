"""Builds the JSON that letter.typ lays out. Every value is finished text."""

from decimal import Decimal

from stdnum import iban

from lotwerk.calcdocs.content import CalcDocContent
from lotwerk.calcdocs.models import TaxTreatment
from lotwerk.calcdocs.snapshot import NamedAddress, Seller
from lotwerk.letters.images import build_payment_code_svg
from lotwerk.letters.wording import Wording

LABEL_KEYS = (
    "draft",
    "page",
    "page_separator",
    "position",
    "item",
    "quantity",
    "unit_price",
    "line_total",
    "payment_code",
)


def join_lines(text: str) -> str:
    """Undo line breaks in a single-line field, which could make the footer taller than the page."""
    return text.replace("\n", " ")


def join_texts(separator: str, *texts: str) -> str:
    return separator.join(join_lines(text) for text in texts if text)


def format_town(address: NamedAddress) -> str:
    return join_texts(" ", address.postal_code, address.city)


def format_address(address: NamedAddress, *, separator: str) -> str:
    return join_texts(separator, address.name, address.address, format_town(address))


def format_labelled_value(label: str, value: str) -> str:
    return f"{label} {value}" if value else ""


def format_bank_account(seller: Seller) -> str:
    return join_texts(
        "\n",
        seller.bank_name,
        format_labelled_value("IBAN", iban.format(seller.iban)),
        format_labelled_value("BIC", seller.bic),
    )


def format_recipient(content: CalcDocContent, wording: Wording) -> str:
    buyer = content.snapshot.buyer
    is_abroad = buyer.country_code != content.snapshot.seller.country_code
    country_name = wording.locale.territories.get(buyer.country_code, buyer.country_code)
    return join_texts(
        "\n",
        buyer.legal_name,
        buyer.name if buyer.name != buyer.legal_name else "",
        buyer.address,
        format_town(buyer),
        country_name.upper() if is_abroad else "",
    )


def list_facts(content: CalcDocContent, wording: Wording) -> list[tuple[str, str]]:
    """Return the labels and values of DIN 5008's information block."""
    snapshot = content.snapshot
    start, end = (
        wording.format_date(content.service_start),
        wording.format_date(content.service_end),
    )
    is_period = end not in ("", start)
    original_number = snapshot.original.number if snapshot.original else ""
    values_by_key = {
        "number": content.number,
        "date": wording.format_date(content.issue_date),
        "service_date": "" if is_period else start,
        "service_period": f"{start} – {end}" if is_period else "",
        "valid_until": wording.format_date(content.valid_until),
        "due_date": wording.format_date(content.due_date) if content.is_payable else "",
        "quote": snapshot.quote.number if snapshot.quote else "",
        "cancels" if content.is_cancellation else "replaces": original_number,
        "buyer_reference": snapshot.buyer.buyer_reference,
        "buyer_vat_id": snapshot.buyer.vat_id,
    }
    return [(wording.get_text(key), value) for key, value in values_by_key.items() if value]


def list_line_rows(content: CalcDocContent, wording: Wording) -> list[dict[str, str]]:
    return [
        {
            "name": join_lines(line.name),
            "description": line.description,
            "quantity": wording.format_quantity(line.qty, line.unit),
            "unit": wording.texts["units"][line.unit],
            "unit_price": wording.format_money(line.unit_price),
            "total": wording.format_money(line.total),
        }
        for line in content.lines
    ]


def list_total_rows(content: CalcDocContent, wording: Wording) -> list[dict[str, object]]:
    rows: list[dict[str, object]] = []

    def add_row(label: str, amount: Decimal, *, note: str = "", is_sum: bool = False) -> None:
        value = wording.format_money(amount)
        rows.append({"label": label, "note": note, "value": value, "is_sum": is_sum})

    if content.discount:
        add_row(wording.get_text("subtotal"), content.subtotal)
        add_row(wording.get_discount_label(), -content.discount)
    if content.tax_treatment is TaxTreatment.STANDARD:
        percentage = wording.format_percentage(content.tax_rate_pct)
        add_row(wording.get_text("net"), content.net)
        add_row(wording.get_text("tax", percentage=percentage), content.tax)
    add_row(wording.get_text("gross"), content.gross, is_sum=True)
    for prepayment in content.snapshot.prepayments:
        label, note = wording.describe_prepayment(prepayment)
        add_row(label, -prepayment.gross, note=note)
    if transferred_amount := content.snapshot.transferred_amount:
        reference = wording.format_reference(content.snapshot.original)
        add_row(wording.get_text("prepayment", reference=reference), -transferred_amount)
    if content.snapshot.prepayments or transferred_amount:
        add_row(wording.get_text("amount_due"), content.balance, is_sum=True)
    return rows


def list_footer_columns(seller: Seller, wording: Wording) -> list[str]:
    columns = [
        format_address(seller, separator="\n"),
        join_texts("\n", seller.contact_name, seller.phone, seller.email, seller.website),
        join_texts(
            "\n",
            format_labelled_value(wording.get_text("tax_number"), seller.tax_number),
            format_labelled_value(wording.get_text("vat_id"), seller.vat_id),
        ),
        format_bank_account(seller),
    ]
    return [column for column in columns if column]


def build_payment_data(content: CalcDocContent, wording: Wording) -> dict[str, str]:
    seller = content.snapshot.seller
    payment = {"terms": wording.get_payment_terms(), "account": "", "code_svg": ""}
    if content.is_payable and seller.iban:
        payment["account"] = format_bank_account(seller)
        if content.number:
            payment["code_svg"] = build_payment_code_svg(
                name=join_lines(seller.name),
                iban=seller.iban,
                amount=content.balance,
                reference=content.number,
            )
    return payment


def build_template_data(content: CalcDocContent) -> dict[str, object]:
    wording = Wording(content)
    seller, site = content.snapshot.seller, content.snapshot.site
    return {
        "language": content.language,
        "labels": {key: wording.get_text(key) for key in LABEL_KEYS},
        "is_draft": content.number is None,
        "company_name": join_lines(seller.name),
        "return_address": format_address(seller, separator=" · "),
        "recipient": format_recipient(content, wording),
        "facts": list_facts(content, wording),
        "title": wording.get_title(),
        "site": wording.get_text("site", site=format_address(site, separator=", ")),
        "opening": wording.get_opening(),
        "lines": list_line_rows(content, wording),
        "totals": list_total_rows(content, wording),
        "tax_exemption": wording.get_tax_exemption(),
        "payment": build_payment_data(content, wording),
        "notices": wording.list_private_customer_notices(),
        "closing": wording.get_closing(),
        "footer_columns": list_footer_columns(seller, wording),
        "legal_notice": join_lines(seller.legal_notice),
    }
