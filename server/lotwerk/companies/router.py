from fastapi import APIRouter

from lotwerk.companies.numbering import align_numbering_year, reject_lowered_counters
from lotwerk.companies.schemas import CompanyRead, CompanyUpdate
from lotwerk.records.dependencies import MemberSnapshot, OwnerTransaction
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.serialization import serialize_record
from lotwerk.records.transactions import load_company
from lotwerk.records.writes import update_record

router = APIRouter(prefix="/company", tags=["company"], route_class=IdempotentRoute)


@router.get("")
async def get_company(transaction: MemberSnapshot) -> CompanyRead:
    return serialize_record(transaction, CompanyRead, await load_company(transaction))


@router.patch("")
async def update_company(payload: CompanyUpdate, transaction: OwnerTransaction) -> CompanyRead:
    company = await load_company(transaction)
    changes = payload.get_changes()
    await align_numbering_year(transaction, company)
    reject_lowered_counters(company, changes)
    await update_record(transaction, company, changes)
    return serialize_record(transaction, CompanyRead, company)
