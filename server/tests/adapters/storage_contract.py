from datetime import timedelta
from io import BytesIO

import pytest
import time_machine

from sopan.clock import get_now

CONTENT = bytes(range(256))


class DocumentStorageContract:
    """What every `DocumentStorage` must do. A subclass provides `storage` and `fetch_link`."""

    @pytest.fixture(autouse=True)
    def save_objects(self, storage):
        storage.save_object("first-key", BytesIO(CONTENT), "application/pdf")
        storage.save_object("second-key", BytesIO(b"second"), "image/png")

    def test_link_serves_saved_bytes(self, storage, fetch_link):
        assert fetch_link(storage.create_download_link("first-key").url).content == CONTENT

    def test_link_serves_saved_mime_type(self, storage, fetch_link):
        response = fetch_link(storage.create_download_link("second-key").url)

        assert response.headers["Content-Type"] == "image/png"

    def test_object_of_10_mb_is_stored_completely(self, storage, fetch_link):
        storage.save_object("large-key", BytesIO(bytes(10_485_760)), "application/pdf")

        assert len(fetch_link(storage.create_download_link("large-key").url).content) == 10_485_760

    def test_link_expires_within_60_seconds(self, storage):
        link = storage.create_download_link("first-key")

        assert get_now() < link.expires_at <= get_now() + timedelta(seconds=60)

    def test_expired_link_is_refused(self, storage, fetch_link):
        with time_machine.travel(get_now() - timedelta(seconds=61)):
            link = storage.create_download_link("first-key")

        assert fetch_link(link.url).status_code == 403

    def test_link_altered_to_another_key_is_refused(self, storage, fetch_link):
        url = storage.create_download_link("first-key").url

        assert fetch_link(url.replace("first-key", "second-key")).status_code == 403

    def test_link_without_signature_is_refused(self, storage, fetch_link):
        url = storage.create_download_link("first-key").url

        assert fetch_link(url.partition("?")[0]).status_code == 403

    def test_link_to_deleted_object_gets_404(self, storage, fetch_link):
        link = storage.create_download_link("first-key")

        storage.delete_object("first-key")

        assert fetch_link(link.url).status_code == 404

    def test_deleting_missing_object_changes_nothing(self, storage, fetch_link):
        storage.delete_object("missing-key")

        assert fetch_link(storage.create_download_link("first-key").url).status_code == 200
