"""Reads vCard 2.1, 3.0 and 4.0 into the same rows as a table gives."""

import io
import quopri
import re
from collections import defaultdict
from typing import Any

import vobject
from vobject.base import VObjectError, getLogicalLines

from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.imports.rows import MappedCell, Row
from lotwerk.imports.schemas import ContactField, ImportField, ImportReport
from lotwerk.imports.sheets import check_row_count, decode_text
from lotwerk.text import normalize_text

CARD_START_PATTERN = re.compile(r"^[ \t]*(?=BEGIN:VCARD)", re.IGNORECASE | re.MULTILINE)
QUOTED_PRINTABLE_PATTERN = re.compile(r";(ENCODING=)?QUOTED-PRINTABLE", re.IGNORECASE)
CHARSET_PATTERN = re.compile(r";CHARSET=([\w-]+)", re.IGNORECASE)
PHONE_FIELDS_BY_TYPE = {
    "FAX": ContactField.FAX,
    "CELL": ContactField.MOBILE_PHONE,
    "WORK": ContactField.WORK_PHONE,
    "HOME": ContactField.HOME_PHONE,
}
TEXT_FIELDS_BY_PROPERTY = {
    "fn": ContactField.NAME,
    "email": ContactField.EMAIL,
    "note": ContactField.NOTES,
}
ADDRESS_FIELDS_BY_ATTRIBUTE = {
    "street": ContactField.STREET,
    "code": ContactField.POSTAL_CODE,
    "city": ContactField.CITY,
    "country": ContactField.COUNTRY,
}

# vobject's content lines by lower-case property name. Their values are untyped.
Properties = defaultdict[str, list[Any]]


def is_vcard_file(content: bytes) -> bool:
    return b"BEGIN:VCARD" in content[:256].replace(b"\0", b"").upper()


def join_parts(value: str | list[str]) -> str:
    return value if isinstance(value, str) else " ".join(filter(None, value))


def get_phone_field(line: Any) -> ContactField:
    types = ",".join([*line.params.get("TYPE", []), *line.singletonparams]).upper().split(",")
    fields = (field for name, field in PHONE_FIELDS_BY_TYPE.items() if name in types)
    return next(fields, ContactField.PHONE)


def list_card_values(properties: Properties) -> list[tuple[ContactField, str, str]]:
    """Return the field, the property's name and the text of each value of a card."""
    values = [
        (field, name.upper(), line.value)
        for name, field in TEXT_FIELDS_BY_PROPERTY.items()
        for line in properties[name]
    ]
    values += [
        (get_phone_field(line), "TEL", line.value.removeprefix("tel:"))
        for line in properties["tel"]
    ]
    values += [
        (ContactField.COMPANY, "ORG", join_parts(line.value[0])) for line in properties["org"][:1]
    ]
    if not any(line.value.strip() for line in properties["fn"]):
        for line in properties["n"]:
            values.append((ContactField.FIRST_NAME, "N", join_parts(line.value.given)))
            values.append((ContactField.LAST_NAME, "N", join_parts(line.value.family)))
    for number, line in enumerate(properties["adr"], start=1):
        values += [
            (field, f"Address {number} - {attribute}", join_parts(getattr(line.value, attribute)))
            for attribute, field in ADDRESS_FIELDS_BY_ATTRIBUTE.items()
        ]
    return values


def repair_content_line(line: str) -> str:
    """Rewrite a line of vCard 2.1 so that vobject keeps all of its value.

    vobject rejects a card for one invalid quoted-printable byte, and cuts a text at a bare comma.
    """
    head, separator, value = line.partition(":")
    head, encoding_count = QUOTED_PRINTABLE_PATTERN.subn("", head)
    if encoding_count > 0:
        charset = CHARSET_PATTERN.search(head)
        value = quopri.decodestring(value.encode()).decode(
            charset[1] if charset else "utf-8", "replace"
        )
    return head + separator + re.sub(r"(?<!\\),", r"\\,", r"\n".join(value.splitlines()))


def read_card(number: int, card_text: str) -> Row:
    cells_by_field: defaultdict[ImportField, list[MappedCell]] = defaultdict(list)
    try:
        lines = getLogicalLines(io.StringIO(card_text), allowQP=True)
        card = vobject.readOne("\n".join(repair_content_line(line) for line, _ in lines))
        for field, column, text in list_card_values(defaultdict(list, card.contents)):
            cells_by_field[field].append(MappedCell(column, text, normalize_text(text)))
    # vobject reports malformed input with its own errors and with built-in ones.
    except (VObjectError, ValueError, LookupError, TypeError, AttributeError):
        raise RowError(RowProblem.DAMAGED_RECORD) from None
    return Row(number, cells_by_field)


def read_vcards(content: bytes, report: ImportReport) -> list[Row]:
    """Parse one card at a time, because vobject gives up on a file at its first damaged card."""
    # Refuses most oversized files before the slow detection of their encoding.
    check_row_count(content.count(b"BEGIN:VCARD"))
    # Some exports end a line with CR CR LF, or with CR alone.
    text = re.sub(r"\r\r?\n|\r", "\n", decode_text(content))
    card_texts = CARD_START_PATTERN.split(text)[1:]
    check_row_count(len(card_texts))
    rows: list[Row] = []
    for number, card_text in enumerate(card_texts, start=1):
        try:
            rows.append(read_card(number, card_text))
        except RowError as error:
            report.add_skipped_row(number, error)
    return rows
