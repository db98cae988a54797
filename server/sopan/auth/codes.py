"""One-time codes that prove ownership of a phone number, for sign-in and for sign-up."""

import math
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from sopan.adapters.job_queue import CodeDeliveryJob, JobQueue
from sopan.clock import get_now
from sopan.errors import (
    ErrorCode,
    FieldErrorCode,
    ServiceUnavailableError,
    TooManyRequestsError,
    UnprocessableContentError,
)
from sopan.models import FailedCodeAttempt, OneTimeCode
from sopan.phones import check_country_code
from sopan.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_SENDS_PER_PHONE = 5
SEND_WINDOW = timedelta(hours=1)
MAX_FAILED_ATTEMPTS = 5
ATTEMPT_WINDOW = timedelta(minutes=20)


def request_code(
    session: Session, settings: Settings, job_queue: JobQueue, phone: str, client_address: str
) -> None:
    """Commit a code request for `phone` and enqueue its delivery."""
    check_country_code(phone, settings.allowed_country_codes)
    _acquire_lock(session, phone)
    _check_send_limit(session, OneTimeCode.phone == phone, MAX_SENDS_PER_PHONE)
    _acquire_lock(session, client_address)
    _check_send_limit(
        session,
        OneTimeCode.client_address == client_address,
        settings.code_sends_per_address_per_hour,
    )

    one_time_code = OneTimeCode(
        phone=phone, client_address=client_address, expires_at=get_now() + CODE_LIFETIME
    )
    session.add(one_time_code)
    session.commit()
    try:
        job_queue.enqueue_job(CodeDeliveryJob(code_id=one_time_code.id))
    except ServiceUnavailableError:
        # An unsent code must not count towards the limit or supersede the previous code.
        session.delete(one_time_code)
        session.commit()
        raise


def consume_code(session: Session, phone: str, code: str) -> None:
    """Mark the newest code of `phone` as used, or raise if `code` is not that code."""
    _acquire_lock(session, phone)
    _check_attempt_limit(session, phone)

    one_time_code = find_valid_code(session, phone)
    if (
        one_time_code is None
        or one_time_code.code_hash is None
        or not pbkdf2_sha256.verify(code, one_time_code.code_hash)
    ):
        session.add(FailedCodeAttempt(phone=phone))
        # The error below rolls the request back, and the attempt must still count.
        session.commit()
        raise UnprocessableContentError(
            ErrorCode.INVALID_CODE,
            "code is wrong, used or expired",
            {"code": FieldErrorCode.INVALID},
        )
    one_time_code.used_at = get_now()


def find_valid_code(session: Session, phone: str) -> OneTimeCode | None:
    """Return the newest code of `phone`, unless it is used or expired."""
    newest_code = session.scalar(
        select(OneTimeCode)
        .where(OneTimeCode.phone == phone)
        .order_by(OneTimeCode.created_at.desc())
        .limit(1)
    )
    if newest_code is None or newest_code.used_at or newest_code.expires_at <= get_now():
        return None
    return newest_code


def _acquire_lock(session: Session, key: str) -> None:
    """Serialise transactions on `key`, so that parallel requests cannot pass a limit together."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def _check_send_limit(session: Session, condition: ColumnElement[bool], max_count: int) -> None:
    if seconds := _get_retry_seconds(session, OneTimeCode, condition, max_count, SEND_WINDOW):
        raise TooManyRequestsError(
            ErrorCode.TOO_MANY_CODE_SENDS, f"limit of {max_count} codes an hour reached", seconds
        )


def _check_attempt_limit(session: Session, phone: str) -> None:
    condition = FailedCodeAttempt.phone == phone
    if seconds := _get_retry_seconds(
        session, FailedCodeAttempt, condition, MAX_FAILED_ATTEMPTS, ATTEMPT_WINDOW
    ):
        raise TooManyRequestsError(
            ErrorCode.TOO_MANY_CODE_ATTEMPTS,
            f"limit of {MAX_FAILED_ATTEMPTS} wrong codes reached",
            seconds,
        )


def _get_retry_seconds(
    session: Session,
    model: type[OneTimeCode | FailedCodeAttempt],
    condition: ColumnElement[bool],
    max_count: int,
    window: timedelta,
) -> int:
    """Return the seconds until `window` holds fewer than `max_count` rows, or 0 if it does now."""
    limiting_timestamp = session.scalar(
        select(model.created_at)
        .where(condition)
        .order_by(model.created_at.desc())
        .offset(max_count - 1)
        .limit(1)
    )
    if limiting_timestamp is None:
        return 0
    return max(0, math.ceil((limiting_timestamp + window - get_now()).total_seconds()))
