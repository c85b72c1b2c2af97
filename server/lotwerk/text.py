"""Normalization of text that users type or paste."""

import re
import unicodedata

LINE_BREAK_PATTERN = re.compile(r"\r\n?|[\v\f\x85\u2028\u2029]")
# Control characters except tab and line feed, unpaired surrogates, and XML's non-characters.
DISALLOWED_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]")
# Microsoft Word pastes its list bullet as this private-use code point.
WORD_BULLET = "\uf0b7"


def normalize_text(text: str) -> str:
    text = LINE_BREAK_PATTERN.sub("\n", text).replace(WORD_BULLET, "•")
    text = DISALLOWED_CHARACTER_PATTERN.sub("", text)
    return unicodedata.normalize("NFC", text).strip()
