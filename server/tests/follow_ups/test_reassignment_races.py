import time
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from sopan.applications.reassignment import reassign_applications
from sopan.follow_ups.schemas import FollowUpCreate
from sopan.follow_ups.service import complete_follow_up, create_follow_up
from tests.support.responses import get_item_values

BODY = {"dueAt": "2030-01-01T10:00:00Z"}
SELECT_IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture
def send_reassignment(manager_client, application, other_agent):
    body = {"assigneeId": str(other_agent.id)}
    return lambda: manager_client.patch(f"/applications/{application.id}", json=body)


def commit_during_request(session, send_request):
    """Commit `session` once the request waits for one of its locks, and return the response."""
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(send_request)
        while not future.done() and not session.scalar(SELECT_IS_BLOCKING):
            time.sleep(0.005)
        session.commit()
        return future.result()


def test_follow_up_created_during_reassignment_goes_to_new_assignee(
    session, manager_client, manager, other_agent, application
):
    reassign_applications(session, manager, {application.id}, other_agent.id)
    url = f"/applications/{application.id}/follow-ups"

    response = commit_during_request(session, lambda: manager_client.post(url, json=BODY))

    assert response.json()["assigneeId"] == str(other_agent.id)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/applications/{application_id}/follow-ups"),
        ("PATCH", "/follow-ups/{follow_up_id}"),
        ("POST", "/follow-ups/{follow_up_id}/done"),
    ],
)
def test_old_assignee_gets_404_during_reassignment(
    session, agent_client, factory, manager, other_agent, application, method, path
):
    follow_up = factory.create_follow_up(application)
    url = path.format(application_id=application.id, follow_up_id=follow_up.id)
    reassign_applications(session, manager, {application.id}, other_agent.id)

    response = commit_during_request(session, lambda: agent_client.request(method, url, json=BODY))

    assert response.status_code == 404


def test_reassignment_during_creation_moves_follow_up(
    session, send_reassignment, create_client, agent, other_agent, application
):
    follow_up = create_follow_up(session, agent, application.id, FollowUpCreate(**BODY))

    commit_during_request(session, send_reassignment)

    response = create_client(other_agent).get("/follow-ups")
    assert get_item_values(response, "id") == [str(follow_up.id)]


def test_reassignment_during_completion_leaves_follow_up(
    session, send_reassignment, factory, agent, application
):
    follow_up = factory.create_follow_up(application)
    complete_follow_up(session, agent, follow_up.id)

    commit_during_request(session, send_reassignment).raise_for_status()

    assert factory.reload_row(follow_up).assignee_id == agent.id
