from django.db import models

from devices.codes import CODE_LENGTH

MAX_FIX_COUNT = 200


class Device(models.Model):
    code = models.CharField(max_length=CODE_LENGTH, unique=True)
    last_upload_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        # The code is a credential, so it stays out of every representation.
        return f"Device {self.pk}"


class Fix(models.Model):
    # The unique constraint's index also serves lookups by device.
    device = models.ForeignKey(Device, models.CASCADE, related_name="fixes", db_index=False)
    # The time that the phone sent. It identifies the fix when an upload is repeated.
    reported_at = models.DateTimeField()
    # `reported_at`, or the time of the upload if that is earlier.
    recorded_at = models.DateTimeField()
    lat = models.FloatField()
    lon = models.FloatField()
    acc_m = models.FloatField()
    battery_pct = models.PositiveSmallIntegerField(null=True)

    class Meta:
        ordering = ["-recorded_at", "-reported_at"]
        constraints = [
            models.UniqueConstraint(fields=["device", "reported_at"], name="unique_fix_per_time")
        ]

    def __str__(self) -> str:
        return f"Fix {self.pk}"
