from uuid import UUID

from lotwerk.schemas import ApiModel


class ChangedEvent(ApiModel):
    """Payload of the socket's `changed` event, which tells the phone to pull its feeds."""

    # None when the server may have missed events.
    revision: int | None
    # Set when pulling this project's feed is enough.
    project_id: UUID | None
