from datetime import datetime
from enum import StrEnum, auto

from pydantic import Field

from lotwerk.addresses import AddressFields, AddressRead
from lotwerk.contacts.models import ContactType
from lotwerk.fields import BoundedList, Name, Note, ShortText
from lotwerk.records.schemas import OMITTED, RecordCreate, RecordRead, RecordUpdate
from lotwerk.schemas import ApiModel


class PhoneLabel(StrEnum):
    MOBILE = auto()
    WORK = auto()
    HOME = auto()
    FAX = auto()
    OTHER = auto()


class Phone(ApiModel):
    label: PhoneLabel
    number: Name


class ContactFields(AddressFields):
    type: ContactType = ContactType.CUSTOMER
    company: ShortText = ""
    phones: BoundedList[Phone] = Field(default_factory=list)
    email: ShortText = ""
    notes: Note = ""
    is_business: bool = False
    vat_id: ShortText = ""
    buyer_reference: ShortText = ""


class ContactCreate(ContactFields, RecordCreate):
    name: Name


class ContactUpdate(ContactFields, RecordUpdate):
    name: Name = OMITTED


class ContactRead(AddressRead, RecordRead):
    type: ContactType
    name: str
    company: str
    phones: list[Phone]
    email: str
    notes: str
    is_business: bool
    vat_id: str
    buyer_reference: str
    created_at: datetime
