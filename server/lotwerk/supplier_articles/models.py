"""Wholesalers' articles. They are too many to replicate, so phones search them online."""

from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.database import Base, MoneyColumn
from lotwerk.records.models import CompanyReference


class Supplier(Base):
    __tablename__ = "suppliers"
    __table_args__ = (UniqueConstraint("company_id", "name"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[CompanyReference]
    name: Mapped[str]


class SupplierArticle(Base):
    __tablename__ = "supplier_articles"
    __table_args__ = (
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    supplier_id: Mapped[UUID] = mapped_column(
        ForeignKey("suppliers.id", ondelete="CASCADE"), primary_key=True
    )
    article_number: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    description: Mapped[str]
    search_text: Mapped[str]
    # As the supplier writes it, such as "Stck" or "MTR".
    unit_label: Mapped[str]
    # Names the long text, which a later file may replace.
    text_key: Mapped[str | None]
    # Both prices are for this many units.
    price_quantity: Mapped[int] = mapped_column(BigInteger)
    list_price: Mapped[MoneyColumn | None]
    net_price: Mapped[MoneyColumn | None]
