import pytest

from tests.spreadsheets.builders import (
    ASHA,
    HEADER,
    IMRAN,
    build_csv,
    build_leads_csv,
    build_xlsx,
    fetch_stored_values,
    import_file,
    list_errors,
    preview_file,
)

WORKBOOK = build_xlsx(
    {
        "Payout rates": [["Bank", "Payout %"], ["SBI", 1.1]],
        "Template": [HEADER],
        "Archive": [HEADER, ASHA],
        "April": [HEADER, ASHA],
        "May": [HEADER, ASHA, IMRAN],
    },
    hidden_sheet_name="Archive",
)
MAPPING = {"borrowerName": 0, "borrowerPhone": 1, "loanTypeName": 2, "amountRequested": 3}


def test_first_visible_sheet_with_applications_is_chosen(manager_client):
    preview = preview_file(manager_client, WORKBOOK)

    assert preview["sheetName"] == "April"
    assert preview["sheetNames"] == ["Payout rates", "Template", "April", "May"]


def test_manager_chooses_another_sheet(manager_client):
    assert preview_file(manager_client, WORKBOOK, sheetName="May")["validRowCount"] == 2


@pytest.mark.parametrize("build_file", [build_csv, lambda rows: build_xlsx({"Leads": rows})])
def test_layout_rows_are_skipped_and_keep_their_numbers(manager_client, build_file):
    faulty_row = ["Total Solutions", "812", "Home loan", "500000"]
    rows = [["MIS APRIL"], [], HEADER, ASHA, [], HEADER, faulty_row, ["TOTAL", "", "", "1000000"]]

    preview = preview_file(manager_client, build_file(rows))

    assert preview["totalRowCount"] == 2
    assert list_errors(preview) == [(7, "borrowerPhone", "invalid_phone")]


def test_row_with_only_a_serial_number_is_skipped(manager_client):
    content = build_csv([["Sr No", *HEADER], [1, *ASHA], [2]])

    assert preview_file(manager_client, content)["totalRowCount"] == 1


@pytest.mark.parametrize("top_rows", [[], [["Leads"], ["Party", "Cell", "Scheme", "Need"]]])
def test_manager_maps_a_sheet_without_known_headers(manager_client, top_rows):
    content = build_csv([*top_rows, ["Neha", "812", "Home loan", "500000"], ASHA], delimiter=";")

    preview = preview_file(manager_client, content, mapping=MAPPING)

    assert (preview["validRowCount"], preview["errorRowCount"]) == (1, 1)


def test_manager_leaves_a_column_out(manager_client):
    import_file(manager_client, build_leads_csv({"City": "Pune"}), mapping={"city": None})

    assert fetch_stored_values(manager_client, "city") == [(None,)]


def test_remapped_column_leaves_its_detected_field(manager_client):
    import_file(manager_client, build_leads_csv({"Location": "Expo"}), mapping={"source": 4})

    assert fetch_stored_values(manager_client, "city", "source") == [(None, "Expo")]


@pytest.mark.parametrize(("header", "name"), [("First Name", "Asha"), ("Full Name", "Asha Verma")])
def test_last_name_is_joined_once(manager_client, header, name):
    rows = [[header, *HEADER[1:], "Last Name"], [name, *ASHA[1:], "Verma"]]

    import_file(manager_client, build_csv(rows))

    assert fetch_stored_values(manager_client, "borrowerName") == [("Asha Verma",)]
