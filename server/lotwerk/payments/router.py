from uuid import UUID

from fastapi import APIRouter

from lotwerk.payments.models import Payment
from lotwerk.payments.schemas import PaymentRead
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import get_visible_record
from lotwerk.records.schemas import Page
from lotwerk.records.serialization import serialize_record

router = APIRouter(prefix="/payments", tags=["payments"], route_class=IdempotentRoute)


@router.get("")
async def list_payments(query: PageQuery, transaction: MemberSnapshot) -> Page[PaymentRead]:
    return await load_page(transaction, Payment, PaymentRead, query)


@router.get("/{payment_id}")
async def get_payment(payment_id: UUID, transaction: MemberSnapshot) -> PaymentRead:
    payment = await get_visible_record(transaction, Payment, payment_id)
    return serialize_record(transaction, PaymentRead, payment)
