"""The sentences and formatted values of one document. The letter and the XML share them."""

from datetime import date
from decimal import Decimal

from babel import Locale, dates, numbers

from lotwerk.calcdocs.content import CalcDocContent
from lotwerk.calcdocs.models import CalcDocKind, TaxTreatment
from lotwerk.calcdocs.snapshot import DocumentReference, Prepayment
from lotwerk.calcdocs.totals import calculate_totals, sum_amounts
from lotwerk.catalog_items.models import ItemKind
from lotwerk.fields import Language, Unit
from lotwerk.letters.texts import load_texts

LOCALES = {Language.DE: Locale("de", "DE"), Language.EN: Locale("en", "GB")}
MEASURED_UNITS = (Unit.M, Unit.M2, Unit.M3)


class Wording:
    def __init__(self, content: CalcDocContent) -> None:
        self.content = content
        self.locale = LOCALES[content.language]
        self.texts = load_texts(content.language)
        self.type_key = content.invoice_type or content.kind

    def get_text(self, key: str, **values: str) -> str:
        return self.texts["letter"][key].format(**values)

    def format_money(self, amount: Decimal) -> str:
        """Format with two decimal places, or with as many as a unit price has."""
        return numbers.format_currency(
            amount or Decimal(0), "EUR", locale=self.locale, decimal_quantization=False
        )

    def format_percentage(self, percentage: Decimal) -> str:
        return numbers.format_percent(
            percentage / 100, locale=self.locale, decimal_quantization=False
        )

    def format_quantity(self, quantity: Decimal, unit: Unit) -> str:
        pattern = "#,##0.000" if unit in MEASURED_UNITS else "#,##0.###"
        return numbers.format_decimal(quantity, pattern, locale=self.locale)

    def format_date(self, value: date | None) -> str:
        return dates.format_date(value, locale=self.locale) if value else ""

    def format_reference(self, reference: DocumentReference | None) -> str:
        if reference is None:
            return ""
        issue_date = self.format_date(reference.issue_date)
        return self.get_text("reference", number=reference.number, date=issue_date)

    def get_title(self) -> str:
        suffix = self.content.number or f"({self.get_text('draft')})"
        return f"{self.texts['titles'][self.type_key]} {suffix}"

    def get_opening(self) -> str:
        original = self.format_reference(self.content.snapshot.original)
        default_text = self.texts["openings"][self.type_key].format(original=original)
        return self.content.opening_text or default_text

    def get_closing(self) -> str:
        default_text = self.get_text("closing", name=self.content.snapshot.seller.name)
        return self.content.closing_text or default_text

    def get_discount_label(self) -> str:
        percentage = self.format_percentage(self.content.discount_pct)
        return self.get_text("discount", percentage=percentage)

    def describe_prepayment(self, prepayment: Prepayment) -> tuple[str, str]:
        """Return the label, and the split into net and tax that § 14(5) UStG requires."""
        net, tax = self.format_money(prepayment.net), self.format_money(prepayment.tax)
        return (
            self.get_text("prepayment", reference=self.format_reference(prepayment)),
            self.get_text("prepayment_split", net=net, tax=tax),
        )

    def get_tax_exemption(self) -> str:
        tax_treatment = self.content.tax_treatment
        return "" if tax_treatment is TaxTreatment.STANDARD else self.get_text(tax_treatment)

    def get_payment_terms(self) -> str:
        content = self.content
        if content.kind is CalcDocKind.QUOTE:
            return ""
        if content.is_cancellation:
            return self.get_text("cancellation_terms")
        amount = self.format_money(abs(content.balance))
        if content.is_payable:
            due_date = self.format_date(content.due_date)
            return self.get_text("payment_request", amount=amount, date=due_date)
        return self.get_text("refund" if content.balance else "nothing_due", amount=amount)

    def list_private_customer_notices(self) -> list[str]:
        content = self.content
        is_invoice = content.kind is CalcDocKind.INVOICE and not content.is_cancellation
        if not is_invoice or content.snapshot.buyer.is_business:
            return []
        labour_subtotal = sum_amounts(
            line.total for line in content.lines if line.kind is not ItemKind.MATERIAL
        )
        # A credit for material must not lift the labour share above the whole.
        labour = calculate_totals(
            [min(labour_subtotal, content.subtotal)],
            discount_pct=content.discount_pct,
            tax_rate_pct=content.applied_tax_rate,
        )
        if labour.gross <= 0:
            return [self.get_text("retention")]
        gross, tax = self.format_money(labour.gross), self.format_money(labour.tax)
        return [self.get_text("labour_share", gross=gross, tax=tax), self.get_text("retention")]
