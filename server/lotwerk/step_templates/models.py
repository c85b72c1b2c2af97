from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from lotwerk.records.models import Record, build_record_table_args


class StepTemplate(Record):
    __tablename__ = "step_templates"
    __table_args__ = build_record_table_args(UniqueConstraint("company_id", "trade"))

    # The key of a built-in trade or a name that the company chose.
    trade: Mapped[str]
    titles: Mapped[list[str]]
