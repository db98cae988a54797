from typing import Annotated

from fastapi import APIRouter, Query

from sopan.auth.dependencies import CurrentManager
from sopan.dependencies import DatabaseSession
from sopan.reports import unattended, workload, yearly_flow
from sopan.reports.schemas import (
    MemberWorkload,
    UnattendedPage,
    UnattendedParameters,
    YearlyFlow,
    YearlyFlowParameters,
)
from sopan.schemas import ItemList

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/workload")
def list_workloads(session: DatabaseSession, manager: CurrentManager) -> ItemList[MemberWorkload]:
    return ItemList(items=workload.list_workloads(session, manager))


@router.get("/unattended")
def list_unattended_applications(
    parameters: Annotated[UnattendedParameters, Query()],
    session: DatabaseSession,
    manager: CurrentManager,
) -> UnattendedPage:
    return unattended.list_unattended_applications(session, manager, parameters)


@router.get("/yearly-flow")
def get_yearly_flow(
    parameters: Annotated[YearlyFlowParameters, Query()],
    session: DatabaseSession,
    manager: CurrentManager,
) -> YearlyFlow:
    return yearly_flow.get_yearly_flow(session, manager, parameters.year, parameters.start_month)
