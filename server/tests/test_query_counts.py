from datetime import UTC, datetime

import pytest
from sqlalchemy import event

from sopan.models import Activity, SpreadsheetImport

PAST_TIME = datetime(2025, 3, 10, tzinfo=UTC)
LIST_URLS = [
    "/applications",
    "/applications?search=mohan",
    "/applications/summary",
    "/applications/duplicates?phone=8123456789",
    "/applications/{application_id}/activities",
    "/applications/{application_id}/documents",
    "/applications/{application_id}/follow-ups",
    "/exports/applications",
    "/follow-ups",
    "/imports",
    "/lenders",
    "/loan-types",
    "/members",
    "/reports/unattended",
    "/reports/workload",
    "/reports/yearly-flow?year=2025",
]


@pytest.fixture
def statements(app):
    """The SQL statements that the API has executed."""
    executed_statements = []

    @event.listens_for(app.state.database.engine, "before_cursor_execute", named=True)
    def record_statement(statement, **_arguments):
        executed_statements.append(statement)

    return executed_statements


@pytest.fixture
def extend_every_list(factory, organisation, manager, application):
    """Each call refers to new rows, which the session's identity map cannot supply."""

    def create_rows():
        member = factory.create_member(organisation)
        spreadsheet_import = factory.create_row(
            SpreadsheetImport, {"org_id": organisation.id, "file_name": "leads.csv", "row_count": 1}
        )
        factory.create_application(member, import_id=spreadsheet_import.id)
        new_application = factory.create_application(
            member,
            borrower_phone="+918123456789",
            lender_id=factory.create_lender(organisation.id).id,
            created_at=PAST_TIME,
            last_activity_at=PAST_TIME,
        )
        factory.create_follow_up(new_application, due_at=PAST_TIME)
        factory.create_follow_up(factory.create_application(manager))
        factory.create_follow_up(application)
        factory.create_document(application, uploaded_by=member.id)
        factory.create_row(
            Activity, {"application_id": application.id, "actor_id": member.id, "kind": "note"}
        )

    return create_rows


@pytest.mark.parametrize("url_template", LIST_URLS)
def test_query_count_does_not_grow_with_row_count(
    manager_client, application, statements, extend_every_list, url_template
):
    url = url_template.format(application_id=application.id)
    extend_every_list()
    short_response = manager_client.get(url).raise_for_status()
    expected_query_count = len(statements)
    for _ in range(3):
        extend_every_list()
    statements.clear()

    long_response = manager_client.get(url).raise_for_status()

    assert long_response.content != short_response.content
    assert len(statements) == expected_query_count > 0


def test_create_does_not_update_new_application(agent_client, application, statements):
    body = {
        "borrowerName": "Asha Rao",
        "borrowerPhone": "8123400001",
        "loanTypeId": str(application.loan_type_id),
        "amountRequested": "100000",
    }

    agent_client.post("/applications", json=body).raise_for_status()

    assert {statement.split()[0] for statement in statements} == {"SELECT", "INSERT"}
