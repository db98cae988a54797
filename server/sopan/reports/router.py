from typing import Annotated

from fastapi import APIRouter, Query

from sopan.auth.dependencies import CurrentManager
from sopan.dependencies import DatabaseSession
from sopan.reports import unattended, workload, yearly_flow
from sopan.reports.schemas import (
    MemberWorkload,
    UnattendedParameters,
    UnattendedRow,
    UnattendedSummary,
    YearlyFlow,
    YearlyFlowParameters,
)
from sopan.schemas import ItemList, Page

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/workload")
def list_workloads(session: DatabaseSession, manager: CurrentManager) -> ItemList[MemberWorkload]:
    return ItemList(items=workload.list_workloads(session, manager))


@router.get("/unattended")
def list_unattended_applications(
    parameters: Annotated[UnattendedParameters, Query()],
    session: DatabaseSession,
    manager: CurrentManager,
) -> Page[UnattendedRow]:
    return unattended.list_unattended_applications(session, manager, parameters)


@router.get("/unattended/summary")
def summarise_unattended_applications(
    session: DatabaseSession, manager: CurrentManager
) -> UnattendedSummary:
    application_count = unattended.count_unattended_applications(session, manager)
    return UnattendedSummary(application_count=application_count)


@router.get("/yearly-flow")
def get_yearly_flow(
    parameters: Annotated[YearlyFlowParameters, Query()],
    session: DatabaseSession,
    manager: CurrentManager,
) -> YearlyFlow:
    return yearly_flow.get_yearly_flow(session, manager, parameters.year, parameters.start_month)
