"""The position of a phone in a change feed."""

from dataclasses import dataclass
from typing import Self
from uuid import UUID

from lotwerk.errors import ErrorCode, InvalidInputError

MAX_UUID = UUID(int=2**128 - 1)


@dataclass(frozen=True)
class Cursor:
    """Everything up to `(revision, record_id)` has been delivered."""

    epoch: UUID
    revision: int
    # MAX_UUID once the whole revision has been delivered.
    record_id: UUID = MAX_UUID

    def encode_token(self) -> str:
        return f"{self.epoch.hex}.{self.revision}.{self.record_id.hex}"

    @classmethod
    def parse_token(cls, token: str) -> Self:
        try:
            epoch, revision, record_id = token.split(".")
            return cls(UUID(epoch), int(revision), UUID(record_id))
        except ValueError:
            raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "cursor is malformed") from None
