from datetime import timedelta

import pytest

from lotwerk.maintenance import delete_expired_data
from tests.auth.requests import create_reset_code
from tests.factories import upload_file


@pytest.mark.parametrize(
    ("table_name", "member_column", "lifetime_days"),
    [
        ("reset_codes", "issued_by", 1),
        ("invites", "issued_by", 14 + 30),
        ("auth_sessions", "member_id", 90),
        ("stored_responses", "member_id", 90),
        ("stored_files", "uploaded_by", 90),
    ],
)
@pytest.mark.parametrize(("offset_minutes", "expected_row_count"), [(-1, 1), (1, 0)])
def test_row_is_kept_for_its_lifetime(
    owner_client,
    worker_client,
    resources,
    clock,
    execute_sql,
    table_name,
    member_column,
    lifetime_days,
    offset_minutes,
    expected_row_count,
):
    create_reset_code(owner_client, worker_client)
    owner_client.post("/contacts", json={"name": "Weber"}, headers={"Idempotency-Key": "key"})
    upload_file(owner_client)
    clock.now += timedelta(days=lifetime_days, minutes=offset_minutes)

    owner_client.http_client.portal.call(delete_expired_data, resources)

    statement = f"SELECT 1 FROM {table_name} WHERE {member_column} = :id"
    assert len(execute_sql(statement, id=owner_client.member_id)) == expected_row_count
