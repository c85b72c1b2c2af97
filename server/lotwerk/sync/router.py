from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from lotwerk.projects.models import Project
from lotwerk.records.dependencies import MemberSnapshot
from lotwerk.records.queries import get_visible_record
from lotwerk.sync.company_feed import add_project_list_records, add_visible_ids
from lotwerk.sync.feed import read_feed_page
from lotwerk.sync.schemas import FeedPage, FeedParameters

router = APIRouter(tags=["sync"])

FeedQuery = Annotated[FeedParameters, Query()]


@router.get("/sync")
async def read_company_feed(query: FeedQuery, transaction: MemberSnapshot) -> FeedPage:
    page = await read_feed_page(
        transaction,
        scope_id=transaction.company.id,
        scope_revision=transaction.company.latest_revision,
        cursor_token=query.cursor,
        limit=query.limit,
    )
    is_first_page = query.cursor is None or page.is_reset
    if is_first_page and page.has_more:
        await add_project_list_records(transaction, page)
    if transaction.member.is_worker and page.cursor != query.cursor:
        await add_visible_ids(transaction, page)
    return page


@router.get("/projects/{project_id}/sync")
async def read_project_feed(
    project_id: UUID, query: FeedQuery, transaction: MemberSnapshot
) -> FeedPage:
    project = await get_visible_record(transaction, Project, project_id)
    return await read_feed_page(
        transaction,
        scope_id=project.id,
        scope_revision=project.revision,
        cursor_token=query.cursor,
        limit=query.limit,
    )
