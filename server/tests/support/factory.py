from datetime import date, timedelta
from itertools import count
from uuid import uuid4

from sqlalchemy import func, select

from sopan.clock import get_now
from sopan.models import (
    Application,
    AuthSession,
    Document,
    FollowUp,
    Lender,
    LoanType,
    Member,
    Organisation,
    Role,
)

STATUS_DEFAULTS = {
    "sanctioned": {"amount_sanctioned": 400_000},
    "disbursed": {
        "amount_sanctioned": 400_000,
        "amount_disbursed": 300_000,
        "disbursed_on": date(2025, 3, 10),
    },
}


class Factory:
    """Commits rows with valid defaults. Keyword arguments override columns."""

    def __init__(self, session_factory):
        self._session_factory = session_factory
        self._sequence = count(1)

    def create_organisation(self, **values):
        return self.create_row(Organisation, {"name": "Other Finserv"} | values)

    def create_member(self, organisation, **values):
        defaults = {
            "org_id": organisation.id,
            "name": "Arjun Singh",
            "phone": f"+9190000{next(self._sequence):05d}",
            "role": Role.AGENT,
        }
        return self.create_row(Member, defaults | values)

    def create_auth_session(self, member):
        values = {"member_id": member.id, "expires_at": get_now() + timedelta(days=30)}
        auth_session = self.create_row(AuthSession, values)
        auth_session.member = member
        return auth_session

    def create_lender(self, org_id, **values):
        defaults = {"org_id": org_id, "name": f"Lender {next(self._sequence)}"}
        return self.create_row(Lender, defaults | values)

    def create_loan_type(self, org_id, **values):
        defaults = {"org_id": org_id, "name": f"Loan type {next(self._sequence)}"}
        return self.create_row(LoanType, defaults | values)

    def create_application(self, assignee, **values):
        if "loan_type_id" not in values:
            values["loan_type_id"] = self.create_loan_type(assignee.org_id).id
        defaults = {
            "org_id": assignee.org_id,
            "assignee_id": assignee.id,
            "created_by": assignee.id,
            "borrower_name": "Mohan Das",
            "borrower_phone": f"+9170000{next(self._sequence):05d}",
            "amount_requested": 500_000,
            **STATUS_DEFAULTS.get(values.get("status"), {}),
        }
        return self.create_row(Application, defaults | values)

    def create_follow_up(self, application, **values):
        defaults = {
            "application_id": application.id,
            "assignee_id": application.assignee_id,
            "due_at": get_now() + timedelta(days=1),
            "purpose": "Collect KYC",
            "done_at": get_now() if values.get("done") else None,
        }
        return self.create_row(FollowUp, defaults | values)

    def create_document(self, application, **values):
        defaults = {
            "application_id": application.id,
            "type": "pan",
            "storage_key": uuid4().hex,
            "mime_type": "application/pdf",
            "size_bytes": 1_000,
            "uploaded_by": application.assignee_id,
            "uploaded_at": get_now(),
            "confirmed_at": get_now(),
        }
        return self.create_row(Document, defaults | values)

    def create_row(self, model, values):
        row = model(**values)
        with self._session_factory.begin() as session:
            session.add(row)
        return row

    def update_row(self, row, **values):
        with self._session_factory.begin() as session:
            stored_row = session.get(type(row), row.id)
            for column, value in values.items():
                setattr(stored_row, column, value)

    def reload_row(self, row):
        with self._session_factory() as session:
            return session.get(type(row), row.id)

    def count_rows(self, model):
        with self._session_factory() as session:
            return session.scalar(select(func.count()).select_from(model))
