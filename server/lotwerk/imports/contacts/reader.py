"""Turns a vCard, CSV or Excel file into contacts. A field that a row leaves empty stays unset."""

from functools import partial
from itertools import zip_longest

from lotwerk.contacts.schemas import ContactCreate, PhoneLabel
from lotwerk.imports.contacts.addresses import format_address, read_address, split_addresses
from lotwerk.imports.contacts.vcards import is_vcard_file, read_vcards
from lotwerk.imports.contacts.vocabulary import CONTACT_TYPES, HEADERS, PHONE_LABELS
from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.imports.rows import Row
from lotwerk.imports.schemas import ContactField, ImportReport, TableOptions
from lotwerk.imports.tables import convert_rows, read_table
from lotwerk.imports.values import BOOLEANS, normalize_keyword

# Google puts several values into one cell.
VALUE_SEPARATOR = " ::: "
PHONE_LABELS_BY_FIELD = {
    ContactField.MOBILE_PHONE: PhoneLabel.MOBILE,
    ContactField.WORK_PHONE: PhoneLabel.WORK,
    ContactField.HOME_PHONE: PhoneLabel.HOME,
    ContactField.FAX: PhoneLabel.FAX,
}


def split_values(texts: list[str]) -> list[str]:
    return [value for text in texts for value in text.split(VALUE_SEPARATOR) if value.strip()]


def read_phones(row: Row) -> list[dict[str, str]]:
    phones = [
        {"label": label, "number": number}
        for field, label in PHONE_LABELS_BY_FIELD.items()
        for number in split_values(row.list_texts(field))
    ]
    texts, label_texts = (
        row.list_texts(ContactField.PHONE),
        row.list_texts(ContactField.PHONE_LABEL),
    )
    for text, label_text in zip_longest(texts, label_texts, fillvalue=""):
        label = PHONE_LABELS.get(normalize_keyword(label_text), PhoneLabel.OTHER)
        phones += [{"label": label, "number": number} for number in split_values([text])]
    return phones


def read_person_name(row: Row) -> str:
    name, first_name = row.get_text(ContactField.NAME), row.get_text(ContactField.FIRST_NAME)
    if name and set(first_name.split()) <= set(name.replace(",", " ").split()):
        return name
    # Beside "Vorname", a German list's "Name" is the last name.
    return f"{first_name} {row.get_text(ContactField.LAST_NAME) or name}".strip()


def read_contact(row: Row, *, default_country_code: str) -> ContactCreate:
    company = row.get_text(ContactField.COMPANY)
    email, *further_emails = split_values(row.list_texts(ContactField.EMAIL)) or [""]
    address, *further_addresses = split_addresses(row) or [Row(row.number, {})]
    name = read_person_name(row) or company or email
    if not normalize_keyword(name):
        raise RowError(RowProblem.MISSING_NAME)

    # A contact has one e-mail and one postal address; the others are kept in its notes.
    notes = [row.get_text(ContactField.NOTES, separator="\n"), *further_emails]
    notes += map(format_address, further_addresses)
    fields = {
        "type": row.parse_keyword(ContactField.TYPE, CONTACT_TYPES),
        "name": name,
        "company": company,
        "phones": read_phones(row),
        "email": email,
        **read_address(address, default_country_code=default_country_code),
        "is_business": row.parse_keyword(ContactField.IS_BUSINESS, BOOLEANS),
        "vat_id": row.get_text(ContactField.VAT_ID),
        "buyer_reference": row.get_text(ContactField.BUYER_REFERENCE),
        "notes": "\n".join(filter(None, notes)),
    }
    return ContactCreate.model_validate(
        {key: value for key, value in fields.items() if value not in (None, "")}
    )


def read_contacts(
    content: bytes, report: ImportReport, *, options: TableOptions, default_country_code: str
) -> dict[int, ContactCreate]:
    """Return the contacts by row number."""
    if is_vcard_file(content):
        rows = read_vcards(content, report)
    else:
        rows = read_table(content, report, vocabulary=HEADERS, options=options)
    return dict(
        convert_rows(rows, report, partial(read_contact, default_country_code=default_country_code))
    )
