"""Server-side sessions behind the refresh tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.auth.models import AuthSession
from lotwerk.auth.schemas import SessionResponse
from lotwerk.auth.tokens import TokenClaims, TokenKind, decode_token, encode_token
from lotwerk.events.bus import Event, EventName, publish_event
from lotwerk.members.models import Member
from lotwerk.members.schemas import MemberRead
from lotwerk.records.transactions import SessionEndedError
from lotwerk.resources import Resources

SESSION_LIFETIME = timedelta(days=90)


def start_session(resources: Resources, session: AsyncSession, member: Member) -> SessionResponse:
    claims = TokenClaims(company_id=member.company_id, session_id=uuid4())
    expires_at = resources.get_current_time() + SESSION_LIFETIME
    session.add(AuthSession(id=claims.session_id, member_id=member.id, expires_at=expires_at))
    return SessionResponse(
        access_token=encode_token(resources, claims, TokenKind.ACCESS),
        refresh_token=encode_token(resources, claims, TokenKind.REFRESH),
        member=MemberRead.model_validate(member),
    )


async def extend_session(resources: Resources, *, refresh_token: str) -> str:
    """Return a new access token.

    The refresh token is not rotated, so that a lost response signs nobody out.
    """
    claims = decode_token(resources, refresh_token, TokenKind.REFRESH)
    now = resources.get_current_time()
    statement = (
        update(AuthSession)
        .where(AuthSession.id == claims.session_id, AuthSession.expires_at > now)
        .where(AuthSession.member_id == Member.id, Member.active)
        .values(expires_at=now + SESSION_LIFETIME)
        .returning(AuthSession.id)
    )
    async with resources.session_factory.begin() as session:
        if await session.scalar(statement) is None:
            raise SessionEndedError(claims)
    return encode_token(resources, claims, TokenKind.ACCESS)


async def end_session(resources: Resources, *, refresh_token: str) -> None:
    claims = decode_token(resources, refresh_token, TokenKind.REFRESH)
    async with resources.session_factory.begin() as session:
        await session.execute(delete(AuthSession).filter_by(id=claims.session_id))


async def revoke_sessions(
    session: AsyncSession, member: Member, *, kept_session_id: UUID | None
) -> None:
    """Delete the sessions and notify their phones, which then remove the company's data."""
    statement = delete(AuthSession).where(
        AuthSession.member_id == member.id, AuthSession.id.is_distinct_from(kept_session_id)
    )
    for session_id in await session.scalars(statement.returning(AuthSession.id)):
        event = Event(
            name=EventName.SESSION_ENDED,
            company_id=member.company_id,
            project_id=None,
            revision=member.revision,
            record_id=session_id,
        )
        await publish_event(session, event)
