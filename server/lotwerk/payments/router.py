"""Payments arrive after the work, so a closed project still accepts them."""

from uuid import UUID

from fastapi import APIRouter, Response

from lotwerk.calcdocs.models import CalcDoc
from lotwerk.calcdocs.queries import get_unsettled_invoice
from lotwerk.payments.models import Payment
from lotwerk.payments.schemas import PaymentCreate, PaymentRead, PaymentUpdate
from lotwerk.payments.service import require_open_amount
from lotwerk.records.dependencies import (
    AccessClaims,
    MemberSnapshot,
    OfficeTransaction,
)
from lotwerk.records.idempotency import IdempotentRoute
from lotwerk.records.pagination import PageQuery, load_page
from lotwerk.records.queries import check_project_reference, get_visible_record
from lotwerk.records.schemas import DeletedRecord, Page
from lotwerk.records.serialization import serialize_record
from lotwerk.records.writes import delete_record, insert_record, update_record
from lotwerk.resources import AppResources

router = APIRouter(prefix="/payments", tags=["payments"], route_class=IdempotentRoute)


@router.get("", response_model=Page[PaymentRead])
async def list_payments(
    query: PageQuery, resources: AppResources, claims: AccessClaims
) -> Response:
    return await load_page(resources, claims, Payment, PaymentRead, query)


@router.get("/{payment_id}")
async def get_payment(payment_id: UUID, transaction: MemberSnapshot) -> PaymentRead:
    payment = await get_visible_record(transaction, Payment, payment_id)
    return serialize_record(transaction, PaymentRead, payment)


@router.post("", status_code=201)
async def create_payment(payload: PaymentCreate, transaction: OfficeTransaction) -> PaymentRead:
    await check_project_reference(
        transaction, CalcDoc, payload.calcdoc_id, project_id=payload.project_id
    )
    invoice = await get_unsettled_invoice(transaction, payload.calcdoc_id)
    await require_open_amount(transaction, invoice, added_amount=payload.amount)
    payment = await insert_record(transaction, Payment(**payload.model_dump()))
    return serialize_record(transaction, PaymentRead, payment)


@router.patch("/{payment_id}")
async def update_payment(
    payment_id: UUID, payload: PaymentUpdate, transaction: OfficeTransaction
) -> PaymentRead:
    payment = await get_visible_record(transaction, Payment, payment_id)
    invoice = await get_unsettled_invoice(transaction, payment.calcdoc_id)
    changes = payload.get_changes()
    added_amount = changes.get("amount", payment.amount) - payment.amount
    if added_amount > 0:
        await require_open_amount(transaction, invoice, added_amount=added_amount)
    await update_record(transaction, payment, changes)
    return serialize_record(transaction, PaymentRead, payment)


@router.delete("/{payment_id}")
async def delete_payment(payment_id: UUID, transaction: OfficeTransaction) -> DeletedRecord:
    payment = await get_visible_record(transaction, Payment, payment_id)
    await get_unsettled_invoice(transaction, payment.calcdoc_id)
    return await delete_record(transaction, payment)
