from sqlalchemy.orm import Session, sessionmaker

from sopan.adapters.job_queue import WelcomeMailJob
from sopan.adapters.mail_sender import Mail, MailSender
from sopan.models import Member
from sopan.website.rendering import format_phone

SUBJECT = "Your organisation is ready on Sopan"
BODY_TEMPLATE = """\
Hello {manager_name},

{organisation_name} is ready on Sopan, and you are its manager.

1. Open the Sopan app on your phone.
2. Sign in with {phone}. We will text you a code; there is no password.
3. In Settings, add your lenders and your team.

If you did not sign up, someone typed your address by mistake. You can ignore this mail.
"""


def send_welcome_mail(
    session_factory: sessionmaker[Session], mail_sender: MailSender, job: WelcomeMailJob
) -> None:
    with session_factory() as session:
        manager = session.get(Member, job.member_id)
        # The manager may have left, which deletes the organisation, before the job runs.
        if manager is None:
            return
        body = BODY_TEMPLATE.format(
            manager_name=manager.name,
            organisation_name=manager.organisation_name,
            phone=format_phone(manager.phone),
        )
    mail_sender.send_mail(Mail(recipient=job.email, subject=SUBJECT, body=body))
