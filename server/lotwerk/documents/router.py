from uuid import UUID

from fastapi import APIRouter

from lotwerk.documents.models import Document
from lotwerk.documents.schemas import DocumentRead
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record

router = APIRouter(prefix="/documents", tags=["documents"], route_class=IdempotentRoute)


@router.get("")
async def list_documents(query: PageQuery, transaction: MemberSnapshot) -> Page[DocumentRead]:
    return await load_page(transaction, Document, DocumentRead, query)


@router.get("/{document_id}")
async def get_document(document_id: UUID, transaction: MemberSnapshot) -> DocumentRead:
    document = await get_visible_record(transaction, Document, document_id)
    return serialize_record(transaction, DocumentRead, document)
