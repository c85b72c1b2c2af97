from lotwerk.records.schemas import RecordRead


class StepTemplateRead(RecordRead):
    trade: str
    titles: list[str]
