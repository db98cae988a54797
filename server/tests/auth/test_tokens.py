from datetime import timedelta

import pytest

from sopan.auth.service import issue_tokens
from sopan.clock import get_now


@pytest.fixture
def tokens(settings, factory, agent):
    return issue_tokens(settings, factory.create_auth_session(agent)).model_dump(by_alias=True)


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


def test_access_token_expires_after_fifteen_minutes(client, tokens, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=15))

    assert get_profile(client, tokens["accessToken"]).status_code == 401


def test_refresh_returns_working_access_token(client, tokens, time_machine):
    time_machine.move_to(get_now() + timedelta(days=1))

    new_tokens = refresh_tokens(client, tokens).json()

    assert get_profile(client, new_tokens["accessToken"]).status_code == 200


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert get_profile(client, tokens["refreshToken"]).status_code == 401


def test_member_stays_signed_in_after_lost_refresh_responses(client, tokens):
    refresh_tokens(client, tokens)
    refresh_tokens(client, tokens)

    received_tokens = refresh_tokens(client, tokens).json()

    assert refresh_tokens(client, received_tokens).status_code == 200


def test_replaced_refresh_token_revokes_auth_session(client, tokens):
    second_tokens = refresh_tokens(client, tokens).json()
    third_tokens = refresh_tokens(client, second_tokens).json()

    refresh_tokens(client, tokens)

    assert get_profile(client, third_tokens["accessToken"]).status_code == 401


def test_auth_session_expires_after_thirty_idle_days(client, tokens, time_machine):
    time_machine.move_to(get_now() + timedelta(days=30))

    assert refresh_tokens(client, tokens).status_code == 401


def test_auth_session_expires_after_ninety_days_of_use(client, tokens, time_machine):
    for _ in range(3):
        time_machine.move_to(get_now() + timedelta(days=29))
        tokens = refresh_tokens(client, tokens).raise_for_status().json()
    time_machine.move_to(get_now() + timedelta(days=3))

    assert refresh_tokens(client, tokens).status_code == 401


def test_deactivated_member_cannot_refresh(client, factory, agent, tokens):
    factory.update_row(agent, active=False)

    assert refresh_tokens(client, tokens).status_code == 401


def test_sign_out_revokes_access_token(client, tokens):
    client.post("/auth/sign-out", json=tokens)

    assert get_profile(client, tokens["accessToken"]).status_code == 401


def test_sign_out_revokes_refresh_token(client, tokens):
    client.post("/auth/sign-out", json=tokens)

    assert refresh_tokens(client, tokens).status_code == 401


def test_demotion_applies_to_existing_access_token(factory, manager, manager_client):
    factory.update_row(manager, role="agent")

    assert manager_client.get("/members").status_code == 403
