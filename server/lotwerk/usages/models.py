import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.database import QuantityColumn, UnitPriceColumn
from lotwerk.fields import Unit
from lotwerk.records.models import MemberReference, ProjectRecord, build_project_record_table_args


class UsageKind(StrEnum):
    MATERIAL = auto()
    MACHINE = auto()


class Usage(ProjectRecord):
    __tablename__ = "usages"
    __table_args__ = build_project_record_table_args()

    date: Mapped[datetime.date]
    kind: Mapped[UsageKind]
    item_id: Mapped[UUID | None] = mapped_column(index=True)
    free_name: Mapped[str | None]
    # The billable quantity in `unit`. For a machine that is priced by the hour it equals `hours`.
    qty: Mapped[QuantityColumn]
    unit: Mapped[Unit]
    hours: Mapped[float | None]
    # The catalogue price at the time of logging, so that a catalogue edit changes no history.
    unit_price: Mapped[UnitPriceColumn | None]
    member_id: Mapped[MemberReference]
