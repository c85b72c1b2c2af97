from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.codes import generate_code, hash_code
from lotwerk.auth.passwords import hash_password
from lotwerk.auth.schemas import SessionResponse
from lotwerk.auth.service import insert_member
from lotwerk.auth.sessions import start_session
from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.invites.models import Invite
from lotwerk.invites.schemas import CreatedInvite, JoinRequest
from lotwerk.members.models import Member, Role
from lotwerk.records.permissions import require_owner
from lotwerk.records.transactions import WriteTransaction, lock_company, publish_changes
from lotwerk.resources import Resources

INVITE_LIFETIME = timedelta(days=14)


async def issue_invite(transaction: WriteTransaction, *, role: Role) -> CreatedInvite:
    if role is not Role.WORKER:
        require_owner(transaction.member)
    code = generate_code()
    invite = Invite(
        company_id=transaction.company.id,
        code_hash=hash_code(code),
        role=role,
        expires_at=transaction.now + INVITE_LIFETIME,
    )
    transaction.session.add(invite)
    await transaction.session.flush()
    return CreatedInvite(id=invite.id, role=role, expires_at=invite.expires_at, code=code)


async def redeem_invite(session: AsyncSession, *, code_hash: str, now: datetime) -> Invite:
    invite = await session.scalar(select(Invite).filter_by(code_hash=code_hash))
    if invite is None:
        raise InvalidInputError(ErrorCode.INVITE_INVALID, "invite_code was revoked")
    if invite.used_at is not None:
        raise InvalidInputError(ErrorCode.INVITE_USED, f"invite_id={invite.id} was already used")
    if invite.expires_at <= now:
        raise InvalidInputError(ErrorCode.INVITE_EXPIRED, f"invite_id={invite.id} has expired")
    invite.used_at = now
    return invite


async def register_member(resources: Resources, *, payload: JoinRequest) -> SessionResponse:
    now = resources.get_current_time()
    code_hash = hash_code(payload.invite_code)
    password_hash = await hash_password(resources.settings, payload.password)
    async with resources.session_factory.begin() as session:
        company_id = await session.scalar(select(Invite.company_id).filter_by(code_hash=code_hash))
        company = await lock_company(session, company_id=company_id) if company_id else None
        if company is None:
            raise InvalidInputError(ErrorCode.INVITE_INVALID, "invite_code is unknown")
        invite = await redeem_invite(session, code_hash=code_hash, now=now)
        member = Member(
            company_id=company.id,
            revision=company.latest_revision,
            name=payload.name,
            role=invite.role,
            email=payload.email,
            password_hash=password_hash,
        )
        await insert_member(session, member)
        await publish_changes(WriteTransaction(session, member, company, now))
        return start_session(resources, session, member)
