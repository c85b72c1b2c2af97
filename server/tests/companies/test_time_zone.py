import pytest

from tests.factories import read_error


@pytest.mark.parametrize("time_zone", ["CET", "Europe/Atlantis"])
def test_time_zone_must_name_a_place(owner_client, time_zone):
    response = owner_client.patch("/company", json={"timeZone": time_zone})

    assert read_error(response) == (422, "validation_failed")
