from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.documents.models import Document
from lotwerk.documents.schemas import DocumentCreate, DocumentRead, DocumentUpdate
from lotwerk.documents.service import get_editable_document, withdraw_from_workers
from lotwerk.projects.models import Project
from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    MemberTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.permissions import require_office
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record, insert_record, update_record
from lotwerk.resources import AppResources

router = APIRouter(prefix="/documents", tags=["documents"], route_class=IdempotentRoute)


@router.get("", response_model=Page[DocumentRead])
async def list_documents(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, Document, DocumentRead, query)


@router.get("/{document_id}")
async def get_document(document_id: UUID, transaction: MemberSnapshot) -> DocumentRead:
    document = await get_visible_record(transaction, Document, document_id)
    return serialize_record(transaction, DocumentRead, document)


@router.post("", status_code=201)
async def create_document(payload: DocumentCreate, transaction: MemberTransaction) -> DocumentRead:
    await get_visible_record(transaction, Project, payload.project_id)
    if payload.is_office_only:
        require_office(transaction.member)
    document = Document(
        **payload.model_dump(exclude={"uploaded_at"}),
        uploaded_at=payload.uploaded_at or transaction.now,
    )
    await insert_record(transaction, document)
    return serialize_record(transaction, DocumentRead, document)


@router.patch("/{document_id}")
async def update_document(
    document_id: UUID, payload: DocumentUpdate, transaction: MemberTransaction
) -> DocumentRead:
    document = await get_editable_document(transaction, document_id)
    if payload.is_office_only and not document.is_office_only:
        require_office(transaction.member)
        await withdraw_from_workers(transaction, document)
    await update_record(transaction, document, payload.get_changes())
    return serialize_record(transaction, DocumentRead, document)


@router.delete("/{document_id}")
async def delete_document(document_id: UUID, transaction: MemberTransaction) -> DeletedRecord:
    document = await get_editable_document(transaction, document_id)
    return await delete_record(transaction, document)
