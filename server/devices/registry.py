"""Issues codes, and resolves them for every route that takes one."""

from rest_framework.exceptions import NotFound

from common.throttling import RateLimit
from devices.codes import generate_code, parse_code
from devices.models import Device


class UnknownCodeError(NotFound):
    default_code = "unknown_code"
    default_detail = "No device has this code."


def register_device() -> Device:
    while True:
        device, is_created = Device.objects.get_or_create(code=generate_code())
        if is_created:
            return device


def find_device(code_text: str, client_id: str) -> Device:
    """Return the device, or raise `UnknownCodeError` and count the failure against the client.

    A client over the limit gets `Throttled` for valid codes too: otherwise it could keep guessing.
    """
    failed_lookup_limit = RateLimit("device_failed_lookup", client_id)
    failed_lookup_limit.check_remaining()
    code = parse_code(code_text)
    device = Device.objects.filter(code=code).first() if code else None
    if device is None:
        # Repeating a guess reveals nothing, and an app with an erased code does repeat it.
        failed_lookup_limit.consume_once(code or "")
        raise UnknownCodeError
    # Simultaneous guesses all pass the first check, before any of them is counted.
    failed_lookup_limit.check_remaining()
    return device
