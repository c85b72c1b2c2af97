import datetime

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from lotwerk.database import QuantityColumn
from lotwerk.fields import Unit
from lotwerk.records.models import MemberReference, ProjectRecord, build_project_record_table_args


class Assignment(ProjectRecord):
    """Plans one resource (a member, a machine or a material) on a project for one day.

    A resource may be on two projects on one day: the app shows that conflict but saves it.
    """

    __tablename__ = "assignments"
    __table_args__ = build_project_record_table_args(
        CheckConstraint(
            "num_nonnulls(member_id, machine_name, material_name) = 1", name="one_resource"
        )
    )

    date: Mapped[datetime.date]
    member_id: Mapped[MemberReference | None]
    machine_name: Mapped[str | None]
    material_name: Mapped[str | None]
    # The optional amount of a material.
    qty: Mapped[QuantityColumn | None]
    unit: Mapped[Unit | None]
    note: Mapped[str]
