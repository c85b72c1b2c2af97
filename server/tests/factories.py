"""Create records through the API. Keyword arguments are payload fields in snake case."""

from uuid import uuid4

from pydantic.alias_generators import to_camel

from tests.clients import read_success


def build_payload(**fields):
    return {to_camel(name): value for name, value in fields.items()}


def create_record(client, path, **fields):
    return read_success(client.post(path, json=build_payload(**fields)))


def update_record(client, path, record, **fields):
    return read_success(client.patch(f"{path}/{record['id']}", json=build_payload(**fields)))


def list_records(client, path, **parameters):
    return read_success(client.get(path, params=build_payload(**parameters)))["items"]


def read_error(response):
    """Return the status and the error code, for a comparison with both."""
    return response.status_code, response.json().get("code")


def create_contact(client, **fields):
    return create_record(client, "/contacts", **{"name": "Familie Weber"} | fields)


def create_project(client, **fields):
    if "contact_id" not in fields:
        fields["contact_id"] = create_contact(client)["id"]
    return create_record(client, "/projects", **{"name": "Badsanierung"} | fields)


def create_task(client, *, project_id, **fields):
    return create_record(client, "/tasks", project_id=project_id, **{"title": "Abdichten"} | fields)


def create_node(client, *, project_id, **fields):
    fields = {"label": "Bad", "kind": "room"} | fields
    return create_record(client, "/structure-nodes", project_id=project_id, **fields)


def create_catalog_item(client, **fields):
    fields = {"name": "Bodenfliesen verlegen", "unit": "m2", "unit_price": "32.50"} | fields
    return create_record(client, "/catalog-items", **fields)


def upload_file(client, *, content=b"site notes", name="notes.txt", file_ref=None):
    form = {"fileRef": file_ref or str(uuid4()), "name": name}
    return read_success(client.post("/files", files={"file": (name, content)}, data=form))
