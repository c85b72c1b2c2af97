from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Header, UploadFile
from fastapi.responses import StreamingResponse

from lotwerk.errors import ErrorCode, NotFoundError
from lotwerk.fields import ShortText
from lotwerk.files.content import THUMBNAIL_MIME
from lotwerk.files.downloads import parse_byte_range, stream_object
from lotwerk.files.ownership import get_visible_file
from lotwerk.files.schemas import UploadedFile
from lotwerk.files.uploads import save_upload
from lotwerk.records.dependencies import AccessClaims, MemberSnapshot
from lotwerk.resources import AppResources

router = APIRouter(prefix="/files", tags=["files"])


def describe_file(file_ref: UUID) -> UploadedFile:
    return UploadedFile(file_ref=file_ref, url=f"/files/{file_ref}")


@router.post("", status_code=201)
async def upload_file(
    resources: AppResources,
    claims: AccessClaims,
    file: UploadFile,
    file_ref: Annotated[UUID, Form(alias="fileRef", default_factory=uuid4)],
    name: Annotated[ShortText, Form()] = "",
) -> UploadedFile:
    """Store a file. Repeating the request with the same `fileRef` keeps the first content."""
    await save_upload(resources, claims, file, file_ref=file_ref, name=name)
    return describe_file(file_ref)


@router.get("/{file_ref}/status")
async def get_file_status(file_ref: UUID, transaction: MemberSnapshot) -> UploadedFile:
    """Confirm that the file is stored. A phone uploads its copy again after a 404."""
    await get_visible_file(transaction, file_ref)
    return describe_file(file_ref)


@router.get("/{file_ref}", response_class=StreamingResponse)
async def download_file(
    file_ref: UUID,
    resources: AppResources,
    transaction: MemberSnapshot,
    range_header: Annotated[str, Header(alias="Range")] = "",
) -> StreamingResponse:
    stored_file = await get_visible_file(transaction, file_ref)
    response = await stream_object(
        resources.file_store,
        stored_file.object_key,
        name=stored_file.name,
        mime=stored_file.mime,
        byte_range=parse_byte_range(range_header, size_bytes=stored_file.size_bytes),
    )
    response.headers["Accept-Ranges"] = "bytes"
    return response


@router.get("/{file_ref}/thumbnail", response_class=StreamingResponse)
async def download_thumbnail(
    file_ref: UUID, resources: AppResources, transaction: MemberSnapshot
) -> StreamingResponse:
    stored_file = await get_visible_file(transaction, file_ref)
    if stored_file.thumbnail_key is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"file_ref={file_ref} is not an image")
    return await stream_object(
        resources.file_store, stored_file.thumbnail_key, name="thumbnail.jpg", mime=THUMBNAIL_MIME
    )
