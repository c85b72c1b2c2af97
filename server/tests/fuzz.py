"""Sends generated requests to every route and fails on a 5xx: `python -m tests.fuzz`.

Further arguments go to `schemathesis run`, for example `--seed 1 --include-tag calcdocs`.
"""

import socket
import sys
from collections import Counter
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from functools import cache
from uuid import UUID, uuid4

import httpx2
import schemathesis
import schemathesis.cli
from pydantic.alias_generators import to_snake

from benchmarks.harness import run_servers
from tests.clients import MemberClient, join_company, read_success, sign_up_company
from tests.company_data import DATANORM_FILE, populate_company
from tests.factories import create_record, upload_file
from tests.imports.requests import run_import

BASE_ARGUMENTS = [
    "--config-file=tests/schemathesis.toml",
    "run",
    "openapi.json",
    "--checks=not_a_server_error",
]
# The references whose name is not the singular of their collection.
COLLECTION_ALIASES = {
    "assignee": "members",
    "channel": "projects",
    "item": "catalog_items",
    "node": "structure_nodes",
    "parent": "structure_nodes",
    "quote": "calcdocs",
    "survey_entry": "survey_entries",
    "time_entry": "time_entries",
}
# One reference in this many keeps its generated id, which no record has.
UNKNOWN_ID_INTERVAL = 16


@dataclass(frozen=True)
class SeededCompany:
    owner_client: MemberClient
    ids_by_collection: dict


def seed_company(http_client):
    owner_client = sign_up_company(http_client)
    populate_company(owner_client, member_ids=[join_company(owner_client, role="worker").member_id])
    run_import(owner_client, "supplier-articles", DATANORM_FILE)
    ids_by_collection = {
        "files": [upload_file(owner_client)["fileRef"]],
        "invites": [create_record(owner_client, "/invites", role="worker")["id"]],
    }

    def add_feed_ids(path):
        for collection, records in read_success(owner_client.get(path))["records"].items():
            record_ids = ids_by_collection.setdefault(to_snake(collection), [])
            record_ids += [record["id"] for record in records]

    add_feed_ids("/sync")
    for project_id in list(ids_by_collection["projects"]):
        add_feed_ids(f"/projects/{project_id}/sync")
    return SeededCompany(owner_client, ids_by_collection)


def get_referenced_collection(field_name):
    subject, _, suffix = to_snake(field_name).rpartition("_")
    return "files" if suffix == "ref" else COLLECTION_ALIASES.get(subject, f"{subject}s")


def replace_references(value, company, *, field_name=""):
    """Point generated ids at seeded records, so that a request gets past the 404."""
    if isinstance(value, dict):
        return {
            name: replace_references(item, company, field_name=str(name))
            for name, item in value.items()
        }
    if isinstance(value, list):
        return [replace_references(item, company, field_name=field_name) for item in value]
    record_ids = company.ids_by_collection.get(get_referenced_collection(field_name))
    if field_name == "id":
        # Generated ids repeat, which would end most creations in a 409.
        record_ids = [str(uuid4())]
    if record_ids and isinstance(value, str):
        with suppress(ValueError):
            index, remainder = divmod(UUID(value).int, UNKNOWN_ID_INTERVAL)
            return value if remainder == 1 else record_ids[index % len(record_ids)]
    return value


def register_hooks(http_client, success_counts):
    @cache
    def get_company(operation_label):
        return seed_company(http_client)

    @schemathesis.hook("before_call")
    def prepare_request(context, case, kwargs):
        # Each write has a company of its own, so that it cannot close or delete another's records.
        is_read = case.operation.method == "get"
        company = get_company(None if is_read else case.operation.label)
        case.headers["Authorization"] = f"Bearer {company.owner_client.access_token}"
        case.path_parameters = replace_references(case.path_parameters, company)
        case.query = replace_references(case.query, company)
        case.body = replace_references(case.body, company)

    @schemathesis.hook("after_call")
    def record_response(context, case, response):
        success_counts[case.operation.label] += response.status_code < 300
        if response.status_code == 401 and not case.operation.path.startswith("/auth/"):
            # The token has expired or its session has ended.
            get_company.cache_clear()


@contextmanager
def run_server_with_mail():
    """Without SMTP_URL, a request for a reset code gets 503 by design. This port refuses mail."""
    with socket.socket() as smtp_socket:
        smtp_socket.bind(("127.0.0.1", 0))
        with run_servers(SMTP_URL=f"smtp://127.0.0.1:{smtp_socket.getsockname()[1]}") as [server]:
            yield server


def main():
    success_counts = Counter()
    with (
        run_server_with_mail() as server,
        httpx2.Client(base_url=server.url, timeout=60) as http_client,
    ):
        register_hooks(http_client, success_counts)
        arguments = [*BASE_ARGUMENTS, f"--url={server.url}", *sys.argv[1:]]
        try:
            schemathesis.cli.schemathesis(arguments)
        finally:
            labels = sorted(label for label, count in success_counts.items() if count == 0)
            print(f"{len(labels)} of {len(success_counts)} operations never answered 2xx: {labels}")


if __name__ == "__main__":
    main()
