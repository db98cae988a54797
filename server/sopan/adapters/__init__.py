"""Outside services. Each has a module for its protocol, and one for its production class."""

from dataclasses import dataclass

from sopan.adapters.document_storage import DocumentStorage
from sopan.adapters.job_queue import JobQueue


@dataclass(frozen=True)
class Adapters:
    """The outside services that an API process calls. Its entry point chooses the classes."""

    job_queue: JobQueue
    document_storage: DocumentStorage
