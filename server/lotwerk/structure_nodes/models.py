from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lotwerk.records.models import ProjectRecord, build_project_record_table_args

# No cascade: the service deletes or untags a node's records, so that the feed reports them.
# Deferred, because deleting a project cascades to the tables in any order.
NodeReference = Annotated[
    UUID,
    mapped_column(
        ForeignKey("structure_nodes.id", deferrable=True, initially="DEFERRED"), index=True
    ),
]


class NodeKind(StrEnum):
    BUILDING = auto()
    FLOOR = auto()
    ROOM = auto()
    OTHER = auto()


class StructureNode(ProjectRecord):
    __tablename__ = "structure_nodes"
    __table_args__ = build_project_record_table_args()

    parent_id: Mapped[NodeReference | None]
    label: Mapped[str]
    kind: Mapped[NodeKind]
    order: Mapped[int]
