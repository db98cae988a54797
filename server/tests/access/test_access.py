"""Calls every route of the routers as each kind of caller who must be refused."""

import json
import re
from datetime import UTC, datetime

import pytest

from sopan.models import Role, SpreadsheetImport
from sopan.routers import ROUTERS
from tests.access.route_cases import PUBLIC_ROUTES, ROUTE_CASES

ID_PLACEHOLDER_PATTERN = re.compile(r"\{(\w+_id)\}")

ALL_ROUTES = sorted(
    f"{method} {route.path}"
    for router in ROUTERS
    for route in router.routes
    for method in getattr(route, "methods", ["WS"])
)
PROTECTED_ROUTES = [route for route in ALL_ROUTES if route in ROUTE_CASES]
MANAGER_ROUTES = [route for route in PROTECTED_ROUTES if ROUTE_CASES[route].is_manager_only]
ROW_ROUTES = [
    route
    for route in PROTECTED_ROUTES
    if ID_PLACEHOLDER_PATTERN.search(f"{route} {ROUTE_CASES[route].request}")
]
LIST_ROUTES = [
    route for route in PROTECTED_ROUTES if route.startswith("GET") and route not in ROW_ROUTES
]


@pytest.fixture
def row_ids(factory, organisation, agent):
    application = factory.create_application(
        agent, borrower_phone="+918123456789", last_activity_at=datetime(2020, 1, 1, tzinfo=UTC)
    )
    spreadsheet_import = factory.create_row(
        SpreadsheetImport, {"org_id": organisation.id, "file_name": "leads.csv", "row_count": 1}
    )
    return {
        "application_id": application.id,
        "document_id": factory.create_document(application).id,
        "follow_up_id": factory.create_follow_up(application).id,
        "import_id": spreadsheet_import.id,
        "lender_id": factory.create_lender(organisation.id).id,
        "loan_type_id": application.loan_type_id,
        "member_id": agent.id,
    }


@pytest.fixture
def call_route(row_ids):
    def substitute_ids(text):
        return ID_PLACEHOLDER_PATTERN.sub(lambda match: str(row_ids[match[1]]), text)

    def send_request(client, route):
        method, path = substitute_ids(route).split()
        arguments = json.loads(substitute_ids(json.dumps(ROUTE_CASES[route].request)))
        return client.request(method, path, **arguments)

    return send_request


@pytest.fixture
def foreign_manager_client(factory, create_client):
    return create_client(factory.create_member(factory.create_organisation(), role=Role.MANAGER))


def test_every_route_has_an_access_case():
    assert set(ALL_ROUTES) - PUBLIC_ROUTES - set(ROUTE_CASES) == set()


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_permitted_member_succeeds(call_route, agent_client, manager_client, route):
    response = call_route(manager_client if route in MANAGER_ROUTES else agent_client, route)

    assert response.is_success, response.text


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_anonymous_caller_gets_401(call_route, client, route):
    assert call_route(client, route).status_code == 401


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_deactivated_member_gets_401(call_route, factory, agent, agent_client, route):
    factory.update_row(agent, active=False)

    assert call_route(agent_client, route).status_code == 401


@pytest.mark.parametrize("route", MANAGER_ROUTES)
def test_agent_gets_403_on_manager_route(call_route, agent_client, route):
    assert call_route(agent_client, route).status_code == 403


@pytest.mark.parametrize("route", [route for route in ROW_ROUTES if route not in MANAGER_ROUTES])
def test_other_agent_gets_404(call_route, create_client, other_agent, route):
    assert call_route(create_client(other_agent), route).status_code == 404


@pytest.mark.parametrize("route", ROW_ROUTES)
def test_manager_of_other_organisation_gets_404(call_route, foreign_manager_client, route):
    assert call_route(foreign_manager_client, route).status_code == 404


@pytest.mark.parametrize("route", [route for route in LIST_ROUTES if route not in MANAGER_ROUTES])
def test_list_omits_application_of_other_agent(
    call_route, row_ids, create_client, other_agent, route
):
    response = call_route(create_client(other_agent), route).raise_for_status()

    assert str(row_ids["application_id"]) not in response.text


@pytest.mark.parametrize("route", LIST_ROUTES)
def test_list_omits_rows_of_other_organisation(call_route, row_ids, foreign_manager_client, route):
    response = call_route(foreign_manager_client, route).raise_for_status()

    assert [name for name, row_id in row_ids.items() if str(row_id) in response.text] == []
