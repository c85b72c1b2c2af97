"""Renders the preview of a draft, and renders and stores the files of a final document."""

import logging
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.tokens import TokenClaims
from lotwerk.calcdocs.content import CalcDocContent, resolve_draft_content
from lotwerk.calcdocs.drafts import require_draft
from lotwerk.calcdocs.final_outputs import render_outputs
from lotwerk.calcdocs.models import CalcDoc
from lotwerk.companies.models import Company
from lotwerk.documents.models import Document
from lotwerk.files.models import DiscardedObject, StoredFile
from lotwerk.files.store import purge_discarded_objects, put_object
from lotwerk.letters.renderer import render_letter
from lotwerk.letters.wording import Wording
from lotwerk.members.models import Member, Role
from lotwerk.projects.models import Project
from lotwerk.records.company_lock import lock_company
from lotwerk.records.permissions import require_office
from lotwerk.records.publishing import publish_changes
from lotwerk.records.queries import get_visible_record
from lotwerk.records.transactions import (
    WriteTransaction,
    begin_read,
    create_write_transaction,
    load_company,
)
from lotwerk.records.writes import insert_record, update_record
from lotwerk.resources import Resources

logger = logging.getLogger(__name__)

IS_UNRENDERED = CalcDoc.number.is_not(None) & CalcDoc.pdf_ref.is_(None)


async def load_logo(
    resources: Resources, content: CalcDocContent, *, company_id: UUID
) -> bytes | None:
    if content.logo_ref is None:
        return None
    async with resources.session_factory() as session:
        stored_file = await session.get(StoredFile, (company_id, content.logo_ref))
    if stored_file is None:
        return None
    result = await resources.file_store.get_async(stored_file.object_key)
    return bytes(await result.bytes_async())


async def render_preview(resources: Resources, claims: TokenClaims, *, calcdoc_id: UUID) -> bytes:
    async with begin_read(resources, claims) as transaction:
        require_office(transaction.member)
        draft = await get_visible_record(transaction, CalcDoc, calcdoc_id)
        require_draft(draft)
        project = await get_visible_record(transaction, Project, draft.project_id)
        company = await load_company(transaction)
        content = await resolve_draft_content(transaction, draft, project, company)
    logo = await load_logo(resources, content, company_id=claims.company_id)
    return await render_letter(content, logo=logo)


async def render_final_files(resources: Resources, calcdoc: CalcDoc) -> dict[str, StoredFile]:
    """Put the PDF and any XRechnung in the file store, and return their rows by extension."""
    content = CalcDocContent.model_validate(calcdoc)
    logo = await load_logo(resources, content, company_id=calcdoc.company_id)
    outputs = await render_outputs(content, logo=logo)

    stored_files = {}
    for extension, output in outputs.items():
        stored_files[extension] = StoredFile(
            company_id=calcdoc.company_id,
            file_ref=uuid4(),
            object_key=await put_object(resources.file_store, calcdoc.company_id, output),
            name=f"{Wording(content).get_title()}.{extension}",
            mime=f"application/{extension}",
            size_bytes=len(output),
            uploaded_at=resources.get_current_time(),
        )
    return stored_files


async def attach_files(
    transaction: WriteTransaction, calcdoc: CalcDoc, stored_files: dict[str, StoredFile]
) -> None:
    for stored_file in stored_files.values():
        stored_file.uploaded_by = transaction.member.id
        transaction.session.add(stored_file)
    pdf, xml = stored_files["pdf"], stored_files.get("xml")
    changes = {"pdf_ref": pdf.file_ref, "xrechnung_ref": xml.file_ref if xml else None}
    await update_record(transaction, calcdoc, changes)
    document = Document(
        project_id=calcdoc.project_id,
        name=pdf.name,
        file_ref=pdf.file_ref,
        mime=pdf.mime,
        size_bytes=pdf.size_bytes,
        uploaded_at=transaction.now,
        is_office_only=True,
        calcdoc_id=calcdoc.id,
    )
    await insert_record(transaction, document)


async def create_owner_transaction(
    resources: Resources, session: AsyncSession, company: Company
) -> WriteTransaction:
    """Write as an owner: the member who finalised may have lost that permission since."""
    select_owners = select(Member).filter_by(company_id=company.id, role=Role.OWNER)
    owner = (await session.scalars(select_owners.limit(1))).one()
    return await create_write_transaction(session, owner, company, now=resources.get_current_time())


async def store_final_files(resources: Resources, calcdoc_id: UUID) -> None:
    """Give a final document its files. Of concurrent calls, the first to commit wins."""
    select_unrendered = select(CalcDoc).where(CalcDoc.id == calcdoc_id, IS_UNRENDERED)
    async with resources.session_factory() as session:
        calcdoc = await session.scalar(select_unrendered)
    if calcdoc is None:
        return
    stored_files = await render_final_files(resources, calcdoc)

    async with resources.session_factory.begin() as session:
        company = await lock_company(session, company_id=calcdoc.company_id)
        calcdoc = await session.scalar(select_unrendered)
        if company is None or calcdoc is None:
            object_keys = [stored_file.object_key for stored_file in stored_files.values()]
            session.add_all(DiscardedObject(object_key=key) for key in object_keys)
            has_discarded_files = True
        else:
            transaction = await create_owner_transaction(resources, session, company)
            await attach_files(transaction, calcdoc, stored_files)
            await publish_changes(transaction)
            has_discarded_files = transaction.has_discarded_files
    # Removes this call's objects if another call won, or a logo that only this document owned.
    if has_discarded_files:
        await purge_discarded_objects(resources)


async def try_store_final_files(resources: Resources, calcdoc_id: UUID) -> None:
    """After a failure the document stays final, and `retry_unrendered_calcdocs` tries again."""
    try:
        await store_final_files(resources, calcdoc_id)
    except Exception:
        logger.exception("storing the files of calcdoc_id=%s failed", calcdoc_id)


async def retry_unrendered_calcdocs(resources: Resources) -> None:
    async with resources.session_factory() as session:
        calcdoc_ids = (await session.scalars(select(CalcDoc.id).where(IS_UNRENDERED))).all()
    for calcdoc_id in calcdoc_ids:
        await try_store_final_files(resources, calcdoc_id)
