from smtplib import SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from devices.models import Device
from devices.tasks import send_code_mail
from devices.tests.builders import request_mail

pytestmark = pytest.mark.usefixtures("device")


def test_mail_carries_the_code_to_the_address(mailoutbox):
    response = request_mail("owner@example.com")

    assert response.status_code == 202
    [mail] = mailoutbox
    assert mail.to == ["owner@example.com"]
    assert "K7QM 4XTD" in mail.body


def test_spaces_around_the_address_are_ignored(mailoutbox):
    request_mail(" owner@example.com ")

    assert mailoutbox[0].to == ["owner@example.com"]


@pytest.mark.parametrize(
    "address", ["", "owner", "a@example.com, b@example.com", "a@example.com\nBcc: b@example.com"]
)
def test_invalid_address_is_named(address):
    response = request_mail(address)

    assert response.status_code == 400
    assert response.json()["detail"].startswith("address: ")


def test_mail_is_throttled_per_device(set_throttle_rate):
    set_throttle_rate("device_mail_per_device", "1/day")
    request_mail("first@example.com")

    assert request_mail("second@example.com").status_code == 429


@pytest.mark.parametrize("spelling", ["owner@example.com", "Ow.ner+phone@EXAMPLE.com"])
def test_mail_is_throttled_per_address_across_devices(set_throttle_rate, spelling):
    set_throttle_rate("device_mail_per_address", "1/day")
    Device.objects.create(code="22222222")
    request_mail("owner@example.com")

    assert request_mail(spelling, "22222222").status_code == 429


def test_server_without_mail_settings_returns_503(settings):
    settings.IS_MAIL_CONFIGURED = False

    response = request_mail()

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_unreachable_task_queue_returns_503(monkeypatch):
    monkeypatch.setattr(send_code_mail, "apply_async", Mock(side_effect=OperationalError))

    assert request_mail().status_code == 503


def test_mail_is_retried_after_an_smtp_failure(monkeypatch):
    send_mail = Mock(side_effect=[SMTPServerDisconnected, 1])
    monkeypatch.setattr("devices.tasks.send_mail", send_mail)

    request_mail()

    assert send_mail.call_count == 2


def test_code_deleted_before_its_mail_is_not_sent(device, mailoutbox):
    device_id = device.pk
    device.delete()

    send_code_mail(device_id, "owner@example.com")

    assert mailoutbox == []
