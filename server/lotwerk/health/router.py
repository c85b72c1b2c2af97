import asyncio
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from lotwerk.resources import AppResources
from lotwerk.schemas import ApiModel

READINESS_TIMEOUT_SECONDS = 5

router = APIRouter(prefix="/health", tags=["health"])


class HealthStatus(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("")
async def check_liveness() -> HealthStatus:
    return HealthStatus()


@router.get("/ready")
async def check_readiness(resources: AppResources) -> HealthStatus:
    """Answer 503 while the database is unreachable."""
    async with asyncio.timeout(READINESS_TIMEOUT_SECONDS), resources.session_factory() as session:
        await session.execute(select(1))
    return HealthStatus()
