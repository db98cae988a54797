from celery import Celery
from kombu.exceptions import KombuError
from pydantic import RedisDsn
from redis import RedisError

from sopan.adapters.job_queue import Job
from sopan.errors import ServiceUnavailableError
from sopan.request_context import REQUEST_ID

RUN_JOB_TASK_NAME = "sopan.run_job"
PUBLISH_TIMEOUT_SECONDS = 1


def create_celery(redis_url: RedisDsn) -> Celery:
    celery = Celery("sopan", broker=str(redis_url))
    celery.conf.task_ignore_result = True
    return celery


class CeleryJobQueue:
    def __init__(self, redis_url: RedisDsn) -> None:
        self._celery = create_celery(redis_url)
        # A request waits for each publication, so an outage must fail at once.
        self._celery.conf.update(
            task_publish_retry=False,
            broker_transport_options={
                "max_retries": 0,
                "socket_connect_timeout": PUBLISH_TIMEOUT_SECONDS,
                "socket_timeout": PUBLISH_TIMEOUT_SECONDS,
            },
        )

    def enqueue_job(self, job: Job) -> None:
        try:
            self._celery.send_task(RUN_JOB_TASK_NAME, [job.model_dump_json(), REQUEST_ID.get()])
        except (KombuError, RedisError) as error:
            raise ServiceUnavailableError("job queue is unavailable") from error
