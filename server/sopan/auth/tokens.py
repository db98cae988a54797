"""Signed, expiring tokens. The audience keeps one kind from being accepted as another."""

from datetime import datetime
from typing import Any

import jwt

from sopan.settings import Settings

ALGORITHM = "HS256"


def encode_token(
    settings: Settings, audience: str, expires_at: datetime, claims: dict[str, str | int]
) -> str:
    payload = {**claims, "aud": audience, "exp": expires_at}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, audience: str, token: str) -> dict[str, Any] | None:
    """Return the claims of `token`, or None if it is altered, expired or of another audience."""
    secret_key = settings.secret_key.get_secret_value()
    try:
        return jwt.decode(token, secret_key, [ALGORITHM], audience=audience)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        return None
