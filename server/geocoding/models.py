from django.db import models


class RankingFields(models.Model):
    """What a search filters and ranks by. Each name repeats it, so that a search needs no join."""

    lat = models.FloatField()
    lon = models.FloatField()
    population = models.IntegerField()
    country_code = models.TextField()
    region_code = models.TextField()  # Such as "US.TX".

    class Meta:
        abstract = True


class Town(RankingFields):
    id = models.IntegerField(primary_key=True)  # The GeoNames id.
    name = models.TextField()
    country_name = models.TextField()
    region_name = models.TextField()

    class Meta:
        indexes = [models.Index(fields=["lat", "lon"], name="town_position")]

    def __str__(self) -> str:
        return self.name


class TownName(RankingFields):
    """One normalized spelling of a town."""

    # The tables are only ever replaced together, and a constraint would double the load time.
    town = models.ForeignKey(
        Town, models.DO_NOTHING, related_name="names", db_constraint=False, db_index=False
    )
    # The C collation lets a plain B-tree serve LIKE 'prefix%'.
    text = models.TextField(db_collation="C")
    is_alternate = models.BooleanField()
    # A prefix of a few letters matches thousands of names, so it searches only the prominent ones.
    is_prominent = models.BooleanField()

    class Meta:
        indexes = [
            models.Index(fields=["text"], name="town_name_text"),
            models.Index(
                fields=["text"], name="town_name_prominent", condition=models.Q(is_prominent=True)
            ),
        ]

    def __str__(self) -> str:
        return self.text


class Qualifier(models.Model):
    """Normalized text that can follow a town's name, such as "finland", "tx" or "texas usa"."""

    text = models.TextField(db_collation="C")
    area_code = models.TextField()  # A Town.country_code or a Town.region_code.

    class Meta:
        indexes = [models.Index(fields=["text"], name="qualifier_text")]

    def __str__(self) -> str:
        return self.text


class GazetteerVersion(models.Model):
    """Identifies the loaded data, so that loading it again does nothing."""

    fingerprint = models.TextField()

    def __str__(self) -> str:
        return self.fingerprint
