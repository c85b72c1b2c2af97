from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from lotwerk.fields import NORMALIZED, CountryCode
from lotwerk.schemas import ApiModel

MAX_ADDRESS_LENGTH = 1_000


class GeocodePrecision(StrEnum):
    POSTAL_CODE = auto()
    TOWN = auto()


class GeocodeQuery(ApiModel):
    address: Annotated[str, Field(min_length=1, max_length=MAX_ADDRESS_LENGTH), NORMALIZED]
    # Decides between equal matches, such as a postcode that Austria and Switzerland both have.
    country_code: CountryCode | None = None


class GeocodeResult(ApiModel):
    lat: float
    lng: float
    precision: GeocodePrecision
