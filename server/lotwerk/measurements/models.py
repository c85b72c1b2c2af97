from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.database import JsonObject, QuantityColumn
from lotwerk.fields import Unit
from lotwerk.records.models import MemberReference, ProjectRecord, build_project_record_table_args
from lotwerk.structure_nodes.models import NodeReference


class Measurement(ProjectRecord):
    """Holds its own formula, unit and threshold, so that a catalogue edit changes no history."""

    __tablename__ = "measurements"
    __table_args__ = build_project_record_table_args()

    node_id: Mapped[NodeReference]
    item_id: Mapped[UUID | None] = mapped_column(index=True)
    free_name: Mapped[str | None]
    unit: Mapped[Unit]
    formula: Mapped[str]
    dims: Mapped[JsonObject]
    deductions: Mapped[list[JsonObject]]
    deduction_threshold: Mapped[QuantityColumn | None]
    quantity: Mapped[QuantityColumn]
    group_id: Mapped[UUID | None] = mapped_column(index=True)
    created_by: Mapped[MemberReference]
    created_at: Mapped[datetime]
