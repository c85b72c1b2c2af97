from lotwerk.fields import BoundedList, Name
from lotwerk.records.schemas import OMITTED, RecordCreate, RecordRead, RecordUpdate


class StepTemplateCreate(RecordCreate):
    trade: Name
    titles: BoundedList[Name]


class StepTemplateUpdate(RecordUpdate):
    titles: BoundedList[Name] = OMITTED


class StepTemplateRead(RecordRead):
    trade: str
    titles: list[str]
