"""Moves an upload into the store. All slow work happens before the company is locked."""

from contextlib import AsyncExitStack
from uuid import UUID

from fastapi import UploadFile

from lotwerk.auth.tokens import TokenClaims
from lotwerk.errors import ErrorCode, InvalidInputError, PayloadTooLargeError
from lotwerk.files.content import inspect_content
from lotwerk.files.models import StoredFile
from lotwerk.files.service import register_file
from lotwerk.files.store import delete_object, put_object
from lotwerk.input_limits import MAX_NAME_LENGTH, MAX_UPLOAD_BYTES
from lotwerk.records.company_lock import begin_write
from lotwerk.resources import Resources
from lotwerk.text import normalize_text


async def save_upload(
    resources: Resources, claims: TokenClaims, upload: UploadFile, *, file_ref: UUID, name: str
) -> None:
    if not upload.size:
        raise InvalidInputError(ErrorCode.FILE_EMPTY, "file has size=0")
    if upload.size > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(max_bytes=MAX_UPLOAD_BYTES)
    content = await inspect_content(upload.file)
    stored_file = StoredFile(
        file_ref=file_ref,
        name=name or normalize_text(upload.filename or "")[:MAX_NAME_LENGTH],
        mime=content.mime,
        size_bytes=upload.size,
    )

    file_store, company_id = resources.file_store, claims.company_id
    async with AsyncExitStack() as cleanup:
        stored_file.object_key = await put_object(file_store, company_id, upload.file)
        cleanup.push_async_callback(delete_object, file_store, stored_file.object_key)
        if content.thumbnail:
            stored_file.thumbnail_key = await put_object(file_store, company_id, content.thumbnail)
            cleanup.push_async_callback(delete_object, file_store, stored_file.thumbnail_key)
        async with begin_write(resources, claims) as transaction:
            await register_file(transaction, stored_file)
            await transaction.session.flush()
            # A commit whose connection breaks may have succeeded, so the objects stay from here.
            cleanup.pop_all()
