from django.contrib.postgres.fields import ArrayField
from django.db import models

STANDARD_VOLUME_ML = 700
AGE_RANGE = (1, 100)
ABV_RANGE = (30, 95)
VINTAGE_RANGE = (1850, 2100)
PRIOR_RANGE = (1, 5)
IMPORTED_PRIOR = 1


class Brand(models.Model):
    name = models.TextField(unique=True)
    aliases = ArrayField(models.TextField(), default=list)
    distillery = models.TextField(blank=True, help_text="Parent brand that the label also names.")
    region = models.TextField(blank=True)
    country = models.TextField(blank=True)
    phrases = ArrayField(
        models.TextField(), default=list, help_text="Mottos and signatures on many of its labels."
    )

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
    subtitle = models.TextField(blank=True, help_text="The rest of the name; no part of the id.")
    age_years = models.PositiveSmallIntegerField(null=True)
    vintage = models.PositiveSmallIntegerField(null=True)
    bottler = models.TextField(blank=True, help_text="Empty for an official bottling.")
    edition = models.TextField(blank=True, help_text="Era, release year, batch or cask number.")
    cask = models.TextField(blank=True)
    abv = models.FloatField(null=True)
    volume_ml = models.PositiveSmallIntegerField(
        default=STANDARD_VOLUME_ML, help_text="700 includes 750 ml."
    )
    origin = models.TextField(choices=Origin.choices)
    prior = models.PositiveSmallIntegerField(help_text="1 (very rare) to 5 (ubiquitous).")

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="bottling_id_is_slug", condition=models.Q(id__regex=r"^[a-z0-9-]+$")
            ),
            models.CheckConstraint(
                name="bottling_age_in_range", condition=models.Q(age_years__range=AGE_RANGE)
            ),
            models.CheckConstraint(
                name="bottling_vintage_in_range", condition=models.Q(vintage__range=VINTAGE_RANGE)
            ),
            models.CheckConstraint(
                name="bottling_abv_in_range", condition=models.Q(abv__range=ABV_RANGE)
            ),
            models.CheckConstraint(
                name="bottling_volume_is_positive", condition=models.Q(volume_ml__gt=0)
            ),
            models.CheckConstraint(
                name="bottling_prior_in_range", condition=models.Q(prior__range=PRIOR_RANGE)
            ),
        ]

    def __str__(self) -> str:
        return self.id


class BottlingAlias(models.Model):
    """Keeps the id of a merged bottling resolving."""

    id = models.TextField(primary_key=True)
    bottling = models.ForeignKey(Bottling, on_delete=models.CASCADE, related_name="merged_ids")
    merged_fields = models.JSONField(
        default=dict, help_text="The merged bottling's fields, so that its titles still match."
    )

    def __str__(self) -> str:
        return self.id


class CatalogRevision(models.Model):
    """One write to the catalog. The highest id is the catalog version."""

    starter_checksum = models.TextField(
        blank=True, help_text="SHA-256 of the data files, if this write loaded them."
    )

    def __str__(self) -> str:
        return str(self.pk)
