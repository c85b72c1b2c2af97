from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.passwords import hash_password, verify_password
from lotwerk.auth.schemas import SessionResponse, SignUpRequest
from lotwerk.auth.sessions import start_session
from lotwerk.auth.throttling import AttemptKind, count_attempt, reset_attempts
from lotwerk.companies.models import Company
from lotwerk.errors import ConflictError, ErrorCode, UnauthorizedError
from lotwerk.members.models import Member, Role
from lotwerk.records.transactions import create_write_transaction
from lotwerk.resources import Resources
from lotwerk.step_templates.service import create_default_step_templates

FIRST_REVISION = 1


async def flush_member(session: AsyncSession) -> None:
    """Write a new or changed member. The unique index decides whether its address is free."""
    try:
        await session.flush()
    except IntegrityError:
        raise ConflictError(ErrorCode.EMAIL_TAKEN, "email belongs to another account") from None


async def insert_member(session: AsyncSession, member: Member) -> None:
    session.add(member)
    await flush_member(session)


async def register_company(resources: Resources, *, payload: SignUpRequest) -> SessionResponse:
    company_id = uuid4()
    now = resources.get_current_time()
    company = Company(
        id=company_id,
        company_id=company_id,
        revision=FIRST_REVISION,
        latest_revision=FIRST_REVISION,
        name=payload.company_name,
        language=payload.language,
        numbering_year=now.year,
        created_at=now,
    )
    owner = Member(
        company_id=company_id,
        revision=FIRST_REVISION,
        name=payload.name,
        role=Role.OWNER,
        email=payload.email,
        password_hash=await hash_password(resources.settings, payload.password),
    )
    async with resources.session_factory.begin() as session:
        session.add(company)
        await session.flush()
        await insert_member(session, owner)
        transaction = await create_write_transaction(session, owner, company, now=now)
        await create_default_step_templates(transaction, language=company.language)
        return start_session(resources, session, owner)


async def authenticate_member(
    resources: Resources, *, email: str, password: str
) -> SessionResponse:
    await count_attempt(resources, AttemptKind.PASSWORD, email=email)
    async with resources.session_factory() as session:
        member = await session.scalar(select(Member).filter_by(email=email))

    password_hash = member.password_hash if member else None
    is_password_correct = await verify_password(resources.settings, password, password_hash)
    if member is None or not is_password_correct:
        raise UnauthorizedError(ErrorCode.INVALID_CREDENTIALS, "email or password is wrong")
    if not member.active:
        raise UnauthorizedError(ErrorCode.ACCOUNT_DEACTIVATED, f"member_id={member.id} is inactive")

    async with resources.session_factory.begin() as session:
        await reset_attempts(session, [member])
        return start_session(resources, session, member)
