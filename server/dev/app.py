import secrets
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.databases import SERVER_DIRECTORY, get_database_url
from dev.local_storage import LocalDocumentStorage
from dev.stand_ins import ConsoleMailSender, ConsoleSmsSender, InlineJobQueue
from sopan.adapters import Adapters
from sopan.app import create_app
from sopan.database import Database
from sopan.jobs import JobContext
from sopan.settings import Settings

DATA_DIRECTORY = SERVER_DIRECTORY / ".data"


def create_dev_app(
    database_url: str | None = None, data_directory: Path = DATA_DIRECTORY
) -> FastAPI:
    settings = Settings(
        database_url=database_url or get_database_url(),
        secret_key=load_secret_key(data_directory),
        code_sends_per_address_per_hour=100_000,
    )
    job_context = JobContext(
        session_factory=Database(settings.database_url, pool_size=2).session_factory,
        sms_sender=ConsoleSmsSender(),
        mail_sender=ConsoleMailSender(),
    )
    storage = LocalDocumentStorage(settings, data_directory / "documents")
    adapters = Adapters(job_queue=InlineJobQueue(job_context), document_storage=storage)
    app = create_app(settings, adapters)
    app.include_router(storage.router)
    # The browser preview is served from another port. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def load_secret_key(data_directory: Path) -> SecretStr:
    """Return this checkout's random key. It is kept on disk, so a restart signs nobody out."""
    key_path = data_directory / "secret-key"
    if not key_path.exists():
        data_directory.mkdir(exist_ok=True)
        key_path.write_text(secrets.token_hex(32))
    return SecretStr(key_path.read_text())
