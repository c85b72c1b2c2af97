from collections import defaultdict
from statistics import median_low

from lotwerk.geocoding.index import (
    COUNTRY_CODES,
    Locality,
    find_postal_code_localities,
    find_town_localities,
)
from lotwerk.geocoding.parsing import parse_address
from lotwerk.geocoding.schemas import GeocodePrecision, GeocodeResult


def prefer_country(localities: list[Locality], country_code: str | None) -> list[Locality]:
    return [item for item in localities if item.country_code == country_code] or localities


def filter_by_town(localities: list[Locality], town_keys: list[str]) -> list[Locality]:
    """Compare first words, so that "Frankfurt-Westend" matches "Frankfurt am Main"."""
    first_words = {town_key.partition(" ")[0] for town_key in town_keys}
    return [item for item in localities if item.town_key.partition(" ")[0] in first_words]


def find_largest_town(town_keys: list[str], country_code: str | None) -> list[Locality]:
    """Of the towns that match the first known key, return the one with the most postcodes."""
    for town_key in town_keys:
        towns = defaultdict(list)
        for locality in prefer_country(find_town_localities(town_key), country_code):
            towns[locality.country_code, locality.state, locality.town_key].append(locality)
        if towns:
            return max(towns.values(), key=lambda town: (len(town), town[0].town_key == town_key))
    return []


def locate_center(localities: list[Locality], precision: GeocodePrecision) -> GeocodeResult | None:
    """Return None unless `localities` lie in exactly one country."""
    if len({locality.country_code for locality in localities}) != 1:
        return None
    return GeocodeResult(
        lat=median_low(locality.lat for locality in localities),
        lng=median_low(locality.lng for locality in localities),
        precision=precision,
    )


def locate_address(address: str, *, country_code: str | None) -> GeocodeResult | None:
    """Match postcode and town together, then the town alone, then the postcode alone."""
    if country_code is not None and country_code not in COUNTRY_CODES:
        return None
    parsed_address = parse_address(address)
    postal_code, town_keys = parsed_address.postal_code, parsed_address.town_keys
    localities = find_postal_code_localities(postal_code) if postal_code else []
    full_matches = filter_by_town(localities, town_keys)
    return (
        locate_center(prefer_country(full_matches, country_code), GeocodePrecision.POSTAL_CODE)
        or locate_center(find_largest_town(town_keys, country_code), GeocodePrecision.TOWN)
        or locate_center(prefer_country(localities, country_code), GeocodePrecision.POSTAL_CODE)
    )
