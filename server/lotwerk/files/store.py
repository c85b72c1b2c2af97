"""The object store that holds file contents: a directory or an S3-compatible bucket."""

import logging
from contextlib import suppress
from typing import BinaryIO
from uuid import UUID, uuid4

from obstore.exceptions import BaseError as ObjectStoreError
from obstore.store import LocalStore, S3Store
from sqlalchemy import select

from lotwerk.files.models import DiscardedObject
from lotwerk.resources import FileStore, Resources
from lotwerk.settings import Settings

logger = logging.getLogger(__name__)


def create_file_store(settings: Settings) -> FileStore:
    if settings.s3_bucket:
        return S3Store(settings.s3_bucket)
    return LocalStore(settings.file_directory, mkdir=True)


def create_object_key(company_id: UUID) -> str:
    """Return a new key. It is not derived from the file ref, so no upload overwrites another."""
    return f"{company_id}/{uuid4()}"


async def put_object(file_store: FileStore, company_id: UUID, content: BinaryIO | bytes) -> str:
    """Store `content` under a new key and return the key."""
    object_key = create_object_key(company_id)
    # By default, obstore reads up to twelve parts of 5 MB into memory at once.
    await file_store.put_async(object_key, content, max_concurrency=1)
    return object_key


async def delete_object(file_store: FileStore, object_key: str) -> None:
    # Only `LocalStore` raises for a missing key.
    with suppress(FileNotFoundError):
        await file_store.delete_async(object_key)


async def purge_discarded_objects(resources: Resources) -> None:
    """Remove discarded objects. After a failure the rows remain, and maintenance tries again."""
    statement = select(DiscardedObject).with_for_update(skip_locked=True)
    try:
        async with resources.session_factory.begin() as session:
            for discarded in await session.scalars(statement):
                await delete_object(resources.file_store, discarded.object_key)
                await session.delete(discarded)
    except ObjectStoreError:
        logger.exception("purging discarded objects failed")
