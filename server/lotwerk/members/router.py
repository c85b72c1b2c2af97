from fastapi import APIRouter

from lotwerk.members.models import Member
from lotwerk.members.schemas import MemberRead
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.schemas import Page

router = APIRouter(prefix="/members", tags=["members"], route_class=IdempotentRoute)


@router.get("")
async def list_members(query: PageQuery, transaction: MemberSnapshot) -> Page[MemberRead]:
    return await load_page(transaction, Member, MemberRead, query)
