from dataclasses import dataclass
from datetime import datetime
from typing import BinaryIO, Protocol


@dataclass(frozen=True)
class SignedLink:
    url: str
    expires_at: datetime


class DocumentStorage(Protocol):
    """Private object storage. Every method raises `ServiceUnavailableError` during an outage."""

    def save_object(self, key: str, content: BinaryIO, mime_type: str) -> None: ...

    def delete_object(self, key: str) -> None:
        """Delete the object at `key`. A missing object is not an error."""

    def create_download_link(self, key: str) -> SignedLink: ...
