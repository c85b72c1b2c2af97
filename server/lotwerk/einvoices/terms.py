"""Maps an invoice to the business terms (BT) and groups (BG) of EN 16931.

factur-x omits a term whose value is empty, and takes amounts as strings.
"""

from decimal import Decimal

from lotwerk.calcdocs.cancellation import negate_amounts
from lotwerk.calcdocs.content import CalcDocContent
from lotwerk.calcdocs.models import InvoiceType, TaxTreatment
from lotwerk.calcdocs.snapshot import Buyer, NamedAddress, Seller
from lotwerk.einvoices.vat_ids import compact_vat_id
from lotwerk.fields import Unit, format_unit_price
from lotwerk.letters.wording import Wording

Terms = dict[str, object]

# UNTDID 1001
TYPE_CODES = {
    InvoiceType.STANDARD: "380",
    InvoiceType.CANCELLATION: "381",
    InvoiceType.PROGRESS: "875",
    InvoiceType.FINAL: "877",
}
# UN/ECE Recommendation 20
UNIT_CODES = {
    Unit.M: "MTR",
    Unit.M2: "MTK",
    Unit.M3: "MTQ",
    Unit.PC: "H87",
    Unit.H: "HUR",
    Unit.KG: "KGM",
    Unit.L: "LTR",
}
# UNTDID 5305
EXEMPT_TAX_CATEGORIES = {TaxTreatment.REVERSE_CHARGE: "AE", TaxTreatment.SMALL_BUSINESS: "E"}
STANDARD_TAX_CATEGORY = "S"
ZERO_RATED_TAX_CATEGORY = "Z"
# UNTDID 4461
SEPA_CREDIT_TRANSFER = "58"
UNDEFINED_PAYMENT_MEANS = "1"
EMAIL_ADDRESS_SCHEME = "EM"


def format_amount(amount: Decimal) -> str:
    return f"{amount:z.2f}"


def get_tax_category(invoice: CalcDocContent) -> str:
    if invoice.applied_tax_rate:
        return STANDARD_TAX_CATEGORY
    return EXEMPT_TAX_CATEGORIES.get(invoice.tax_treatment, ZERO_RATED_TAX_CATEGORY)


def build_address(address: NamedAddress) -> Terms:
    if not address.is_complete:
        return {"name": address.name}
    return {
        "name": address.name,
        "addr_l1": address.address,
        "postcode": address.postal_code,
        "city": address.city,
        "country_code": address.country_code,
    }


def build_party(party: Seller | Buyer) -> Terms:
    return build_address(party) | {
        "vat_identifier": compact_vat_id(party.vat_id),
        "einvoicing_addr": party.email,
        "einvoicing_addr_schemeid": EMAIL_ADDRESS_SCHEME,
    }


def build_seller(seller: Seller) -> Terms:
    contact = {"name": seller.contact_name, "phone": seller.phone, "email": seller.email}
    return build_party(seller) | {
        # BR-CO-26 requires another identifier from a seller without a VAT id.
        "identifiers": {} if seller.vat_id else {None: seller.tax_number},
        "tax_identifier": seller.tax_number,
        "legal_info": seller.legal_notice,
        "contacts": [contact] if any(contact.values()) else [],
    }


def build_party_terms(invoice: CalcDocContent) -> Terms:
    buyer = invoice.snapshot.buyer
    return {
        "BG-4": build_seller(invoice.snapshot.seller),
        "BG-7": build_party(buyer) | {"name": buyer.legal_name},
        "BT-10": buyer.buyer_reference,
    }


def build_delivery_terms(invoice: CalcDocContent) -> Terms:
    return {
        "BG-13": build_address(invoice.snapshot.site),
        "BT-72": invoice.service_end or invoice.service_start,
        "BT-73": invoice.service_start if invoice.service_end else None,
        "BT-74": invoice.service_end,
    }


