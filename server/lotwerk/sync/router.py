from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from lotwerk.records.dependencies import AccessClaims, MemberSnapshot
from lotwerk.records.transactions import connect_autocommit
from lotwerk.resources import get_resources
from lotwerk.sync.company_feed import add_project_list_records, add_visible_ids
from lotwerk.sync.cursor import Cursor
from lotwerk.sync.feed import FeedState, build_page, read_feed_page
from lotwerk.sync.schemas import FeedPage, FeedParameters

router = APIRouter(tags=["sync"])

FeedQuery = Annotated[FeedParameters, Query()]


@router.get("/sync")
async def read_company_feed(
    query: FeedQuery, claims: AccessClaims, transaction: MemberSnapshot
) -> FeedPage:
    member, latest_revision = transaction.member, transaction.company.latest_revision
    if query.cursor == Cursor(member.epoch, latest_revision).encode_token():
        state = FeedState(member.epoch, member.is_worker, latest_revision, changes=[])
        return build_page(state, limit=query.limit, is_reset=False)

    connection = await transaction.session.connection()
    page = await read_feed_page(connection, claims, query, project_id=None)
    is_first_page = query.cursor is None or page.is_reset
    if is_first_page and page.has_more:
        await add_project_list_records(transaction, claims, page)
    if member.is_worker:
        await add_visible_ids(transaction, page)
    return page


@router.get("/projects/{project_id}/sync")
async def read_project_feed(
    project_id: UUID, query: FeedQuery, claims: AccessClaims, request: Request
) -> FeedPage:
    async with connect_autocommit(await get_resources(request)) as connection:
        return await read_feed_page(connection, claims, query, project_id=project_id)
