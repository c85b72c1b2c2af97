from uuid import UUID

from pydantic import Field

from lotwerk.fields import Name, SortOrder
from lotwerk.input_limits import MAX_STRUCTURE_NODES
from lotwerk.records.schemas import (
    OMITTED,
    ProjectRecordCreate,
    ProjectRecordRead,
    RecordCreate,
    RecordUpdate,
)
from lotwerk.schemas import ApiModel
from lotwerk.structure_nodes.models import NodeKind


class NewNode(RecordCreate):
    parent_id: UUID | None = None
    label: Name
    kind: NodeKind
    order: SortOrder = 0


class StructureNodeCreate(NewNode, ProjectRecordCreate):
    pass


class StructureNodeBatch(ApiModel):
    project_id: UUID
    nodes: list[NewNode] = Field(min_length=1, max_length=MAX_STRUCTURE_NODES)


class StructureNodeOrder(ApiModel):
    project_id: UUID
    node_ids: list[UUID] = Field(min_length=1, max_length=MAX_STRUCTURE_NODES)


class StructureNodeUpdate(RecordUpdate):
    parent_id: UUID | None = None
    label: Name = OMITTED
    kind: NodeKind = OMITTED
    order: SortOrder = OMITTED


class StructureNodeRead(ProjectRecordRead):
    parent_id: UUID | None
    label: str
    kind: NodeKind
    order: int
