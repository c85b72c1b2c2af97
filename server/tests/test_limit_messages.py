"""Input beyond a limit is refused with a message that names the limit."""

import json
from uuid import uuid4

import pytest
from pydantic import ValidationError

from lotwerk import input_limits as limits
from lotwerk.chat.schemas import ChatMessageCreate
from tests.calcdocs.factories import build_line
from tests.company_data import DATANORM_FILE
from tests.factories import create_node, create_project, read_error
from tests.imports.requests import build_zip, post_import
from tests.measurements.factories import create_room, post_measurement


def assert_limit_is_named(response, limit):
    assert response.status_code in (413, 422)
    assert str(limit) in response.json()["message"]


@pytest.mark.parametrize(
    ("path", "limit"),
    [
        ("/contacts", limits.MAX_JSON_BODY_BYTES),
        ("/files", limits.MAX_UPLOAD_BYTES),
        ("/imports/contacts", limits.MAX_IMPORT_BYTES),
    ],
)
def test_declared_body_size_is_refused_before_the_body_arrives(owner_client, path, limit):
    response = owner_client.post(path, headers={"Content-Length": str(2 * limit)})

    assert_limit_is_named(response, limit)


def test_body_without_content_length_gets_the_limit_in_megabytes(owner_client):
    chunks = iter([b" " * (limits.MAX_JSON_BODY_BYTES + 1)])

    response = owner_client.post("/contacts", content=chunks)

    assert read_error(response) == (413, "payload_too_large")
    assert response.json()["details"] == {"limitMb": "2"}


@pytest.mark.parametrize(
    ("field", "limit"), [("name", limits.MAX_NAME_LENGTH), ("notes", limits.MAX_NOTE_LENGTH)]
)
def test_long_text_is_refused(owner_client, field, limit):
    response = owner_client.post("/contacts", json={"name": "Weber", field: "a" * (limit + 1)})

    assert_limit_is_named(response, limit)


def test_long_chat_message_is_refused():
    limit = limits.MAX_CHAT_MESSAGE_LENGTH

    with pytest.raises(ValidationError, match=f"at most {limit} characters"):
        ChatMessageCreate.model_validate({"channelId": str(uuid4()), "text": "a" * (limit + 1)})


@pytest.mark.parametrize(
    ("formula", "limit"),
    [
        ("l" + "+1" * 100, limits.MAX_FORMULA_LENGTH),
        ("(" * 21 + "l" + ")" * 21, limits.MAX_FORMULA_DEPTH),
    ],
    ids=["length", "depth"],
)
def test_excessive_formula_is_refused(owner_client, formula, limit):
    response = post_measurement(owner_client, create_room(owner_client), formula=formula)

    assert_limit_is_named(response, limit)


def test_large_sketch_vector_is_refused(owner_client):
    vector_json = json.dumps({"version": 1, "text": "a" * limits.MAX_SKETCH_VECTOR_BYTES})
    payload = {"projectId": create_project(owner_client)["id"], "pngRef": str(uuid4())}

    response = owner_client.post("/sketches", json=payload | {"vectorJson": vector_json})

    assert_limit_is_named(response, limits.MAX_SKETCH_VECTOR_BYTES)


def test_quote_with_too_many_lines_is_refused(owner_client):
    lines = [build_line()] * (limits.MAX_CALCDOC_LINES + 1)
    payload = {"projectId": create_project(owner_client)["id"], "kind": "quote", "lines": lines}

    response = owner_client.post("/calcdocs", json=payload)

    assert_limit_is_named(response, limits.MAX_CALCDOC_LINES)


def test_node_below_the_deepest_level_is_refused(owner_client):
    project_id = create_project(owner_client)["id"]
    parent_id = None
    for _ in range(limits.MAX_STRUCTURE_DEPTH):
        parent_id = create_node(owner_client, project_id=project_id, parent_id=parent_id)["id"]
    payload = {"projectId": project_id, "parentId": parent_id, "label": "Bad", "kind": "room"}

    response = owner_client.post("/structure-nodes", json=payload)

    assert_limit_is_named(response, limits.MAX_STRUCTURE_DEPTH)


def test_too_many_supplier_articles_are_refused(owner_client, monkeypatch):
    monkeypatch.setattr("lotwerk.imports.datanorm.merge.MAX_SUPPLIER_ARTICLES", 12)
    lines = [f"A;N;F-{number};Fugenmasse;grau;PCE;1;1;990;" for number in range(12)]

    response = post_import(owner_client, "supplier-articles", "\r\n".join([DATANORM_FILE, *lines]))

    assert_limit_is_named(response, 12)


def test_large_unpacked_archive_is_refused(owner_client, monkeypatch):
    monkeypatch.setattr("lotwerk.imports.sheets.MAX_UNPACKED_ARCHIVE_BYTES", 64)
    archive = build_zip({"DATANORM.001": DATANORM_FILE})

    assert_limit_is_named(post_import(owner_client, "supplier-articles", archive), 64)
