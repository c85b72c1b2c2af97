import pytest

from tests.auth.requests import post_sign_in
from tests.clients import PASSWORD, build_sign_up_payload, generate_email, sign_up_company
from tests.company_data import is_text_stored
from tests.factories import list_records, read_error


def test_sign_up_makes_the_member_an_owner(owner_client):
    assert owner_client.member["role"] == "owner"


@pytest.mark.parametrize("path", ["/projects", "/contacts", "/catalog-items"])
def test_new_company_is_empty(owner_client, path):
    assert list_records(owner_client, path) == []


def test_sign_up_trims_and_lowercases_email(anonymous_client):
    email = generate_email()

    client = sign_up_company(anonymous_client, email=f" {email.upper()} ")

    assert client.member["email"] == email


def test_sign_up_rejects_taken_email_in_other_case(anonymous_client, owner_client):
    payload = build_sign_up_payload(email=owner_client.member["email"].upper())

    assert read_error(anonymous_client.post("/auth/signup", json=payload)) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "anna"),
        ("email", "anna@lotwerk.example\nBcc: other@lotwerk.example"),
        ("password", "x" * 7),
        ("password", "x" * 201),
        ("name", " "),
        ("companyName", ""),
    ],
)
def test_sign_up_names_invalid_field(anonymous_client, field_name, value):
    payload = build_sign_up_payload(**{field_name: value})

    response = anonymous_client.post("/auth/signup", json=payload)

    assert [error["field"] for error in response.json()["fields"]] == [field_name]


def test_password_is_not_stored_in_clear(owner_client, execute_sql):
    assert not is_text_stored(execute_sql, PASSWORD)


def test_password_is_significant_beyond_72_bytes(anonymous_client):
    client = sign_up_company(anonymous_client, password="x" * 72 + "a")

    assert post_sign_in(client, password="x" * 72 + "b").status_code == 401
