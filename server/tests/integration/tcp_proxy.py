import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler
from threading import Event, Thread

from tests.integration.processes import wait_until
from tests.support.loopback_server import LoopbackServer


class TcpProxy(LoopbackServer):
    """Forwards to `upstream_address`: a (host, port) pair, or the path of a Unix socket."""

    def __init__(self, upstream_address):
        super().__init__(ProxyHandler)
        self.upstream_address = upstream_address
        self.client_sockets = set()
        self.is_accepting = True
        self.forwarding = Event()
        self.forwarding.set()

    @contextmanager
    def drop_connections(self):
        """Close all open connections, and every new one until the block ends."""
        self.is_accepting = False
        open_sockets = self.client_sockets.copy()
        for client_socket in open_sockets:
            shut_down_socket(client_socket)
        wait_until(lambda: self.client_sockets.isdisjoint(open_sockets))
        try:
            yield
        finally:
            self.is_accepting = True

    @contextmanager
    def suspend_forwarding(self):
        """Keep connections open but forward nothing, as an unresponsive host does."""
        self.forwarding.clear()
        try:
            yield
        finally:
            self.forwarding.set()


class ProxyHandler(BaseRequestHandler):
    def handle(self):
        self.request.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        self.server.client_sockets.add(self.request)
        if self.server.is_accepting:
            with open_socket(self.server.upstream_address) as upstream:
                thread = Thread(target=self._copy_bytes, args=(upstream, self.request), daemon=True)
                thread.start()
                self._copy_bytes(self.request, upstream)
                thread.join()
        self.server.client_sockets.remove(self.request)

    def _copy_bytes(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65_536):
                self.server.forwarding.wait()
                destination.sendall(data)
        shut_down_socket(destination)


def open_socket(address):
    if isinstance(address, tuple):
        tcp_socket = socket.create_connection(address)
        tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        return tcp_socket
    unix_socket = socket.socket(socket.AF_UNIX)
    unix_socket.connect(address)
    return unix_socket


def shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
