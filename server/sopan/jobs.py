"""Runs a job. The worker calls this in production, and the inline queue in development."""

from dataclasses import dataclass

from sqlalchemy.orm import Session, sessionmaker

from sopan.adapters.job_queue import CodeDeliveryJob, Job, WelcomeMailJob
from sopan.adapters.mail_sender import MailSender
from sopan.adapters.sms_sender import SmsSender
from sopan.auth.code_delivery import deliver_code
from sopan.website.welcome_mail import send_welcome_mail


@dataclass(frozen=True)
class JobContext:
    session_factory: sessionmaker[Session]
    sms_sender: SmsSender
    # None when the operator has configured no SMTP server.
    mail_sender: MailSender | None


def run_job(context: JobContext, job: Job) -> None:
    match job:
        case CodeDeliveryJob():
            deliver_code(context.session_factory, context.sms_sender, job.code_id)
        case WelcomeMailJob() if context.mail_sender:
            send_welcome_mail(context.session_factory, context.mail_sender, job)
