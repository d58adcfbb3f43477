from django.db import models

from catalog.models import Bottling

# A sale's URL is part of an index entry, which PostgreSQL limits to 2,704 bytes.
MAX_URL_LENGTH = 2_048


class AuctionHouse(models.Model):
    name = models.TextField(unique=True)
    search_url_template = models.TextField(blank=True, help_text="Contains {query}.")

    def __str__(self) -> str:
        return self.name


class AuctionSale(models.Model):
    # Every query is served by an index in Meta; one per foreign key would only slow imports.
    bottling = models.ForeignKey(
        Bottling, on_delete=models.PROTECT, related_name="auction_sales", db_index=False
    )
    auction_house = models.ForeignKey(
        AuctionHouse, on_delete=models.PROTECT, related_name="sales", db_index=False
    )
    lot_id = models.TextField()
    title = models.TextField()
    sold_at = models.DateField()
    hammer = models.BigIntegerField(help_text="Minor units of currency.")
    currency = models.CharField(max_length=3)
    url = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["lot_id", "auction_house"], name="sale_lot_unique"),
            models.CheckConstraint(condition=models.Q(hammer__gt=0), name="sale_hammer_positive"),
            models.CheckConstraint(
                condition=models.Q(url="") | models.Q(url__startswith="https://"),
                name="sale_url_https",
            ),
        ]
        indexes = [
            # A bottling's sales are scattered over the table, so a valuation reads only this index.
            models.Index(
                fields=["bottling", "-sold_at", "-id"],
                include=["auction_house", "currency", "hammer", "url"],
                name="sale_bottling_valuation",
            )
        ]

    def __str__(self) -> str:
        return f"{self.lot_id}: {self.title}"


class SalesRevision(models.Model):
    """One row, whose token database triggers replace whenever a sale or a house changes."""

    token = models.UUIDField()

    def __str__(self) -> str:
        return str(self.token)


class LotCorrection(models.Model):
    """An operator's decision about one lot; imports apply it instead of resolving the title."""

    auction_house = models.ForeignKey(AuctionHouse, on_delete=models.PROTECT, db_index=False)
    lot_id = models.TextField()
    bottling = models.ForeignKey(
        Bottling,
        on_delete=models.PROTECT,
        related_name="lot_corrections",
        null=True,
        help_text="Null excludes the lot.",
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["lot_id", "auction_house"], name="correction_lot_unique"
            )
        ]

    def __str__(self) -> str:
        return f"{self.lot_id}: {self.bottling_id or 'excluded'}"


class RetailPrice(models.Model):
    bottling = models.ForeignKey(
        Bottling, on_delete=models.PROTECT, related_name="retail_prices", db_index=False
    )
    source = models.TextField()
    market = models.CharField(max_length=6, help_text="ISO 3166 code, such as GB or CA-BC.")
    includes_tax = models.BooleanField()
    date = models.DateField()
    amount = models.BigIntegerField(help_text="Minor units of currency.")
    currency = models.CharField(max_length=3)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["bottling", "source", "market", "date"], name="retail_listing_unique"
            ),
            models.CheckConstraint(condition=models.Q(amount__gt=0), name="retail_amount_positive"),
        ]

    def __str__(self) -> str:
        return f"{self.bottling_id} at {self.source} on {self.date}"


class RetailExclusion(models.Model):
    """An operator's decision that a source's price for a bottling is wrong."""

    bottling = models.ForeignKey(
        Bottling, on_delete=models.PROTECT, related_name="retail_exclusions", db_index=False
    )
    source = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["bottling", "source"], name="retail_exclusion_unique")
        ]

    def __str__(self) -> str:
        return f"{self.bottling_id} at {self.source}"


class ExchangeRate(models.Model):
    """A currency's newest ECB reference rate; no conversion uses an older one."""

    currency = models.CharField(max_length=3, primary_key=True)
    date = models.DateField()
    units_per_euro = models.DecimalField(max_digits=18, decimal_places=6)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=models.Q(units_per_euro__gt=0), name="rate_positive")
        ]

    def __str__(self) -> str:
        return f"{self.currency} on {self.date}"
