from django.conf import settings

from common.errors import ServiceUnavailableError
from common.throttling import RateLimit
from devices.models import Device
from devices.tasks import queue_private_task, send_code_mail


class MailUnavailableError(ServiceUnavailableError):
    default_code = "mail_unavailable"
    default_detail = "The server cannot send mail."


def queue_code_mail(device: Device, address: str) -> None:
    if not settings.IS_MAIL_CONFIGURED:
        raise MailUnavailableError
    RateLimit("device_mail_per_device", str(device.pk)).consume()
    RateLimit("device_mail_per_address", _normalize_mailbox(address)).consume()
    if not queue_private_task(send_code_mail, device.pk, address):
        raise MailUnavailableError


def _normalize_mailbox(address: str) -> str:
    """Give the same text for spellings that usually reach one mailbox."""
    local_part, _, domain = address.lower().rpartition("@")
    return f"{local_part.partition('+')[0].replace('.', '')}@{domain}"
