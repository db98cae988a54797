"""A stand-in for the S3 server: files in a directory, and a route that serves signed links."""

import shutil
from pathlib import Path
from typing import BinaryIO

from fastapi import APIRouter, HTTPException
from fastapi.responses import FileResponse

from sopan.adapters.document_storage import DOWNLOAD_LINK_LIFETIME, SignedLink
from sopan.auth.tokens import decode_token, encode_token
from sopan.clock import get_now
from sopan.settings import Settings

DOWNLOAD_AUDIENCE = "download"


class LocalDocumentStorage:
    def __init__(self, settings: Settings, directory: Path) -> None:
        self._settings = settings
        self._directory = directory
        self.router = APIRouter(include_in_schema=False)
        self.router.add_api_route("/storage/{key}", self._serve_object)

    def save_object(self, key: str, content: BinaryIO, mime_type: str) -> None:
        self._directory.mkdir(parents=True, exist_ok=True)
        with (self._directory / key).open("wb") as file:
            shutil.copyfileobj(content, file)
        self._get_mime_type_path(key).write_text(mime_type)

    def delete_object(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)
        self._get_mime_type_path(key).unlink(missing_ok=True)

    def create_download_link(self, key: str) -> SignedLink:
        expires_at = get_now() + DOWNLOAD_LINK_LIFETIME
        token = encode_token(self._settings, DOWNLOAD_AUDIENCE, expires_at, {"sub": key})
        # Relative, because a phone and the browser reach this server under different host names.
        return SignedLink(f"/storage/{key}?token={token}", expires_at)

    def _serve_object(self, key: str, token: str = "") -> FileResponse:
        claims = decode_token(self._settings, DOWNLOAD_AUDIENCE, token)
        if claims is None or claims["sub"] != key:
            raise HTTPException(403, "link is altered or expired")
        path = self._directory / key
        if not path.exists():
            raise HTTPException(404, f"object {key} not found")
        return FileResponse(path, media_type=self._get_mime_type_path(key).read_text())

    def _get_mime_type_path(self, key: str) -> Path:
        return self._directory / f"{key}.mime-type"
