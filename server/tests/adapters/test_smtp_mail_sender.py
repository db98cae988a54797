import base64

import pytest

from sopan.adapters.mail_sender import Mail, MailDeliveryError
from sopan.adapters.smtp_mail_sender import SmtpMailSender, SmtpSettings
from tests.support.smtp_server import SmtpServer

MAIL = Mail(recipient="anita@example.com", subject="सोपान में स्वागत है", body="नमस्ते अनीता")


@pytest.fixture
def smtp_server():
    with SmtpServer() as server:
        yield server


def send_mail(smtp_server, **values):
    defaults = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.port,
        "smtp_security": "none",
        "smtp_sender": "sopan@example.com",
    }
    SmtpMailSender(SmtpSettings(**defaults | values)).send_mail(MAIL)


def test_hindi_mail_arrives_unchanged(smtp_server):
    send_mail(smtp_server)

    [message] = smtp_server.messages
    assert Mail(message["To"], message["Subject"], message.get_content().strip()) == MAIL


def test_sender_authenticates_with_configured_credentials(smtp_server):
    send_mail(smtp_server, smtp_username="sopan", smtp_password="secret")

    credentials = base64.b64decode(smtp_server.commands[1].removeprefix("AUTH PLAIN "))
    assert credentials == b"\0sopan\0secret"


def test_server_without_starttls_receives_no_credentials_or_mail(smtp_server):
    with pytest.raises(MailDeliveryError):
        send_mail(smtp_server, smtp_security="starttls", smtp_username="sopan")

    assert [command[:4].upper() for command in smtp_server.commands] == ["EHLO", "QUIT"]


def test_implicit_tls_refuses_plaintext_server(smtp_server):
    with pytest.raises(MailDeliveryError, match="SSLError"):
        send_mail(smtp_server, smtp_security="tls")


def test_refusal_does_not_quote_recipient(smtp_server):
    smtp_server.recipient_replies.append("550 anita@example.com is unknown")

    with pytest.raises(MailDeliveryError, match=r"^delivery failed with SMTPRecipientsRefused$"):
        send_mail(smtp_server)
