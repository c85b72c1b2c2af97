"""The column names of catalogue lists, and the words in their cells."""

from lotwerk.catalog_items.models import ItemKind
from lotwerk.imports.schemas import CatalogField
from lotwerk.imports.values import build_vocabulary

HEADERS = build_vocabulary(
    {
        CatalogField.CODE: "Nummer, Nr, Artikelnummer, Artikel-Nr., Art.-Nr., Leistungsnummer,"
        " Kürzel, Code, Item Code, Item No., Number, SKU",
        CatalogField.ITEM_NAME: "Bezeichnung, Kurztext, Leistung, Artikel, Artikelbezeichnung,"
        " Titel, Name, Item, Item Name, Title",
        CatalogField.DESCRIPTION: "Beschreibung, Langtext, Description",
        CatalogField.KIND: "Art, Typ, Kind, Type",
        CatalogField.TRADE: "Gewerk, Trade",
        CatalogField.UNIT: "Einheit, Einh, Mengeneinheit, ME, EH, Unit",
        CatalogField.UNIT_PRICE: "Preis, Einzelpreis, Einheitspreis, EP, VK, VK-Preis, VK netto,"
        " Verkaufspreis, Netto, Nettopreis, Preis netto, Einzelpreis netto,"
        " Price, Unit Price, Net Price",
        CatalogField.FORMULA: "Formel, Formula",
        CatalogField.DEDUCTION_THRESHOLD: "Abzugsgrenze, Deduction threshold",
        CatalogField.ACTIVE: "Aktiv, Active",
    }
)

# The first spelling of a kind or a trade is the one that a German export writes.
KIND_SPELLINGS = {
    ItemKind.SERVICE: "Leistung, Lohn, Arbeit, Dienstleistung, service, labour",
    ItemKind.MATERIAL: "Material, Artikel, Ware",
    ItemKind.MACHINE: "Maschine, Gerät, machine, equipment",
}
TRADE_SPELLINGS = {
    "painting": "Malerarbeiten, Maler, painting",
    "tiling": "Fliesenarbeiten, Fliesen, Fliesenleger, tiling",
    "drywall": "Trockenbau, drywall",
    "flooring": "Bodenbeläge, Boden, Bodenleger, flooring",
    "electrical": "Elektro, Elektriker, electrical",
    "plumbing": "Sanitär und Heizung, Sanitär, Heizung, SHK, plumbing, plumbing and heating",
    "carpentry": "Tischler und Zimmerer, Tischler, Schreiner, Zimmerer, carpentry",
    "roofing": "Dacharbeiten, Dach, Dachdecker, roofing",
    "masonry": "Maurerarbeiten, Maurer, masonry",
    "landscaping": "Garten- und Landschaftsbau, GaLaBau, landscaping",
}

ITEM_KINDS = build_vocabulary(KIND_SPELLINGS)
TRADES = build_vocabulary(TRADE_SPELLINGS)
