"""What § 14 UStG, EN 16931 and XRechnung require before an invoice can be finalised."""

from lotwerk.calcdocs.content import CalcDocContent
from lotwerk.calcdocs.models import TaxTreatment
from lotwerk.einvoices.vat_ids import is_well_formed_vat_id
from lotwerk.errors import ErrorCode, InvalidInputError


def list_missing_data(invoice: CalcDocContent) -> list[str]:
    """Return keys for which the app shows a text and a link."""
    seller, buyer = invoice.snapshot.seller, invoice.snapshot.buyer
    is_present = {
        "companyAddress": seller.is_complete,
        "companyTaxId": bool(seller.tax_number or seller.vat_id),
        "customerAddress": buyer.is_complete,
        "serviceDate": invoice.service_start is not None,
    }
    if seller.vat_id:
        is_present["companyVatId"] = is_well_formed_vat_id(seller.vat_id)
    if buyer.vat_id or invoice.tax_treatment is TaxTreatment.REVERSE_CHARGE:
        is_present["customerVatId"] = is_well_formed_vat_id(buyer.vat_id)
    if buyer.buyer_reference:
        # The XRechnung is made from the frozen snapshot, so nothing can be supplied afterwards.
        is_present["companyContact"] = all([seller.contact_name, seller.phone, seller.email])
        is_present["companyIban"] = bool(seller.iban)
        is_present["customerEmail"] = bool(buyer.email)
    return [key for key in is_present if not is_present[key]]


def require_mandatory_data(invoice: CalcDocContent) -> None:
    """Raise if data is missing, or if the invoice would be due before it is issued."""
    if missing_keys := ",".join(list_missing_data(invoice)):
        raise InvalidInputError(
            ErrorCode.CALCDOC_INCOMPLETE,
            f"calcdoc_id={invoice.id} lacks {missing_keys}",
            details={"missing": missing_keys},
        )
    if invoice.due_date and invoice.due_date < invoice.issue_date:
        raise InvalidInputError(
            ErrorCode.DUE_DATE_IN_PAST,
            f"due_date={invoice.due_date} is before issue_date={invoice.issue_date}",
        )
