"""Traces Typst's error about a missing glyph back to the text that the user can correct."""

import re
from collections.abc import Iterator
from contextlib import contextmanager

from typst import TypstError

from lotwerk.calcdocs.content import CalcDocContent
from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.schemas import ApiModel

# Typst quotes the text like a Rust string, with `\u{f0a7}` for an invisible character.
MISSING_GLYPH_PATTERN = re.compile(r'the text `"(.+?)"` could not be displayed')
UNICODE_ESCAPE_PATTERN = re.compile(r"\\u\{([0-9a-f]+)\}")


def find_unprintable_character(typst_message: str) -> str | None:
    match = MISSING_GLYPH_PATTERN.search(typst_message)
    if match is None:
        return None
    return UNICODE_ESCAPE_PATTERN.sub(lambda escape: chr(int(escape[1], 16)), match[1])


def join_field_values(model: ApiModel) -> str:
    return "\n".join(str(value) for _name, value in model)


def iterate_located_texts(content: CalcDocContent) -> Iterator[tuple[dict[str, object], str]]:
    for position, line in enumerate(content.lines, start=1):
        yield {"field": "line", "position": position}, line.name + line.description
    yield {"field": "openingText"}, content.opening_text
    yield {"field": "closingText"}, content.closing_text
    yield {"field": "customer"}, join_field_values(content.snapshot.buyer)
    yield {"field": "company"}, join_field_values(content.snapshot.seller)
    yield {"field": "project"}, join_field_values(content.snapshot.site)


class UnprintableCharacterError(InvalidInputError):
    def __init__(self, content: CalcDocContent, character: str) -> None:
        matches = (
            location for location, text in iterate_located_texts(content) if character in text
        )
        location = next(matches, {})
        super().__init__(
            ErrorCode.UNPRINTABLE_CHARACTER,
            f"no bundled font has character={character!a} in {location}",
            details={"character": character, **location},
        )


@contextmanager
def report_unprintable_character(content: CalcDocContent) -> Iterator[None]:
    try:
        yield
    except TypstError as error:
        if character := find_unprintable_character(error.message):
            raise UnprintableCharacterError(content, character) from error
        raise
