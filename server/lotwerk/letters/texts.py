"""The fixed texts of letters and exports, from locales/<language>.toml."""

import tomllib
from functools import cache
from pathlib import Path

from lotwerk.fields import Language

LOCALE_DIRECTORY = Path(__file__).parent / "locales"


@cache
def load_texts(language: Language) -> dict[str, dict[str, str]]:
    return tomllib.loads((LOCALE_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))
