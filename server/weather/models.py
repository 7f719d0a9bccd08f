from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models


class ShapeFields(models.Model):
    """An area as WKB in longitude and latitude, with its bounds for a first filter in SQL."""

    shape = models.BinaryField(null=True)
    west = models.FloatField(null=True)
    south = models.FloatField(null=True)
    east = models.FloatField(null=True)
    north = models.FloatField(null=True)

    class Meta:
        abstract = True


class AlertZone(ShapeFields):
    key = models.TextField(primary_key=True)  # "<scheme>:<code>", such as "UGC:MTZ014".

    class Meta:
        indexes = [models.Index(fields=["south", "north", "west", "east"], name="zone_bounds")]

    def __str__(self) -> str:
        return self.key


class AlertMessage(models.Model):
    """A CAP message. It outlives its alerts, because an older message can arrive after it."""

    key = models.TextField(primary_key=True)  # "<sender>,<identifier>".
    # The key of the first message in the chain of updates.
    original_key = models.TextField()
    superseded_keys = ArrayField(models.TextField())
    is_superseded = models.BooleanField()
    feed_name = models.TextField()
    sent_at = models.DateTimeField()
    retained_until = models.DateTimeField()

    class Meta:
        indexes = [GinIndex(fields=["superseded_keys"], name="message_superseded_keys")]

    def __str__(self) -> str:
        return self.key


class AlertInfo(ShapeFields):
    """One `info` block of a message. It covers its shape and its zones."""

    message = models.ForeignKey(AlertMessage, models.CASCADE, related_name="infos")
    language = models.TextField()
    event = models.TextField()
    severity = models.TextField()
    start = models.DateTimeField()
    end = models.DateTimeField(null=True)
    # Equals `end` when the issuer gave one.
    expires_at = models.DateTimeField(db_index=True)
    headline = models.TextField()
    text = models.TextField()
    instruction = models.TextField()
    area = models.TextField()
    sender = models.TextField()
    zone_keys = ArrayField(models.TextField())

    def __str__(self) -> str:
        return self.event


class AlertFeedState(models.Model):
    """The outcome of a feed's latest poll."""

    name = models.TextField(primary_key=True)
    polled_at = models.DateTimeField()
    is_failing = models.BooleanField()
    # False when a document could not be read, or an alert could not be located.
    is_complete = models.BooleanField(default=False)
    # The index entries that are stored, and need no download until they change.
    stored_entry_keys = ArrayField(models.TextField(), default=list)

    def __str__(self) -> str:
        return self.name
