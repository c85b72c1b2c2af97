"""Turns an export's contents into archive entries: one JSON array per table, then the files."""

import re
from collections.abc import AsyncIterator, Awaitable, Callable
from pathlib import PurePosixPath

from sqlalchemy import select

from lotwerk.auth.tokens import TokenClaims
from lotwerk.exports.contents import ExportContents, ExportTable
from lotwerk.exports.zip_stream import ZipEntry
from lotwerk.files.models import StoredFile
from lotwerk.records.schemas import RecordRead
from lotwerk.records.serialization import redact_office_fields
from lotwerk.records.transactions import Transaction, begin_read
from lotwerk.resources import Resources

ROW_BATCH_SIZE = 200
FILE_CHUNK_BYTES = 256 * 1024
# With the file ref in front, a name stays below the 255 bytes that file systems allow.
MAX_STEM_BYTES = 160
MAX_SUFFIX_LENGTH = 10
RESERVED_CHARACTER_PATTERN = re.compile(r'[\\/:*?"<>|\x00-\x1f]')

ContentsLoader = Callable[[Transaction], Awaitable[ExportContents]]


def build_file_path(stored_file: StoredFile) -> str:
    """Return a unique path inside `files/` that unpacks on Windows, macOS and Linux."""
    name = PurePosixPath(RESERVED_CHARACTER_PATTERN.sub("_", stored_file.name).rstrip(". "))
    stem = name.stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore")
    return f"files/{stored_file.file_ref}_{stem}{name.suffix[:MAX_SUFFIX_LENGTH]}"


def serialize_row(transaction: Transaction, table: ExportTable, row: object) -> bytes:
    item = table.schema.model_validate(row, by_alias=False, by_name=True)
    if isinstance(item, RecordRead):
        item = redact_office_fields(transaction.member, item)
    return item.model_dump_json(by_alias=True).encode()


async def stream_json_array(transaction: Transaction, table: ExportTable) -> AsyncIterator[bytes]:
    statement = (
        select(table.model).where(table.condition).order_by(*table.model.get_table().primary_key)
    )
    result = await transaction.session.stream_scalars(
        statement.execution_options(yield_per=ROW_BATCH_SIZE)
    )
    yield b"["
    separator = b"\n"
    async for rows in result.partitions():
        yield separator + b",\n".join(serialize_row(transaction, table, row) for row in rows)
        separator = b",\n"
    yield b"\n]\n"


async def stream_entries(
    resources: Resources, claims: TokenClaims, list_contents: ContentsLoader
) -> AsyncIterator[ZipEntry]:
    """Read all tables from one snapshot, and release its connection before the files follow."""
    async with begin_read(resources, claims) as transaction:
        contents = await list_contents(transaction)
        for table in contents.tables:
            path = f"records/{table.model.__tablename__}.json"
            rows = stream_json_array(transaction, table)
            yield ZipEntry(path, transaction.now, rows, is_compressed=True)

    for stored_file in contents.files:
        try:
            content = await resources.file_store.get_async(stored_file.object_key)
        except FileNotFoundError:
            # The file was deleted after the snapshot.
            continue
        chunks = content.stream(min_chunk_size=FILE_CHUNK_BYTES)
        path = build_file_path(stored_file)
        yield ZipEntry(path, stored_file.uploaded_at, chunks, is_compressed=False)
