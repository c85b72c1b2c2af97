"""Separates the addresses of a row. Outlook, Google and vCard give a contact several."""

import re
from collections import defaultdict

from lotwerk.geocoding.index import find_postal_code_localities
from lotwerk.geocoding.parsing import build_town_key
from lotwerk.geocoding.service import filter_by_town
from lotwerk.imports.contacts.vocabulary import COUNTRY_CODES
from lotwerk.imports.rows import MappedCell, Row
from lotwerk.imports.schemas import ContactField, ImportField
from lotwerk.imports.values import normalize_keyword

ADDRESS_FIELDS = (
    ContactField.STREET,
    ContactField.HOUSE_NUMBER,
    ContactField.POSTAL_CODE,
    ContactField.CITY,
    ContactField.COUNTRY,
)
# The part of a column's name that says to which address it belongs.
ADDRESS_GROUP_PATTERN = re.compile(
    r"business|geschaeftlich|home|privat|other|weiter|address\d+(?=\D)"
)


def split_addresses(row: Row) -> list[Row]:
    """Return one row per address that has more than a country, in column order."""
    groups: dict[str, defaultdict[ImportField, list[MappedCell]]] = {}
    for field in ADDRESS_FIELDS:
        for cell in row.cells_by_field.get(field, []):
            if cell.text:
                match = ADDRESS_GROUP_PATTERN.search(normalize_keyword(cell.column))
                groups.setdefault(match[0] if match else "", defaultdict(list))[field].append(cell)
    addresses = [Row(row.number, cells_by_field) for cells_by_field in groups.values()]
    located = [
        address for address in addresses if set(address.cells_by_field) != {ContactField.COUNTRY}
    ]
    return located or addresses[:1]


def format_address(address: Row) -> str:
    return " ".join(" ".join(address.get_text(field) for field in ADDRESS_FIELDS).split())


def find_country_code(postal_code: str, city: str) -> str | None:
    localities = filter_by_town(find_postal_code_localities(postal_code), [build_town_key(city)])
    return localities[0].country_code if localities else None


def read_address(address: Row, *, default_country_code: str) -> dict[str, str | None]:
    street = address.get_text(ContactField.STREET, separator=", ").replace("\n", ", ")
    country_code = address.parse_keyword(ContactField.COUNTRY, COUNTRY_CODES)
    postal_code = address.get_text(ContactField.POSTAL_CODE)
    city = address.get_text(ContactField.CITY)
    if re.fullmatch(r"\d{4}", postal_code):
        country_code = country_code or find_country_code(postal_code, city)
        # A spreadsheet takes "01067" for a number and drops its zero.
        if (country_code or default_country_code) == "DE":
            postal_code = f"0{postal_code}"
    return {
        "address": f"{street} {address.get_text(ContactField.HOUSE_NUMBER)}".strip(),
        "postal_code": postal_code,
        "city": city,
        "country_code": country_code,
    }
