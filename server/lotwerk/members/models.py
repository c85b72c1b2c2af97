from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.records.models import Record, build_record_table_args


class Role(StrEnum):
    OWNER = auto()
    OFFICE = auto()
    WORKER = auto()


class Member(Record):
    __tablename__ = "members"
    __table_args__ = build_record_table_args()

    name: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    # Both are None after the account was deleted.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    # Part of every feed cursor. A new value makes the member's phones reload their replicas.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
