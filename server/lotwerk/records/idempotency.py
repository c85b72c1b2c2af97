"""Replays the stored response when a client repeats a write with the same Idempotency-Key."""

from collections.abc import Callable, Coroutine
from datetime import timedelta
from typing import Annotated, Any

from fastapi import Header, Request, Response
from fastapi.routing import APIRoute
from sqlalchemy import insert

from lotwerk.records.models import StoredResponse
from lotwerk.records.transactions import WriteTransaction

STORED_RESPONSE_LIFETIME = timedelta(days=90)

INSERT_STORED_RESPONSE = insert(StoredResponse.get_table())

IdempotencyKey = Annotated[str | None, Header(pattern=r"^[!-~]{1,200}$")]


class RepeatedWriteError(Exception):
    """Aborts a request, and rolls its transaction back, in favor of the stored response."""

    def __init__(self, stored: StoredResponse) -> None:
        super().__init__(f"idempotency_key={stored.idempotency_key} was already applied")
        self.response = Response(stored.body, stored.status_code, media_type="application/json")


class IdempotentRoute(APIRoute):
    """Exposes the response to the write transaction, which stores it before it commits."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                response = await call_endpoint(request)
            except RepeatedWriteError as repeated_write:
                return repeated_write.response
            request.state.response = response
            return response

        return handle_request


async def store_response(
    transaction: WriteTransaction, *, idempotency_key: str, response: Response
) -> None:
    values = {
        "member_id": transaction.member.id,
        "idempotency_key": idempotency_key,
        "status_code": response.status_code,
        "body": response.body,
        "created_at": transaction.now,
    }
    await transaction.session.execute(INSERT_STORED_RESPONSE, values)
