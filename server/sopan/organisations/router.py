from fastapi import APIRouter

from sopan.auth.dependencies import CurrentManager, CurrentMember
from sopan.dependencies import DatabaseSession
from sopan.organisations import service
from sopan.organisations.schemas import OrganisationResponse, OrganisationUpdate

router = APIRouter(prefix="/organisation", tags=["organisations"])


# Async, which saves two thread switches: authentication has loaded the organisation.
@router.get("")
async def get_organisation(member: CurrentMember) -> OrganisationResponse:
    return OrganisationResponse.model_validate(member.organisation)


@router.patch("")
def update_organisation(
    body: OrganisationUpdate, session: DatabaseSession, manager: CurrentManager
) -> OrganisationResponse:
    service.update_organisation(session, manager, body)
    return OrganisationResponse.model_validate(manager.organisation)
