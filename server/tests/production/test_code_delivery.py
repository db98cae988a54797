from datetime import timedelta
from unittest.mock import Mock

import pytest

from sopan.adapters.sms_sender import SmsDeliveryError
from sopan.auth import code_delivery
from sopan.auth.code_delivery import deliver_code
from sopan.clock import get_now
from sopan.models import OneTimeCode


@pytest.fixture(autouse=True)
def remove_retry_delays(monkeypatch):
    delays = [0 for _ in code_delivery.RETRY_DELAYS_SECONDS]
    monkeypatch.setattr(code_delivery, "RETRY_DELAYS_SECONDS", delays)


def create_code(factory, **values):
    defaults = {
        "phone": "+918123456789",
        "client_address": "127.0.0.1",
        "expires_at": get_now() + timedelta(minutes=10),
    }
    return factory.create_row(OneTimeCode, defaults | values)


def test_retry_sends_same_code(session_factory, factory):
    sender = Mock(send_code=Mock(side_effect=[SmsDeliveryError, None]))

    deliver_code(session_factory, sender, create_code(factory).id)

    first_call, second_call = sender.send_code.call_args_list
    assert first_call == second_call


def test_delivery_stops_after_three_attempts(session_factory, factory):
    sender = Mock(send_code=Mock(side_effect=SmsDeliveryError))

    with pytest.raises(SmsDeliveryError):
        deliver_code(session_factory, sender, create_code(factory).id)

    assert sender.send_code.call_count == 3


def test_code_superseded_during_first_attempt_is_not_retried(session_factory, factory):
    def supersede_and_fail(_phone, _code):
        create_code(factory)
        raise SmsDeliveryError

    sender = Mock(send_code=Mock(side_effect=supersede_and_fail))

    deliver_code(session_factory, sender, create_code(factory).id)

    assert sender.send_code.call_count == 1


def test_expired_code_is_not_sent(session_factory, factory, sms_sender):
    deliver_code(session_factory, sms_sender, create_code(factory, expires_at=get_now()).id)

    assert sms_sender.messages == []


def test_superseded_code_is_not_sent(session_factory, factory, sms_sender):
    old_code = create_code(factory)
    create_code(factory)

    deliver_code(session_factory, sms_sender, old_code.id)

    assert sms_sender.messages == []


def test_repeated_job_sends_no_second_code(session_factory, factory, sms_sender):
    code_id = create_code(factory).id
    deliver_code(session_factory, sms_sender, code_id)

    deliver_code(session_factory, sms_sender, code_id)

    assert len(sms_sender.messages) == 1
