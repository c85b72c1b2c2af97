"""The position of a phone in a change feed."""

import re
from dataclasses import dataclass
from typing import Self
from uuid import UUID

from lotwerk.errors import ErrorCode, InvalidInputError

MAX_UUID = UUID(int=2**128 - 1)
# The revision has at most 18 digits, so that it fits a bigint.
TOKEN_PATTERN = re.compile(r"([0-9a-f]{32})\.([0-9]{1,18})\.([0-9a-f]{32})")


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
        match = TOKEN_PATTERN.fullmatch(token)
        if match is None:
            raise InvalidInputError(ErrorCode.VALIDATION_FAILED, "cursor is malformed")
        epoch, revision, record_id = match.groups()
        return cls(UUID(epoch), int(revision), UUID(record_id))
