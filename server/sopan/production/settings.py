import sys
from typing import Self

from pydantic import Field, IPvAnyNetwork, RedisDsn, ValidationError, model_validator
from pydantic_core import ErrorDetails
from pydantic_settings import SettingsConfigDict, SettingsError

from sopan.adapters.http_sms_sender import SmsSettings
from sopan.adapters.s3_storage import S3Settings
from sopan.adapters.smtp_mail_sender import SmtpSettings
from sopan.settings import Settings
from sopan.tls import SecureOrigin, is_loopback_host


class ProductionSettings(Settings, S3Settings, SmsSettings, SmtpSettings):
    """The settings of the API processes and of the worker. See docs/deployment.md."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    public_url: SecureOrigin
    redis_url: RedisDsn
    host: str = "127.0.0.1"
    port: int = 8000
    process_count: int = Field(default=2, ge=1)
    trusted_proxies: tuple[IPvAnyNetwork, ...] = ()
    purge_interval_seconds: int = Field(default=900, ge=1)

    @model_validator(mode="after")
    def check_public_deployment(self) -> Self:
        if is_loopback_host(self.public_url.host):
            return self
        if is_loopback_host(self.s3_link_url.host):
            raise ValueError("S3_PUBLIC_URL must name a host that phones can reach")
        if not self.trusted_proxies:
            # All clients would have the proxy's address, and share one limit on code sends.
            raise ValueError("TRUSTED_PROXIES must list the address of the TLS proxy")
        return self


def load_production_settings() -> ProductionSettings:
    """Read the environment, or exit with one line for each missing or invalid setting."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = sorted(map(_describe_problem, error.errors()))
    except SettingsError as error:
        problems = [f"{error}: must be JSON"]
    sys.exit("\n  ".join(["Invalid settings:", *problems]))


def _describe_problem(error: ErrorDetails) -> str:
    message = "is not set" if error["type"] == "missing" else error["msg"]
    message = message.removeprefix("Value error, ")
    return f"{str(error['loc'][0]).upper()}: {message}" if error["loc"] else message
