"""Creates imported contacts, or updates the existing contacts that they are."""

from datetime import datetime

from lotwerk.addresses import ADDRESS_FIELD_NAMES
from lotwerk.contacts.schemas import ContactCreate
from lotwerk.imports.contacts.matching import get_phone_key, match_rows
from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.imports.schemas import ImportReport
from lotwerk.imports.storage import Fields
from lotwerk.input_limits import MAX_LIST_LENGTH, MAX_NOTE_LENGTH

MAX_MERGED_LENGTHS = {"notes": MAX_NOTE_LENGTH, "phones": MAX_LIST_LENGTH}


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
    payloads: dict[int, ContactCreate],
    report: ImportReport,
    *,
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
