import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query

from lotwerk.errors import ErrorCode, NotFoundError
from lotwerk.geocoding.index import ensure_index
from lotwerk.geocoding.schemas import GeocodeQuery, GeocodeResult
from lotwerk.geocoding.service import locate_address
from lotwerk.records.dependencies import MemberSnapshot


@asynccontextmanager
async def prepare_index(app: FastAPI) -> AsyncIterator[None]:
    await asyncio.to_thread(ensure_index)
    yield


router = APIRouter(tags=["geocoding"], lifespan=prepare_index)


@router.get("/geocode")
async def geocode_address(
    query: Annotated[GeocodeQuery, Query()], transaction: MemberSnapshot
) -> GeocodeResult:
    """Return the centre of the address's postcode or town. Data: GeoNames, CC BY 4.0."""
    result = await asyncio.to_thread(locate_address, query.address, country_code=query.country_code)
    if result is None:
        raise NotFoundError(
            ErrorCode.ADDRESS_NOT_FOUND, "address names no known postcode or town in DE, AT or CH"
        )
    return result
