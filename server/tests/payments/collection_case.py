from tests.calcdocs.factories import COMPANY_DATA, CUSTOMER_ADDRESS, issue_invoice, update_company
from tests.collection_case import CollectionCase, WorkerAccess
from tests.factories import build_payload, update_record


def build_payment_payload(client, project):
    update_company(client, **COMPANY_DATA)
    update_record(client, "/contacts", {"id": project["contactId"]}, **CUSTOMER_ADDRESS)
    invoice = issue_invoice(client, project)
    return build_payload(
        project_id=project["id"], calcdoc_id=invoice["id"], date="2027-01-12", amount="50.00"
    )


CASE = CollectionCase(
    path="/payments",
    build_payload=build_payment_payload,
    changes={"amount": "60.00"},
    worker_access=WorkerAccess.NONE,
    is_writable_in_closed_project=True,
)
