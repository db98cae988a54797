"""The status words of agencies' sheets and lead downloads."""

from sopan.models import ApplicationStatus, HoldReason
from sopan.spreadsheets.cells import CellError, normalise_label
from sopan.spreadsheets.schemas import RowErrorCode

STATUS_SPELLINGS = {
    ApplicationStatus.NEW: "new, new lead, lead, fresh, enquiry, created, complete, intake, नया",
    ApplicationStatus.IN_PROGRESS: (
        "in progress, login, logged in, login done, pending, in process, under process,"
        " processing, wip, contacted, follow up, प्रगति में"
    ),
    ApplicationStatus.SANCTIONED: "sanctioned, sanction, approved, approve, स्वीकृत",
    ApplicationStatus.ON_HOLD: "on hold, hold, होल्ड पर",
    ApplicationStatus.DISBURSED: "disbursed, disb, disburse, disbursement done, वितरित",
}
HOLD_REASON_SPELLINGS = {
    HoldReason.DOCUMENTS_PENDING: "documents pending, document pending, docs pending, doc pending",
    HoldReason.LENDER_REJECTED: "lender rejected, reject, rejected, decline, declined",
    HoldReason.NOT_INTERESTED: "not interested, cancel, cancelled, canceled",
    HoldReason.UNREACHABLE: "unreachable, not reachable, not contactable, no response",
}
HOLD_REASONS = {
    normalise_label(spelling): reason
    for reason, spellings in HOLD_REASON_SPELLINGS.items()
    for spelling in spellings.split(",")
}
STATUSES = {
    normalise_label(spelling): status
    for status, spellings in STATUS_SPELLINGS.items()
    for spelling in spellings.split(",")
} | dict.fromkeys(HOLD_REASONS, ApplicationStatus.ON_HOLD)


def parse_status(text: str) -> tuple[ApplicationStatus, HoldReason | None]:
    label = normalise_label(text)
    if label not in STATUSES:
        raise CellError(RowErrorCode.UNKNOWN_STATUS)
    return STATUSES[label], HOLD_REASONS.get(label)


def parse_hold_reason(text: str) -> HoldReason:
    return HOLD_REASONS.get(normalise_label(text), HoldReason.OTHER)
