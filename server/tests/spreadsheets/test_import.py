from unittest.mock import Mock

import pytest

from sopan.models import Application, LoanType, SpreadsheetImport
from sopan.spreadsheets import importing
from tests.spreadsheets.builders import (
    build_leads_csv,
    fetch_stored_values,
    import_file,
    list_errors,
    post_file,
)
from tests.support.responses import get_field_errors


def test_only_ready_rows_are_stored(manager_client):
    result = import_file(manager_client, build_leads_csv({}, {"Mobile": "812"}))

    assert result["importedRowCount"] == 1
    assert list_errors(result) == [(3, "borrowerPhone", "invalid_phone")]
    assert fetch_stored_values(manager_client, "borrowerName", "status") == [("Asha Verma", "new")]


def test_file_without_a_ready_row_creates_no_import(manager_client, factory):
    result = import_file(manager_client, build_leads_csv({"Mobile": "812"}))

    assert (result["id"], result["importedRowCount"]) == (None, 0)
    assert factory.count_rows(SpreadsheetImport) == 0


def test_timeline_starts_with_the_import(manager_client):
    import_file(manager_client, build_leads_csv({}))

    [(application_id,)] = fetch_stored_values(manager_client, "id")
    [activity] = manager_client.get(f"/applications/{application_id}/activities").json()["items"]
    assert (activity["kind"], activity["toValue"]) == ("created", "import")


def test_defaults_fill_only_blank_cells(manager_client, factory, organisation):
    loan_type = factory.create_loan_type(organisation.id, name="Gold loan")
    content = build_leads_csv({}, {"Mobile": "8123400002", "Loan Type": "", "Amount": ""})

    import_file(manager_client, content, defaultLoanTypeId=loan_type.id, defaultAmount="75000")

    assert fetch_stored_values(manager_client, "loanTypeName", "amountRequested") == [
        ("Home loan", "500000.00"),
        ("Gold loan", "75000.00"),
    ]


def test_disbursed_amount_replaces_a_missing_sanctioned_amount(manager_client):
    content = build_leads_csv({"Status": "DISB", "Disb Amt": "4L", "Disb Date": "02/05/2025"})

    import_file(manager_client, content)

    stored_values = fetch_stored_values(manager_client, "amountSanctioned", "disbursedOn")
    assert stored_values == [("400000.00", "2025-05-02")]


def test_placeholders_are_blank(manager_client):
    cells = {"Bank": "N/A", "Sanc Amt": "0", "Disb Amt": "-", "Disb Date": "NA", "Email": "nil"}

    import_file(manager_client, build_leads_csv(cells))

    stored_values = fetch_stored_values(
        manager_client, "lenderName", "amountSanctioned", "borrowerEmail"
    )
    assert stored_values == [(None, None, None)]


def test_inactive_lender_is_reused(manager_client, factory, organisation):
    lender = factory.create_lender(organisation.id, name="SBI", active=False)

    import_file(manager_client, build_leads_csv({"Bank": "sbi"}))

    assert fetch_stored_values(manager_client, "lenderId") == [(str(lender.id),)]


@pytest.mark.parametrize(
    ("name", "expected"),
    [("ravi kumar", "Ravi Kumar"), ("Ravi", "Meena Pillai"), ("", "Meena Pillai")],
)
def test_row_goes_to_its_member_or_the_default(manager_client, agent, other_agent, name, expected):
    import_file(manager_client, build_leads_csv({"RM": name}), defaultAssigneeId=other_agent.id)

    assert fetch_stored_values(manager_client, "assigneeName") == [(expected,)]


def test_name_of_two_members_matches_neither(manager_client, factory, organisation, agent):
    factory.create_member(organisation, name="Ravi Kumar")

    import_file(manager_client, build_leads_csv({"RM": "Ravi Kumar"}))

    assert fetch_stored_values(manager_client, "assigneeName") == [("Anita Desai",)]


def test_deactivated_member_gets_no_row(manager_client, factory, agent):
    factory.update_row(agent, active=False)

    import_file(manager_client, build_leads_csv({"RM": "Ravi Kumar"}))

    assert fetch_stored_values(manager_client, "assigneeName") == [("Anita Desai",)]


def test_default_assignee_of_another_organisation_is_refused(manager_client, factory):
    member = factory.create_member(factory.create_organisation())

    response = post_file(
        manager_client, "/imports", build_leads_csv({}), defaultAssigneeId=member.id
    )

    assert get_field_errors(response) == {"assigneeId": "unavailable"}


def test_default_loan_type_of_another_organisation_is_refused(manager_client, factory):
    loan_type = factory.create_loan_type(factory.create_organisation().id)

    response = post_file(
        manager_client, "/imports", build_leads_csv({}), defaultLoanTypeId=loan_type.id
    )

    assert get_field_errors(response) == {"loanTypeId": "unavailable"}


def test_failed_import_stores_nothing(manager_client, factory, monkeypatch):
    monkeypatch.setattr(importing, "publish_organisation_change", Mock(side_effect=RuntimeError))

    with pytest.raises(RuntimeError):
        import_file(manager_client, build_leads_csv({}))

    assert (factory.count_rows(Application), factory.count_rows(LoanType)) == (0, 0)


def test_old_open_row_is_unattended(manager_client):
    import_file(manager_client, build_leads_csv({"Date": "2025-01-15"}))

    assert manager_client.get("/reports/unattended/summary").json() == {"applicationCount": 1}
