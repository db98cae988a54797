from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The SMTP server did not accept a message."""


class MailSender(Protocol):
    def send_mail(self, mail: Mail) -> None:
        """Send `mail` as plain text. Raises `MailDeliveryError`."""
