"""Probes for an orchestrator or a load balancer."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sliprow.accounts.models import Account
from sliprow.context import DatabaseSession
from sliprow.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def check_liveness() -> Health:
    """The process answers. It does not depend on the database."""
    return Health()


@router.get("/ready")
def check_readiness(session: DatabaseSession) -> Health:
    """The database answers and has been migrated."""
    session.execute(select(Account).limit(0))
    return Health()
