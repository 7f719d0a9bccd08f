"""Changes to a device's log. Each locks the device's row first, so they run one at a time."""

from typing import Any

from django.db import transaction
from django.utils import timezone

from devices.models import MAX_FIX_COUNT, Device, Fix
from devices.registry import UnknownCodeError


@transaction.atomic
def store_fixes(device: Device, batch: list[dict[str, Any]]) -> list[Fix]:
    """Add `batch`, keep the latest `MAX_FIX_COUNT` fixes, and return the new ones."""
    upload_time = timezone.now()
    if not Device.objects.filter(pk=device.pk).update(last_upload_at=upload_time):
        raise UnknownCodeError

    values_by_time = {values["reported_at"]: values for values in batch}
    stored_fixes = device.fixes.filter(reported_at__in=values_by_time).order_by()
    stored_times = set(stored_fixes.values_list("reported_at", flat=True))
    new_fixes = Fix.objects.bulk_create(
        Fix(device=device, recorded_at=min(reported_at, upload_time), **values)
        for reported_at, values in sorted(values_by_time.items(), reverse=True)
        if reported_at not in stored_times
    )
    device.fixes.filter(pk__in=device.fixes.values("pk")[MAX_FIX_COUNT:]).delete()
    return new_fixes


@transaction.atomic
def delete_device(device: Device) -> None:
    # Without the lock, a concurrent upload could add fixes after the cascade has deleted the rest.
    locked_device = Device.objects.select_for_update().filter(pk=device.pk).first()
    if locked_device:
        locked_device.delete()
