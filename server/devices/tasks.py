from datetime import timedelta

from celery import shared_task
from django.core.mail import send_mail
from django.utils import timezone

from devices.codes import format_code
from devices.models import Device, Fix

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


# smtplib's errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), max_retries=4, retry_backoff=30)
def send_code_mail(device_id: int, address: str) -> None:
    device = Device.objects.filter(pk=device_id).first()
    if device:
        send_mail(MAIL_SUBJECT, MAIL_TEXT.format(code=format_code(device.code)), None, [address])


@shared_task
def erase_inactive_device_fixes() -> None:
    """The codes stay valid, so a phone that returns logs to the code that its owner saved."""
    Fix.objects.filter(device__last_upload_at__lt=timezone.now() - FIX_RETENTION).delete()
