from django.contrib.postgres.fields import ArrayField
from django.db import models


class Brand(models.Model):
    name = models.TextField(unique=True)
    aliases = ArrayField(models.TextField(), default=list)
    distillery = models.TextField(blank=True, help_text="Parent brand that the label also names.")
    region = models.TextField(blank=True)
    country = models.TextField(blank=True)

    def __str__(self) -> str:
        return self.name


class Bottling(models.Model):
    """One release that the market prices as one."""

    class Origin(models.TextChoices):
        STARTER = "starter"
        IMPORTED = "imported"

    id = models.TextField(primary_key=True, help_text="The API's catalogId; it never changes.")
    brand = models.ForeignKey(Brand, on_delete=models.PROTECT, related_name="bottlings")
    expression = models.TextField(blank=True, help_text="Excludes brand, age and vintage.")
    aliases = ArrayField(models.TextField(), default=list)
    age_years = models.PositiveSmallIntegerField(null=True)
    vintage = models.PositiveSmallIntegerField(null=True)
    bottler = models.TextField(blank=True, help_text="Empty for an official bottling.")
    edition = models.TextField(blank=True, help_text="Era, release year, batch or cask number.")
    cask = models.TextField(blank=True)
    abv = models.FloatField(null=True)
    volume_ml = models.PositiveSmallIntegerField(default=700, help_text="700 includes 750 ml.")
    origin = models.TextField(choices=Origin.choices)
    prior = models.PositiveSmallIntegerField(help_text="1 (very rare) to 5 (ubiquitous).")

    def __str__(self) -> str:
        return self.id


class BottlingAlias(models.Model):
    """Keeps the id of a merged bottling resolving."""

    id = models.TextField(primary_key=True)
    bottling = models.ForeignKey(Bottling, on_delete=models.CASCADE, related_name="merged_ids")

    def __str__(self) -> str:
        return self.id
