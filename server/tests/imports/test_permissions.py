"""A member may lose the permission to import while the file is being processed."""

import asyncio

import pytest

from lotwerk.imports import router, service
from lotwerk.imports.datanorm import merge
from tests.auth.requests import patch_member
from tests.clients import PASSWORD
from tests.factories import read_error
from tests.imports.requests import post_import

CONTACT_TABLE = "Name;Ort\nWeber;Mainz"
DATANORM_FILE = "V;050;A;20270112;EUR;Baustoffe Nord;\r\nA;N;1;Flexkleber;grau;PCE;1;1;2850;\r\n"

parametrize_revocations = pytest.mark.parametrize(
    ("changes", "expected_status"),
    [({"role": "worker"}, 403), ({"active": False}, 401)],
    ids=["demotion", "deactivation"],
)


@pytest.fixture
def change_member_after(monkeypatch, owner_client, office_client):
    """Return a function that makes the owner change the office member when a step returns."""

    def patch_step(module, function_name, changes):
        run_step = getattr(module, function_name)

        async def run_step_and_change_member(*arguments, **options):
            result = await run_step(*arguments, **options)
            await asyncio.to_thread(patch_member, owner_client, office_client, **changes)
            return result

        monkeypatch.setattr(module, function_name, run_step_and_change_member)

    return patch_step


@parametrize_revocations
def test_revocation_during_planning_refuses_import(
    office_client, change_member_after, changes, expected_status
):
    change_member_after(service, "plan_import", changes)

    assert post_import(office_client, "contacts", CONTACT_TABLE).status_code == expected_status


@parametrize_revocations
def test_revocation_during_datanorm_import_refuses_it(
    office_client, change_member_after, changes, expected_status
):
    change_member_after(router, "import_datanorm", changes)

    response = post_import(office_client, "supplier-articles", DATANORM_FILE)

    assert response.status_code == expected_status


@parametrize_revocations
def test_revocation_during_parsing_refuses_dry_run(
    office_client, change_member_after, changes, expected_status
):
    change_member_after(service, "parse_upload", changes)

    response = post_import(office_client, "contacts", CONTACT_TABLE, is_dry_run=True)

    assert response.status_code == expected_status


def test_company_deletion_during_datanorm_parsing_ends_the_session(owner_client, monkeypatch):
    stage_entries = merge.stage_entries

    async def stage_entries_and_delete_company(*arguments):
        await stage_entries(*arguments)
        await asyncio.to_thread(owner_client.post, "/company/delete", json={"password": PASSWORD})

    monkeypatch.setattr(merge, "stage_entries", stage_entries_and_delete_company)

    response = post_import(owner_client, "supplier-articles", DATANORM_FILE)

    assert read_error(response) == (401, "session_ended")
