from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Settings of the API itself. Each is read from the environment variable of the same name."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    secret_key: SecretStr = Field(min_length=32)
    # The origin of the URLs in responses. None means the origin of each request.
    public_url: HttpUrl | None = None
    allowed_country_codes: tuple[str, ...] = ("+91",)
    code_sends_per_address_per_hour: int = Field(default=60, ge=1)
