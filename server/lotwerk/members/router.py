from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.auth.password_reset import issue_reset_code
from lotwerk.auth.schemas import IssuedCode
from lotwerk.errors import ConflictError, ErrorCode, ForbiddenError
from lotwerk.members.models import Member
from lotwerk.members.schemas import MemberRead, MemberUpdate
from lotwerk.members.service import apply_member_changes, get_member_with_account
from lotwerk.records.company_lock import begin_write
from lotwerk.records.dependencies import (
    AccessClaims,
    MemberTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.permissions import require_owner
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record
from lotwerk.resources import AppResources

router = APIRouter(prefix="/members", tags=["members"], route_class=IdempotentRoute)


@router.get("", response_model=Page[MemberRead])
async def list_members(query: PageQuery, resources: AppResources, claims: AccessClaims) -> Response:
    return await load_page(resources, claims, Member, MemberRead, query)


@router.patch("/{member_id}")
async def update_member(
    member_id: UUID, payload: MemberUpdate, transaction: MemberTransaction
) -> MemberRead:
    """Members may change their own name. Every other change needs an owner."""
    member = await get_member_with_account(transaction, member_id)
    changes = payload.get_changes()
    if member.id != transaction.member.id or set(changes) != {"name"}:
        require_owner(transaction.member)
    await apply_member_changes(transaction, member, changes=changes)
    return serialize_record(transaction, MemberRead, member)


@router.post("/{member_id}/reset-code", status_code=201)
async def create_reset_code(
    member_id: UUID, resources: AppResources, claims: AccessClaims
) -> IssuedCode:
    # The transaction dependency would store the response, and with it the code, for a replay.
    async with begin_write(resources, claims) as transaction:
        require_owner(transaction.member)
        member = await get_member_with_account(transaction, member_id)
        if member.id == transaction.member.id:
            raise ForbiddenError(ErrorCode.FORBIDDEN, "member_id must name another member")
        if not member.active:
            raise ConflictError(ErrorCode.ACCOUNT_DEACTIVATED, f"member_id={member_id} is inactive")
        return issue_reset_code(transaction, member)
