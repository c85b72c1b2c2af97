from uuid import UUID

from lotwerk.fields import Name, SortOrder
from lotwerk.records.schemas import OMITTED, ProjectRecordCreate, ProjectRecordRead, RecordUpdate
from lotwerk.structure_nodes.models import NodeKind


class StructureNodeCreate(ProjectRecordCreate):
    parent_id: UUID | None = None
    label: Name
    kind: NodeKind
    order: SortOrder = 0


class StructureNodeUpdate(RecordUpdate):
    label: Name = OMITTED
    kind: NodeKind = OMITTED


class StructureNodeRead(ProjectRecordRead):
    parent_id: UUID | None
    label: str
    kind: NodeKind
    order: int
