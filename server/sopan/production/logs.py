"""Log output without personal data or secrets.

Patterns cannot recognise a name or a search term. So the formatter omits the two sources through
which input reaches a log: exception messages, and the text arguments of library log calls.
"""

import logging
import traceback
from collections.abc import Mapping

import psycopg
from botocore.exceptions import ClientError

from sopan.adapters.mail_sender import MailDeliveryError
from sopan.adapters.sms_sender import SmsDeliveryError
from sopan.errors import ServiceUnavailableError
from sopan.request_context import REQUEST_ID

REDACTED = "[redacted]"


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("sopan").setLevel(logging.INFO)
    logging.captureWarnings(True)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        timestamp = self.formatTime(record, "%Y-%m-%dT%H:%M:%S%z")
        message = _format_message(record)
        text = f"{timestamp} {record.levelname} {REQUEST_ID.get()} {record.name}: {message}"
        if record.exc_info and record.exc_info[1]:
            for error in _list_related_errors(record.exc_info[1]):
                frames = "".join(traceback.format_tb(error.__traceback__))
                text += f"\n{_describe_error(error)}\n{frames}".rstrip()
        return text


def _format_message(record: logging.LogRecord) -> str:
    def redact_argument(value: object) -> object:
        if isinstance(value, BaseException):
            return " from ".join(map(_describe_error, _list_related_errors(value)))
        if record.name.startswith("sopan.") or isinstance(value, int | float):
            return value
        return REDACTED

    if not isinstance(record.msg, str):
        return str(redact_argument(record.msg))
    template = record.msg.strip()
    if record.name == "py.warnings":
        # Its location and category only, because a warning's text can quote a spreadsheet cell.
        return ": ".join(record.getMessage().split(": ")[:2])
    if not record.args:
        # asyncio and uvicorn put object representations and tracebacks on the following lines.
        return template.partition("\n")[0]
    if isinstance(record.args, Mapping):
        return template % {name: redact_argument(value) for name, value in record.args.items()}
    return template % tuple(map(redact_argument, record.args))


def _list_related_errors(first_error: BaseException) -> list[BaseException]:
    """Return `first_error`, its chain of causes, and the members of any exception group."""
    errors = [first_error]
    for error in errors:
        cause = error.__cause__ if error.__suppress_context__ else error.__context__
        members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
        errors += [related for related in (cause, *members) if related and related not in errors]
    return errors


def _describe_error(error: BaseException) -> str:
    """Return the type of `error`, with those of its details that cannot quote input."""
    type_name = f"{type(error).__module__}.{type(error).__qualname__}".removeprefix("builtins.")
    match error:
        case ServiceUnavailableError() | SmsDeliveryError() | MailDeliveryError():
            return f"{type_name}({error})"
        case psycopg.OperationalError(sqlstate=None):
            # Without a SQLSTATE, it is a failure of the connection and not of a statement.
            return f"{type_name}({' '.join(str(error).split())})"
        case psycopg.Error() if error.diag.constraint_name:
            return f"{type_name}({error.diag.constraint_name})"
        case OSError(errno=int(errno)):
            return f"{type_name}(errno {errno})"
        case ClientError():
            return f"{type_name}({error.response.get('Error', {}).get('Code')})"
        case _:
            return type_name
