from typing import Any
from uuid import UUID

from lotwerk.photos.models import Photo
from lotwerk.records.permissions import require_office
from lotwerk.records.queries import find_visible_records
from lotwerk.records.transactions import Transaction, WriteTransaction
from lotwerk.records.writes import insert_record, update_record
from lotwerk.survey_entries.merging import merge_findings
from lotwerk.survey_entries.models import Condition, SurveyEntry
from lotwerk.survey_entries.schemas import SurveyEntryCreate, SurveyFindings


async def filter_existing_photo_ids(
    transaction: Transaction, photo_ids: list[UUID], *, project_id: UUID
) -> list[UUID]:
    """Drop the ids of deleted photos, which must not cause an assessment to be rejected."""
    photos = await find_visible_records(
        transaction, Photo, Photo.project_id == project_id, Photo.id.in_(photo_ids)
    )
    existing_ids = {photo.id for photo in photos}
    return [photo_id for photo_id in dict.fromkeys(photo_ids) if photo_id in existing_ids]


async def restrict_fields(
    transaction: Transaction, fields: dict[str, Any], *, project_id: UUID
) -> dict[str, Any]:
    """Return the part of `fields` that the member may store."""
    allowed_fields = dict(fields)
    if fields.get("estimate") is not None:
        require_office(transaction.member)
    elif transaction.member.is_worker:
        # A worker reads every estimate as null, so null from a worker does not mean "clear it".
        allowed_fields.pop("estimate", None)
    if fields.get("photo_ids"):
        allowed_fields["photo_ids"] = await filter_existing_photo_ids(
            transaction, fields["photo_ids"], project_id=project_id
        )
    return allowed_fields


async def change_entry(
    transaction: WriteTransaction,
    entry: SurveyEntry,
    *,
    changes: dict[str, Any],
    base: SurveyFindings | None,
) -> None:
    if base is not None:
        changes = merge_findings(entry, changes, base=base)
    changes = await restrict_fields(transaction, changes, project_id=entry.project_id)
    await update_record(transaction, entry, changes)


async def record_assessment(
    transaction: WriteTransaction, *, payload: SurveyEntryCreate
) -> SurveyEntry:
    """Create the node's entry, or merge into the one that another phone has created meanwhile."""
    entries = await find_visible_records(
        transaction, SurveyEntry, SurveyEntry.node_id == payload.node_id
    )
    if not entries:
        fields = await restrict_fields(
            transaction, payload.model_dump(), project_id=payload.project_id
        )
        return await insert_record(transaction, SurveyEntry(**fields))

    [entry] = entries
    changes = payload.model_dump(include={"notes", "photo_ids", "estimate"}, exclude_none=True)
    changes["condition"] = max(entry.condition, payload.condition, key=list(Condition).index)
    await change_entry(transaction, entry, changes=changes, base=SurveyFindings())
    return entry
