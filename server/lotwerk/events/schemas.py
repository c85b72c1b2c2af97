from uuid import UUID

from lotwerk.schemas import ApiModel


class ChangedEvent(ApiModel):
    """Payload of the socket's `changed` event, which tells the phone to pull its feeds."""

    # None when the server may have missed events.
    revision: int | None
    # Set when the write changed records of this project only.
    project_id: UUID | None
