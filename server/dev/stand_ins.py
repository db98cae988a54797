"""Stand-ins for the SMS gateway, the SMTP server and the job queue."""

from sopan.adapters.job_queue import Job
from sopan.adapters.mail_sender import Mail
from sopan.adapters.sms_sender import DEFAULT_MESSAGE_TEMPLATE
from sopan.jobs import JobContext, run_job


class ConsoleSmsSender:
    def send_code(self, phone: str, code: str) -> None:
        _print_line(f"SMS to {phone}: {DEFAULT_MESSAGE_TEMPLATE.format(code=code)}")


class ConsoleMailSender:
    def send_mail(self, mail: Mail) -> None:
        _print_line(f"Mail to {mail.recipient}: {mail.subject}\n{mail.body}")


class InlineJobQueue:
    """Runs each job at once, in the caller's thread."""

    def __init__(self, context: JobContext) -> None:
        self._context = context

    def enqueue_job(self, job: Job) -> None:
        run_job(self._context, job)


def _print_line(text: str) -> None:
    # `print` writes its `end` separately, so the lines of parallel requests could merge.
    print(f"{text}\n", end="", flush=True)
