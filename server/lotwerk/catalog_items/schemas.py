from lotwerk.catalog_items.models import ItemKind
from lotwerk.fields import (
    Name,
    NonNegativeQuantity,
    NonNegativeUnitPrice,
    Note,
    Quantity,
    ShortText,
    Unit,
    UnitPrice,
)
from lotwerk.records.schemas import OMITTED, RecordCreate, RecordRead, RecordUpdate
from lotwerk.schemas import ApiModel


class CatalogItemFields(ApiModel):
    kind: ItemKind = ItemKind.SERVICE
    trade: ShortText = ""
    code: ShortText = ""
    description: Note = ""
    formula: ShortText = ""
    deduction_threshold: NonNegativeQuantity | None = None
    active: bool = True


class CatalogItemCreate(CatalogItemFields, RecordCreate):
    name: Name
    unit: Unit
    unit_price: NonNegativeUnitPrice


class CatalogItemUpdate(CatalogItemFields, RecordUpdate):
    name: Name = OMITTED
    unit: Unit = OMITTED
    unit_price: NonNegativeUnitPrice = OMITTED


class CatalogItemRead(RecordRead):
    OFFICE_ONLY_FIELDS = ("unit_price",)

    kind: ItemKind
    trade: str
    code: str
    name: str
    description: str
    unit: Unit
    unit_price: UnitPrice | None
    formula: str
    deduction_threshold: Quantity | None
    active: bool
