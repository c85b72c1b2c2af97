from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.database import Base
from lotwerk.records.models import MemberReference


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes both of its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[MemberReference] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    """Counts attempts at an account's secret, shared by all server processes."""

    __tablename__ = "attempt_counters"

    # SHA-256 of the attempt kind and the e-mail address, which need not belong to an account.
    subject_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class ResetCode(Base):
    """A one-time code that lets a member set a new password."""

    __tablename__ = "reset_codes"

    member_id: Mapped[MemberReference] = mapped_column(primary_key=True)
    code_hash: Mapped[str] = mapped_column(primary_key=True)
    # The owner who issued the code, or None for a code that was sent by e-mail.
    issued_by: Mapped[MemberReference | None]
    expires_at: Mapped[datetime]
