import pytest

from sopan.models import Application, Lender, LoanType, SpreadsheetImport
from sopan.spreadsheets import tables, upload
from tests.spreadsheets.builders import build_leads_csv, post_file, preview_file
from tests.support.responses import get_error, get_field_errors


def test_preview_writes_nothing(manager_client, factory):
    preview_file(manager_client, build_leads_csv({"Bank": "SBI"}))

    models = (Application, Lender, LoanType, SpreadsheetImport)
    assert [factory.count_rows(model) for model in models] == [0, 0, 0, 0]


def test_column_has_its_first_value_as_sample(manager_client):
    preview = preview_file(manager_client, build_leads_csv({"Notes": ""}, {"Notes": "Call"}))

    assert preview["columns"][4] == {"index": 4, "header": "Notes", "sampleValue": "Call"}


def test_effective_options_reproduce_the_preview(manager_client):
    content = build_leads_csv({"Date": "03/25/2025"})
    preview = preview_file(manager_client, content, defaultAmount="100000")

    assert preview_file(manager_client, content, **preview["options"]) == preview


def test_preview_lists_unknown_names_of_ready_rows_once(manager_client, factory, agent):
    factory.create_lender(agent.org_id, name="SBI")
    content = build_leads_csv(
        {"Bank": "HDFC Bank", "RM": "RAVI KUMAR"},
        {"Bank": "hdfc  bank", "RM": "Pooja", "Amount": "6L"},
        {"Bank": "sbi", "RM": "pooja"},
        {"Bank": "Axis Bank", "RM": "Sunil", "Mobile": "812"},
    )

    preview = preview_file(manager_client, content)

    assert preview["newLenderNames"] == ["HDFC Bank"]
    assert preview["newLoanTypeNames"] == ["Home loan"]
    assert preview["unmatchedAssigneeNames"] == ["Pooja"]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [({}, (False, False)), ({"Amount": ""}, (True, False)), ({"Loan Type": "-"}, (False, True))],
)
def test_preview_asks_for_missing_defaults(manager_client, cells, expected):
    preview = preview_file(manager_client, build_leads_csv(cells))

    assert (preview["needsDefaultAmount"], preview["needsDefaultLoanType"]) == expected


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({"sheetName": "June"}, {"sheetName": "invalid"}),
        ({"mapping": {"city": 4}}, {"mapping": "invalid"}),
        ({"mapping": {"city": -1}}, {"mapping": "invalid"}),
        ({"mapping": {"salary": 0}}, {"mapping": "invalid"}),
        ({"defaultAmount": "0"}, {"defaultAmount": "amount_not_positive"}),
    ],
)
def test_invalid_option_is_refused(manager_client, options, expected):
    response = post_file(manager_client, "/imports/preview", build_leads_csv({}), **options)

    assert get_field_errors(response) == expected


def test_options_that_are_not_json_are_refused(manager_client):
    response = manager_client.post("/imports/preview", files={"file": b"a"}, data={"options": "{"})

    assert get_field_errors(response) == {"options": "invalid"}


def test_request_without_a_file_is_refused(manager_client):
    assert get_field_errors(manager_client.post("/imports/preview")) == {"file": "required"}


@pytest.mark.parametrize("path", ["/imports/preview", "/imports"])
def test_agent_is_refused_before_the_body_is_read(agent_client, path):
    oversized_content = bytes(11 * 1024 * 1024)

    assert get_error(post_file(agent_client, path, oversized_content)) == (403, "manager_only")


@pytest.mark.parametrize("path", ["/imports/preview", "/imports"])
def test_no_connection_is_held_while_parsing(app, manager_client, monkeypatch, path):
    connection_counts = []

    def read_table(*arguments):
        connection_counts.append(app.state.database.engine.pool.checkedout())
        return tables.read_table(*arguments)

    monkeypatch.setattr(upload, "read_table", read_table)

    post_file(manager_client, path, build_leads_csv({}))

    assert connection_counts == [0]
