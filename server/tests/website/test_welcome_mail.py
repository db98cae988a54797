from unittest.mock import Mock
from uuid import uuid4

import pytest

from sopan.adapters.job_queue import WelcomeMailJob
from sopan.errors import ServiceUnavailableError
from sopan.models import Organisation


def test_welcome_mail_tells_manager_how_to_sign_in(sign_up, mail_sender):
    sign_up()

    [mail] = mail_sender.mails
    assert mail.recipient == "asha@example.com"
    assert "Sign in with +91 81234 56789." in mail.body


def test_welcome_mail_holds_organisation_name_as_plain_text(sign_up, mail_sender):
    sign_up(organisation_name="Rao & Sons {phone}")

    assert "Rao & Sons {phone} is ready" in mail_sender.mails[0].body


def test_sign_up_without_address_sends_no_mail(sign_up, mail_sender):
    sign_up(email="").raise_for_status()

    assert mail_sender.mails == []


@pytest.mark.parametrize("mail_sender", [None])
def test_sign_up_succeeds_without_mail_sender(sign_up, mail_sender):
    assert "Asha Loans is ready" in sign_up().text


def test_sign_up_succeeds_when_mail_cannot_be_enqueued(
    factory, job_queue, submit_details, submit_page, sms_sender
):
    code_page = submit_details()
    job_queue.enqueue_job = Mock(side_effect=ServiceUnavailableError("job queue is unavailable"))

    page = submit_page(code_page, code=sms_sender.get_last_code())

    assert (page.status_code, factory.count_rows(Organisation)) == (200, 1)


def test_job_for_deleted_member_sends_no_mail(job_queue, mail_sender):
    job_queue.enqueue_job(WelcomeMailJob(member_id=uuid4(), email="asha@example.com"))

    assert mail_sender.mails == []
