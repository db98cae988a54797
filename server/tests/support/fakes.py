from datetime import timedelta
from uuid import uuid4

import httpx

from sopan.adapters.document_storage import SignedLink
from sopan.clock import get_now
from sopan.errors import ServiceUnavailableError


class InMemoryDocumentStorage:
    def __init__(self):
        self.objects = {}
        self.is_available = True
        self._links = {}

    def save_object(self, key, content, mime_type):
        self._check_available()
        self.objects[key] = (content.read(), mime_type)

    def delete_object(self, key):
        self._check_available()
        self.objects.pop(key, None)

    def create_download_link(self, key):
        url = f"https://storage.test/{key}?signature={uuid4().hex}"
        expires_at = get_now() + timedelta(seconds=5)
        self._links[url] = (key, expires_at)
        return SignedLink(url, expires_at)

    def fetch_link(self, url):
        """Return the response that a storage server would give to GET `url`."""
        key, expires_at = self._links.get(url, (None, None))
        if key is None or expires_at <= get_now():
            return httpx.Response(403)
        if key not in self.objects:
            return httpx.Response(404)
        content, mime_type = self.objects[key]
        return httpx.Response(200, content=content, headers={"Content-Type": mime_type})

    def _check_available(self):
        if not self.is_available:
            raise ServiceUnavailableError("document storage is unavailable")


class RecordingSmsSender:
    def __init__(self):
        self.messages = []

    def send_code(self, phone, code):
        self.messages.append((phone, code))

    def get_last_code(self):
        return self.messages[-1][1]


class RecordingMailSender:
    def __init__(self):
        self.mails = []

    def send_mail(self, mail):
        self.mails.append(mail)
