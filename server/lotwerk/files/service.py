from lotwerk.files.models import DiscardedObject, StoredFile
from lotwerk.files.ownership import (
    FileRefNotFoundError,
    find_file_links,
    find_stored_files,
    get_owner_model,
    has_file_access,
    refresh_upload_state,
)
from lotwerk.records.transactions import WriteTransaction
from lotwerk.records.writes import stamp_record


async def register_file(transaction: WriteTransaction, stored_file: StoredFile) -> None:
    """Record a file whose objects are in the store. A repeated `file_ref` keeps the first file."""
    if not await has_file_access(transaction, stored_file.file_ref):
        raise FileRefNotFoundError(stored_file.file_ref)
    if await find_stored_files(transaction, [stored_file.file_ref]):
        object_keys = filter(None, [stored_file.object_key, stored_file.thumbnail_key])
        transaction.session.add_all(DiscardedObject(object_key=key) for key in object_keys)
        transaction.has_discarded_files = True
        return

    stored_file.company_id = transaction.company_id
    stored_file.uploaded_by = transaction.member.id
    stored_file.uploaded_at = transaction.now
    transaction.session.add(stored_file)
    for link in await find_file_links(transaction, stored_file.file_ref):
        owner = await transaction.session.get_one(get_owner_model(link), link.record_id)
        await refresh_upload_state(transaction, owner)
        stamp_record(transaction, owner)
