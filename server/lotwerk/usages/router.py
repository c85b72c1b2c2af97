from uuid import UUID

from fastapi import APIRouter

from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record
from lotwerk.usages.models import Usage
from lotwerk.usages.schemas import UsageRead

router = APIRouter(prefix="/usages", tags=["usages"], route_class=IdempotentRoute)


@router.get("")
async def list_usages(query: PageQuery, transaction: MemberSnapshot) -> Page[UsageRead]:
    return await load_page(transaction, Usage, UsageRead, query)


@router.get("/{usage_id}")
async def get_usage(usage_id: UUID, transaction: MemberSnapshot) -> UsageRead:
    usage = await get_visible_record(transaction, Usage, usage_id)
    return serialize_record(transaction, UsageRead, usage)
