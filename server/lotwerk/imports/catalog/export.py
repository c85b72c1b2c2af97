"""Catalogue items as rows that the importer reads back unchanged."""

from collections.abc import Sequence
from decimal import Decimal

from lotwerk.catalog_items.models import CatalogItem
from lotwerk.csv_export import CsvCell
from lotwerk.fields import Language, format_unit_price
from lotwerk.imports.catalog.vocabulary import KIND_SPELLINGS, TRADE_SPELLINGS

HEADERS = {
    Language.DE: "Nummer;Bezeichnung;Beschreibung;Art;Gewerk;Einheit;"
    "Preis;Formel;Abzugsgrenze;Aktiv",
    Language.EN: "Code;Name;Description;Kind;Trade;Unit;Price;Formula;Deduction threshold;Active",
}
GERMAN_WORDS = {"yes": "ja", "no": "nein", "pc": "Stk.", "h": "Std.", "m2": "m²", "m3": "m³"} | {
    word: spellings.partition(",")[0]
    for word, spellings in (*KIND_SPELLINGS.items(), *TRADE_SPELLINGS.items())
}


def disambiguate_number(number: Decimal) -> Decimal:
    """Avoid exactly three decimal places, which read like a thousands group."""
    text = format_unit_price(number)
    return Decimal(f"{text}0" if len(text.partition(".")[2]) == 3 else text)


def build_item_row(item: CatalogItem, language: Language) -> list[CsvCell]:
    words = GERMAN_WORDS if language is Language.DE else {}
    active = "yes" if item.active else "no"
    return [
        item.code,
        item.name,
        item.description,
        *(words.get(word, word) for word in (item.kind, item.trade, item.unit)),
        disambiguate_number(item.unit_price),
        item.formula,
        None if item.deduction_threshold is None else disambiguate_number(item.deduction_threshold),
        words.get(active, active),
    ]


def build_catalog_table(
    items: Sequence[CatalogItem], language: Language
) -> list[Sequence[CsvCell]]:
    ordered_items = sorted(items, key=lambda item: (item.trade, item.code, item.name))
    return [
        HEADERS[language].split(";"),
        *(build_item_row(item, language) for item in ordered_items),
    ]
