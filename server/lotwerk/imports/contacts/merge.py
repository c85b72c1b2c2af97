"""Creates imported contacts, or updates the existing contacts that they are."""

from collections import defaultdict
from datetime import datetime

from lotwerk.addresses import ADDRESS_FIELD_NAMES
from lotwerk.contacts.schemas import ContactCreate
from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.imports.schemas import ImportReport
from lotwerk.imports.storage import Fields
from lotwerk.imports.values import normalize_keyword
from lotwerk.input_limits import MAX_LIST_LENGTH, MAX_NOTE_LENGTH

# "+49 171 3920045" and "0171/3920045" agree in their last digits.
COMPARED_PHONE_DIGIT_COUNT = 8
MAX_MERGED_LENGTHS = {"notes": MAX_NOTE_LENGTH, "phones": MAX_LIST_LENGTH}


def get_phone_key(phone: Fields) -> str:
    return normalize_keyword(phone["number"])[-COMPARED_PHONE_DIGIT_COUNT:]


def list_identifiers(fields: Fields) -> list[set[str]]:
    """Return the values that tell namesakes apart, one set per kind of value."""
    texts = [
        {normalize_keyword(fields.get(name, ""))} - {""} for name in ("email", "address", "company")
    ]
    return [*texts, {get_phone_key(phone) for phone in fields["phones"]}]


def has_shared_identifier(existing: Fields, imported: Fields) -> bool:
    pairs = zip(list_identifiers(existing), list_identifiers(imported), strict=True)
    return any(first & second for first, second in pairs)


def has_no_comparable_identifier(existing: Fields, imported: Fields) -> bool:
    pairs = zip(list_identifiers(existing), list_identifiers(imported), strict=True)
    return not any(first and second for first, second in pairs)


def list_changes(existing: Fields, imported: Fields) -> Fields:
    """Return the imported values that differ. Phones and notes are added to the existing ones."""
    known_phone_keys = {get_phone_key(phone) for phone in existing["phones"]}
    new_phones = [
        phone for phone in imported["phones"] if get_phone_key(phone) not in known_phone_keys
    ]
    notes = imported.get("notes", "")
    merged = imported | {
        "phones": existing["phones"] + new_phones,
        "notes": existing["notes"]
        if notes in existing["notes"]
        else f"{existing['notes']}\n{notes}".strip(),
    }
    return {name: value for name, value in merged.items() if value != existing[name]}


def find_best_match(candidates: list[Fields], fields: Fields) -> Fields | None:
    return max(
        candidates,
        key=lambda contact: sum(contact[name] == value for name, value in fields.items()),
        default=None,
    )


def match_rows(contacts: list[Fields], fields_by_row: dict[int, Fields]) -> dict[int, Fields]:
    """Return the existing contacts by row number. A contact matches at most one row.

    Namesakes are one contact if they share an identifier or, failing that, if none can be compared.
    """
    unmatched_by_name: defaultdict[str, list[Fields]] = defaultdict(list)
    for existing in contacts:
        unmatched_by_name[normalize_keyword(existing["name"])].append(existing)
    contacts_by_row: dict[int, Fields] = {}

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


def merge_row(
    contact: Fields, report: ImportReport, *, row_number: int, imported: Fields
) -> Fields | None:
    """Return the changed contact, or None if it stays as it is."""
    changes = list_changes(contact, imported)
    if any(len(changes.get(name, "")) > limit for name, limit in MAX_MERGED_LENGTHS.items()):
        report.add_skipped_row(row_number, RowError(RowProblem.TOO_LONG, value=contact["name"]))
        return None
    report.count_match(has_changes=bool(changes))
    if changes.keys() & ADDRESS_FIELD_NAMES:
        changes |= {"lat": None, "lng": None}
    return contact | changes if changes else None


def merge_contacts(
    contacts: list[Fields],
    *,
    report: ImportReport,
    payloads: dict[int, ContactCreate],
    default_country_code: str,
    now: datetime,
) -> list[Fields]:
    """Return the contacts that `payloads` create or change."""
    fields_by_row = {row_number: payload.model_dump() for row_number, payload in payloads.items()}
    contacts_by_row = match_rows(contacts, fields_by_row)
    changed_contacts: list[Fields] = []
    previous_rows: set[str] = set()

    for row_number, payload in payloads.items():
        imported = payload.model_dump(exclude_unset=True)
        row_key = repr(imported)
        if contact := contacts_by_row.get(row_number):
            if merged := merge_row(contact, report, row_number=row_number, imported=imported):
                changed_contacts.append(merged)
        elif row_key in previous_rows:
            report.add_skipped_row(row_number, RowError(RowProblem.DUPLICATE, value=payload.name))
        else:
            defaults = {
                "country_code": default_country_code,
                "is_business": bool(payload.company),
                "created_at": now,
            }
            changed_contacts.append(fields_by_row[row_number] | defaults | imported)
            report.created_count += 1
        previous_rows.add(row_key)
    return changed_contacts
