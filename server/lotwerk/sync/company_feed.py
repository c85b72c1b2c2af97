"""Reads a page of the company feed, which carries more than its changes."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncConnection

from lotwerk.auth.tokens import TokenClaims
from lotwerk.companies.schemas import CompanyRead
from lotwerk.contacts.models import Contact
from lotwerk.contacts.schemas import ContactRead
from lotwerk.members.models import Member
from lotwerk.members.schemas import MemberRead
from lotwerk.projects.models import Project
from lotwerk.projects.schemas import ProjectRead
from lotwerk.records.bulk_reads import load_items, select_visible_items
from lotwerk.records.models import Record
from lotwerk.records.permissions import build_role_visibility, build_viewer_parameters
from lotwerk.records.serialization import SchemaT, serialize_record
from lotwerk.records.transactions import Transaction, load_company
from lotwerk.sync.cursor import Cursor
from lotwerk.sync.feed import FeedState, build_page, read_feed_page
from lotwerk.sync.schemas import FeedPage, FeedParameters

SELECT_WORKER_PROJECTS = select(Project.id, Project.contact_id).where(
    build_role_visibility(Project, is_worker=True)
)


async def load_validated_items(
    connection: AsyncConnection,
    claims: TokenClaims,
    model: type[Record],
    schema: type[SchemaT],
    *conditions: ColumnElement[bool],
) -> list[SchemaT]:
    statement = select_visible_items(model, schema)
    items = await load_items(connection, claims, model, schema, statement.where(*conditions))
    return [schema.model_validate(item) for item in items]


async def add_project_list_records(
    transaction: Transaction, claims: TokenClaims, page: FeedPage
) -> None:
    """Make the Projects screen usable after the first page of a full load.

    Open projects have the newest revisions and would arrive last. Sending them early is safe,
    because later pages repeat them.
    """
    is_open = Project.closed_at.is_(None)
    open_project = select(Project.id).where(Project.contact_id == Contact.id, is_open)
    connection = transaction.connection
    records = page.records
    records.companies = [
        serialize_record(transaction, CompanyRead, await load_company(transaction))
    ]
    records.members = await load_validated_items(connection, claims, Member, MemberRead)
    records.projects += await load_validated_items(
        connection, claims, Project, ProjectRead, is_open
    )
    records.contacts += await load_validated_items(
        connection, claims, Contact, ContactRead, open_project.exists()
    )


async def add_visible_ids(transaction: Transaction, page: FeedPage) -> None:
    """Tell a worker's phone what to keep: losing access to a record leaves no tombstone."""
    parameters = build_viewer_parameters(transaction.member)
    projects = (await transaction.connection.execute(SELECT_WORKER_PROJECTS, parameters)).all()
    page.visible_project_ids = [project.id for project in projects]
    page.visible_contact_ids = list({project.contact_id for project in projects})


async def read_company_page(
    transaction: Transaction, claims: TokenClaims, query: FeedParameters
) -> FeedPage:
    member, latest_revision = transaction.member, transaction.revision
    if query.cursor == Cursor(member.epoch, latest_revision).encode_token():
        state = FeedState(member.epoch, member.is_worker, latest_revision, changes=[])
        return build_page(state, limit=query.limit, is_reset=False)

    page = await read_feed_page(transaction.connection, claims, query, project_id=None)
    is_first_page = query.cursor is None or page.is_reset
    if is_first_page and page.has_more:
        await add_project_list_records(transaction, claims, page)
    if member.is_worker:
        await add_visible_ids(transaction, page)
    return page
