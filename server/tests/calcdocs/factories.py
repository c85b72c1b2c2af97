"""Creates quotes, invoices and payments through the API, and reads their files."""

import io

from pypdf import PdfReader

from tests.clients import read_success
from tests.factories import build_payload, create_contact, create_project, create_record

COMPANY_DATA = {
    "address": "Werkstraße 7",
    "postal_code": "60386",
    "city": "Frankfurt am Main",
    "contact_name": "Anna Becker",
    "phone": "069 90009 100",
    "email": "buero@becker.example",
    "tax_number": "045 812 34567",
    "iban": "DE02120300000000202051",
}
CUSTOMER_ADDRESS = {"address": "Lindenstraße 14", "postal_code": "60325", "city": "Frankfurt"}
BUSINESS_CUSTOMER = {
    "company": "Mainblick GmbH",
    "is_business": True,
    "vat_id": "DE 987654328",
    "email": "rechnung@mainblick.example",
    "buyer_reference": "04011000-12345-03",
}


def update_company(client, **fields):
    return read_success(client.patch("/company", json=build_payload(**fields)))


def create_billable_project(client, **contact_fields):
    """Return a project whose company and customer have all that an invoice needs."""
    update_company(client, **COMPANY_DATA)
    contact = create_contact(client, **CUSTOMER_ADDRESS | contact_fields)
    return create_project(client, contact_id=contact["id"])


def build_line(**fields):
    defaults = {"name": "Fliesen verlegen", "qty": "1", "unit": "m2", "unit_price": "100.00"}
    return build_payload(**defaults | fields)


def create_quote(client, project, **fields):
    fields = {"kind": "quote", "lines": [build_line()]} | fields
    return create_record(client, "/calcdocs", project_id=project["id"], **fields)


def create_invoice(client, project, **fields):
    defaults = {"kind": "invoice", "service_start": "2027-01-04"}
    return create_quote(client, project, **defaults | fields)


def get_calcdoc(client, calcdoc):
    return read_success(client.get(f"/calcdocs/{calcdoc['id']}"))


def post_finalise(client, draft, **fields):
    return client.post(f"/calcdocs/{draft['id']}/finalise", json=build_payload(**fields) or None)


def finalise_draft(client, draft):
    """Return the final document with its files: TestClient waits for background tasks."""
    return get_calcdoc(client, read_success(post_finalise(client, draft)))


def issue_quote(client, project, **fields):
    return finalise_draft(client, create_quote(client, project, **fields))


def issue_invoice(client, project, **fields):
    return finalise_draft(client, create_invoice(client, project, **fields))


def post_cancel(client, invoice):
    return client.post(f"/calcdocs/{invoice['id']}/cancel")


def cancel_invoice(client, invoice):
    """Return the cancellation and the corrected draft."""
    items = read_success(post_cancel(client, invoice))["items"]
    return [get_calcdoc(client, item) for item in items]


def post_payment(client, invoice, amount):
    payload = build_payload(
        project_id=invoice["projectId"], calcdoc_id=invoice["id"], date="2027-01-12", amount=amount
    )
    return client.post("/payments", json=payload)


def create_payment(client, invoice, amount):
    return read_success(post_payment(client, invoice, amount))


def download_file(client, file_ref):
    return client.get(f"/files/{file_ref}").raise_for_status().content


def open_pdf(client, calcdoc):
    return PdfReader(io.BytesIO(download_file(client, calcdoc["pdfRef"])))


def extract_text(*pages):
    return " ".join(" ".join(page.extract_text() for page in pages).split())


def read_pdf_text(client, calcdoc):
    return extract_text(*open_pdf(client, calcdoc).pages)
