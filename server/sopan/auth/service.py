from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session, joinedload

from sopan.auth.codes import consume_code
from sopan.auth.schemas import SignInResponse, TokenPair
from sopan.auth.tokens import decode_token, encode_token
from sopan.clock import get_now
from sopan.errors import ErrorCode, ForbiddenError, UnauthorizedError
from sopan.events.publisher import publish_revocation
from sopan.members.schemas import ProfileResponse
from sopan.models import AuthSession, Member
from sopan.settings import Settings

ACCESS_AUDIENCE = "access"
REFRESH_AUDIENCE = "refresh"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
AUTH_SESSION_IDLE_LIFETIME = timedelta(days=30)
AUTH_SESSION_MAX_LIFETIME = timedelta(days=90)

# Built once, because every request runs it.
SELECT_AUTHENTICATED_MEMBER = (
    select(Member)
    .join(AuthSession)
    .options(joinedload(Member.organisation, innerjoin=True))
    .where(AuthSession.id == bindparam("auth_session_id"), Member.active)
)


@dataclass(frozen=True)
class AccessClaims:
    auth_session_id: UUID
    expires_at: datetime


def sign_in(session: Session, settings: Settings, phone: str, code: str) -> SignInResponse:
    # The code is checked first, so that only the owner of `phone` learns of its membership.
    consume_code(session, phone, code)
    member = session.scalar(select(Member).where(Member.phone == phone, Member.active))
    if member is None:
        # The error below rolls the request back, and the code must stay used.
        session.commit()
        raise ForbiddenError(ErrorCode.NO_MEMBERSHIP, "phone has no active membership")

    auth_session = AuthSession(member=member, expires_at=get_now() + AUTH_SESSION_IDLE_LIFETIME)
    session.add(auth_session)
    session.flush()
    tokens = issue_tokens(settings, auth_session)
    return SignInResponse(**tokens.model_dump(), member=ProfileResponse.model_validate(member))


def refresh_tokens(session: Session, settings: Settings, refresh_token: str) -> TokenPair:
    """Rotate the refresh token.

    The previous token stays valid until its successor is used, because a response can be lost.
    An older token shows that two devices share the `AuthSession`, and revokes it.
    """
    claims = decode_token(settings, REFRESH_AUDIENCE, refresh_token)
    if claims is None:
        raise UnauthorizedError("refreshToken is invalid or expired")
    auth_session = session.get(AuthSession, UUID(claims["sid"]), with_for_update=True)
    if auth_session is None or not auth_session.member.active:
        raise UnauthorizedError("refreshToken is revoked")
    if claims["generation"] < auth_session.token_generation - 1:
        _revoke_auth_session(session, auth_session.id)
        session.commit()
        raise UnauthorizedError("refreshToken was already replaced")

    auth_session.token_generation = claims["generation"] + 1
    auth_session.expires_at = min(
        get_now() + AUTH_SESSION_IDLE_LIFETIME, auth_session.created_at + AUTH_SESSION_MAX_LIFETIME
    )
    return issue_tokens(settings, auth_session)


def sign_out(session: Session, settings: Settings, refresh_token: str) -> None:
    if claims := decode_token(settings, REFRESH_AUDIENCE, refresh_token):
        _revoke_auth_session(session, UUID(claims["sid"]))


def decode_access_token(settings: Settings, access_token: str) -> AccessClaims:
    claims = decode_token(settings, ACCESS_AUDIENCE, access_token)
    if claims is None:
        raise UnauthorizedError("access token is invalid or expired")
    return AccessClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


def authenticate_member(session: Session, settings: Settings, access_token: str) -> Member:
    auth_session_id = decode_access_token(settings, access_token).auth_session_id
    member = session.scalar(SELECT_AUTHENTICATED_MEMBER, {"auth_session_id": auth_session_id})
    if member is None:
        raise UnauthorizedError("access token is revoked")
    return member


def find_authenticated_members(session: Session, auth_session_ids: set[UUID]) -> dict[UUID, Member]:
    """Return the member of each of `auth_session_ids`, omitting revoked and deactivated ones."""
    rows = session.execute(
        select(AuthSession.id, Member)
        .join(AuthSession.member)
        .where(AuthSession.id.in_(auth_session_ids), Member.active)
    )
    return dict(rows.all())


def issue_tokens(settings: Settings, auth_session: AuthSession) -> TokenPair:
    claims: dict[str, str | int] = {
        "sub": auth_session.member.auth_user_id,
        "sid": str(auth_session.id),
        "generation": auth_session.token_generation,
    }
    access_expires_at = min(get_now() + ACCESS_TOKEN_LIFETIME, auth_session.expires_at)
    return TokenPair(
        access_token=encode_token(settings, ACCESS_AUDIENCE, access_expires_at, claims),
        refresh_token=encode_token(settings, REFRESH_AUDIENCE, auth_session.expires_at, claims),
    )


def _revoke_auth_session(session: Session, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))
    publish_revocation(session, auth_session_id)
