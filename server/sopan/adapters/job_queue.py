from typing import Literal, Protocol
from uuid import UUID

from pydantic import BaseModel


class CodeDeliveryJob(BaseModel):
    kind: Literal["code_delivery"] = "code_delivery"
    code_id: UUID


class WelcomeMailJob(BaseModel):
    kind: Literal["welcome_mail"] = "welcome_mail"
    member_id: UUID
    email: str


Job = CodeDeliveryJob | WelcomeMailJob


class JobQueue(Protocol):
    def enqueue_job(self, job: Job) -> None:
        """Schedule `job`, whose rows must be committed. Raises `ServiceUnavailableError`."""
