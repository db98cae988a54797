from typing import Protocol

DEFAULT_MESSAGE_TEMPLATE = "{code} is your Sopan sign-in code. It expires in 10 minutes."


class SmsDeliveryError(Exception):
    """The gateway did not accept a message."""


class SmsSender(Protocol):
    def send_code(self, phone: str, code: str) -> None:
        """Send `code` to `phone` (E.164). Raises `SmsDeliveryError`."""
