from fastapi import APIRouter
from sqlalchemy import select

from lotwerk.fields import ShortText
from lotwerk.records.dependencies import OfficeSnapshot
from lotwerk.supplier_articles.models import Supplier
from lotwerk.supplier_articles.schemas import SupplierArticleRead, SupplierRead
from lotwerk.supplier_articles.service import search_articles

router = APIRouter(tags=["supplier-articles"])


@router.get("/suppliers")
async def list_suppliers(transaction: OfficeSnapshot) -> list[SupplierRead]:
    statement = (
        select(Supplier).filter_by(company_id=transaction.company_id).order_by(Supplier.name)
    )
    return [
        SupplierRead.model_validate(row) for row in await transaction.session.scalars(statement)
    ]


@router.get("/supplier-articles")
async def search_supplier_articles(
    query: ShortText, transaction: OfficeSnapshot
) -> list[SupplierArticleRead]:
    return await search_articles(transaction, query=query)
