from typing import Annotated

from pydantic import AfterValidator, Field

from sopan.fields import Phone
from sopan.members.schemas import ProfileResponse
from sopan.phones import remove_separators
from sopan.schemas import ApiModel

Code = Annotated[str, Field(max_length=20), AfterValidator(remove_separators)]


class CodeRequest(ApiModel):
    phone: Phone


class SignInRequest(ApiModel):
    phone: Phone
    code: Code


class RefreshTokenRequest(ApiModel):
    refresh_token: str


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPair):
    member: ProfileResponse
