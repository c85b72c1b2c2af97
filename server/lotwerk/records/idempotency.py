"""Replays the stored response when a client repeats a write with the same Idempotency-Key.

A repeat always fails, at the latest on the primary key of its stored response. So only a failed
write has to look for an earlier response.
"""

from collections.abc import Callable, Coroutine
from datetime import timedelta
from typing import Annotated, Any

from fastapi import Header, Request, Response
from fastapi.routing import APIRoute

from lotwerk.auth.tokens import TokenClaims
from lotwerk.members.models import Member
from lotwerk.records.models import StoredResponse
from lotwerk.records.transactions import WriteTransaction
from lotwerk.records.viewer import SELECT_VIEWER
from lotwerk.resources import Resources

STORED_RESPONSE_LIFETIME = timedelta(days=90)

IdempotencyKey = Annotated[str | None, Header(pattern=r"^[!-~]{1,200}$")]


class RepeatedWriteError(Exception):
    """Replaces the error of a repeated write. Its handler sends the stored response."""

    def __init__(self, stored: StoredResponse) -> None:
        super().__init__(f"idempotency_key={stored.idempotency_key} was already applied")
        self.response = Response(stored.body, stored.status_code, media_type="application/json")


class IdempotentRoute(APIRoute):
    """Exposes the response to the write transaction, which stores it before it commits."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            response = await call_endpoint(request)
            request.state.response = response
            return response

        return handle_request


async def raise_if_repeated(
    resources: Resources, claims: TokenClaims, *, idempotency_key: str
) -> None:
    statement = (
        SELECT_VIEWER.join(StoredResponse, StoredResponse.member_id == Member.id)
        .where(StoredResponse.idempotency_key == idempotency_key)
        .with_only_columns(StoredResponse, maintain_column_froms=True)
    )
    async with resources.session_factory() as session:
        stored = await session.scalar(statement, {"session_id": claims.session_id})
    if stored is not None:
        raise RepeatedWriteError(stored)


def build_stored_response(
    transaction: WriteTransaction, *, idempotency_key: str, response: Response
) -> StoredResponse:
    return StoredResponse(
        member_id=transaction.member.id,
        idempotency_key=idempotency_key,
        status_code=response.status_code,
        body=response.body,
        created_at=transaction.now,
    )
