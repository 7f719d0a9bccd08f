import logging
from datetime import timedelta
from typing import Any

from celery import Task, shared_task
from django.core.mail import send_mail
from django.db import OperationalError as DatabaseOutageError
from django.utils import timezone
from kombu.exceptions import OperationalError as BrokerOutageError

from devices.codes import format_code
from devices.log import store_fixes
from devices.models import Device, Fix
from devices.stream import publish_fixes

logger = logging.getLogger(__name__)

# Celery logs `argsrepr` in place of the arguments, and discards a task after `expires` seconds.
PRIVATE_TASK_OPTIONS: dict[str, Any] = {"argsrepr": "(redacted)", "expires": 3_600, "retry": False}

FIX_RETENTION = timedelta(days=90)

MAIL_SUBJECT = "Your Trigpoint pairing code"
MAIL_TEXT = """\
Your Find Device pairing code is

    {code}

If you lose your phone, open Trigpoint on any other phone, choose Find
Device and enter this code to see where yours was last.

Keep this email to yourself: anyone with the code can see where your phone
is. To cancel the code, choose New code in Find Device on your phone.

If you did not ask for this email, you can delete it. Your address has not
been kept.
"""


def queue_private_task(task: "Task[Any, None]", *arguments: Any) -> bool:
    """Queue `task` without logging its `arguments`. Return False while Redis is down."""
    try:
        task.apply_async(arguments, **PRIVATE_TASK_OPTIONS)
    except BrokerOutageError:
        logger.warning("The task queue refused %s", task.name)
        return False
    return True


# smtplib's errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError, DatabaseOutageError), max_retries=4, retry_backoff=30)
def send_code_mail(device_id: int, address: str) -> None:
    device = Device.objects.filter(pk=device_id).first()
    if device:
        send_mail(MAIL_SUBJECT, MAIL_TEXT.format(code=format_code(device.code)), None, [address])


@shared_task(autoretry_for=(DatabaseOutageError,), max_retries=4, retry_backoff=30)
def store_unconfirmed_fix(code: str, values: dict[str, Any]) -> None:
    """Store a fix from a client that must not learn whether `code` exists."""
    device = Device.objects.filter(code=code).first()
    if device:
        publish_fixes(device, store_fixes(device, [values]))


@shared_task
def erase_inactive_device_fixes() -> None:
    """The codes stay valid, so a phone that returns logs to the code that its owner saved."""
    Fix.objects.filter(device__last_upload_at__lt=timezone.now() - FIX_RETENTION).delete()