def build_line_terms(invoice: CalcDocContent) -> list[Terms]:
    return [
        {
            "BT-126": str(position),
            "BT-153": line.name,
            "BT-154": line.description,
            # BR-27 forbids a negative price, so the quantity carries the sign of a credit line.
            "BT-129": f"{-line.qty if line.unit_price < 0 else line.qty:.3f}",
            "BT-130": UNIT_CODES[line.unit],
            "BT-146": format_unit_price(abs(line.unit_price)),
            "BT-131": format_amount(line.total),
            "BT-151": get_tax_category(invoice),
            "BT-152": format_amount(invoice.applied_tax_rate),
        }
        for position, line in enumerate(invoice.lines, start=1)
    ]


def build_amount_terms(invoice: CalcDocContent, wording: Wording) -> Terms:
    category, rate = get_tax_category(invoice), format_amount(invoice.applied_tax_rate)
    allowance = {
        "reason": wording.get_discount_label(),
        "base_amount": format_amount(invoice.subtotal),
        "rate": format_amount(invoice.discount_pct),
        "amount": format_amount(invoice.discount),
        "vat_category_code": category,
        "vat_rate": rate,
    }
    tax_breakdown = {
        "BT-116": format_amount(invoice.net),
        "BT-117": format_amount(invoice.tax),
        "BT-118": category,
        "BT-119": rate,
        "BT-120": wording.get_tax_exemption(),
    }
    return {
        "BG-25": build_line_terms(invoice),
        "BG-20": [allowance] if invoice.discount else [],
        "BG-23": [tax_breakdown],
        "BT-106": format_amount(invoice.subtotal),
        "BT-107": format_amount(invoice.discount),
        "BT-109": format_amount(invoice.net),
        "BT-110": format_amount(invoice.tax),
        "BT-112": format_amount(invoice.gross),
        "BT-113": format_amount(invoice.gross - invoice.balance),
        "BT-115": format_amount(invoice.balance),
    }


def build_payment_terms(invoice: CalcDocContent, wording: Wording) -> Terms:
    seller = invoice.snapshot.seller
    terms: Terms = {"BT-9": invoice.due_date, "BT-20": wording.get_payment_terms()}
    if not (invoice.is_payable and seller.iban):
        return terms | {"BT-81": UNDEFINED_PAYMENT_MEANS}
    return terms | {
        "BT-81": SEPA_CREDIT_TRANSFER,
        "BT-83": invoice.number,
        "BT-84": seller.iban,
        "BT-85": seller.name,
        "BT-86": seller.bic,
    }


def build_header_terms(invoice: CalcDocContent, wording: Wording) -> Terms:
    snapshot = invoice.snapshot
    notes = [
        wording.get_opening(),
        *(": ".join(wording.describe_prepayment(item)) for item in snapshot.prepayments),
        *wording.list_private_customer_notices(),
        invoice.closing_text,
    ]
    preceding_invoices = filter(None, [snapshot.original, *snapshot.prepayments])
    return {
        "BT-1": invoice.number,
        "BT-2": invoice.issue_date,
        "BT-3": TYPE_CODES[invoice.invoice_type or InvoiceType.STANDARD],
        "BT-5": "EUR",
        "BT-14": snapshot.quote.number if snapshot.quote else None,
        "BG-1": [{"BT-22": note} for note in notes if note],
        "BG-3": [{"BT-25": item.number, "BT-26": item.issue_date} for item in preceding_invoices],
    }


def build_invoice_terms(invoice: CalcDocContent) -> Terms:
    # Type code 381 already means a credit, so a cancellation states its amounts as positive.
    stated_invoice = negate_amounts(invoice) if invoice.is_cancellation else invoice
    wording = Wording(stated_invoice)
    return (
        build_header_terms(stated_invoice, wording)
        | build_party_terms(stated_invoice)
        | build_delivery_terms(stated_invoice)
        | build_amount_terms(stated_invoice, wording)
        | build_payment_terms(stated_invoice, wording)
    )
