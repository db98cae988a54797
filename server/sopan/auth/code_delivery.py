import secrets
from uuid import UUID

from passlib.hash import pbkdf2_sha256
from sqlalchemy.orm import Session, sessionmaker

from sopan.adapters.sms_sender import SmsSender
from sopan.auth.codes import find_valid_code
from sopan.models import OneTimeCode


def deliver_code(
    session_factory: sessionmaker[Session], sms_sender: SmsSender, code_id: UUID
) -> None:
    """Generate the code for `code_id` and send it. The plaintext exists only in this function."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    with session_factory.begin() as session:
        one_time_code = session.get(OneTimeCode, code_id, with_for_update=True)
        if one_time_code is None or one_time_code.code_hash is not None:
            return
        if find_valid_code(session, one_time_code.phone) is not one_time_code:
            return
        one_time_code.code_hash = pbkdf2_sha256.hash(code)
    sms_sender.send_code(one_time_code.phone, code)
