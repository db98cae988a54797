import email
import email.policy
from collections import deque
from contextlib import suppress
from socketserver import StreamRequestHandler

from tests.support.loopback_server import LoopbackServer


class SmtpServer(LoopbackServer):
    """Records mail, without TLS. It answers RCPT with each of `recipient_replies`, then 250."""

    def __init__(self):
        super().__init__(SmtpHandler)
        self.commands = []
        self.messages = []
        self.recipient_replies = deque()


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self._send_reply("220 ready")
        # A client that expects TLS sends binary data, and then resets the connection.
        with suppress(ConnectionError):
            for line in self.rfile:
                command = line.decode("latin-1").strip()
                self.server.commands.append(command)
                self._send_reply(self._execute_command(command[:4].upper()))

    def _execute_command(self, verb):
        match verb:
            case "EHLO":
                return "250-localhost\r\n250 AUTH PLAIN"
            case "AUTH":
                return "235 authenticated"
            case "RCPT" if self.server.recipient_replies:
                return self.server.recipient_replies.popleft()
            case "DATA":
                self._send_reply("354 send the message")
                data = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(
                    email.message_from_bytes(data, policy=email.policy.default)
                )
            case "QUIT":
                return "221 closing"
        return "250 ok"

    def _send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())
