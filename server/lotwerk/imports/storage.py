"""Moves a company's records between the database and the worker process that merges them.

Rows travel in serialized batches, so that the event loop never handles all of them in one step.
"""

import pickle
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Text, bindparam, cast, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import JSONB, insert

from lotwerk.database import serialize_json
from lotwerk.records.models import Record
from lotwerk.records.permissions import build_visibility
from lotwerk.records.transactions import Transaction, WriteTransaction

# A record's values by column name.
Fields = dict[str, Any]

BATCH_SIZE = 250


@dataclass(frozen=True)
class StoredRows:
    fingerprint: tuple[int, int | None]
    pickled_batches: list[bytes]

    def unpickle_rows(self) -> list[Fields]:
        return [row for batch in self.pickled_batches for row in pickle.loads(batch)]


async def load_fingerprint(transaction: Transaction, model: type[Record]) -> tuple[int, int | None]:
    """Return the row count and the highest revision. Any write to the rows changes one of them."""
    statement = select(func.count(), func.max(model.revision)).where(
        build_visibility(model, transaction.member)
    )
    row_count, revision = (await transaction.session.execute(statement)).one()
    return row_count, revision


async def load_rows(transaction: Transaction, model: type[Record]) -> StoredRows:
    fingerprint = await load_fingerprint(transaction, model)
    statement = select(model.get_table()).where(build_visibility(model, transaction.member))
    # The order decides between records that match a row equally well.
    result = await transaction.session.stream(statement.order_by(model.id))
    batches = result.mappings().partitions(BATCH_SIZE)
    return StoredRows(fingerprint, [pickle.dumps([*map(dict, batch)]) async for batch in batches])


def serialize_batches(rows: Sequence[Fields]) -> list[str]:
    starts = range(0, len(rows), BATCH_SIZE)
    return [serialize_json(rows[start : start + BATCH_SIZE]) for start in starts]


async def save_rows(
    transaction: WriteTransaction, model: type[Record], json_batches: Sequence[str]
) -> None:
    """Insert or replace complete rows of a model that is in the company feed and owns no files."""
    table = model.get_table()
    column_names = table.columns.keys()
    rows = func.jsonb_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("batch", type_=Text), JSONB)
    ).table_valued(*column_names)
    stamp = {
        "company_id": literal(transaction.company_id),
        "revision": literal(transaction.revision, table.c.revision.type),
    }
    values = select(*(stamp.get(name, rows.c[name]) for name in column_names))
    insertion = insert(table).from_select(column_names, values)
    # Matching on id alone cannot replace another company's row only because no id comes from the
    # file: each one was loaded by `load_rows` or newly generated.
    statement = insertion.on_conflict_do_update(
        index_elements=[table.c.id],
        set_={column.name: column for column in insertion.excluded if column.name != "id"},
    )
    for batch in json_batches:
        await transaction.session.execute(statement, {"batch": batch})
        transaction.has_company_changes = True
