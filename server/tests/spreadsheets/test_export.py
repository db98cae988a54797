import io
from datetime import UTC, datetime
from decimal import Decimal

import openpyxl
import pytest

from sopan.models import Role
from sopan.spreadsheets.schemas import ImportField
from tests.spreadsheets.builders import fetch_stored_values, import_file

STORED_FIELDS = [field for field in ImportField if field != ImportField.BORROWER_LAST_NAME]
CREATED_AT = datetime(2025, 1, 31, 19, 0, 5, tzinfo=UTC)


@pytest.fixture
def empty_organisation_client(factory, create_client):
    organisation = factory.create_organisation()
    factory.create_member(organisation, name="Ravi Kumar")
    return create_client(factory.create_member(organisation, role=Role.MANAGER))


def export_file(client, **filters):
    return client.get("/exports/applications", params=filters).raise_for_status().content


def read_records(content):
    header, *rows = openpyxl.load_workbook(io.BytesIO(content)).active.rows
    return [{title.value: cell for title, cell in zip(header, row, strict=True)} for row in rows]


@pytest.mark.parametrize(
    "values",
    [
        {"status": "new", "borrower_email": "a@example.com", "pan": "ABCPV1234K", "source": "007"},
        {"status": "in_progress", "amount_sanctioned": 400_000},
        {"status": "sanctioned", "amount_requested": Decimal("99999999.99")},
        {"status": "disbursed", "amount_requested": Decimal("2.50")},
        {"status": "on_hold"},
        {"status": "on_hold", "hold_reason": "documents_pending"},
        {"status": "on_hold", "hold_reason": "other"},
        {"borrower_name": "=1+1", "city": "-", "source": "@home"},
        {"borrower_name": "सुनीता वर्मा", "city": "Pu\x01ne"},
        {"borrower_name": "Total", "city": "<r>a & b</r>", "source": "ad_x0041_"},
    ],
)
def test_export_imports_with_the_same_values(
    manager_client, empty_organisation_client, factory, agent, values
):
    lender = factory.create_lender(agent.org_id)
    factory.create_application(agent, lender_id=lender.id, created_at=CREATED_AT, **values)
    expected = fetch_stored_values(manager_client, *STORED_FIELDS)

    import_file(empty_organisation_client, export_file(manager_client))

    assert fetch_stored_values(empty_organisation_client, *STORED_FIELDS) == expected


def test_vertical_tab_returns_as_the_space_that_the_form_stores(
    manager_client, empty_organisation_client, factory, agent
):
    factory.create_application(agent, city="Navi\x0bMumbai")

    import_file(empty_organisation_client, export_file(manager_client))

    assert fetch_stored_values(empty_organisation_client, "city") == [("Navi Mumbai",)]


def test_export_adds_nothing_to_its_own_organisation(manager_client, application):
    assert import_file(manager_client, export_file(manager_client))["duplicateRowNumbers"] == [2]


def test_cells_have_string_number_and_date_types(manager_client, factory, agent):
    factory.create_application(agent, borrower_name="=1+1", status="disbursed")

    [record] = read_records(export_file(manager_client))

    headers = ["Borrower name", "Mobile", "Requested (₹)", "Disbursed on", "Created"]
    assert [record[header].data_type for header in headers] == ["s", "s", "n", "d", "d"]


def test_export_follows_the_filters(manager_client, factory, agent):
    factory.create_application(agent, borrower_name="Asha Verma", status="on_hold")
    factory.create_application(agent, borrower_name="Asha Rao")
    factory.create_application(agent, status="on_hold")

    records = read_records(export_file(manager_client, status="on_hold", search="asha"))

    assert [record["Borrower name"].value for record in records] == ["Asha Verma"]


def test_export_omits_a_deleted_application(manager_client, factory, agent):
    factory.create_application(agent, deleted_at=CREATED_AT)

    assert read_records(export_file(manager_client)) == []


def test_export_omits_other_organisations(empty_organisation_client, application):
    assert read_records(export_file(empty_organisation_client)) == []
