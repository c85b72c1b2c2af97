"""Sends generated requests to every route and fails on a 5xx: `python -m tests.fuzz`.

Further arguments go to `schemathesis run`, for example `--seed 1 --include-tag calcdocs`.
"""

import re
import socket
import sys
from collections import Counter, defaultdict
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
from tests.fuzz_preconditions import VALUE_BUILDERS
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
    "sketch": "sketches",
    "survey_entry": "survey_entries",
    "time_entry": "time_entries",
}
YEAR_PATTERN = re.compile(r"^\d{4}(?=-\d\d-\d\d)")
# One request in this many is sent as generated: with unknown ids, any year and a repeated key.
UNCHANGED_REQUEST_INTERVAL = 7
# One request in this many gets the values that its operation needs to succeed.
VALID_VALUES_INTERVAL = 3


@dataclass(frozen=True)
class SeededCompany:
    owner_client: MemberClient
    project: dict
    ids_by_collection: dict


def seed_company(http_client):
    owner_client = sign_up_company(http_client)
    worker_client = join_company(owner_client, role="worker")
    project = populate_company(owner_client, member_ids=[worker_client.member_id])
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
    add_feed_ids(f"/projects/{project['id']}/sync")
    # A reference to a record of another project would get a 404.
    ids_by_collection["projects"] = [project["id"]]
    return SeededCompany(owner_client, project, ids_by_collection)


def get_referenced_collection(field_name):
    subject, _, suffix = to_snake(field_name).rpartition("_")
    return "files" if suffix == "ref" else COLLECTION_ALIASES.get(subject, f"{subject}s")


def adapt_value(value, company, *, field_name=""):
    """Point ids at seeded records and move dates into range, to get past the 404 and the 422."""
    if isinstance(value, dict):
        return {
            name: adapt_value(item, company, field_name=str(name)) for name, item in value.items()
        }
    if isinstance(value, list):
        return [adapt_value(item, company, field_name=field_name) for item in value]
    if not isinstance(value, str):
        return value
    record_ids = company.ids_by_collection.get(get_referenced_collection(field_name))
    if field_name == "id":
        # Generated ids repeat, which would end most creations in a 409.
        record_ids = [str(uuid4())]
    if record_ids:
        with suppress(ValueError):
            return record_ids[UUID(value).int % len(record_ids)]
    return YEAR_PATTERN.sub("2024", value)


def adapt_request(case, company):
    case.path_parameters = adapt_value(case.path_parameters, company)
    case.query = adapt_value(case.query, company)
    case.body = adapt_value(case.body, company)
    if "idempotency-key" in case.headers:
        # A repeated key would get the stored response without running the endpoint.
        case.headers["idempotency-key"] = str(uuid4())


def apply_valid_values(case, company):
    """Replace only the generated values that keep the request from its endpoint's main path."""
    values = VALUE_BUILDERS[case.operation.label](company.owner_client, company.project)
    case.headers.update(values.get("headers", {}))
    case.path_parameters |= values.get("path", {})
    case.query |= values.get("query", {})
    if isinstance(case.body, dict):
        case.body |= values.get("body", {})


def register_hooks(http_client, status_counts):
    @cache
    def get_company(operation_label):
        return seed_company(http_client)

    @schemathesis.hook("before_call")
    def prepare_request(context, case, kwargs):
        # Each write has a company of its own, so that it cannot close or delete another's records.
        is_read = case.operation.method == "get"
        company = get_company(None if is_read else case.operation.label)
        case.headers["Authorization"] = f"Bearer {company.owner_client.access_token}"
        request_count = status_counts[case.operation.label].total()
        if (request_count + 1) % UNCHANGED_REQUEST_INTERVAL == 0:
            return
        adapt_request(case, company)
        if case.operation.label in VALUE_BUILDERS and request_count % VALID_VALUES_INTERVAL == 0:
            apply_valid_values(case, company)

    @schemathesis.hook("after_call")
    def record_response(context, case, response):
        status_counts[case.operation.label][response.status_code] += 1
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


def print_unreached_operations(status_counts):
    labels = sorted(
        label for label, counts in status_counts.items() if all(status >= 300 for status in counts)
    )
    print(f"{len(labels)} of {len(status_counts)} operations never answered 2xx")
    for label in labels:
        print(f"{label}: {dict(status_counts[label])}")


def main():
    status_counts = defaultdict(Counter)
    with (
        run_server_with_mail() as server,
        httpx2.Client(base_url=server.url, timeout=60) as http_client,
    ):
        register_hooks(http_client, status_counts)
        arguments = [*BASE_ARGUMENTS, f"--url={server.url}", *sys.argv[1:]]
        try:
            schemathesis.cli.schemathesis(arguments)
        finally:
            print_unreached_operations(status_counts)


if __name__ == "__main__":
    main()
