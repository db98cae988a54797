from collections import deque
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler

from tests.support.loopback_server import LoopbackServer

NO_RESPONSE = None


@dataclass(frozen=True)
class GatewayRequest:
    method: str
    path: str
    headers: dict
    body: str


class SmsGateway(LoopbackServer):
    """Records requests. It answers with each (status, body) of `responses`, and then with 200."""

    def __init__(self):
        super().__init__(GatewayHandler)
        self.url = f"http://127.0.0.1:{self.port}/send"
        self.requests = []
        self.responses = deque()


class GatewayHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        response = self.server.responses.popleft() if self.server.responses else (200, "sent")
        self.server.requests.append(GatewayRequest(self.command, self.path, self.headers, body))
        if response is NO_RESPONSE:
            # Returns when the client closes the connection.
            self.rfile.read()
            return
        status_code, response_body = response
        self.send_response(status_code)
        self.send_header("Location", self.server.url)
        self.end_headers()
        self.wfile.write(response_body.encode())

    def do_POST(self):
        self.do_GET()
