"""HTTP clients that act as one signed-in member."""

from functools import partialmethod
from uuid import uuid4

PASSWORD = "correct horse battery"


class MemberClient:
    def __init__(self, http_client, session):
        self.http_client = http_client
        self.access_token = session["accessToken"]
        self.refresh_token = session["refreshToken"]
        self.member = session["member"]
        self.member_id = session["member"]["id"]

    def send_request(self, method, path, *, headers=None, **options):
        """Send with the access token and, like the app, refresh it once when it has expired."""
        headers = {**(headers or {}), "Authorization": f"Bearer {self.access_token}"}
        response = self.http_client.request(method, path, headers=headers, **options)
        if response.status_code == 401 and self.refresh_access_token():
            headers["Authorization"] = f"Bearer {self.access_token}"
            return self.http_client.request(method, path, headers=headers, **options)
        return response

    def refresh_access_token(self):
        response = self.http_client.post("/auth/refresh", json={"refreshToken": self.refresh_token})
        if response.is_success:
            self.access_token = response.json()["accessToken"]
        return response.is_success

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


def generate_email():
    return f"member-{uuid4().hex}@lotwerk.example"


def read_success(response):
    assert response.is_success, f"status={response.status_code} body={response.text}"
    return response.json()


def build_sign_up_payload(**fields):
    return {
        "email": generate_email(),
        "password": PASSWORD,
        "name": "Anna Becker",
        "companyName": "Becker Ausbau",
    } | fields


def sign_up_company(http_client, **fields):
    response = http_client.post("/auth/signup", json=build_sign_up_payload(**fields))
    return MemberClient(http_client, read_success(response))


def join_company(owner_client, *, role, name="Jonas Keller"):
    code = read_success(owner_client.post("/invites", json={"role": role}))["code"]
    payload = {"inviteCode": code, "email": generate_email(), "password": PASSWORD, "name": name}
    response = owner_client.http_client.post("/auth/join", json=payload)
    return MemberClient(owner_client.http_client, read_success(response))
