"""Reads and writes a company's records as plain rows, which a worker thread can merge.

Each batch is a separate round trip, so that the event loop serves other requests in between.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from lotwerk.records.models import Record
from lotwerk.records.permissions import build_visibility
from lotwerk.records.transactions import Transaction, WriteTransaction

# A record's values by column name.
Fields = dict[str, Any]

BATCH_SIZE = 250


async def load_rows(transaction: Transaction, model: type[Record]) -> list[Fields]:
    statement = select(model.get_table()).where(build_visibility(model, transaction.member))
    result = await transaction.session.stream(statement)
    return [dict(row) async for batch in result.mappings().partitions(BATCH_SIZE) for row in batch]


async def save_rows(
    transaction: WriteTransaction, model: type[Record], rows: Sequence[Fields]
) -> None:
    """Insert or replace complete rows of a model that is in the company feed and owns no files."""
    table = model.get_table()
    insertion = insert(table)
    statement = insertion.on_conflict_do_update(
        index_elements=[table.c.id],
        set_={column.name: column for column in insertion.excluded if column.name != "id"},
    )
    stamp = {"company_id": transaction.company.id, "revision": transaction.revision}
    for start in range(0, len(rows), BATCH_SIZE):
        batch = [row | stamp for row in rows[start : start + BATCH_SIZE]]
        await transaction.session.execute(statement, batch)
        transaction.has_company_changes = True
