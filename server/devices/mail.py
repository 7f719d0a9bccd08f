import logging
from typing import Any

from django.conf import settings
from django.utils.crypto import salted_hmac
from kombu.exceptions import OperationalError
from rest_framework.exceptions import Throttled

from common.errors import ServiceUnavailableError
from common.throttling import RateLimit
from devices.models import Device
from devices.tasks import send_code_mail

logger = logging.getLogger(__name__)

# Celery logs `argsrepr` in place of the arguments, and discards a task after `expires` seconds.
TASK_OPTIONS: dict[str, Any] = {"argsrepr": "(redacted)", "expires": 3_600, "retry": False}


class MailUnavailableError(ServiceUnavailableError):
    default_code = "mail_unavailable"
    default_detail = "The server cannot send mail."


def queue_code_mail(device: Device, address: str) -> None:
    if not settings.IS_MAIL_CONFIGURED:
        raise MailUnavailableError
    for limit in (
        RateLimit("device_mail_per_device", str(device.pk)),
        RateLimit("device_mail_per_address", _hash_mailbox(address)),
    ):
        if wait_seconds := limit.consume():
            raise Throttled(wait_seconds)
    try:
        send_code_mail.apply_async((device.pk, address), **TASK_OPTIONS)
    except OperationalError as error:
        logger.warning("The task queue refused a code mail")
        raise MailUnavailableError from error


def _hash_mailbox(address: str) -> str:
    """Give the same keyed hash for spellings that usually reach one mailbox."""
    local_part, _, domain = address.lower().rpartition("@")
    mailbox = f"{local_part.partition('+')[0].replace('.', '')}@{domain}"
    return salted_hmac(__name__, mailbox, algorithm="sha256").hexdigest()
