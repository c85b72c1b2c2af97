"""Imports a DATANORM upload. It takes no write lock, so the phones keep writing meanwhile."""

from collections import Counter
from typing import IO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.tokens import TokenClaims
from lotwerk.companies.models import Company
from lotwerk.imports.datanorm import statements
from lotwerk.imports.datanorm.reader import read_entries
from lotwerk.imports.datanorm.staging import stage_entries
from lotwerk.imports.problems import RowError, RowProblem
from lotwerk.imports.schemas import MAX_LISTED_ROW_COUNT, ImportReport
from lotwerk.input_limits import MAX_NOTE_LENGTH, MAX_SUPPLIER_ARTICLES
from lotwerk.records.transactions import SessionEndedError
from lotwerk.supplier_articles.models import Supplier, SupplierArticle
from lotwerk.validation import require_count_within_limit

DEFAULT_SUPPLIER_NAME = "DATANORM"
# A description joins a shared text and an own text, and must fit a catalogue item.
MAX_TEXT_LENGTH = (MAX_NOTE_LENGTH - 1) // 2


async def block_company_deletion(session: AsyncSession, claims: TokenClaims) -> None:
    """Raise if the company is deleted already. FOR KEY SHARE does not block its writes."""
    statement = (
        select(Company.id)
        .filter_by(id=claims.company_id)
        .with_for_update(read=True, key_share=True)
    )
    if await session.scalar(statement) is None:
        raise SessionEndedError(claims)


async def get_or_create_supplier(session: AsyncSession, *, company_id: UUID, name: str) -> Supplier:
    supplier = await session.scalar(select(Supplier).filter_by(company_id=company_id, name=name))
    if supplier is None:
        supplier = Supplier(company_id=company_id, name=name)
        session.add(supplier)
        await session.flush()
    return supplier


async def report_outcomes(session: AsyncSession, report: ImportReport) -> None:
    counts = Counter[str](dict((await session.execute(statements.COUNT_OUTCOMES)).all()))
    report.created_count = counts["created"]
    report.updated_count += counts["updated"]
    report.unchanged_count = counts["unchanged"]
    report.deleted_count = counts["deleted"]
    report.price_block_count = (await session.execute(statements.COUNT_PRICE_BLOCKS)).scalar_one()

    skipped_count = report.skipped_count + counts["unknown"]
    unknown_articles = await session.execute(
        statements.SELECT_UNKNOWN_ARTICLES, {"row_limit": MAX_LISTED_ROW_COUNT}
    )
    for line_number, article_number in unknown_articles:
        report.add_skipped_row(
            line_number, RowError(RowProblem.UNKNOWN_ARTICLE, value=article_number)
        )
    report.skipped_count = skipped_count


async def require_article_capacity(
    session: AsyncSession, *, company_id: UUID, added_count: int
) -> None:
    statement = (
        select(func.count())
        .select_from(SupplierArticle)
        .join(Supplier)
        .filter_by(company_id=company_id)
    )
    article_count = (await session.execute(statement)).scalar_one() + added_count
    require_count_within_limit("article_count", article_count, limit=MAX_SUPPLIER_ARTICLES)


async def import_datanorm(
    session: AsyncSession,
    upload: IO[bytes],
    *,
    claims: TokenClaims,
    supplier_name: str,
    is_dry_run: bool,
) -> ImportReport:
    """An empty `supplier_name` is taken from the file. The caller commits unless `is_dry_run`."""
    company_id = claims.company_id
    report = ImportReport()
    await stage_entries(session, read_entries(upload, report))
    # Serializes the imports of one company.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(company_id)))))
    await block_company_deletion(session, claims)
    await session.execute(statements.CONFIGURE_BULK_MERGE)

    supplier = await get_or_create_supplier(
        session,
        company_id=company_id,
        name=supplier_name
        or await session.scalar(statements.FIND_SUPPLIER_OF_PRICES, {"company_id": company_id})
        or report.supplier_name
        or DEFAULT_SUPPLIER_NAME,
    )
    report.supplier_name = supplier.name
    parameters = {"supplier_id": supplier.id, "max_text_length": MAX_TEXT_LENGTH}
    report.updated_count = len(
        (await session.execute(statements.RENUMBER_ARTICLES, parameters)).all()
    )
    await session.execute(statements.CREATE_MERGED_ARTICLES, parameters)
    await report_outcomes(session, report)
    await require_article_capacity(
        session, company_id=company_id, added_count=report.created_count - report.deleted_count
    )

    if not is_dry_run:
        await session.execute(statements.DELETE_ARTICLES, parameters)
        await session.execute(statements.UPSERT_ARTICLES, parameters)
        await session.execute(statements.FLUSH_SEARCH_INDEX)
    return report
