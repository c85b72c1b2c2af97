from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field
from stdnum import iban

from lotwerk.fields import (
    CountryCode,
    Language,
    Money,
    Name,
    NonNegativeMoney,
    Note,
    Percentage,
    RatePercentage,
    ShortText,
)
from lotwerk.records.schemas import OMITTED, RecordRead, RecordUpdate

# PostgreSQL reads a name without a region, such as CET, as an offset without summer time.
TIME_ZONE_NAMES = {name for name in available_timezones() if "/" in name} | {"UTC"}


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name such as Europe/Berlin")
    return time_zone


def validate_optional_iban(number: str) -> str:
    """Return `number` without separators. stdnum's errors are subclasses of ValueError."""
    return iban.validate(number) if number else ""


DayCount = Annotated[int, Field(ge=0, le=365)]
DocumentCounter = Annotated[int, Field(ge=1, le=999_999)]
NumberPrefix = Annotated[str, Field(pattern=r"^[A-Za-z0-9]{1,10}$")]


class CompanyUpdate(RecordUpdate):
    name: Name = OMITTED
    address: ShortText = OMITTED
    postal_code: ShortText = OMITTED
    city: ShortText = OMITTED
    country_code: CountryCode = OMITTED
    contact_name: ShortText = OMITTED
    phone: ShortText = OMITTED
    email: ShortText = OMITTED
    website: ShortText = OMITTED
    legal_notice: ShortText = OMITTED
    logo_ref: UUID | None = OMITTED
    language: Language = OMITTED
    time_zone: Annotated[Name, AfterValidator(validate_time_zone)] = OMITTED
    tax_number: ShortText = OMITTED
    vat_id: ShortText = OMITTED
    tax_rate_pct: RatePercentage = OMITTED
    is_small_business: bool = OMITTED
    bank_name: ShortText = OMITTED
    iban: Annotated[ShortText, AfterValidator(validate_optional_iban)] = OMITTED
    bic: ShortText = OMITTED
    hourly_rate: NonNegativeMoney | None = OMITTED
    material_markup_pct: Percentage = OMITTED
    payment_term_days: DayCount = OMITTED
    quote_validity_days: DayCount = OMITTED
    quote_opening_text: Note = OMITTED
    quote_closing_text: Note = OMITTED
    invoice_opening_text: Note = OMITTED
    invoice_closing_text: Note = OMITTED
    quote_prefix: NumberPrefix = OMITTED
    invoice_prefix: NumberPrefix = OMITTED
    next_quote_no: DocumentCounter = OMITTED
    next_invoice_no: DocumentCounter = OMITTED


class CompanyRead(RecordRead):
    OFFICE_ONLY_FIELDS = ("hourly_rate", "material_markup_pct")

    created_at: datetime
    name: str
    address: str
    postal_code: str
    city: str
    country_code: str
    contact_name: str
    phone: str
    email: str
    website: str
    legal_notice: str
    logo_ref: UUID | None
    language: Language
    time_zone: str
    tax_number: str
    vat_id: str
    tax_rate_pct: Percentage
    is_small_business: bool
    bank_name: str
    iban: str
    bic: str
    hourly_rate: Money | None
    material_markup_pct: Percentage | None
    payment_term_days: int
    quote_validity_days: int
    quote_opening_text: str
    quote_closing_text: str
    invoice_opening_text: str
    invoice_closing_text: str
    quote_prefix: str
    invoice_prefix: str
    numbering_year: int
    next_quote_no: int
    next_invoice_no: int
