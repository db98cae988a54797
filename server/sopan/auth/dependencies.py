from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sopan.auth.service import authenticate_member
from sopan.dependencies import AppSettings, DatabaseSession
from sopan.errors import ErrorCode, ForbiddenError, UnauthorizedError
from sopan.models import Member

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_current_member(
    credentials: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> Member:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return authenticate_member(session, settings, credentials.credentials)


CurrentMember = Annotated[Member, Depends(get_current_member)]


async def get_current_manager(member: CurrentMember) -> Member:
    if not member.is_manager:
        raise ForbiddenError(ErrorCode.MANAGER_ONLY, "this route requires role manager")
    return member


CurrentManager = Annotated[Member, Depends(get_current_manager)]
