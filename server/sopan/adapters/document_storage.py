from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import BinaryIO, Protocol

DOWNLOAD_LINK_LIFETIME = timedelta(seconds=60)


@dataclass(frozen=True)
class SignedLink:
    # Absolute, or relative to the URL of the API.
    url: str
    expires_at: datetime


class DocumentStorage(Protocol):
    """Private object storage. Every method raises `ServiceUnavailableError` during an outage."""

    def save_object(self, key: str, content: BinaryIO, mime_type: str) -> None: ...

    def delete_object(self, key: str) -> None:
        """Delete the object at `key`. A missing object is not an error."""

    def create_download_link(self, key: str) -> SignedLink: ...
