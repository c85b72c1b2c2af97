"""Finds the stored contact of each imported row.

A wrongly mapped column can give thousands of contacts one name, so namesakes are looked up by
their values instead of being compared in pairs.
"""

from bisect import bisect_left
from collections import OrderedDict, defaultdict
from collections.abc import Hashable
from typing import NamedTuple

from lotwerk.contacts.schemas import ContactFields
from lotwerk.imports.storage import Fields
from lotwerk.imports.values import normalize_keyword

# "+49 171 3920045" and "0171/3920045" agree in their last digits.
COMPARED_PHONE_DIGIT_COUNT = 8
COMPARED_FIELD_NAMES = ("name", *ContactFields.model_fields)

# A field's name and its value.
FieldValue = tuple[str, Hashable]


class Rank(NamedTuple):
    """The lowest rank is the best: the fewest differences to a row, and then the first contact."""

    difference_count: int
    contact_index: int


def get_phone_key(phone: Fields) -> str:
    return normalize_keyword(phone["number"])[-COMPARED_PHONE_DIGIT_COUNT:]


def list_identifiers(fields: Fields) -> set[FieldValue]:
    """Return the values that tell namesakes apart."""
    texts = {(name, normalize_keyword(fields[name])) for name in ("email", "address", "company")}
    phone_keys = {("phones", get_phone_key(phone)) for phone in fields["phones"]}
    return {(name, text) for name, text in texts if text} | phone_keys


def list_field_values(fields: Fields) -> list[FieldValue]:
    phones = tuple((phone["label"], phone["number"]) for phone in fields["phones"])
    return [(name, phones if name == "phones" else fields[name]) for name in COMPARED_FIELD_NAMES]


def count_differences(contact: Fields, fields: Fields) -> int:
    return sum(contact[name] != fields[name] for name in COMPARED_FIELD_NAMES)


class ContactGroup:
    """Contacts that are candidates for the same rows. All are added before the first search."""

    def __init__(self) -> None:
        # A dict would get slower at finding its first key with each removal.
        self.contacts_by_index: OrderedDict[int, Fields] = OrderedDict()
        # In ascending order. Filled on demand, because most groups have one contact.
        self.indexes_by_value: dict[FieldValue, list[int]] = {}

    def remove_contact(self, index: int) -> None:
        contact = self.contacts_by_index.pop(index)
        if self.indexes_by_value:
            for value in list_field_values(contact):
                indexes = self.indexes_by_value[value]
                del indexes[bisect_left(indexes, index)]

    def list_indexes_per_field(self, fields: Fields) -> list[list[int]]:
        """Return, for each of `fields`, the contacts that have the same value."""
        if not self.indexes_by_value:
            for index, contact in self.contacts_by_index.items():
                for value in list_field_values(contact):
                    self.indexes_by_value.setdefault(value, []).append(index)
        return [self.indexes_by_value.get(value, []) for value in list_field_values(fields)]

    def calculate_rank(self, index: int, fields: Fields) -> Rank:
        return Rank(count_differences(self.contacts_by_index[index], fields), index)

    def find_best_rank(self, fields: Fields) -> Rank:
        best_rank = self.calculate_rank(next(iter(self.contacts_by_index)), fields)
        if len(self.contacts_by_index) == 1:
            return best_rank
        # The rarest value comes first. A contact that is in none of the first n lists has at least
        # n differences, so the long lists of common values are seldom read.
        index_lists = sorted(self.list_indexes_per_field(fields), key=len)
        for min_difference_count, indexes in enumerate(index_lists):
            for index in indexes:
                if best_rank <= Rank(min_difference_count, index):
                    break
                best_rank = min(best_rank, self.calculate_rank(index, fields))
        return best_rank


class Namesakes:
    """The contacts of one name that no row has matched yet."""

    def __init__(self) -> None:
        self.groups_by_identifier = defaultdict[FieldValue, ContactGroup](ContactGroup)
        self.groups_by_identifier_names = defaultdict[frozenset[str], ContactGroup](ContactGroup)
        self.groups_by_contact_index: dict[int, list[ContactGroup]] = {}

    def list_groups_with_shared_identifier(self, fields: Fields) -> list[ContactGroup]:
        groups = self.groups_by_identifier
        return [groups[key] for key in list_identifiers(fields) if key in groups]

    def list_groups_without_comparable_identifier(self, fields: Fields) -> list[ContactGroup]:
        row_names = {name for name, _ in list_identifiers(fields)}
        groups = self.groups_by_identifier_names.items()
        return [group for names, group in groups if names.isdisjoint(row_names)]

    def add_contact(self, index: int, contact: Fields) -> None:
        identifiers = list_identifiers(contact)
        groups = [self.groups_by_identifier[identifier] for identifier in identifiers]
        groups.append(self.groups_by_identifier_names[frozenset(name for name, _ in identifiers)])
        for group in groups:
            group.contacts_by_index[index] = contact
        self.groups_by_contact_index[index] = groups

    def remove_contact(self, index: int) -> None:
        for group in self.groups_by_contact_index.pop(index):
            group.remove_contact(index)


def match_rows(contacts: list[Fields], fields_by_row: dict[int, Fields]) -> dict[int, Fields]:
    """Return the existing contacts by row number. A contact matches at most one row.

    Namesakes are one contact if they share an identifier or, failing that, if none can be compared.
    """
    namesakes_by_name = {
        normalize_keyword(fields["name"]): Namesakes() for fields in fields_by_row.values()
    }
    for index, contact in enumerate(contacts):
        if namesakes := namesakes_by_name.get(normalize_keyword(contact["name"])):
            namesakes.add_contact(index, contact)
    contacts_by_row: dict[int, Fields] = {}

    for list_candidate_groups in (
        Namesakes.list_groups_with_shared_identifier,
        Namesakes.list_groups_without_comparable_identifier,
    ):
        for row_number, fields in fields_by_row.items():
            if row_number in contacts_by_row:
                continue
            namesakes = namesakes_by_name[normalize_keyword(fields["name"])]
            groups = list_candidate_groups(namesakes, fields)
            ranks = [group.find_best_rank(fields) for group in groups if group.contacts_by_index]
            if ranks:
                index = min(ranks).contact_index
                namesakes.remove_contact(index)
                contacts_by_row[row_number] = contacts[index]
    return contacts_by_row
