"""Endpoint dependencies that authenticate, authorize and open a transaction.

A `*Snapshot` reads; a `*Transaction` writes and commits before the response is sent. They call
`get_resources` themselves, because FastAPI solves each nested dependency again on every request.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPBearer

from lotwerk.auth.tokens import TokenClaims, TokenKind, decode_token
from lotwerk.errors import ErrorCode, UnauthorizedError
from lotwerk.records.company_lock import begin_write
from lotwerk.records.idempotency import IdempotencyKey, build_stored_response, raise_if_repeated
from lotwerk.records.permissions import require_office, require_owner
from lotwerk.records.transactions import Transaction, WriteTransaction, begin_read
from lotwerk.resources import get_resources


class AccessTokenBearer(HTTPBearer):
    async def __call__(  # type: ignore[override]  # Returns the claims instead of the credentials.
        self, request: HTTPConnection
    ) -> TokenClaims:
        bearer = await super().__call__(request)
        if bearer is None:
            raise UnauthorizedError(
                ErrorCode.INVALID_TOKEN, "Authorization header has no bearer token"
            )
        return decode_token(await get_resources(request), bearer.credentials, TokenKind.ACCESS)


AccessClaims = Annotated[
    TokenClaims, Depends(AccessTokenBearer(scheme_name="HTTPBearer", auto_error=False))
]


async def open_snapshot(request: Request, claims: AccessClaims) -> AsyncIterator[Transaction]:
    async with begin_read(await get_resources(request), claims) as transaction:
        yield transaction


async def open_transaction(
    request: Request, claims: AccessClaims, idempotency_key: IdempotencyKey = None
) -> AsyncIterator[WriteTransaction]:
    resources = await get_resources(request)
    try:
        async with begin_write(resources, claims) as transaction:
            yield transaction
            if idempotency_key:
                transaction.response = build_stored_response(
                    transaction, idempotency_key=idempotency_key, response=request.state.response
                )
    except Exception:
        if idempotency_key:
            await raise_if_repeated(resources, claims, idempotency_key=idempotency_key)
        raise


# With the default scope, FastAPI would send the response before the commit can fail.
MemberSnapshot = Annotated[Transaction, Depends(open_snapshot, scope="function")]
MemberTransaction = Annotated[WriteTransaction, Depends(open_transaction, scope="function")]


async def authorize_office_snapshot(transaction: MemberSnapshot) -> Transaction:
    require_office(transaction.member)
    return transaction


async def authorize_office_transaction(transaction: MemberTransaction) -> WriteTransaction:
    require_office(transaction.member)
    return transaction


async def authorize_owner_transaction(transaction: MemberTransaction) -> WriteTransaction:
    require_owner(transaction.member)
    return transaction


OfficeSnapshot = Annotated[Transaction, Depends(authorize_office_snapshot)]
OfficeTransaction = Annotated[WriteTransaction, Depends(authorize_office_transaction)]
OwnerTransaction = Annotated[WriteTransaction, Depends(authorize_owner_transaction)]
