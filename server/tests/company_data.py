"""Fills a company with records of every collection, and reads the whole database back."""

from importlib import import_module
from uuid import uuid4

from lotwerk.companies.models import Company
from lotwerk.database import Base
from lotwerk.members.models import Member
from lotwerk.sync.collections import READ_SCHEMAS
from tests.clients import read_success
from tests.factories import create_project, upload_file
from tests.imports.requests import run_import

DATANORM_FILE = "V;050;A;20270112;EUR;Baustoffe Nord;\r\nA;N;K-25;Flexkleber;grau;PCE;1;1;2850;"
INSERT_CHAT_MESSAGE = """
    INSERT INTO chat_messages
        (id, company_id, revision, project_id, sequence, sender_uid, text, sent_at)
    SELECT gen_random_uuid(), company_id, revision, id, 1, :member_id, 'Guten Morgen', now()
    FROM projects WHERE id = :project_id
"""


def populate_company(owner_client, *, member_ids=()):
    """Create one record of each collection and a file, and return the project that holds them."""
    project = create_project(owner_client, member_ids=list(member_ids))
    for model in READ_SCHEMAS:
        if model not in (Company, Member):
            case = import_module(f"tests.{model.__tablename__}.collection_case").CASE
            payload = case.build_payload(owner_client, project)
            headers = {"Idempotency-Key": str(uuid4())}
            read_success(owner_client.post(case.path, json=payload, headers=headers))
    upload_file(owner_client)
    return project


def add_unreplicated_records(owner_client, execute_sql):
    """Add a chat message and a supplier's article."""
    project_id = create_project(owner_client)["id"]
    execute_sql(INSERT_CHAT_MESSAGE, member_id=owner_client.member_id, project_id=project_id)
    run_import(owner_client, "supplier-articles", DATANORM_FILE)


def dump_database(execute_sql):
    """Return the text of every row, by table name."""
    return {
        name: sorted(text for (text,) in execute_sql(f"SELECT t::text FROM {name} AS t"))
        for name in Base.metadata.tables
    }


def is_text_stored(execute_sql, text):
    """Search all columns, including binary ones, which PostgreSQL prints in hexadecimal."""
    dump = str(dump_database(execute_sql))
    return text in dump or text.encode().hex() in dump
