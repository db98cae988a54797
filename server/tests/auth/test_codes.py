from datetime import timedelta

import pytest
from sqlalchemy import select

from sopan.clock import get_now
from sopan.errors import ServiceUnavailableError
from sopan.models import OneTimeCode
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error, get_field_errors

PHONE = "+918123456789"
WRONG_CODE = "0"


@pytest.fixture
def member(factory, organisation):
    return factory.create_member(organisation, phone=PHONE, name="Ravi Kumar")


@pytest.fixture
def obtain_code(client, sms_sender):
    def request_and_read_code():
        request_code(client).raise_for_status()
        return sms_sender.get_last_code()

    return request_and_read_code


def request_code(client, phone=PHONE):
    return client.post("/auth/code", json={"phone": phone})


def verify_code(client, code):
    return client.post("/auth/verify", json={"phone": PHONE, "code": code})


def exhaust_attempts(client):
    for _ in range(5):
        verify_code(client, WRONG_CODE)


def test_member_signs_in_with_delivered_code(client, member, obtain_code):
    access_token = verify_code(client, obtain_code()).json()["accessToken"]

    response = client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["name"] == "Ravi Kumar"


def test_only_hash_of_code_is_stored(session_factory, obtain_code):
    obtain_code()

    with session_factory() as session:
        assert session.scalar(select(OneTimeCode.code_hash)).startswith("$pbkdf2-sha256$")


def test_unknown_number_gets_no_membership_after_correct_code(client, obtain_code):
    assert get_error(verify_code(client, obtain_code())) == (403, "no_membership")


def test_wrong_code_does_not_reveal_missing_membership(client, obtain_code):
    obtain_code()

    assert get_error(verify_code(client, WRONG_CODE)) == (422, "invalid_code")


def test_deactivated_member_gets_no_membership(client, factory, member, obtain_code):
    factory.update_row(member, active=False)

    assert get_error(verify_code(client, obtain_code())) == (403, "no_membership")


def test_code_works_once(client, member, obtain_code):
    code = obtain_code()
    verify_code(client, code)

    assert get_error(verify_code(client, code)) == (422, "invalid_code")


def test_resend_supersedes_previous_code(client, member, obtain_code):
    previous_code = obtain_code()
    obtain_code()

    assert get_error(verify_code(client, previous_code)) == (422, "invalid_code")


def test_code_expires_after_ten_minutes(client, member, obtain_code, time_machine):
    code = obtain_code()
    time_machine.move_to(get_now() + timedelta(minutes=10))

    assert get_error(verify_code(client, code)) == (422, "invalid_code")


def test_sixth_send_in_an_hour_gets_429_with_retry_after(client, time_machine):
    time_machine.move_to(get_now(), tick=False)
    for _ in range(5):
        request_code(client)
        time_machine.shift(timedelta(minutes=2))

    response = request_code(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "3000")


def test_send_limit_ends_after_an_hour(client, time_machine):
    for _ in range(5):
        request_code(client)
    time_machine.move_to(get_now() + timedelta(hours=1))

    assert request_code(client).status_code == 204


def test_send_limit_holds_under_parallel_requests(client):
    responses = run_in_parallel([lambda: request_code(client)] * 9)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [429] * 4


def test_sends_are_limited_per_client_address(client, settings):
    settings.code_sends_per_address_per_hour = 1
    request_code(client, "8123400001")

    assert get_error(request_code(client, "8123400002")) == (429, "too_many_code_sends")


def test_send_that_was_not_enqueued_keeps_previous_code_valid(
    client, member, obtain_code, job_queue, monkeypatch
):
    def raise_outage(_job):
        raise ServiceUnavailableError("job queue is unavailable")

    code = obtain_code()
    monkeypatch.setattr(job_queue, "enqueue_job", raise_outage)
    request_code(client)

    assert verify_code(client, code).status_code == 200


def test_foreign_number_is_refused_by_default(client):
    response = request_code(client, "+447700900123")

    assert get_field_errors(response) == {"phone": "country_not_allowed"}


def test_foreign_number_with_allowed_country_code_gets_code(client, settings):
    settings.allowed_country_codes = ("+91", "+44")

    assert request_code(client, "+44 7700 900123").status_code == 204


def test_five_wrong_codes_block_correct_code(client, member, obtain_code):
    code = obtain_code()
    exhaust_attempts(client)

    assert get_error(verify_code(client, code)) == (429, "too_many_code_attempts")


def test_resend_does_not_reset_wrong_code_count(client, member, obtain_code):
    exhaust_attempts(client)

    assert verify_code(client, obtain_code()).status_code == 429


def test_wrong_code_limit_ends_after_twenty_minutes(client, member, obtain_code, time_machine):
    exhaust_attempts(client)
    time_machine.move_to(get_now() + timedelta(minutes=20))

    assert verify_code(client, obtain_code()).status_code == 200


def test_wrong_code_limit_holds_under_parallel_requests(client, obtain_code):
    obtain_code()

    responses = run_in_parallel([lambda: verify_code(client, WRONG_CODE)] * 9)

    assert sorted(response.status_code for response in responses) == [422] * 5 + [429] * 4
