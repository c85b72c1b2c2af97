"""Password reset with a one-time code, which arrives by e-mail or from an owner."""

from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.codes import generate_code, hash_code
from lotwerk.auth.models import ResetCode
from lotwerk.auth.passwords import hash_password
from lotwerk.auth.schemas import IssuedCode, PasswordResetRequest, SessionResponse
from lotwerk.auth.sessions import revoke_sessions, start_session
from lotwerk.auth.throttling import AttemptKind, count_attempt, reset_attempts
from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.fields import Language
from lotwerk.mail import build_mail
from lotwerk.members.models import Member
from lotwerk.records.transactions import WriteTransaction
from lotwerk.resources import Resources

MAILED_CODE_LIFETIME = timedelta(hours=1)
OWNER_CODE_LIFETIME = timedelta(hours=24)

MAIL_SUBJECTS = {
    Language.DE: "Ihr Code für ein neues Lotwerk-Passwort",
    Language.EN: "Your code for a new Lotwerk password",
}
MAIL_BODIES = {
    Language.DE: (
        "Guten Tag,\n\n"
        "geben Sie diesen Code in der Lotwerk-App ein, um ein neues Passwort zu wählen:\n\n"
        "{code}\n\n"
        "Er gilt eine Stunde lang. Falls Sie ihn nicht angefordert haben, müssen Sie nichts tun.\n"
    ),
    Language.EN: (
        "Hello,\n\n"
        "Enter this code in the Lotwerk app to choose a new password:\n\n"
        "{code}\n\n"
        "It is valid for one hour. If you did not ask for it, you don't need to do anything.\n"
    ),
}


async def find_active_member(session: AsyncSession, *, email: str) -> Member | None:
    return await session.scalar(select(Member).filter_by(email=email, active=True))


async def create_reset_mail(
    resources: Resources, *, email: str, language: Language
) -> EmailMessage | None:
    """Store a new code and return its mail, or None if `email` has no active account."""
    await count_attempt(resources, AttemptKind.RESET_MAIL, email=email)
    code = generate_code()
    expires_at = resources.get_current_time() + MAILED_CODE_LIFETIME
    async with resources.session_factory.begin() as session:
        member = await find_active_member(session, email=email)
        if member is None:
            return None
        session.add(
            ResetCode(member_id=member.id, code_hash=hash_code(code), expires_at=expires_at)
        )
    body = MAIL_BODIES[language].format(code=code)
    return build_mail(resources, recipient=email, subject=MAIL_SUBJECTS[language], body=body)


def issue_reset_code(transaction: WriteTransaction, member: Member) -> IssuedCode:
    issued = IssuedCode(code=generate_code(), expires_at=transaction.now + OWNER_CODE_LIFETIME)
    transaction.session.add(
        ResetCode(
            member_id=member.id,
            code_hash=hash_code(issued.code),
            issued_by=transaction.member.id,
            expires_at=issued.expires_at,
        )
    )
    return issued


async def revoke_other_access(
    session: AsyncSession, member: Member, *, kept_session_id: UUID | None
) -> None:
    """Delete the member's reset codes, other sessions and attempt counters."""
    await session.execute(delete(ResetCode).filter_by(member_id=member.id))
    await revoke_sessions(session, member, kept_session_id=kept_session_id)
    await reset_attempts(session, [member])


async def replace_password(
    session: AsyncSession, member: Member, *, password_hash: str, kept_session_id: UUID | None
) -> None:
    member.password_hash = password_hash
    await revoke_other_access(session, member, kept_session_id=kept_session_id)


async def redeem_reset_code(
    resources: Resources, *, payload: PasswordResetRequest
) -> SessionResponse:
    await count_attempt(resources, AttemptKind.RESET_CODE, email=payload.email)
    password_hash = await hash_password(resources.settings, payload.password)
    delete_valid_code = (
        delete(ResetCode)
        .where(ResetCode.code_hash == hash_code(payload.code))
        .where(ResetCode.expires_at > resources.get_current_time())
        .returning(ResetCode.code_hash)
    )
    async with resources.session_factory.begin() as session:
        # A write of the member locks these rows in the same order: the member, then the codes.
        await session.execute(
            select(Member.id).filter_by(email=payload.email).with_for_update(key_share=True)
        )
        member = await find_active_member(session, email=payload.email)
        if not (member and await session.scalar(delete_valid_code.filter_by(member_id=member.id))):
            raise InvalidInputError(ErrorCode.RESET_CODE_INVALID, "code is wrong, used or expired")
        await replace_password(session, member, password_hash=password_hash, kept_session_id=None)
        return start_session(resources, session, member)
