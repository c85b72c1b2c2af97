"""Creates imported contacts, or updates the existing contacts that they are."""

from collections import defaultdict
from typing import Any

from lotwerk.addresses import clear_outdated_coordinates
from lotwerk.contacts.models import Contact
from lotwerk.contacts.schemas import ContactCreate
from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.imports.schemas import ImportReport
from lotwerk.imports.values import normalize_keyword
from lotwerk.input_limits import MAX_LIST_LENGTH, MAX_NOTE_LENGTH
from lotwerk.records.queries import find_visible_records
from lotwerk.records.transactions import WriteTransaction
from lotwerk.records.writes import insert_records, update_record

Fields = dict[str, Any]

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


def is_same_contact(existing: Fields, imported: Fields) -> bool:
    """Namesakes are one contact if they share an identifier, or if none can be compared."""
    pairs = zip(list_identifiers(existing), list_identifiers(imported), strict=True)
    overlaps = [bool(first & second) for first, second in pairs if first and second]
    return any(overlaps) or not overlaps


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


def find_best_match(namesakes: list[Contact], payload: ContactCreate) -> Contact | None:
    fields = payload.model_dump(exclude={"id"})
    matches = [contact for contact in namesakes if is_same_contact(vars(contact), fields)]
    return max(
        matches,
        key=lambda contact: sum(getattr(contact, name) == value for name, value in fields.items()),
        default=None,
    )


async def merge_row(
    transaction: WriteTransaction,
    report: ImportReport,
    contact: Contact,
    *,
    row_number: int,
    imported: Fields,
) -> None:
    changes = list_changes(vars(contact), imported)
    if any(len(changes.get(name, "")) > limit for name, limit in MAX_MERGED_LENGTHS.items()):
        report.add_skipped_row(row_number, RowError(RowProblem.TOO_LONG, value=contact.name))
        return
    report.count_match(has_changes=bool(changes))
    if changes:
        await update_record(transaction, contact, clear_outdated_coordinates(contact, changes))


async def merge_contacts(
    transaction: WriteTransaction, report: ImportReport, *, payloads: dict[int, ContactCreate]
) -> None:
    unmatched_by_name: defaultdict[str, list[Contact]] = defaultdict(list)
    for existing in await find_visible_records(transaction, Contact):
        unmatched_by_name[normalize_keyword(existing.name)].append(existing)
    new_contacts: list[Contact] = []
    previous_rows: set[str] = set()

    for row_number, payload in payloads.items():
        imported = payload.model_dump(exclude_unset=True)
        namesakes = unmatched_by_name[normalize_keyword(payload.name)]
        if contact := find_best_match(namesakes, payload):
            namesakes.remove(contact)
            await merge_row(transaction, report, contact, row_number=row_number, imported=imported)
        elif repr(imported) in previous_rows:
            report.add_skipped_row(row_number, RowError(RowProblem.DUPLICATE, value=payload.name))
        else:
            defaults = {
                "country_code": transaction.company.country_code,
                "is_business": bool(payload.company),
            }
            new_contacts.append(
                Contact(**payload.model_dump() | defaults | imported, created_at=transaction.now)
            )
        previous_rows.add(repr(imported))

    report.created_count = len(new_contacts)
    await insert_records(transaction, new_contacts)
