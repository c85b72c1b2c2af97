from datetime import datetime, timedelta

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.codes import generate_code, hash_code
from lotwerk.auth.passwords import hash_password
from lotwerk.auth.schemas import SessionResponse
from lotwerk.auth.service import insert_member
from lotwerk.auth.sessions import start_session
from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.invites.models import Invite
from lotwerk.invites.schemas import CreatedInvite, InviteCreate, JoinRequest
from lotwerk.members.models import Member, Role
from lotwerk.records.company_lock import lock_company
from lotwerk.records.permissions import require_office, require_owner
from lotwerk.records.publishing import publish_changes
from lotwerk.records.transactions import Transaction, WriteTransaction, create_write_transaction
from lotwerk.resources import Resources

INVITE_LIFETIME = timedelta(days=14)


def select_open_invites(transaction: Transaction) -> Select[Invite]:
    """Select the redeemable invites for the roles that the member may invite."""
    statement = (
        select(Invite)
        .filter_by(company_id=transaction.company_id, used_at=None)
        .where(Invite.expires_at > transaction.now)
        .order_by(Invite.expires_at.desc())
    )
    is_owner = transaction.member.role is Role.OWNER
    return statement if is_owner else statement.filter_by(role=Role.WORKER)


async def issue_invite(transaction: WriteTransaction, *, payload: InviteCreate) -> CreatedInvite:
    require_office(transaction.member)
    if payload.role is not Role.WORKER:
        require_owner(transaction.member)
    code = generate_code()
    invite = Invite(
        company_id=transaction.company_id,
        code_hash=hash_code(code),
        role=payload.role,
        label=payload.label,
        issued_by=transaction.member.id,
        expires_at=transaction.now + INVITE_LIFETIME,
    )
    transaction.session.add(invite)
    await transaction.session.flush()
    return CreatedInvite(
        id=invite.id, role=invite.role, label=invite.label, expires_at=invite.expires_at, code=code
    )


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
        transaction = await create_write_transaction(session, member, company, now=now)
        await publish_changes(transaction)
        return start_session(resources, session, member)
