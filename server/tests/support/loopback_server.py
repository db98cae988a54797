import socket
from socketserver import ThreadingTCPServer
from threading import Thread


class LoopbackServer(ThreadingTCPServer):
    """Serves on a free loopback port, from a thread, while its `with` block runs."""

    daemon_threads = True
    request_queue_size = 128

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.port = self.server_address[1]

    def __enter__(self):
        Thread(target=self.serve_forever, kwargs={"poll_interval": 0.02}, daemon=True).start()
        return self

    def __exit__(self, *_exception):
        self.shutdown()
        self.server_close()


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
