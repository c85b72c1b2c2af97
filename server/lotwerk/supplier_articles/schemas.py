from uuid import UUID

from lotwerk.fields import Unit, UnitPrice
from lotwerk.schemas import ApiModel


class SupplierRead(ApiModel):
    id: UUID
    name: str


class SupplierArticleRead(ApiModel):
    supplier_name: str
    article_number: str
    name: str
    description: str
    unit_label: str
    # The catalogue's unit for `unit_label`; an unknown label counts as a piece.
    unit: Unit
    # Per unit. None for a price on request.
    purchase_price: UnitPrice | None
    # The purchase price with the company's markup.
    sale_price: UnitPrice | None
