"""Prints the OpenAPI document: `python -m lotwerk.openapi`."""

import json
import secrets
from typing import Any

from obstore.store import MemoryStore

from lotwerk import input_limits
from lotwerk.chat.schemas import ChannelJoin, ChannelStatus, ChatMessageCreate
from lotwerk.events.schemas import ChangedEvent
from lotwerk.main import create_app
from lotwerk.schemas import ApiModel
from lotwerk.settings import Settings

# The socket payloads that no HTTP route uses too.
SOCKET_PAYLOAD_SCHEMAS: list[type[ApiModel]] = [
    ChangedEvent,
    ChannelJoin,
    ChannelStatus,
    ChatMessageCreate,
]


def build_openapi_document() -> dict[str, Any]:
    """Return the document of the HTTP routes, with the socket payloads and the input limits."""
    settings = Settings(
        database_url="postgresql://localhost/unused", secret_key=secrets.token_hex()
    )
    document = create_app(settings, file_store=MemoryStore()).openapi()
    # The order in which routes are matched is no part of the API.
    document["paths"] = dict(sorted(document["paths"].items()))
    for schema in SOCKET_PAYLOAD_SCHEMAS:
        document["components"]["schemas"][schema.__name__] = schema.model_json_schema()
    document["x-input-limits"] = {
        name: value for name, value in vars(input_limits).items() if name.isupper()
    }
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, ensure_ascii=False))
