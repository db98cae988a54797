from fastapi import APIRouter

from sopan.auth import codes, service
from sopan.auth.schemas import (
    CodeRequest,
    RefreshTokenRequest,
    SignInRequest,
    SignInResponse,
    TokenPair,
)
from sopan.dependencies import AppAdapters, AppSettings, ClientAddress, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
def request_code(
    body: CodeRequest,
    session: DatabaseSession,
    settings: AppSettings,
    adapters: AppAdapters,
    client_address: ClientAddress,
) -> None:
    codes.request_code(session, settings, adapters.job_queue, body.phone, client_address)


@router.post("/verify")
def sign_in(body: SignInRequest, session: DatabaseSession, settings: AppSettings) -> SignInResponse:
    return service.sign_in(session, settings, body.phone, body.code)


@router.post("/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> TokenPair:
    return service.refresh_tokens(session, settings, body.refresh_token)


@router.post("/sign-out", status_code=204)
def sign_out(body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings) -> None:
    service.sign_out(session, settings, body.refresh_token)
