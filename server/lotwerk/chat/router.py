from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lotwerk.chat.schemas import MessagePage, MessagePageParameters
from lotwerk.chat.service import load_message_page
from lotwerk.records.dependencies import MemberSnapshot

router = APIRouter(prefix="/channels", tags=["chat"])


@router.get("/{channel_id}/messages")
async def list_messages(
    channel_id: UUID, query: Annotated[MessagePageParameters, Query()], transaction: MemberSnapshot
) -> MessagePage:
    """Page forwards from the sequence `after`, or backwards from `before` or the latest message."""
    return await load_message_page(transaction, channel_id=channel_id, query=query)
