import asyncio
import io
import json
from datetime import UTC, datetime
from zipfile import ZipFile

import pytest

from lotwerk.exports import entries
from lotwerk.exports.zip_stream import ZipEntry, stream_zip
from lotwerk.sync.collections import READ_SCHEMAS
from tests.company_data import add_unreplicated_records, populate_company
from tests.factories import (
    create_catalog_item,
    create_contact,
    create_record,
    create_task,
    read_error,
    update_record,
    upload_file,
)


def download_archive(client, path):
    response = client.get(path)
    assert (response.status_code, response.headers["content-type"]) == (200, "application/zip")
    return ZipFile(io.BytesIO(response.content))


def read_table(archive, table_name):
    return json.loads(archive.read(f"records/{table_name}.json"))


def read_entries(archive, prefix=""):
    return {path: archive.read(path) for path in archive.namelist() if path.startswith(prefix)}


def read_files(archive):
    return read_entries(archive, "files/")


def test_company_export_holds_every_kind_of_record(owner_client, execute_sql):
    populate_company(owner_client)
    add_unreplicated_records(owner_client, execute_sql)

    archive = download_archive(owner_client, "/company/export")

    table_names = [model.__tablename__ for model in READ_SCHEMAS]
    table_names += ["chat_messages", "suppliers", "supplier_articles"]
    assert [name for name in table_names if not read_table(archive, name)] == []


def test_company_export_joins_row_batches(owner_client, monkeypatch):
    monkeypatch.setattr(entries, "ROW_BATCH_SIZE", 2)
    contacts = [create_contact(owner_client, name=name) for name in ["A", "B", "Şahin"]]

    exported_contacts = read_table(download_archive(owner_client, "/company/export"), "contacts")

    assert sorted(exported_contacts, key=lambda contact: contact["name"]) == contacts


def test_company_export_holds_members_without_credentials(owner_client):
    archive = download_archive(owner_client, "/company/export")

    assert read_table(archive, "members") == [owner_client.member]


def test_company_export_omits_other_company(owner_client, other_company_client, execute_sql):
    expected_entries = read_entries(download_archive(owner_client, "/company/export"))
    populate_company(other_company_client)
    add_unreplicated_records(other_company_client, execute_sql)

    archive = download_archive(owner_client, "/company/export")

    assert read_entries(archive) == expected_entries


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Aufmaß Müller.txt", "Aufmaß Müller.txt"),
        ("../../notes.txt", ".._.._notes.txt"),
        ("C:\\plans\\a?.txt", "C__plans_a_.txt"),
        ("notes. .", "notes"),
        ("€" * 190 + ".txt", "€" * 53 + ".txt"),
    ],
    ids=["umlauts", "parent directory", "windows path", "trailing dots", "long"],
)
def test_company_export_stores_file_under_a_safe_name(owner_client, name, expected_name):
    file_ref = upload_file(owner_client, name=name, content=b"site notes")["fileRef"]

    archive = download_archive(owner_client, "/company/export")

    assert read_files(archive) == {f"files/{file_ref}_{expected_name}": b"site notes"}


def test_company_export_skips_file_that_was_deleted_meanwhile(owner_client, resources):
    upload_file(owner_client)
    (metadata,) = resources.file_store.list(owner_client.member["companyId"]).collect()
    resources.file_store.delete(metadata["path"])

    assert read_files(download_archive(owner_client, "/company/export")) == {}


def test_office_cannot_export_the_company(office_client):
    assert read_error(office_client.get("/company/export")) == (403, "forbidden")


def test_member_export_holds_only_the_own_account(worker_client):
    archive = download_archive(worker_client, "/account/export")

    assert read_table(archive, "members") == [worker_client.member]


def test_member_export_holds_only_own_uploads(owner_client, worker_client):
    upload_file(owner_client, content=b"from the owner")
    upload_file(worker_client, content=b"from the worker")

    archive = download_archive(worker_client, "/account/export")

    assert list(read_files(archive).values()) == [b"from the worker"]


def test_member_export_holds_own_hours_of_a_former_project(owner_client, worker_client, project):
    period = {"start": "2027-01-11T07:00:00Z", "end": "2027-01-11T12:00:00Z"}
    create_record(owner_client, "/time-entries", project_id=project["id"], **period)
    own_entry = create_record(worker_client, "/time-entries", project_id=project["id"], **period)
    update_record(owner_client, "/projects", project, member_ids=[])

    archive = download_archive(worker_client, "/account/export")

    assert read_table(archive, "time_entries") == [own_entry]


def test_member_export_omits_site_records_of_a_former_project(owner_client, worker_client, project):
    create_task(owner_client, project_id=project["id"], assignee_id=worker_client.member_id)
    update_record(owner_client, "/projects", project, member_ids=[])

    assert read_table(download_archive(worker_client, "/account/export"), "tasks") == []


def test_worker_export_holds_no_price(owner_client, worker_client, project):
    item = create_catalog_item(owner_client, kind="material", unit="kg")
    usage = {"date": "2027-01-12", "kind": "material", "qty": "2", "unit": "kg"}
    create_record(worker_client, "/usages", project_id=project["id"], item_id=item["id"], **usage)

    usages = read_table(download_archive(worker_client, "/account/export"), "usages")

    assert [usage["unitPrice"] for usage in usages] == [None]


def test_zip_stream_does_not_buffer_a_whole_entry():
    chunk_bytes, chunk_count = 100_000, 500

    async def generate_chunks():
        for _ in range(chunk_count):
            yield bytes(chunk_bytes)

    async def generate_entries():
        yield ZipEntry("large.bin", datetime.now(UTC), generate_chunks(), is_compressed=False)

    async def list_output_sizes():
        return [len(chunk) async for chunk in stream_zip(generate_entries())]

    assert max(asyncio.run(list_output_sizes())) < 2 * chunk_bytes
