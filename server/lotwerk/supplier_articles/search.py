"""Search that finds "Dübel" for "dubel" and "duebel". Mirrors the app's domain/search.ts."""

import re
import unicodedata

UMLAUT_PATTERN = re.compile("([aou])\u0308")
DIACRITIC_PATTERN = re.compile("[\u0300-\u036f]")


def decompose_text(text: str) -> str:
    return unicodedata.normalize("NFD", text.casefold())


def list_query_words(query: str) -> list[str]:
    return DIACRITIC_PATTERN.sub("", UMLAUT_PATTERN.sub(r"\1e", decompose_text(query))).split()


def build_search_text(text: str) -> str:
    """Return the words of `text`, those with an umlaut in both spellings."""
    words = DIACRITIC_PATTERN.sub("", decompose_text(text)).split() + list_query_words(text)
    return " ".join(dict.fromkeys(words))
