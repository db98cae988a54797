import logging

from sqlalchemy.orm import Session

from sopan.adapters.job_queue import JobQueue, WelcomeMailJob
from sopan.auth.codes import consume_code
from sopan.errors import ServiceUnavailableError
from sopan.members.uniqueness import enforce_unique_phone
from sopan.organisations.creation import create_organisation
from sopan.website.schemas import SignUpForm

logger = logging.getLogger(__name__)


def complete_sign_up(session: Session, job_queue: JobQueue, form: SignUpForm, code: str) -> None:
    # The code is checked first, so that only the owner of the phone learns of its membership.
    consume_code(session, form.phone, code)
    with enforce_unique_phone(session):
        manager = create_organisation(
            session, form.organisation_name, form.manager_name, form.phone
        )
    session.commit()

    if form.email:
        try:
            job_queue.enqueue_job(WelcomeMailJob(member_id=manager.id, email=form.email))
        except ServiceUnavailableError:
            logger.warning("welcome mail for member %s was not enqueued", manager.id)
