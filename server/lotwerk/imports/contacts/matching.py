"""Finds the stored contact of each imported row."""

from collections import defaultdict

from lotwerk.imports.storage import Fields
from lotwerk.imports.values import normalize_keyword

# "+49 171 3920045" and "0171/3920045" agree in their last digits.
COMPARED_PHONE_DIGIT_COUNT = 8
TEXT_FIELD_NAMES = (
    "name",
    "company",
    "email",
    "address",
    "postal_code",
    "city",
    "notes",
    "vat_id",
    "buyer_reference",
)


def get_phone_key(phone: Fields) -> str:
    return normalize_keyword(phone["number"])[-COMPARED_PHONE_DIGIT_COUNT:]


def get_content_key(fields: Fields) -> tuple[str, ...]:
    return (*(fields[name] for name in TEXT_FIELD_NAMES), *map(get_phone_key, fields["phones"]))


def list_identifiers(fields: Fields) -> list[set[str]]:
    """Return the values that tell namesakes apart, one set per kind of value."""
    texts = [{normalize_keyword(fields[name])} - {""} for name in ("email", "address", "company")]
    return [*texts, {get_phone_key(phone) for phone in fields["phones"]}]


def has_shared_identifier(existing: Fields, imported: Fields) -> bool:
    pairs = zip(list_identifiers(existing), list_identifiers(imported), strict=True)
    return any(first & second for first, second in pairs)


def has_no_comparable_identifier(existing: Fields, imported: Fields) -> bool:
    pairs = zip(list_identifiers(existing), list_identifiers(imported), strict=True)
    return not any(first and second for first, second in pairs)


def find_best_match(candidates: list[Fields], fields: Fields) -> Fields | None:
    return max(
        candidates,
        key=lambda contact: sum(contact[name] == value for name, value in fields.items()),
        default=None,
    )


def match_unchanged_rows(
    contacts: list[Fields], fields_by_row: dict[int, Fields]
) -> dict[int, Fields]:
    """Looks rows up by their content: a wrongly mapped column can give all contacts one name."""
    contacts_by_content: defaultdict[tuple[str, ...], list[Fields]] = defaultdict(list)
    for existing in contacts:
        contacts_by_content[get_content_key(existing)].append(existing)
    contacts_by_row: dict[int, Fields] = {}
    for row_number, fields in fields_by_row.items():
        candidates = contacts_by_content[get_content_key(fields)]
        if contact := find_best_match(candidates, fields):
            candidates.remove(contact)
            contacts_by_row[row_number] = contact
    return contacts_by_row


def match_rows(contacts: list[Fields], fields_by_row: dict[int, Fields]) -> dict[int, Fields]:
    """Return the existing contacts by row number. A contact matches at most one row.

    Namesakes are one contact if they share an identifier or, failing that, if none can be compared.
    """
    contacts_by_row = match_unchanged_rows(contacts, fields_by_row)
    matched_ids = {contact["id"] for contact in contacts_by_row.values()}
    unmatched_by_name: defaultdict[str, list[Fields]] = defaultdict(list)
    for existing in contacts:
        if existing["id"] not in matched_ids:
            unmatched_by_name[normalize_keyword(existing["name"])].append(existing)

    for is_match in (has_shared_identifier, has_no_comparable_identifier):
        for row_number, fields in fields_by_row.items():
            if row_number in contacts_by_row:
                continue
            namesakes = unmatched_by_name[normalize_keyword(fields["name"])]
            candidates = [namesake for namesake in namesakes if is_match(namesake, fields)]
            if contact := find_best_match(candidates, fields):
                namesakes.remove(contact)
                contacts_by_row[row_number] = contact
    return contacts_by_row
