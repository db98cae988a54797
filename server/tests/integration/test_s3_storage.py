import httpx
import pytest

from sopan.adapters.s3_storage import S3DocumentStorage, S3Settings
from tests.adapters.storage_contract import DocumentStorageContract


class TestS3DocumentStorage(DocumentStorageContract):
    @pytest.fixture
    def storage(self, s3_values):
        return S3DocumentStorage(S3Settings(**s3_values))

    @pytest.fixture
    def fetch_link(self):
        with httpx.Client(trust_env=False) as client:
            yield client.get

    def test_download_is_not_cacheable(self, storage, fetch_link):
        response = fetch_link(storage.create_download_link("first-key").url)

        assert response.headers["Cache-Control"] == "no-store"
