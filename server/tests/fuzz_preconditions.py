"""The values that fuzz.py cannot generate: secrets, file formats and records in a certain state.

Each function takes the client of a seeded company's owner and its project, creates what the
operation needs, and returns values for the request's path, query and body.
"""

import io
import json

from PIL import Image

from tests.auth.requests import create_reset_code, open_second_session
from tests.calcdocs.factories import create_invoice, create_quote, issue_invoice
from tests.clients import PASSWORD, generate_email, join_company, sign_up_company
from tests.company_data import DATANORM_FILE
from tests.factories import create_contact, create_node, create_project, create_record, upload_file

TABLE_FILE = b"Name;Einheit;Preis\nFliesen;qm;32,50"
FREE_ITEM = {"itemId": None, "freeName": "Estrich", "unit": "m", "formula": "l"}
DIMENSIONS = {"l": 4.2, "w": 3.5, "h": 2.5, "n": 1}
PERIOD = {"start": "2027-01-01", "end": "2027-01-31"}
TIMER_START = "2020-01-06T07:00:00Z"


def build_account_values(client, project):
    """Act as the owner of a new company, because these operations lock out or delete it."""
    owner_client = sign_up_company(client.http_client)
    second_owner_client = join_company(owner_client, role="owner")
    return {
        "headers": {"Authorization": f"Bearer {second_owner_client.access_token}"},
        "body": {"password": PASSWORD, "email": generate_email()},
    }


def build_sign_in_values(client, project):
    return {"body": {"email": client.member["email"], "password": PASSWORD}}


def build_session_values(client, project):
    return {"body": {"refreshToken": open_second_session(client).refresh_token}}


def build_password_reset_values(client, project):
    worker_client = join_company(client, role="worker")
    code = create_reset_code(client, worker_client)
    return {"body": {"email": worker_client.member["email"], "code": code}}


def build_join_values(client, project):
    code = create_record(client, "/invites", role="worker")["code"]
    return {"body": {"inviteCode": code, "email": generate_email()}}


def build_thumbnail_values(client, project):
    image = io.BytesIO()
    Image.new("RGB", (8, 8)).save(image, "PNG")
    return {"path": {"file_ref": upload_file(client, content=image.getvalue())["fileRef"]}}


def build_measurement_values(client, project):
    node_id = create_node(client, project_id=project["id"])["id"]
    return {"body": FREE_ITEM | {"projectId": project["id"], "nodeId": node_id, "dims": DIMENSIONS}}


def build_group_values(client, project):
    measurement = FREE_ITEM | {"nodeId": create_node(client, project_id=project["id"])["id"]}
    return {"body": {"projectId": project["id"], "dims": DIMENSIONS, "measurements": [measurement]}}


def build_group_update_values(client, project):
    body = build_group_values(client, project)["body"]
    [measurement] = client.post("/measurements/groups", json=body).json()["items"]
    return {"path": {"group_id": measurement["groupId"]}}


def build_payment_values(client, project):
    invoice = issue_invoice(client, project)
    return {"body": {"projectId": project["id"], "calcdocId": invoice["id"], "amount": "50.00"}}


def build_sketch_values(client, project):
    return {"body": {"projectId": project["id"], "vectorJson": json.dumps({"version": 1})}}


def build_timer_values(client, project):
    member_id = join_company(client, role="worker").member_id
    timer = create_record(
        client, "/time-entries", project_id=project["id"], member_id=member_id, start=TIMER_START
    )
    return {"path": {"time_entry_id": timer["id"]}}


def build_path_values(parameter_name, create_target):
    return lambda client, project: {"path": {parameter_name: create_target(client, project)["id"]}}


def build_constant_values(**values):
    return lambda client, project: values


VALUE_BUILDERS = {
    "POST /account/password": build_account_values,
    "POST /account/email": build_account_values,
    "POST /account/delete": build_account_values,
    "POST /company/delete": build_account_values,
    "POST /auth/signin": build_sign_in_values,
    "POST /auth/refresh": build_session_values,
    "POST /auth/signout": build_session_values,
    "POST /auth/reset-password": build_password_reset_values,
    "POST /auth/join": build_join_values,
    "POST /calcdocs/{calcdoc_id}/cancel": build_path_values("calcdoc_id", issue_invoice),
    "POST /calcdocs/{calcdoc_id}/finalise": build_path_values("calcdoc_id", create_invoice),
    "GET /calcdocs/{calcdoc_id}/preview": build_path_values("calcdoc_id", create_quote),
    "DELETE /contacts/{contact_id}": build_path_values(
        "contact_id", lambda client, project: create_contact(client)
    ),
    "DELETE /projects/{project_id}": build_path_values(
        "project_id", lambda client, project: create_project(client)
    ),
    "GET /files/{file_ref}/thumbnail": build_thumbnail_values,
    "GET /geocode": build_constant_values(query={"address": "60386 Frankfurt"}),
    "POST /imports/contacts": build_constant_values(body={"file": TABLE_FILE}),
    "POST /imports/catalog-items": build_constant_values(body={"file": TABLE_FILE}),
    "POST /imports/supplier-articles": build_constant_values(body={"file": DATANORM_FILE.encode()}),
    "POST /measurements": build_measurement_values,
    "POST /measurements/groups": build_group_values,
    "PATCH /measurements/groups/{group_id}": build_group_update_values,
    "POST /payments": build_payment_values,
    "POST /sketches": build_sketch_values,
    "POST /time-entries/{time_entry_id}/pause": build_timer_values,
    "POST /time-entries/{time_entry_id}/resume": build_timer_values,
} | {
    f"GET /time-evaluation/{name}": build_constant_values(query=PERIOD)
    for name in ("totals", "chart", "workdays", "entries", "entries.csv", "sums.csv")
}
