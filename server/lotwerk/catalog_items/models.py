from enum import StrEnum, auto

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from lotwerk.database import QuantityColumn, UnitPriceColumn
from lotwerk.fields import Unit
from lotwerk.records.models import Record, build_record_table_args


class ItemKind(StrEnum):
    SERVICE = auto()
    MATERIAL = auto()
    MACHINE = auto()


class CatalogItem(Record):
    __tablename__ = "catalog_items"
    __table_args__ = build_record_table_args(
        Index(None, "company_id", "code", unique=True, postgresql_where=text("code <> ''"))
    )

    kind: Mapped[ItemKind]
    # The key of a built-in trade, a name that the company chose, or empty for no trade.
    trade: Mapped[str]
    code: Mapped[str]
    name: Mapped[str]
    description: Mapped[str]
    unit: Mapped[Unit]
    unit_price: Mapped[UnitPriceColumn]
    formula: Mapped[str]
    # In square metres: an opening is deducted only when it is larger.
    deduction_threshold: Mapped[QuantityColumn | None]
    active: Mapped[bool]
