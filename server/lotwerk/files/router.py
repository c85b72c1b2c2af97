from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import StreamingResponse

from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.fields import ShortText
from lotwerk.files.models import StoredFile
from lotwerk.files.ownership import get_visible_file
from lotwerk.files.schemas import UploadedFile
from lotwerk.files.service import register_file
from lotwerk.files.store import create_object_key
from lotwerk.records.dependencies import AccessClaims, MemberSnapshot
from lotwerk.records.transactions import begin_write
from lotwerk.resources import AppResources
from lotwerk.text import normalize_text

router = APIRouter(prefix="/files", tags=["files"])


@router.post("", status_code=201)
async def upload_file(
    resources: AppResources,
    claims: AccessClaims,
    file: UploadFile,
    file_ref: Annotated[UUID, Form(alias="fileRef", default_factory=uuid4)],
    name: Annotated[ShortText, Form()] = "",
) -> UploadedFile:
    if not file.size:
        raise InvalidInputError(ErrorCode.FILE_EMPTY, "file has size=0")
    stored_file = StoredFile(
        file_ref=file_ref,
        object_key=create_object_key(claims.company_id),
        name=name or normalize_text(file.filename or ""),
        mime=normalize_text(file.content_type or ""),
        size_bytes=file.size,
    )
    await resources.file_store.put_async(stored_file.object_key, file.file)
    async with begin_write(resources, claims) as transaction:
        await register_file(transaction, stored_file)
    return UploadedFile(file_ref=file_ref, url=f"/files/{file_ref}")


@router.get("/{file_ref}", response_class=StreamingResponse)
async def download_file(
    file_ref: UUID, resources: AppResources, transaction: MemberSnapshot
) -> StreamingResponse:
    stored_file = await get_visible_file(transaction, file_ref)
    content = await resources.file_store.get_async(stored_file.object_key)
    return StreamingResponse(content.stream(), media_type="application/octet-stream")
