from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from sopan.errors import ConflictError, ErrorCode, FieldErrorCode

ACTIVE_PHONE_INDEX = "uq_members_active_phone"


class PhoneTakenError(ConflictError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.PHONE_TAKEN,
            "phone already has an active membership",
            {"phone": FieldErrorCode.PHONE_TAKEN},
        )


@contextmanager
def enforce_unique_phone(session: Session) -> Iterator[None]:
    """Undo the block and raise `PhoneTakenError` if it gives a phone a second active membership.

    The unique index decides, because parallel requests may come from different organisations.
    """
    try:
        with session.begin_nested():
            yield
    except IntegrityError as error:
        cause = error.orig
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == ACTIVE_PHONE_INDEX:
            raise PhoneTakenError from error
        raise
