from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from lotwerk.auth.models import AuthSession
from lotwerk.auth.password_reset import revoke_other_access
from lotwerk.auth.passwords import verify_password
from lotwerk.auth.service import flush_member
from lotwerk.auth.sessions import revoke_sessions
from lotwerk.auth.throttling import AttemptKind, count_attempt, reset_attempts
from lotwerk.auth.tokens import TokenClaims
from lotwerk.companies.models import Company
from lotwerk.errors import ErrorCode, ForbiddenError
from lotwerk.files.models import DiscardedObject
from lotwerk.members.models import Member
from lotwerk.members.service import deactivate_member
from lotwerk.records.models import StoredResponse
from lotwerk.records.queries import find_visible_records
from lotwerk.records.transactions import WriteTransaction, begin_read, load_own_member
from lotwerk.records.writes import update_record
from lotwerk.resources import FileStore, Resources


async def confirm_password(resources: Resources, claims: TokenClaims, *, password: str) -> None:
    """Raise a 403 for a wrong password. A 401 would tell the app that its session has ended."""
    async with begin_read(resources, claims) as transaction:
        member = await load_own_member(transaction)
    await count_attempt(resources, AttemptKind.PASSWORD, email=str(member.email))
    if not await verify_password(resources.settings, password, member.password_hash):
        raise ForbiddenError(ErrorCode.WRONG_PASSWORD, "password is wrong")


async def replace_email(
    transaction: WriteTransaction, *, email: str, kept_session_id: UUID
) -> None:
    """Set the sign-in address. A reset code that was mailed to the previous one must not work."""
    member = await load_own_member(transaction)
    await revoke_other_access(transaction.session, member, kept_session_id=kept_session_id)
    await update_record(transaction, member, {"email": email})
    await flush_member(transaction.session)


async def erase_account(transaction: WriteTransaction, *, session_id: UUID) -> None:
    """Erase the member's credentials and e-mail address. Their name and work records remain.

    The calling `session_id` is deleted without an event, because its phone signs out by itself.
    """
    session = transaction.session
    member = await load_own_member(transaction)
    await deactivate_member(transaction, member, kept_session_id=session_id)
    await session.execute(delete(AuthSession).filter_by(id=session_id))
    await session.execute(delete(StoredResponse).filter_by(member_id=member.id))
    await reset_attempts(session, [member])
    await update_record(transaction, member, {"email": None, "password_hash": None})


async def discard_company_objects(transaction: WriteTransaction, file_store: FileStore) -> None:
    """Discard by key prefix, which includes the objects of uploads that were never registered."""
    statement = insert(DiscardedObject).on_conflict_do_nothing()
    async for objects in file_store.list_async(str(transaction.company_id)):
        rows = [{"object_key": metadata["path"]} for metadata in objects]
        await transaction.session.execute(statement, rows)


async def erase_company(
    transaction: WriteTransaction, file_store: FileStore, *, session_id: UUID
) -> None:
    """Delete the company. Foreign keys cascade to all of its rows, including `session_id`."""
    members = await find_visible_records(transaction, Member)
    for member in members:
        await revoke_sessions(transaction.session, member, kept_session_id=session_id)
    await reset_attempts(transaction.session, members)
    await discard_company_objects(transaction, file_store)
    await transaction.session.execute(delete(Company).filter_by(id=transaction.company_id))
