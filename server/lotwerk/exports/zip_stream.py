"""Writes a ZIP archive as a stream, holding one chunk of one entry in memory at a time."""

import io
from collections.abc import AsyncIterable, AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo


@dataclass(frozen=True)
class ZipEntry:
    path: str
    modified_at: datetime
    chunks: AsyncIterable[bytes]
    is_compressed: bool


class OutputBuffer(io.BytesIO):
    """Has no position, so that `ZipFile` counts offsets itself and never seeks backwards."""

    def tell(self) -> int:
        raise io.UnsupportedOperation("a drained buffer has no position")

    def drain_bytes(self) -> bytes:
        content = self.getvalue()
        self.seek(0)
        self.truncate()
        return content


async def stream_zip(entries: AsyncIterable[ZipEntry]) -> AsyncIterator[bytes]:
    output = OutputBuffer()
    with ZipFile(output, "w") as archive:
        async for entry in entries:
            header = ZipInfo(entry.path, entry.modified_at.timetuple()[:6])
            header.compress_type = ZIP_DEFLATED if entry.is_compressed else ZIP_STORED
            with archive.open(header, "w") as entry_file:
                async for chunk in entry.chunks:
                    entry_file.write(chunk)
                    yield output.drain_bytes()
    yield output.drain_bytes()
