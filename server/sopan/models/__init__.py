from sopan.models.activity import Activity, ActivityKind, CallOutcome
from sopan.models.application import (
    IS_NOT_DELETED,
    IS_OPEN,
    Application,
    ApplicationStatus,
    HoldReason,
)
from sopan.models.auth import AuthSession, FailedCodeAttempt, OneTimeCode
from sopan.models.base import Base
from sopan.models.catalog import CatalogEntry, Lender, LoanType
from sopan.models.document import Document, DocumentType, UnreferencedObject
from sopan.models.follow_up import FollowUp
from sopan.models.member import Language, Member, Role
from sopan.models.organisation import Organisation
from sopan.models.spreadsheet_import import SpreadsheetImport

__all__ = [
    "IS_NOT_DELETED",
    "IS_OPEN",
    "Activity",
    "ActivityKind",
    "Application",
    "ApplicationStatus",
    "AuthSession",
    "Base",
    "CallOutcome",
    "CatalogEntry",
    "Document",
    "DocumentType",
    "FailedCodeAttempt",
    "FollowUp",
    "HoldReason",
    "Language",
    "Lender",
    "LoanType",
    "Member",
    "OneTimeCode",
    "Organisation",
    "Role",
    "SpreadsheetImport",
    "UnreferencedObject",
]
