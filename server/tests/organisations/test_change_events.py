import psycopg
import pytest

from sopan.events.publisher import EVENT_CHANNEL
from sopan.events.schemas import EventEnvelope


@pytest.fixture
def listening_connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}")
        yield connection


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/organisation", {"unattendedDays": 5}),
        ("POST", "/members", {"phone": "8123456789", "name": "Asha Rao", "role": "agent"}),
        ("PATCH", "/members/{member_id}", {"active": False}),
        ("DELETE", "/me/membership", None),
        ("POST", "/loan-types", {"name": "Gold loan"}),
        ("PATCH", "/lenders/{lender_id}", {"active": False}),
    ],
)
def test_change_publishes_organisation_event(
    factory, organisation, manager_client, listening_connection, method, path, body
):
    member = factory.create_member(organisation, role="manager")
    lender = factory.create_lender(organisation.id)

    manager_client.request(method, path.format(member_id=member.id, lender_id=lender.id), json=body)

    [notification] = listening_connection.notifies(timeout=5, stop_after=1)
    envelope = EventEnvelope.model_validate_json(notification.payload)
    assert (envelope.event.type, envelope.org_id) == ("organisation_changed", organisation.id)
