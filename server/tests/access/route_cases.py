"""Who may call each route, with a valid request for it."""

from dataclasses import dataclass, field

# Routes that take no bearer token. The tests of each feature cover their own guards.
PUBLIC_ROUTES = {
    "GET /",
    "GET /health",
    "GET /privacy",
    "GET /signup",
    "POST /signup",
    "GET /static/{file_name}",
    "POST /auth/code",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "POST /auth/verify",
    "POST /documents/{document_id}/content",
    "WS /events",
}


@dataclass(frozen=True)
class RouteCase:
    """`request` holds arguments for the client. A `{name}` in it becomes the id of that row."""

    request: dict = field(default_factory=dict)
    is_manager_only: bool = False


DUE_AT = {"dueAt": "2030-01-01T10:00:00Z"}
NEW_NAME = {"json": {"name": "New name"}}
CSV_FILE = {"files": {"file": "Name,Mobile\nAsha Rao,8123400001\n"}}
NEW_APPLICATION = {
    "borrowerName": "Asha Rao",
    "borrowerPhone": "8123400001",
    "loanTypeId": "{loan_type_id}",
    "amountRequested": "100000",
}
NEW_DOCUMENT = {"type": "pan", "mimeType": "application/pdf", "sizeBytes": 100}
NEW_MEMBER = {"phone": "8123400002", "name": "Asha Rao", "role": "agent"}
REASSIGNMENT = {"applicationIds": ["{application_id}"], "assigneeId": "{member_id}"}

ROUTE_CASES = {
    "GET /me": RouteCase(),
    "PATCH /me": RouteCase(NEW_NAME),
    "DELETE /me/membership": RouteCase(),
    "GET /organisation": RouteCase(),
    "PATCH /organisation": RouteCase({"json": {"unattendedDays": 5}}, is_manager_only=True),
    "GET /members": RouteCase(is_manager_only=True),
    "POST /members": RouteCase({"json": NEW_MEMBER}, is_manager_only=True),
    "PATCH /members/{member_id}": RouteCase({"json": {"role": "manager"}}, is_manager_only=True),
    "GET /lenders": RouteCase(),
    "POST /lenders": RouteCase(NEW_NAME, is_manager_only=True),
    "PATCH /lenders/{lender_id}": RouteCase(NEW_NAME, is_manager_only=True),
    "GET /loan-types": RouteCase(),
    "POST /loan-types": RouteCase(NEW_NAME, is_manager_only=True),
    "PATCH /loan-types/{loan_type_id}": RouteCase(NEW_NAME, is_manager_only=True),
    "GET /applications": RouteCase(),
    "GET /applications/summary": RouteCase(),
    "GET /applications/duplicates": RouteCase({"params": {"phone": "8123456789"}}),
    "POST /applications": RouteCase({"json": {**NEW_APPLICATION, "id": "{application_id}"}}),
    "POST /applications/reassign": RouteCase({"json": REASSIGNMENT}, is_manager_only=True),
    "GET /applications/{application_id}": RouteCase(),
    "PATCH /applications/{application_id}": RouteCase({"json": {"city": "Pune"}}),
    "DELETE /applications/{application_id}": RouteCase(is_manager_only=True),
    "POST /applications/{application_id}/status": RouteCase({"json": {"status": "on_hold"}}),
    "GET /applications/{application_id}/activities": RouteCase(),
    "POST /applications/{application_id}/notes": RouteCase({"json": {"text": "Called"}}),
    "GET /applications/{application_id}/follow-ups": RouteCase(),
    "POST /applications/{application_id}/follow-ups": RouteCase(
        {"json": {**DUE_AT, "purpose": "Call back"}}
    ),
    "GET /follow-ups": RouteCase(),
    "PATCH /follow-ups/{follow_up_id}": RouteCase({"json": DUE_AT}),
    "POST /follow-ups/{follow_up_id}/done": RouteCase(),
    "GET /applications/{application_id}/documents": RouteCase(),
    "POST /applications/{application_id}/documents": RouteCase({"json": NEW_DOCUMENT}),
    "POST /documents/{document_id}/confirm": RouteCase(),
    "GET /documents/{document_id}/link": RouteCase(),
    "DELETE /documents/{document_id}": RouteCase(),
    "GET /reports/workload": RouteCase(is_manager_only=True),
    "GET /reports/unattended": RouteCase(is_manager_only=True),
    "GET /reports/unattended/summary": RouteCase(is_manager_only=True),
    "GET /reports/yearly-flow": RouteCase({"params": {"year": 2026}}, is_manager_only=True),
    "POST /imports/preview": RouteCase(CSV_FILE, is_manager_only=True),
    "POST /imports": RouteCase(CSV_FILE, is_manager_only=True),
    "GET /imports": RouteCase(is_manager_only=True),
    "DELETE /imports/{import_id}": RouteCase(is_manager_only=True),
    "GET /exports/applications": RouteCase(is_manager_only=True),
}
