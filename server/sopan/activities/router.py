from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sopan.activities import service
from sopan.activities.schemas import ActivityResponse, NoteCreate
from sopan.auth.dependencies import CurrentMember
from sopan.dependencies import DatabaseSession
from sopan.pagination import PageParameters
from sopan.schemas import Page

router = APIRouter(prefix="/applications/{application_id}", tags=["activities"])


@router.get("/activities")
def list_activities(
    application_id: UUID,
    parameters: Annotated[PageParameters, Query()],
    session: DatabaseSession,
    member: CurrentMember,
) -> Page[ActivityResponse]:
    return service.list_activities(session, member, application_id, parameters)


@router.post("/notes", status_code=201)
def add_note(
    application_id: UUID, body: NoteCreate, session: DatabaseSession, member: CurrentMember
) -> ActivityResponse:
    return service.add_note(session, member, application_id, body)
