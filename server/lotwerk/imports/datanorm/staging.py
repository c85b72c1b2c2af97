"""Copies parsed entries into temporary tables, so that memory does not grow with the file."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from itertools import islice

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from lotwerk.imports.datanorm.records import Article, Entry, Price, Renumbering, TextLine

BATCH_SIZE = 10_000

# The name of each entry type's table, and the columns for the entry's fields.
STAGING_TABLES = {
    Article: (
        "staged_articles",
        "article_number text, is_deleted boolean, name text, search_text text, unit_label text,"
        " price_quantity bigint, text_key text",
    ),
    Price: (
        "staged_prices",
        "article_number text, list_price numeric, net_price numeric, is_price_block boolean,"
        " price_quantity bigint",
    ),
    TextLine: (
        "staged_texts",
        "text_key text, is_own_text boolean, text_line_number bigint, text text",
    ),
    Renumbering: ("staged_renumberings", "article_number text, new_article_number text"),
}


def read_batch(
    entries: Iterator[tuple[int, tuple[int, Entry]]],
) -> dict[str, list[tuple[object, ...]]]:
    rows_by_table: defaultdict[str, list[tuple[object, ...]]] = defaultdict(list)
    for position, (line_number, entry) in islice(entries, BATCH_SIZE):
        table_name, _ = STAGING_TABLES[type(entry)]
        rows_by_table[table_name].append((position, line_number, *entry))
    return rows_by_table


async def stage_entries(session: AsyncSession, entries: Iterator[tuple[int, Entry]]) -> None:
    for table_name, columns in STAGING_TABLES.values():
        definition = f"{table_name} (position bigint, line_number bigint, {columns})"
        await session.execute(text(f"CREATE TEMPORARY TABLE {definition} ON COMMIT DROP"))

    # SQLAlchemy has no COPY, so this uses asyncpg's connection of the same transaction.
    connection = (await (await session.connection()).get_raw_connection()).driver_connection
    assert connection is not None
    positioned_entries = enumerate(entries)
    while rows_by_table := await asyncio.to_thread(read_batch, positioned_entries):
        for table_name, rows in rows_by_table.items():
            await connection.copy_records_to_table(table_name, records=rows)

    for table_name, _ in STAGING_TABLES.values():
        await session.execute(text(f"ANALYZE {table_name}"))
