"""Periodic removal of expired rows and of files that no record owns."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta

from sqlalchemy import delete

from lotwerk.auth.models import AttemptCounter, AuthSession, ResetCode
from lotwerk.files.models import StoredFile
from lotwerk.files.ownership import discard_unowned_files
from lotwerk.files.store import purge_discarded_objects
from lotwerk.invites.models import Invite
from lotwerk.records.idempotency import STORED_RESPONSE_LIFETIME
from lotwerk.records.models import StoredResponse
from lotwerk.resources import Resources

logger = logging.getLogger(__name__)

# A file can arrive long before its record, whose write may wait in "Not accepted". The phone
# keeps its copy meanwhile, and uploads it again if the write is accepted later than this.
UNOWNED_FILE_LIFETIME = timedelta(days=90)
# For this long, a late attempt to join is told that its code has expired rather than is unknown.
EXPIRED_INVITE_LIFETIME = timedelta(days=30)


async def delete_expired_data(resources: Resources) -> None:
    now = resources.get_current_time()
    async with resources.session_factory.begin() as session:
        await session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
        await session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))
        await session.execute(delete(ResetCode).where(ResetCode.expires_at <= now))
        await session.execute(
            delete(Invite).where(Invite.expires_at < now - EXPIRED_INVITE_LIFETIME)
        )
        await session.execute(
            delete(StoredResponse).where(StoredResponse.created_at < now - STORED_RESPONSE_LIFETIME)
        )
        await discard_unowned_files(session, StoredFile.uploaded_at < now - UNOWNED_FILE_LIFETIME)
    await purge_discarded_objects(resources)


async def run_periodically(
    job: Callable[[Resources], Awaitable[None]], resources: Resources, *, interval: timedelta
) -> None:
    while True:
        await asyncio.sleep(interval.total_seconds())
        try:
            await job(resources)
        except Exception:
            logger.exception("periodic job=%s failed", job.__name__)
