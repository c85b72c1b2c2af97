import pytest

from tests.factories import read_error


@pytest.mark.parametrize("time_zone", ["CET", "Europe/Atlantis"])
def test_unknown_or_regionless_time_zone_is_rejected(owner_client, time_zone):
    response = owner_client.patch("/company", json={"timeZone": time_zone})

    assert read_error(response) == (422, "validation_failed")
