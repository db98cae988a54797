import pytest

from sopan.models import Role
from tests.spreadsheets.builders import build_leads_csv, import_file, preview_file
from tests.support.concurrency import run_in_parallel

STORED_CELLS = {"Bank": "SBI", "Date": "25/03/2025 00:30"}


@pytest.mark.parametrize(
    "changed_cells",
    [{}, {"Name": "A. Verma"}, {"Bank": "sbi"}, {"Date": "25/03/2025 23:30"}, {"Date": ""}],
)
def test_matching_row_is_already_present(manager_client, changed_cells):
    import_file(manager_client, build_leads_csv(STORED_CELLS))

    result = import_file(manager_client, build_leads_csv(STORED_CELLS | changed_cells))

    assert (result["importedRowCount"], result["duplicateRowNumbers"]) == (0, [2])


@pytest.mark.parametrize(
    "changed_cells",
    [
        {"Mobile": "8123400002"},
        {"Loan Type": "Car loan"},
        {"Bank": "Axis Bank"},
        {"Bank": ""},
        {"Amount": "6L"},
        {"Date": "24/03/2025 23:30"},
    ],
)
def test_row_that_differs_in_a_matched_field_is_ready(manager_client, changed_cells):
    import_file(manager_client, build_leads_csv(STORED_CELLS))

    preview = preview_file(manager_client, build_leads_csv(STORED_CELLS | changed_cells))

    assert preview["validRowCount"] == 1


def test_new_lender_does_not_match_an_application_without_lender(manager_client):
    import_file(manager_client, build_leads_csv({}))

    assert preview_file(manager_client, build_leads_csv({"Bank": "SBI"}))["validRowCount"] == 1


def test_row_repeated_in_a_file_is_imported_once(manager_client):
    result = import_file(manager_client, build_leads_csv({}, {"Amount": "5 lakh"}))

    assert (result["importedRowCount"], result["duplicateRowNumbers"]) == (1, [3])


def test_row_of_another_organisation_does_not_match(manager_client, factory, create_client):
    other_manager = factory.create_member(factory.create_organisation(), role=Role.MANAGER)
    import_file(create_client(other_manager), build_leads_csv({}))

    assert import_file(manager_client, build_leads_csv({}))["importedRowCount"] == 1


def test_parallel_imports_add_the_rows_once(manager_client):
    content = build_leads_csv(*({"Mobile": 8123400000 + index} for index in range(200)))

    results = run_in_parallel([lambda: import_file(manager_client, content)] * 3)

    assert sorted(result["importedRowCount"] for result in results) == [0, 0, 200]
