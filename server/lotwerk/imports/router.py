"""An import is one transaction. A dry run reports what it would do, and stores nothing."""

from functools import partial
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Query, UploadFile
from pydantic import Json

from lotwerk.catalog_items.models import CatalogItem
from lotwerk.companies.models import Company
from lotwerk.contacts.models import Contact
from lotwerk.csv_export import CsvResponse, create_csv_response
from lotwerk.fields import Language, ShortText
from lotwerk.imports.catalog.export import build_catalog_table
from lotwerk.imports.catalog.merge import merge_catalog_items
from lotwerk.imports.catalog.reader import read_catalog_items
from lotwerk.imports.contacts.export import build_contact_table
from lotwerk.imports.contacts.merge import merge_contacts
from lotwerk.imports.contacts.reader import read_contacts
from lotwerk.imports.datanorm.merge import import_datanorm
from lotwerk.imports.schemas import ImportReport, TableOptions
from lotwerk.imports.service import import_table
from lotwerk.records.dependencies import AccessClaims, OfficeSnapshot
from lotwerk.records.permissions import require_office
from lotwerk.records.queries import find_visible_records
from lotwerk.records.transactions import begin_read, load_company, load_viewer
from lotwerk.resources import AppResources

router = APIRouter(tags=["imports"])


async def authorize_import(resources: AppResources, claims: AccessClaims) -> Company:
    """Check the role before the file is parsed, without holding a transaction meanwhile."""
    async with begin_read(resources, claims) as transaction:
        require_office(transaction.member)
        return await load_company(transaction)


ImportingCompany = Annotated[Company, Depends(authorize_import)]
DryRunQuery = Annotated[bool, Query(alias="dryRun")]
TableOptionsForm = Annotated[Json[TableOptions] | None, Form()]


@router.post("/imports/contacts")
async def import_contacts(
    resources: AppResources,
    claims: AccessClaims,
    company: ImportingCompany,
    file: UploadFile,
    options: TableOptionsForm = None,
    is_dry_run: DryRunQuery = False,
) -> ImportReport:
    return await import_table(
        resources,
        claims,
        file,
        model=Contact,
        read_rows=partial(
            read_contacts,
            options=options or TableOptions(),
            default_country_code=company.country_code,
        ),
        merge_rows=partial(
            merge_contacts,
            default_country_code=company.country_code,
            now=resources.get_current_time(),
        ),
        is_dry_run=is_dry_run,
    )


@router.post("/imports/catalog-items", dependencies=[Depends(authorize_import)])
async def import_catalog_items(
    resources: AppResources,
    claims: AccessClaims,
    file: UploadFile,
    options: TableOptionsForm = None,
    is_dry_run: DryRunQuery = False,
) -> ImportReport:
    return await import_table(
        resources,
        claims,
        file,
        model=CatalogItem,
        read_rows=partial(read_catalog_items, options=options or TableOptions()),
        merge_rows=merge_catalog_items,
        is_dry_run=is_dry_run,
    )


@router.post("/imports/supplier-articles", dependencies=[Depends(authorize_import)])
async def import_supplier_articles(
    resources: AppResources,
    claims: AccessClaims,
    file: UploadFile,
    supplier_name: Annotated[ShortText, Form(alias="supplierName")] = "",
    is_dry_run: DryRunQuery = False,
) -> ImportReport:
    async with resources.session_factory() as session:
        report = await import_datanorm(
            session,
            file.file,
            claims=claims,
            supplier_name=supplier_name,
            is_dry_run=is_dry_run,
        )
        # The session and the role may have changed during a long import.
        require_office(await load_viewer(await session.connection(), claims))
        if not is_dry_run:
            await session.commit()
    return report


@router.get("/exports/contacts", response_class=CsvResponse)
async def export_contacts(
    transaction: OfficeSnapshot, language: Language = Language.DE
) -> CsvResponse:
    contacts = await find_visible_records(transaction, Contact)
    return create_csv_response(build_contact_table(contacts, language), language=language)


@router.get("/exports/catalog-items", response_class=CsvResponse)
async def export_catalog_items(
    transaction: OfficeSnapshot, language: Language = Language.DE
) -> CsvResponse:
    items = await find_visible_records(transaction, CatalogItem)
    return create_csv_response(build_catalog_table(items, language), language=language)
