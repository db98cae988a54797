from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sopan.dependencies import DatabaseSession
from sopan.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: DatabaseSession) -> HealthResponse:
    session.execute(select(1))
    return HealthResponse(status="ok")
