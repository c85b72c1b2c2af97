import pytest

from lotwerk.database import Base
from lotwerk.files.store import create_object_key
from tests.auth.requests import create_reset_code, post_sign_in
from tests.calcdocs.factories import cancel_invoice, create_billable_project, issue_invoice
from tests.clients import PASSWORD, join_company, read_success, sign_up_company
from tests.company_data import add_unreplicated_records, dump_database, populate_company
from tests.factories import create_contact, read_error

# These have no foreign key. The tests below show that deletion leaves no row in them either.
UNLINKED_TABLE_NAMES = {"attempt_counters", "discarded_objects"}


def post_company_deletion(client):
    return client.post("/company/delete", json={"password": PASSWORD})


def create_populated_company(http_client, execute_sql):
    owner_client = sign_up_company(http_client)
    worker_client = join_company(owner_client, role="worker")
    populate_company(owner_client, member_ids=[worker_client.member_id])
    add_unreplicated_records(owner_client, execute_sql)
    project = create_billable_project(owner_client)
    cancel_invoice(owner_client, issue_invoice(owner_client, project))
    create_reset_code(owner_client, worker_client)
    post_sign_in(worker_client, password="wrong")
    read_success(owner_client.delete(f"/contacts/{create_contact(owner_client)['id']}"))
    return owner_client


def list_object_keys(resources):
    return sorted(metadata["path"] for metadata in resources.file_store.list().collect())


def is_deleted_with_company(table):
    return table.name == "companies" or any(
        is_deleted_with_company(constraint.referred_table)
        for constraint in table.foreign_key_constraints
        if constraint.ondelete == "CASCADE"
        and not any(column.nullable for column in constraint.columns)
    )


def test_populated_company_has_rows_in_every_table(anonymous_client, execute_sql):
    previous_rows = dump_database(execute_sql)

    create_populated_company(anonymous_client, execute_sql)

    rows = dump_database(execute_sql)
    assert [name for name in rows if rows[name] == previous_rows[name]] == ["discarded_objects"]


def test_deletion_leaves_exactly_the_rows_of_other_companies(anonymous_client, execute_sql):
    create_populated_company(anonymous_client, execute_sql)
    expected_rows = dump_database(execute_sql)
    owner_client = create_populated_company(anonymous_client, execute_sql)

    assert post_company_deletion(owner_client).status_code == 204
    assert dump_database(execute_sql) == expected_rows


def test_deletion_leaves_exactly_the_files_of_other_companies(
    anonymous_client, execute_sql, resources
):
    create_populated_company(anonymous_client, execute_sql)
    expected_keys = list_object_keys(resources)
    owner_client = create_populated_company(anonymous_client, execute_sql)

    assert post_company_deletion(owner_client).status_code == 204
    assert list_object_keys(resources) == expected_keys


def test_deletion_removes_the_object_of_an_interrupted_upload(owner_client, resources):
    object_key = create_object_key(owner_client.member["companyId"])
    resources.file_store.put(object_key, b"never registered")

    post_company_deletion(owner_client)

    assert object_key not in list_object_keys(resources)


@pytest.mark.parametrize("table_name", sorted(Base.metadata.tables.keys() - UNLINKED_TABLE_NAMES))
def test_table_cascades_from_the_company(table_name):
    assert is_deleted_with_company(Base.metadata.tables[table_name])


def test_deletion_ends_the_sessions_of_colleagues(owner_client, worker_client):
    post_company_deletion(owner_client)

    assert read_error(worker_client.get("/sync")) == (401, "session_ended")


def test_office_cannot_delete_the_company(office_client):
    assert read_error(post_company_deletion(office_client)) == (403, "forbidden")
