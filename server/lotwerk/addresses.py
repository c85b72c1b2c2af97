"""The postal address and coordinates that contacts and projects share."""

from typing import Any

from sqlalchemy.orm import Mapped

from lotwerk.fields import CountryCode, Latitude, Longitude, ShortText
from lotwerk.schemas import ApiModel

ADDRESS_FIELD_NAMES = ("address", "postal_code", "city", "country_code")


class AddressMixin:
    # The street line.
    address: Mapped[str]
    postal_code: Mapped[str]
    city: Mapped[str]
    country_code: Mapped[str]
    # Exact coordinates that a user entered. Geocoded ones are never stored.
    lat: Mapped[float | None]
    lng: Mapped[float | None]


class AddressFields(ApiModel):
    address: ShortText = ""
    postal_code: ShortText = ""
    city: ShortText = ""
    country_code: CountryCode = "DE"
    lat: Latitude | None = None
    lng: Longitude | None = None


class AddressRead(ApiModel):
    address: str
    postal_code: str
    city: str
    country_code: str
    lat: float | None
    lng: float | None


def clear_outdated_coordinates(record: AddressMixin, changes: dict[str, Any]) -> dict[str, Any]:
    """Return `changes`, with null coordinates if they move the address and give no new ones."""
    has_moved = any(
        name in changes and changes[name] != getattr(record, name) for name in ADDRESS_FIELD_NAMES
    )
    return {"lat": None, "lng": None} | changes if has_moved else changes
