from fastapi import APIRouter, Depends

from lotwerk.auth.schemas import SessionResponse
from lotwerk.auth.throttling import limit_client_requests
from lotwerk.invites.schemas import CreatedInvite, InviteCreate, JoinRequest
from lotwerk.invites.service import issue_invite, register_member
from lotwerk.records.dependencies import OfficeTransaction
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.resources import AppResources

router = APIRouter(tags=["invites"], route_class=IdempotentRoute)


@router.post("/invites", status_code=201)
async def create_invite(payload: InviteCreate, transaction: OfficeTransaction) -> CreatedInvite:
    return await issue_invite(transaction, role=payload.role)


@router.post("/auth/join", status_code=201, dependencies=[Depends(limit_client_requests)])
async def join_company(payload: JoinRequest, resources: AppResources) -> SessionResponse:
    return await register_member(resources, payload=payload)
