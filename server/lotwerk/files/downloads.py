"""Streams objects from the store, as attachments that a browser never executes."""

import re
from http import HTTPStatus
from urllib.parse import quote

from fastapi import HTTPException
from fastapi.responses import StreamingResponse

from lotwerk.errors import ErrorCode, NotFoundError
from lotwerk.resources import FileStore

# obstore's default of 10 MB would hold that much in memory for each download.
CHUNK_BYTES = 256 * 1024
SINGLE_RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")
UNSAFE_NAME_PATTERN = re.compile(r"[/\\\x00-\x1f]")
NON_PORTABLE_NAME_PATTERN = re.compile(r"[^A-Za-z0-9 ._()-]")
PASSIVE_CONTENT_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}


def parse_byte_range(range_header: str, *, size_bytes: int) -> range | None:
    """Return the requested offsets, or None for the whole file.

    A malformed header and one with several ranges are ignored, as HTTP allows.
    """
    match = SINGLE_RANGE_PATTERN.fullmatch(range_header)
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if first:
        byte_range = range(int(first), min(int(last) + 1, size_bytes) if last else size_bytes)
    else:
        byte_range = range(max(size_bytes - int(last), 0), size_bytes)
    if not byte_range:
        raise HTTPException(
            HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            f"range {range_header} selects nothing of size_bytes={size_bytes}",
            headers={"Content-Range": f"bytes */{size_bytes}"},
        )
    return byte_range


def build_content_disposition(name: str) -> str:
    """Return the header with `name` in UTF-8, and in ASCII for clients that know only that."""
    file_name = UNSAFE_NAME_PATTERN.sub("_", name) or "file"
    ascii_name = NON_PORTABLE_NAME_PATTERN.sub("_", file_name)
    return f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{quote(file_name)}"


async def stream_object(
    file_store: FileStore, object_key: str, *, name: str, mime: str, byte_range: range | None = None
) -> StreamingResponse:
    headers = PASSIVE_CONTENT_HEADERS | {"Content-Disposition": build_content_disposition(name)}
    try:
        result = await file_store.get_async(
            object_key, options={"range": (byte_range.start, byte_range.stop)} if byte_range else {}
        )
    except FileNotFoundError:
        # A restored database can name a file that was deleted while the backup ran.
        raise NotFoundError(ErrorCode.NOT_FOUND, "file store has no object for the file") from None
    if byte_range is None:
        status = HTTPStatus.OK
        headers["Content-Length"] = str(result.meta["size"])
    else:
        start, stop = byte_range.start, byte_range.stop
        status = HTTPStatus.PARTIAL_CONTENT
        headers["Content-Length"] = str(len(byte_range))
        headers["Content-Range"] = f"bytes {start}-{stop - 1}/{result.meta['size']}"
    return StreamingResponse(result.stream(CHUNK_BYTES), status, headers, media_type=mime)
