"""Many contacts have the same name when the wrong column is mapped to it."""

from unittest.mock import Mock

import pytest

from lotwerk.contacts.schemas import ContactCreate
from lotwerk.imports.contacts import matching

NAMESAKE_COUNT = 100


def build_namesake(**fields):
    return ContactCreate(name="Herr", **fields).model_dump()


def build_namesakes(**templates):
    return [
        build_namesake(**{name: template.format(index) for name, template in templates.items()})
        for index in range(NAMESAKE_COUNT)
    ]


parametrize_namesakes = pytest.mark.parametrize(
    "templates",
    [{"email": "{}@post.example"}, {"company": "ACME", "notes": "{}"}, {"city": "Ort {}"}],
    ids=["own identifier", "common identifier", "no identifier"],
)


@parametrize_namesakes
def test_unchanged_rows_match_their_own_contacts(templates):
    contacts = build_namesakes(**templates)

    matches = matching.match_rows(contacts[::-1], dict(enumerate(build_namesakes(**templates))))

    assert matches == dict(enumerate(contacts))


@parametrize_namesakes
def test_unchanged_rows_are_not_compared_with_their_namesakes(monkeypatch, templates):
    list_identifiers = Mock(wraps=matching.list_identifiers)
    monkeypatch.setattr(matching, "list_identifiers", list_identifiers)

    matching.match_rows(build_namesakes(**templates), dict(enumerate(build_namesakes(**templates))))

    list_identifiers.assert_not_called()


def test_contacts_with_equal_texts_are_told_apart_by_their_type():
    contacts = [build_namesake(type="customer"), build_namesake(type="supplier")]

    assert matching.match_rows(contacts, {2: build_namesake(type="supplier")}) == {2: contacts[1]}


def test_namesake_with_most_equal_fields_wins():
    contacts = [build_namesake(notes="Hund"), build_namesake(city="Mainz", postal_code="55116")]
    fields = build_namesake(notes="Hund", city="Mainz", postal_code="55116")

    assert matching.match_rows(contacts, {2: fields}) == {2: contacts[1]}


def test_first_namesake_wins_a_tie():
    contacts = [build_namesake(city="Mainz"), build_namesake(notes="Hund")]
    fields = build_namesake(notes="Hund", city="Mainz")

    assert matching.match_rows(contacts, {2: fields}) == {2: contacts[0]}


def test_contact_with_two_identifiers_matches_only_one_row():
    contact = build_namesake(email="w@post.example", company="ACME")
    fields_by_row = {2: build_namesake(email="w@post.example"), 3: build_namesake(company="ACME")}

    assert matching.match_rows([contact], fields_by_row) == {2: contact}
