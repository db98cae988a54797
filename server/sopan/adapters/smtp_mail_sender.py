import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Literal, Self

from pydantic import BaseModel, EmailStr, SecretStr, model_validator

from sopan.adapters.mail_sender import Mail, MailDeliveryError
from sopan.tls import is_loopback_host

TIMEOUT_SECONDS = 10


class SmtpSettings(BaseModel):
    # Empty when the operator sends no mail.
    smtp_host: str = ""
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr | None = None

    @model_validator(mode="after")
    def check_smtp_settings(self) -> Self:
        if self.smtp_host and self.smtp_sender is None:
            raise ValueError("SMTP_SENDER is required with SMTP_HOST")
        if self.smtp_host and self.smtp_security == "none" and not is_loopback_host(self.smtp_host):
            raise ValueError("SMTP_SECURITY must use TLS, unless SMTP_HOST is a loopback address")
        return self


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib's own default verifies no certificate.
        self._tls_context = ssl.create_default_context()

    def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            with self._open_connection() as smtp:
                if settings.smtp_security == "starttls":
                    smtp.starttls(context=self._tls_context)
                if settings.smtp_username:
                    smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                smtp.send_message(_build_message(str(settings.smtp_sender), mail))
        except OSError as error:
            # The server's reply can hold the recipient's address.
            raise MailDeliveryError(f"delivery failed with {type(error).__name__}") from None

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)


def _build_message(sender: str, mail: Mail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = formataddr(("Sopan", sender))
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    # The default encoding, 8bit, needs a server with the 8BITMIME extension.
    message.set_content(mail.body, cte="quoted-printable")
    return message
