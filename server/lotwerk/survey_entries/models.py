from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from lotwerk.database import MoneyColumn
from lotwerk.records.models import ProjectRecord, build_project_record_table_args
from lotwerk.structure_nodes.models import NodeReference


class Condition(StrEnum):
    """Ordered from best to worst."""

    GOOD = auto()
    WORN = auto()
    DAMAGED = auto()


class SurveyEntry(ProjectRecord):
    __tablename__ = "survey_entries"
    __table_args__ = build_project_record_table_args(UniqueConstraint("node_id"))

    node_id: Mapped[NodeReference]
    condition: Mapped[Condition]
    notes: Mapped[str]
    photo_ids: Mapped[list[UUID]]
    estimate: Mapped[MoneyColumn | None]
