from collections.abc import Iterator
from contextlib import contextmanager
from typing import BinaryIO

import boto3
from botocore.client import BaseClient
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from pydantic import BaseModel, HttpUrl, SecretStr

from sopan.adapters.document_storage import DOWNLOAD_LINK_LIFETIME, SignedLink
from sopan.clock import get_now
from sopan.errors import ServiceUnavailableError
from sopan.tls import SecureUrl

CLIENT_CONFIG = Config(
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    connect_timeout=3,
    read_timeout=10,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Not every S3-compatible server accepts the checksum trailers that boto3 adds by default.
    request_checksum_calculation="when_required",
)


class S3Settings(BaseModel):
    s3_endpoint_url: SecureUrl
    # The endpoint in download links, if phones cannot reach `s3_endpoint_url`.
    s3_public_url: SecureUrl | None = None
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    @property
    def s3_link_url(self) -> HttpUrl:
        return self.s3_public_url or self.s3_endpoint_url


class S3DocumentStorage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = create_s3_client(settings, settings.s3_endpoint_url)
        # A signature covers the host name, so links need a client of their own. It sends nothing.
        self._link_client = create_s3_client(settings, settings.s3_link_url)

    def save_object(self, key: str, content: BinaryIO, mime_type: str) -> None:
        with _translate_errors():
            self._client.put_object(
                Bucket=self._bucket,
                Key=key,
                Body=content,
                ContentType=mime_type,
                CacheControl="no-store",
            )

    def delete_object(self, key: str) -> None:
        with _translate_errors():
            self._client.delete_object(Bucket=self._bucket, Key=key)

    def create_download_link(self, key: str) -> SignedLink:
        expires_at = get_now() + DOWNLOAD_LINK_LIFETIME
        url = self._link_client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self._bucket, "Key": key},
            ExpiresIn=int(DOWNLOAD_LINK_LIFETIME.total_seconds()),
        )
        return SignedLink(url, expires_at)


def create_s3_client(settings: S3Settings, endpoint_url: HttpUrl) -> BaseClient:
    # Without explicit credentials, boto3 would query the instance metadata service.
    return boto3.client(
        "s3",
        endpoint_url=str(endpoint_url),
        region_name=settings.s3_region,
        aws_access_key_id=settings.s3_access_key_id,
        aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        config=CLIENT_CONFIG,
    )


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise ServiceUnavailableError("document storage is unavailable") from error
