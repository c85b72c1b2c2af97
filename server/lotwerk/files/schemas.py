from uuid import UUID

from lotwerk.schemas import ApiModel


class UploadedFile(ApiModel):
    file_ref: UUID
    url: str
