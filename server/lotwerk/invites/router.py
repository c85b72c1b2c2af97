from uuid import UUID

from fastapi import APIRouter

from lotwerk.auth.schemas import SessionResponse
from lotwerk.auth.throttling import CLIENT_RATE_LIMIT
from lotwerk.errors import ErrorCode, NotFoundError
from lotwerk.invites.schemas import CreatedInvite, InviteCreate, InviteRead, JoinRequest
from lotwerk.invites.service import issue_invite, register_member, select_open_invites
from lotwerk.records.company_lock import begin_write
from lotwerk.records.dependencies import AccessClaims, OfficeSnapshot, OfficeTransaction
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.resources import AppResources

router = APIRouter(tags=["invites"], route_class=IdempotentRoute)


@router.get("/invites")
async def list_invites(transaction: OfficeSnapshot) -> Page[InviteRead]:
    invites = await transaction.session.scalars(select_open_invites(transaction))
    return Page(items=[InviteRead.model_validate(invite) for invite in invites], next_cursor=None)


@router.post("/invites", status_code=201)
async def create_invite(
    payload: InviteCreate, resources: AppResources, claims: AccessClaims
) -> CreatedInvite:
    # The transaction dependency would store the response, and with it the code, for a replay.
    async with begin_write(resources, claims) as transaction:
        return await issue_invite(transaction, payload=payload)


@router.delete("/invites/{invite_id}")
async def revoke_invite(invite_id: UUID, transaction: OfficeTransaction) -> DeletedRecord:
    statement = select_open_invites(transaction).filter_by(id=invite_id)
    invite = await transaction.session.scalar(statement)
    if invite is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"no open invite has invite_id={invite_id}")
    await transaction.session.delete(invite)
    return DeletedRecord(id=invite_id, revision=transaction.revision)


@router.post("/auth/join", status_code=201, dependencies=[CLIENT_RATE_LIMIT])
async def join_company(payload: JoinRequest, resources: AppResources) -> SessionResponse:
    return await register_member(resources, payload=payload)
