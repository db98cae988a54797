from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sopan.applications import queries, reassignment, service, status
from sopan.applications.schemas import (
    ApplicationCreate,
    ApplicationListParameters,
    ApplicationResponse,
    ApplicationRow,
    ApplicationUpdate,
    DuplicateApplication,
    ReassignmentRequest,
    ReassignmentResponse,
    StatusChange,
    StatusSummary,
    SummaryFilters,
)
from sopan.auth.dependencies import CurrentManager, CurrentMember
from sopan.dependencies import DatabaseSession
from sopan.fields import IndianMobile
from sopan.schemas import ItemList, Page

router = APIRouter(prefix="/applications", tags=["applications"])


@router.get("")
def list_applications(
    parameters: Annotated[ApplicationListParameters, Query()],
    session: DatabaseSession,
    member: CurrentMember,
) -> Page[ApplicationRow]:
    return queries.list_applications(session, member, parameters)


@router.get("/summary")
def summarise_applications(
    filters: Annotated[SummaryFilters, Query()], session: DatabaseSession, member: CurrentMember
) -> ItemList[StatusSummary]:
    return ItemList(items=queries.summarise_applications(session, member, filters))


@router.get("/duplicates")
def find_duplicates(
    phone: IndianMobile, session: DatabaseSession, member: CurrentMember
) -> ItemList[DuplicateApplication]:
    return ItemList(items=queries.find_duplicates(session, member, phone))


@router.post("", status_code=201)
def create_application(
    body: ApplicationCreate, session: DatabaseSession, member: CurrentMember
) -> ApplicationResponse:
    service.create_application(session, member, body)
    return queries.get_application(session, member, body.id)


@router.post("/reassign")
def reassign_applications(
    body: ReassignmentRequest, session: DatabaseSession, manager: CurrentManager
) -> ReassignmentResponse:
    reassigned_count = reassignment.reassign_applications(
        session, manager, set(body.application_ids), body.assignee_id
    )
    return ReassignmentResponse(reassigned_count=reassigned_count)


@router.get("/{application_id}")
def get_application(
    application_id: UUID, session: DatabaseSession, member: CurrentMember
) -> ApplicationResponse:
    return queries.get_application(session, member, application_id)


@router.patch("/{application_id}")
def update_application(
    application_id: UUID, body: ApplicationUpdate, session: DatabaseSession, member: CurrentMember
) -> ApplicationResponse:
    service.update_application(session, member, application_id, body)
    return queries.get_application(session, member, application_id)


@router.delete("/{application_id}", status_code=204)
def delete_application(
    application_id: UUID, session: DatabaseSession, manager: CurrentManager
) -> None:
    service.delete_application(session, manager, application_id)


@router.post("/{application_id}/status")
def change_status(
    application_id: UUID, body: StatusChange, session: DatabaseSession, member: CurrentMember
) -> ApplicationResponse:
    status.change_status(session, member, application_id, body)
    return queries.get_application(session, member, application_id)
