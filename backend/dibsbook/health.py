from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dibsbook.dependencies import ResourcesDep
from dibsbook.errors import describe_errors
from dibsbook.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def check_health(resources: ResourcesDep) -> HealthResponse:
    """Succeed while MySQL answers. Redis is not checked, because the API works without it."""
    await resources.database.run_with_connection(lambda connection: connection.scalar(select(1)))
    return HealthResponse(status="ok")
