from functools import partial
from uuid import uuid4

import pytest

from sopan.models import Member, Role
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_field_errors

PHONE = "+918123456789"


def create_member(client, **values):
    body = {"phone": "081234-56789", "name": "Asha Rao", "role": "agent"}
    return client.post("/members", json=body | values)


def update_member(client, member, **values):
    return client.patch(f"/members/{member.id}", json=values)


def test_added_member_can_sign_in(client, manager_client, sms_sender):
    create_member(manager_client)
    client.post("/auth/code", json={"phone": PHONE})

    response = client.post(
        "/auth/verify", json={"phone": PHONE, "code": sms_sender.get_last_code()}
    )

    member = response.json()["member"]
    assert (member["role"], member["organisationName"]) == ("agent", "Shree Finserv")


@pytest.mark.parametrize(
    ("values", "expected_errors"),
    [
        ({"phone": "812345678"}, {"phone": "invalid_phone"}),
        ({"phone": "+447700900123"}, {"phone": "country_not_allowed"}),
        ({"name": " "}, {"name": "required"}),
        ({"role": "owner"}, {"role": "invalid"}),
    ],
)
def test_invalid_member_is_refused(manager_client, values, expected_errors):
    assert get_field_errors(create_member(manager_client, **values)) == expected_errors


def test_parallel_replays_return_one_member(manager_client):
    member_id = str(uuid4())

    responses = run_in_parallel([partial(create_member, manager_client, id=member_id)] * 3)

    assert [response.json()["id"] for response in responses] == [member_id] * 3


def test_replay_does_not_reveal_member_of_other_organisation(factory, manager_client):
    foreign_member = factory.create_member(factory.create_organisation())

    assert create_member(manager_client, id=str(foreign_member.id)).status_code == 404


def test_phone_of_active_teammate_is_refused(manager_client, agent):
    assert get_error(create_member(manager_client, phone=agent.phone)) == (409, "phone_taken")


def test_phone_active_in_other_organisation_is_refused(factory, manager_client):
    factory.create_member(factory.create_organisation(), phone=PHONE)

    assert create_member(manager_client).json()["fields"] == {"phone": "phone_taken"}


def test_phone_deactivated_in_other_organisation_gets_new_member(factory, manager_client, manager):
    factory.create_member(factory.create_organisation(), phone=PHONE, active=False)

    assert create_member(manager_client).json()["orgId"] == str(manager.org_id)


def test_one_of_two_organisations_adding_phone_in_parallel_is_refused(
    factory, create_client, manager_client
):
    foreign_manager = factory.create_member(factory.create_organisation(), role=Role.MANAGER)
    clients = [manager_client, create_client(foreign_manager)]

    responses = run_in_parallel([partial(create_member, client) for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_adding_phone_of_deactivated_teammate_reactivates_them(
    factory, organisation, manager_client
):
    former_member = factory.create_member(organisation, phone=PHONE, active=False)

    create_member(manager_client, role="manager")

    member = factory.reload_row(former_member)
    assert (member.active, member.name, member.role) == (True, "Asha Rao", "manager")
    assert factory.count_rows(Member) == 2


def test_promotion_applies_to_existing_token(manager_client, agent, agent_client):
    update_member(manager_client, agent, role="manager")

    assert agent_client.get("/members").status_code == 200


@pytest.mark.parametrize("active", [False, True])
def test_manager_changes_active_flag(factory, organisation, manager_client, active):
    member = factory.create_member(organisation, active=not active)

    update_member(manager_client, member, active=active)

    assert factory.reload_row(member).active is active


def test_reactivation_does_not_restore_old_tokens(manager_client, agent, agent_client):
    update_member(manager_client, agent, active=False)

    update_member(manager_client, agent, active=True).raise_for_status()

    assert agent_client.get("/me").status_code == 401


def test_member_who_joined_other_organisation_cannot_be_reactivated(
    factory, organisation, manager_client
):
    former_member = factory.create_member(organisation, phone=PHONE, active=False)
    factory.create_member(factory.create_organisation(), phone=PHONE)

    response = update_member(manager_client, former_member, active=True)

    assert get_error(response) == (409, "phone_taken")


@pytest.mark.parametrize("values", [{"role": "agent"}, {"active": False}])
def test_last_active_manager_cannot_be_removed(
    factory, organisation, manager, manager_client, agent, values
):
    factory.create_member(organisation, role=Role.MANAGER, active=False)

    assert get_error(update_member(manager_client, manager, **values)) == (409, "last_manager")


@pytest.mark.parametrize("values", [{"role": "agent"}, {"active": False}])
def test_one_of_last_two_managers_removing_each_other_is_refused(
    factory, organisation, create_client, manager, manager_client, values
):
    other_manager = factory.create_member(organisation, role=Role.MANAGER)

    responses = run_in_parallel(
        [
            partial(update_member, manager_client, other_manager, **values),
            partial(update_member, create_client(other_manager), manager, **values),
        ]
    )

    assert sorted(response.status_code // 100 for response in responses) == [2, 4]
