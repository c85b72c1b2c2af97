"""Extracts the postcode and the town from an address that is one line of text."""

import re
import unicodedata
from dataclasses import dataclass

# German postcodes have five digits; Austrian and Swiss ones have four.
POSTAL_CODE_PATTERN = re.compile(r"\b[0-9]{4,5}\b")
# Ends with a house number. Many streets have the name of a town elsewhere.
STREET_LINE_PATTERN = re.compile(r"^.*[0-9][a-zA-Z]?\b")


@dataclass(frozen=True)
class ParsedAddress:
    postal_code: str | None
    # Search keys of the segments that may name the town, the most likely first.
    town_keys: list[str]


def build_town_key(name: str) -> str:
    """Return one key for "München", "Muenchen" and "MUNCHEN"."""
    decomposed_name = unicodedata.normalize("NFKD", name.casefold())
    ascii_name = decomposed_name.encode("ascii", errors="ignore").decode()
    words = re.findall(r"[a-z]+", re.sub(r"([aou])e", r"\1", ascii_name))
    return " ".join("st" if word == "sankt" else word for word in words)


def list_segment_keys(text: str) -> list[str]:
    segments = (STREET_LINE_PATTERN.sub("", segment) for segment in re.split(r"[,\n]", text))
    return list(filter(None, map(build_town_key, segments)))


def parse_address(address: str) -> ParsedAddress:
    """Expect the town after the postcode, otherwise as near to the end as possible."""
    postal_codes = POSTAL_CODE_PATTERN.findall(address)
    if not postal_codes:
        return ParsedAddress(None, list_segment_keys(address)[::-1])
    text_before, postal_code, text_after = address.rpartition(postal_codes[-1])
    return ParsedAddress(
        postal_code, list_segment_keys(text_after) or list_segment_keys(text_before)[-1:]
    )
