"""Limits guessing, per client address and per account."""

import hashlib
from collections.abc import Iterable
from datetime import timedelta
from enum import StrEnum, auto

from fastapi import Depends, Request
from limits import RateLimitItemPerMinute
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.models import AttemptCounter
from lotwerk.errors import ErrorCode, TooManyRequestsError
from lotwerk.members.models import Member
from lotwerk.resources import AppResources, Resources

MAX_ATTEMPT_COUNT = 10
ATTEMPT_WINDOW = timedelta(minutes=15)


class AttemptKind(StrEnum):
    """Counted separately, so that too many wrong passwords do not block a password reset."""

    PASSWORD = auto()
    RESET_MAIL = auto()
    RESET_CODE = auto()


async def limit_client_requests(request: Request, resources: AppResources) -> None:
    limit = RateLimitItemPerMinute(resources.settings.auth_requests_per_minute)
    client_address = request.client.host if request.client else ""
    if not resources.rate_limiter.hit(limit, client_address):
        raise TooManyRequestsError(ErrorCode.TOO_MANY_ATTEMPTS, f"client exceeded limit={limit}")


CLIENT_RATE_LIMIT = Depends(limit_client_requests)


def hash_subject(kind: AttemptKind, email: str) -> str:
    return hashlib.sha256(f"{kind}:{email}".encode()).hexdigest()


async def count_attempt(resources: Resources, kind: AttemptKind, *, email: str) -> None:
    """Count an attempt before its secret is checked, so that concurrent guesses count too."""
    now = resources.get_current_time()
    subject_hash = hash_subject(kind, email)
    delete_expired_counter = delete(AttemptCounter).where(
        AttemptCounter.subject_hash == subject_hash, AttemptCounter.expires_at <= now
    )
    increment_counter = (
        insert(AttemptCounter)
        .values(subject_hash=subject_hash, attempt_count=1, expires_at=now + ATTEMPT_WINDOW)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.subject_hash],
            set_={"attempt_count": AttemptCounter.attempt_count + 1},
        )
        .returning(AttemptCounter.attempt_count)
    )
    async with resources.session_factory.begin() as session:
        await session.execute(delete_expired_counter)
        attempt_count = (await session.execute(increment_counter)).scalar_one()
    if attempt_count > MAX_ATTEMPT_COUNT:
        raise TooManyRequestsError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"account exceeded {MAX_ATTEMPT_COUNT} attempts of kind={kind} in {ATTEMPT_WINDOW}",
        )


async def reset_attempts(session: AsyncSession, members: Iterable[Member]) -> None:
    emails = [member.email for member in members if member.email]
    hashes = [hash_subject(kind, email) for email in emails for kind in AttemptKind]
    await session.execute(delete(AttemptCounter).where(AttemptCounter.subject_hash.in_(hashes)))
