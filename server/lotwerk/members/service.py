from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete

from lotwerk.auth.models import ResetCode
from lotwerk.auth.sessions import revoke_sessions
from lotwerk.errors import ConflictError, ErrorCode
from lotwerk.invites.models import Invite
from lotwerk.members.models import Member, Role
from lotwerk.records.queries import count_visible_records, find_visible_records, get_visible_record
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import update_record
from lotwerk.time_entries.models import TimeEntry
from lotwerk.time_entries.timers import stop_timer


async def get_member_with_account(transaction: Transaction, member_id: UUID) -> Member:
    """Return the member; raise if they have deleted their account, which is final."""
    return await get_visible_record(transaction, Member, member_id, Member.email.is_not(None))


async def require_other_owner(transaction: WriteTransaction, member: Member) -> None:
    is_other_owner = (Member.role == Role.OWNER) & Member.active & (Member.id != member.id)
    if await count_visible_records(transaction, Member, is_other_owner) == 0:
        raise ConflictError(ErrorCode.LAST_OWNER, f"member_id={member.id} is the last active owner")


async def revoke_codes(transaction: WriteTransaction, member: Member) -> None:
    """Delete the unused codes with which `member` could regain their previous access."""
    await transaction.session.execute(delete(Invite).filter_by(issued_by=member.id, used_at=None))
    is_own_code = (ResetCode.issued_by == member.id) | (ResetCode.member_id == member.id)
    await transaction.session.execute(delete(ResetCode).where(is_own_code))


async def stop_member_timer(transaction: WriteTransaction, member: Member) -> None:
    is_running_timer = (TimeEntry.member_id == member.id) & TimeEntry.end.is_(None)
    for timer in await find_visible_records(transaction, TimeEntry, is_running_timer):
        await stop_timer(transaction, timer, end=transaction.now)


async def change_role(transaction: WriteTransaction, member: Member, *, role: Role) -> None:
    if role is not Role.OWNER:
        await require_other_owner(transaction, member)
        await revoke_codes(transaction, member)
    await update_record(transaction, member, {"role": role, "epoch": uuid4()})


async def deactivate_member(
    transaction: WriteTransaction, member: Member, *, kept_session_id: UUID | None = None
) -> None:
    await require_other_owner(transaction, member)
    await revoke_codes(transaction, member)
    await revoke_sessions(transaction.session, member, kept_session_id=kept_session_id)
    await stop_member_timer(transaction, member)
    await update_record(transaction, member, {"active": False})


async def apply_member_changes(
    transaction: WriteTransaction, member: Member, *, changes: dict[str, Any]
) -> None:
    if changes.get("role", member.role) is not member.role:
        await change_role(transaction, member, role=changes["role"])
    if changes.get("active") is False:
        await deactivate_member(transaction, member)
    await update_record(transaction, member, changes)
