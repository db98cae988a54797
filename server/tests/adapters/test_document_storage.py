"""The contract runs against a real S3 server in tests/integration."""

from io import BytesIO
from socketserver import BaseRequestHandler

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.local_storage import LocalDocumentStorage
from sopan.adapters.s3_storage import S3DocumentStorage, S3Settings
from sopan.errors import ServiceUnavailableError
from tests.adapters.storage_contract import DocumentStorageContract
from tests.support.loopback_server import LoopbackServer


class TestInMemoryDocumentStorage(DocumentStorageContract):
    @pytest.fixture
    def storage(self, document_storage):
        return document_storage

    @pytest.fixture
    def fetch_link(self, storage):
        return storage.fetch_link


class TestLocalDocumentStorage(DocumentStorageContract):
    @pytest.fixture
    def storage(self, settings, tmp_path):
        return LocalDocumentStorage(settings, tmp_path / "documents")

    @pytest.fixture
    def fetch_link(self, storage):
        app = FastAPI()
        app.include_router(storage.router)
        return TestClient(app).get


@pytest.fixture
def failing_s3_storage():
    """S3 storage whose server closes every connection."""
    with LoopbackServer(BaseRequestHandler) as server:
        settings = S3Settings(
            s3_endpoint_url=f"http://127.0.0.1:{server.port}",
            s3_public_url="https://files.sopan.test",
            s3_bucket="documents",
            s3_access_key_id="access-key",
            s3_secret_access_key="secret-key",
        )
        yield S3DocumentStorage(settings)


def test_s3_outage_raises_service_unavailable(failing_s3_storage):
    with pytest.raises(ServiceUnavailableError):
        failing_s3_storage.save_object("key", BytesIO(b"content"), "image/png")


def test_s3_link_uses_public_url(failing_s3_storage):
    link = failing_s3_storage.create_download_link("key")

    assert link.url.startswith("https://files.sopan.test/documents/key?")
