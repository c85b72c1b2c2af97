"""Three-way merge of the findings that several phones recorded for one node."""

from collections.abc import Hashable, Sequence
from typing import Any, TypeVar

from lotwerk.errors import ErrorCode, InvalidInputError
from lotwerk.input_limits import MAX_LIST_LENGTH, MAX_NOTE_LENGTH
from lotwerk.survey_entries.models import SurveyEntry
from lotwerk.survey_entries.schemas import SurveyFindings

ItemT = TypeVar("ItemT", bound=Hashable)

MAX_FIELD_LENGTHS = {"notes": MAX_NOTE_LENGTH, "photo_ids": MAX_LIST_LENGTH}


def merge_items(
    *, base: Sequence[ItemT], stored: Sequence[ItemT], incoming: Sequence[ItemT]
) -> list[ItemT]:
    """Return `incoming`, followed by the items that were added to `stored` since `base`."""
    known_items = {*base, *incoming}
    return [*incoming, *(item for item in stored if item not in known_items)]


def merge_findings(
    entry: SurveyEntry, changes: dict[str, Any], *, base: SurveyFindings
) -> dict[str, Any]:
    """Return `changes`, with the note lines and photos that `entry` has gained since `base`."""
    merged_changes = dict(changes)
    if "notes" in changes:
        lines = merge_items(
            base=base.notes.splitlines(),
            stored=entry.notes.splitlines(),
            incoming=changes["notes"].splitlines(),
        )
        merged_changes["notes"] = "\n".join(lines)
    if "photo_ids" in changes:
        merged_changes["photo_ids"] = merge_items(
            base=base.photo_ids, stored=entry.photo_ids, incoming=changes["photo_ids"]
        )
    for field_name, max_length in MAX_FIELD_LENGTHS.items():
        if len(merged_changes.get(field_name, "")) > max_length:
            raise InvalidInputError(
                ErrorCode.VALIDATION_FAILED,
                f"{field_name} exceeds max_length={max_length} after merging with id={entry.id}",
            )
    return merged_changes
