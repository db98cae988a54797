import logging
import secrets
import time
from uuid import UUID

from passlib.hash import pbkdf2_sha256
from sqlalchemy.orm import Session, sessionmaker

from sopan.adapters.sms_sender import SmsDeliveryError, SmsSender
from sopan.auth.codes import find_valid_code
from sopan.models import OneTimeCode

logger = logging.getLogger(__name__)

RETRY_DELAYS_SECONDS = (1, 5)


def deliver_code(
    session_factory: sessionmaker[Session], sms_sender: SmsSender, code_id: UUID
) -> None:
    """Generate the code for `code_id` and send it. The plaintext exists only in this function.

    Every attempt sends the same code, because a gateway that timed out may still deliver its SMS.
    """
    code = f"{secrets.randbelow(1_000_000):06d}"
    with session_factory.begin() as session:
        one_time_code = session.get(OneTimeCode, code_id, with_for_update=True)
        if one_time_code is None or one_time_code.code_hash is not None:
            return
        if not _is_code_valid(session, one_time_code):
            return
        one_time_code.code_hash = pbkdf2_sha256.hash(code)

    for delay_seconds in RETRY_DELAYS_SECONDS:
        try:
            sms_sender.send_code(one_time_code.phone, code)
            return
        except SmsDeliveryError as error:
            logger.warning("SMS delivery failed, retrying in %d s: %s", delay_seconds, error)
        time.sleep(delay_seconds)
        with session_factory() as session:
            if not _is_code_valid(session, one_time_code):
                return
    sms_sender.send_code(one_time_code.phone, code)


def _is_code_valid(session: Session, one_time_code: OneTimeCode) -> bool:
    valid_code = find_valid_code(session, one_time_code.phone)
    return valid_code is not None and valid_code.id == one_time_code.id
