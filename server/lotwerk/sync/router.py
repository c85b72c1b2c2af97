from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from lotwerk.records.dependencies import AccessClaims, MemberSnapshot
from lotwerk.records.transactions import connect_autocommit
from lotwerk.resources import get_resources
from lotwerk.sync.company_feed import read_company_page
from lotwerk.sync.feed import read_feed_page
from lotwerk.sync.schemas import FeedPage, FeedParameters

router = APIRouter(tags=["sync"])

FeedQuery = Annotated[FeedParameters, Query()]


@router.get("/sync")
async def read_company_feed(
    query: FeedQuery, claims: AccessClaims, transaction: MemberSnapshot
) -> FeedPage:
    return await read_company_page(transaction, claims, query)


@router.get("/projects/{project_id}/sync")
async def read_project_feed(
    project_id: UUID, query: FeedQuery, claims: AccessClaims, request: Request
) -> FeedPage:
    async with connect_autocommit(await get_resources(request)) as connection:
        return await read_feed_page(connection, claims, query, project_id=project_id)
