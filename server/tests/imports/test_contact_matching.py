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


@pytest.mark.parametrize(
    "templates",
    [{"email": "{}@post.example"}, {"company": "ACME", "notes": "{}"}, {"city": "Ort {}"}, {}],
    ids=["own identifier", "common identifier", "no identifier", "identical"],
)
def test_row_is_compared_with_few_of_many_namesakes(monkeypatch, templates):
    count_differences = Mock(wraps=matching.count_differences)
    monkeypatch.setattr(matching, "count_differences", count_differences)
    fields_by_row = dict(enumerate(build_namesakes(**templates)))

    matching.match_rows(build_namesakes(**templates)[::-1], fields_by_row)

    assert count_differences.call_count <= 2 * NAMESAKE_COUNT


def test_namesake_with_most_equal_fields_wins_over_one_with_the_rarest_value():
    rare_contact = build_namesake(notes="Hund im Hof")
    contacts = [rare_contact, *build_namesakes(city="Mainz", postal_code="55116")]
    fields = build_namesake(notes="Hund im Hof", city="Mainz", postal_code="55116")

    assert matching.match_rows(contacts, {2: fields}) == {2: contacts[1]}


def test_first_namesake_wins_a_tie_with_one_that_has_the_rarest_value():
    contacts = [*build_namesakes(city="Mainz"), build_namesake(notes="Hund im Hof")]
    fields = build_namesake(notes="Hund im Hof", city="Mainz")

    assert matching.match_rows(contacts, {2: fields}) == {2: contacts[0]}


def test_contact_with_two_identifiers_matches_only_one_row():
    contact = build_namesake(email="w@post.example", company="ACME")
    fields_by_row = {2: build_namesake(email="w@post.example"), 3: build_namesake(company="ACME")}

    assert matching.match_rows([contact], fields_by_row) == {2: contact}
