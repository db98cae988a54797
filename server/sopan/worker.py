"""The production entry of the job worker and its schedule: `python -m sopan.worker`."""

import logging
import sys

from celery import Celery, signals
from celery.beat import EmbeddedService, Scheduler
from pydantic import TypeAdapter
from sqlalchemy.exc import OperationalError

from sopan.adapters.celery_queue import RUN_JOB_TASK_NAME, create_celery
from sopan.adapters.http_sms_sender import HttpSmsSender
from sopan.adapters.job_queue import Job
from sopan.adapters.mail_sender import MailDeliveryError
from sopan.adapters.s3_storage import S3DocumentStorage
from sopan.adapters.smtp_mail_sender import SmtpMailSender
from sopan.database import Database
from sopan.jobs import JobContext, run_job
from sopan.production.logs import configure_logging
from sopan.production.purge import purge_expired_data
from sopan.production.settings import ProductionSettings, load_production_settings
from sopan.request_context import REQUEST_ID

# `__name__` is "__main__" here.
logger = logging.getLogger("sopan.worker")

JOB_ADAPTER: TypeAdapter[Job] = TypeAdapter(Job)
THREAD_COUNT = 8
MAX_JOB_RETRIES = 6


def create_worker_app(settings: ProductionSettings) -> Celery:
    storage = S3DocumentStorage(settings)
    context = JobContext(
        session_factory=Database(settings.database_url, THREAD_COUNT).session_factory,
        sms_sender=HttpSmsSender(settings, settings.allowed_country_codes),
        mail_sender=SmtpMailSender(settings) if settings.smtp_host else None,
    )

    def run_serialised_job(job_json: str, request_id: str) -> None:
        REQUEST_ID.set(request_id)
        job = JOB_ADAPTER.validate_json(job_json)
        logger.info("job %s started", job.kind)
        run_job(context, job)
        logger.info("job %s finished", job.kind)

    def run_purge() -> None:
        REQUEST_ID.set("purge")
        purge_expired_data(context.session_factory, storage)

    celery = create_celery(settings.redis_url)
    celery.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={"socket_connect_timeout": 5, "socket_timeout": 10},
        worker_enable_remote_control=False,
        # With a limit, the thread pool stalls for up to 2 s whenever its prefetched jobs run out.
        worker_prefetch_multiplier=0,
    )
    celery.task(
        run_serialised_job,
        name=RUN_JOB_TASK_NAME,
        # Not `SmsDeliveryError`: a code exists only within one run, which has its own retries.
        autoretry_for=(MailDeliveryError, OperationalError),
        max_retries=MAX_JOB_RETRIES,
        retry_backoff=2,
        retry_jitter=False,
    )
    purge_task = celery.task(run_purge, name="sopan.purge")
    celery.add_periodic_task(settings.purge_interval_seconds, purge_task.s())
    return celery


def run_worker() -> None:
    settings = load_production_settings()
    # Celery installs its own log handlers unless this signal has a receiver.
    signals.setup_logging.connect(lambda **_arguments: configure_logging(), weak=False)
    signals.worker_ready.connect(lambda **_arguments: logger.info("worker is ready"), weak=False)
    celery = create_worker_app(settings)
    worker = celery.Worker(pool="threads", concurrency=THREAD_COUNT, quiet=True)
    # The purge is idempotent, so every worker can run the schedule, and needs no state file.
    EmbeddedService(celery, thread=True, scheduler_cls=Scheduler).start()
    worker.start()
    sys.exit(worker.exitcode)


if __name__ == "__main__":
    run_worker()
