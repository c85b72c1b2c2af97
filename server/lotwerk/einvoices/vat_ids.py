import re

from babel import Locale

VAT_ID_PATTERN = re.compile(r"[A-Z]{2}[0-9A-Z+*]{2,15}")
# EN 16931 (BR-CO-09) requires a country code. Greece uses EL, and Northern Ireland XI.
VAT_ID_PREFIXES = {*Locale("en").territories, "EL", "XI"}


def compact_vat_id(vat_id: str) -> str:
    return re.sub(r"[\s.-]", "", vat_id).upper()


def is_well_formed_vat_id(vat_id: str) -> bool:
    compact_id = compact_vat_id(vat_id)
    return bool(VAT_ID_PATTERN.fullmatch(compact_id)) and compact_id[:2] in VAT_ID_PREFIXES
