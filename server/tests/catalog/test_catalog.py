from functools import partial
from uuid import uuid4

import pytest

from sopan.models import Role
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_field_errors, get_item_values


@pytest.fixture(params=["/lenders", "/loan-types"])
def path(request):
    return request.param


@pytest.fixture
def entry_path(manager_client, path):
    return f"{path}/{manager_client.post(path, json={'name': 'Gold'}).json()['id']}"


def test_agent_sees_added_entries_in_name_order(manager_client, agent_client, path, entry_path):
    manager_client.post(path, json={"name": " education  plus "})

    assert get_item_values(agent_client.get(path), "name") == ["education plus", "Gold"]


def test_blank_name_is_refused(manager_client, path):
    assert get_field_errors(manager_client.post(path, json={"name": " "})) == {"name": "required"}


def test_name_differing_only_in_case_is_refused(manager_client, path, entry_path):
    response = manager_client.post(path, json={"name": "GOLD"})

    assert (response.status_code, response.json()["fields"]) == (409, {"name": "name_taken"})


def test_other_organisation_can_use_same_name(factory, create_client, path, entry_path):
    foreign_manager = factory.create_member(factory.create_organisation(), role=Role.MANAGER)

    assert create_client(foreign_manager).post(path, json={"name": "Gold"}).status_code == 201


def test_parallel_requests_create_name_once(manager_client, path):
    responses = run_in_parallel([partial(manager_client.post, path, json={"name": "Gold"})] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_parallel_replays_return_one_entry(manager_client, path):
    body = {"id": str(uuid4()), "name": "Gold"}

    responses = run_in_parallel([partial(manager_client.post, path, json=body)] * 3)

    assert [response.json() for response in responses] == [body | {"active": True}] * 3


@pytest.mark.parametrize("name", ["Silver", "GOLD"])
def test_manager_renames_entry(manager_client, path, entry_path, name):
    manager_client.patch(entry_path, json={"name": name})

    assert get_item_values(manager_client.get(path), "name") == [name]


def test_rename_to_name_of_other_entry_is_refused(manager_client, path, entry_path):
    manager_client.post(path, json={"name": "Silver"})

    response = manager_client.patch(entry_path, json={"name": "silver"})

    assert get_error(response) == (409, "name_taken")


@pytest.mark.parametrize("active", [False, True])
def test_manager_changes_active_flag(manager_client, path, entry_path, active):
    manager_client.patch(entry_path, json={"active": not active})

    manager_client.patch(entry_path, json={"active": active})

    assert get_item_values(manager_client.get(path), "active") == [active]
