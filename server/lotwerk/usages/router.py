from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    MemberTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record, get_writable_project, get_writable_record
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record
from lotwerk.resources import AppResources
from lotwerk.usages.models import Usage
from lotwerk.usages.schemas import UsageCreate, UsageRead, UsageUpdate
from lotwerk.usages.service import apply_usage_changes, insert_usage

router = APIRouter(prefix="/usages", tags=["usages"], route_class=IdempotentRoute)


@router.get("", response_model=Page[UsageRead])
async def list_usages(query: PageQuery, resources: AppResources, claims: AccessClaims) -> Response:
    return await load_page(resources, claims, Usage, UsageRead, query)


@router.get("/{usage_id}")
async def get_usage(usage_id: UUID, transaction: MemberSnapshot) -> UsageRead:
    usage = await get_visible_record(transaction, Usage, usage_id)
    return serialize_record(transaction, UsageRead, usage)


@router.post("", status_code=201)
async def create_usage(payload: UsageCreate, transaction: MemberTransaction) -> UsageRead:
    await get_writable_project(transaction, payload.project_id)
    usage = await insert_usage(transaction, payload=payload)
    return serialize_record(transaction, UsageRead, usage)


@router.patch("/{usage_id}")
async def update_usage(
    usage_id: UUID, payload: UsageUpdate, transaction: MemberTransaction
) -> UsageRead:
    usage = await get_writable_record(transaction, Usage, usage_id)
    await apply_usage_changes(transaction, usage, changes=payload.get_changes())
    return serialize_record(transaction, UsageRead, usage)


@router.delete("/{usage_id}")
async def delete_usage(usage_id: UUID, transaction: MemberTransaction) -> DeletedRecord:
    usage = await get_writable_record(transaction, Usage, usage_id)
    return await delete_record(transaction, usage)
