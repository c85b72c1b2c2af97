from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.database import MoneyColumn, PercentageColumn
from lotwerk.fields import Language
from lotwerk.records.models import Record


class Company(Record):
    """Its `company_id` equals its `id`, so that it replicates like any other record."""

    __tablename__ = "companies"

    # The revision of the company's latest write; `revision` is that of this row's settings.
    latest_revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]

    name: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    postal_code: Mapped[str] = mapped_column(default="")
    city: Mapped[str] = mapped_column(default="")
    country_code: Mapped[str] = mapped_column(default="DE")
    contact_name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    email: Mapped[str] = mapped_column(default="")
    website: Mapped[str] = mapped_column(default="")
    # Register court, register number and managing directors, for the letter's footer.
    legal_notice: Mapped[str] = mapped_column(default="")
    logo_ref: Mapped[UUID | None]
    language: Mapped[Language]
    time_zone: Mapped[str] = mapped_column(default="Europe/Berlin")

    tax_number: Mapped[str] = mapped_column(default="")
    vat_id: Mapped[str] = mapped_column(default="")
    tax_rate_pct: Mapped[PercentageColumn] = mapped_column(default=Decimal(19))
    is_small_business: Mapped[bool] = mapped_column(default=False)
    bank_name: Mapped[str] = mapped_column(default="")
    iban: Mapped[str] = mapped_column(default="")
    bic: Mapped[str] = mapped_column(default="")

    hourly_rate: Mapped[MoneyColumn | None]
    material_markup_pct: Mapped[PercentageColumn] = mapped_column(default=Decimal(0))
    payment_term_days: Mapped[int] = mapped_column(default=14)
    quote_validity_days: Mapped[int] = mapped_column(default=30)
    quote_opening_text: Mapped[str] = mapped_column(default="")
    quote_closing_text: Mapped[str] = mapped_column(default="")
    invoice_opening_text: Mapped[str] = mapped_column(default="")
    invoice_closing_text: Mapped[str] = mapped_column(default="")

    quote_prefix: Mapped[str] = mapped_column(default="AN")
    invoice_prefix: Mapped[str] = mapped_column(default="RE")
    # The year to which `next_quote_no` and `next_invoice_no` apply.
    numbering_year: Mapped[int]
    next_quote_no: Mapped[int] = mapped_column(default=1)
    next_invoice_no: Mapped[int] = mapped_column(default=1)

    def list_file_refs(self) -> list[UUID | None]:
        return [self.logo_ref]
