from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.database import Base
from lotwerk.members.models import Role
from lotwerk.records.models import CompanyReference, MemberReference


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[CompanyReference] = mapped_column(index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    # Says whom the invite is for, because its code cannot be shown again.
    label: Mapped[str]
    issued_by: Mapped[MemberReference]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
