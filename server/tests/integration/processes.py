import subprocess
import sys
import time

import httpx

from dev.databases import SERVER_DIRECTORY
from tests.support.loopback_server import find_free_port

TIMEOUT_SECONDS = 60


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(0.05)
    return value


class EntryProcess:
    """Runs a production entry with `environment` and no inherited variable."""

    def __init__(self, module, environment, log_path):
        self._log_path = log_path
        with log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", module],
                cwd=SERVER_DIRECTORY,
                env=environment,
                stdout=log_file,
                stderr=log_file,
            )

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        self.process.terminate()
        try:
            self.process.wait(TIMEOUT_SECONDS)
        finally:
            self.process.kill()

    def read_log(self):
        return self._log_path.read_text()

    def wait_until_ready(self):
        wait_until(lambda: self.process.poll() is not None or self.is_ready())
        assert self.process.poll() is None, self.read_log()


class WorkerProcess(EntryProcess):
    def __init__(self, environment, log_directory):
        super().__init__("sopan.worker", environment, log_directory / "worker.log")

    def is_ready(self):
        return "worker is ready" in self.read_log()


class ApiProcess(EntryProcess):
    def __init__(self, environment, log_directory):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        address = {"PORT": str(self.port), "PUBLIC_URL": self.url}
        super().__init__("sopan.main", environment | address, log_directory / f"{self.port}.log")
        self.client = self.create_client()

    def create_client(self, access_token=None):
        return httpx.Client(
            base_url=self.url,
            headers={"Authorization": f"Bearer {access_token}"} if access_token else {},
            timeout=TIMEOUT_SECONDS,
            limits=httpx.Limits(max_keepalive_connections=0),
            trust_env=False,
        )

    def is_ready(self):
        try:
            return self.client.get("/health").is_success
        except httpx.TransportError:
            return False
