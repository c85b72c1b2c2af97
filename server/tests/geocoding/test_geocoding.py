import pytest

from lotwerk.geocoding.index import ensure_index
from tests.clients import read_success
from tests.factories import build_payload, read_error

FRANKFURT = (50.12, 8.67)
MUNICH = (48.14, 11.57)
VIENNA = (48.21, 16.37)
LAUSANNE = (46.54, 6.66)


def request_geocode(client, **parameters):
    return client.get("/geocode", params=build_payload(**parameters))


def build_expected_result(position, precision):
    lat, lng = (pytest.approx(degrees, abs=0.06) for degrees in position)
    return {"lat": lat, "lng": lng, "precision": precision}


@pytest.mark.parametrize(
    ("address", "expected_position"),
    [
        ("Lindenstraße 14, 60325 Frankfurt", FRANKFURT),
        ("Lindenstraße 14\nD-60325 Frankfurt-Westend, Deutschland", FRANKFURT),
        ("Landstraße 1010, 60325 Frankfurt a. M.", FRANKFURT),
        ("Frankfurt 60325", FRANKFURT),
        ("60325", FRANKFURT),
        ("60325 Ffm", FRANKFURT),
        ("Marktplatz 1, 15230 Frankfurt", (52.34, 14.55)),
        ("Stephansplatz 3, 1010 Wien", VIENNA),
        ("Route de Berne 2, 1010 Lausanne", LAUSANNE),
        ("9000 Sankt Gallen", (47.42, 9.37)),
    ],
)
def test_address_with_known_postal_code_resolves_to_it(owner_client, address, expected_position):
    result = read_success(request_geocode(owner_client, address=address))

    assert result == build_expected_result(expected_position, "postal_code")


@pytest.mark.parametrize(
    ("address", "expected_position"),
    [
        ("Marienplatz 8, München", MUNICH),
        ("Marienplatz 8a MUENCHEN", MUNICH),
        ("Marienplatz 8, 00000 München", MUNICH),
        ("Marienplatz 8, 60325 München", MUNICH),
        ("Berliner Straße 5, Frankfurt", FRANKFURT),
        ("Wien, Österreich", VIENNA),
    ],
)
def test_address_without_matching_postal_code_resolves_to_town(
    owner_client, address, expected_position
):
    result = read_success(request_geocode(owner_client, address=address))

    assert result == build_expected_result(expected_position, "town")


@pytest.mark.parametrize(("country_code", "expected_position"), [("AT", VIENNA), ("CH", LAUSANNE)])
def test_country_decides_between_equal_postal_codes(owner_client, country_code, expected_position):
    result = read_success(request_geocode(owner_client, address="1010", country_code=country_code))

    assert result == build_expected_result(expected_position, "postal_code")


@pytest.mark.parametrize("address", ["Irrweg 1, 00000 Nirgendwo", "1010", "*", "' OR 1=1 --", "👍"])
def test_unknown_or_ambiguous_address_is_not_found(owner_client, address):
    assert read_error(request_geocode(owner_client, address=address)) == (404, "address_not_found")


def test_address_in_unsupported_country_is_not_found(owner_client):
    response = request_geocode(owner_client, address="67100 Strasbourg", country_code="FR")

    assert read_error(response) == (404, "address_not_found")


@pytest.mark.parametrize("address", ["", " \x00", "x" * 1_001], ids=["empty", "blank", "too_long"])
def test_invalid_address_is_rejected(owner_client, address):
    assert read_error(request_geocode(owner_client, address=address)) == (422, "validation_failed")


def test_request_without_token_is_unauthorized(anonymous_client):
    assert read_error(request_geocode(anonymous_client, address="Wien")) == (401, "invalid_token")


def test_existing_index_is_not_rebuilt(tmp_path):
    index_path = tmp_path / "postcodes.sqlite3"
    index_path.write_bytes(b"existing index")

    ensure_index(index_path)

    assert index_path.read_bytes() == b"existing index"
