"""What a final document copies from other records, so that their later changes leave it as is."""

from datetime import date
from decimal import Decimal

from pydantic import Field

from lotwerk.fields import Money
from lotwerk.schemas import ApiModel


class NamedAddress(ApiModel):
    name: str
    address: str
    postal_code: str
    city: str
    country_code: str

    @property
    def is_complete(self) -> bool:
        return all([self.address, self.postal_code, self.city])


class Seller(NamedAddress):
    contact_name: str
    phone: str
    email: str
    website: str
    legal_notice: str
    tax_number: str
    vat_id: str
    bank_name: str
    iban: str
    bic: str


class Buyer(NamedAddress):
    company: str
    email: str
    is_business: bool
    vat_id: str
    buyer_reference: str

    @property
    def legal_name(self) -> str:
        return self.company or self.name


class DocumentReference(ApiModel):
    number: str
    issue_date: date


class Prepayment(DocumentReference):
    """The sum of the payments received on one progress invoice."""

    net: Money
    tax: Money
    gross: Money


class CalcDocSnapshot(ApiModel):
    seller: Seller
    buyer: Buyer
    site: NamedAddress
    quote: DocumentReference | None
    original: DocumentReference | None
    prepayments: list[Prepayment]
    # What the customer has paid on the cancelled invoice that this one corrects.
    transferred_amount: Money = Field(default_factory=Decimal)
