from dataclasses import dataclass


@dataclass(frozen=True, slots=True)
class BrandEntry:
    name: str
    aliases: tuple[str, ...] = ()
    parent_name: str = ""
    region: str = ""
    country: str = ""
    phrases: tuple[str, ...] = ()

    @property
    def spellings(self) -> tuple[str, ...]:
        return (self.name, *self.aliases)


@dataclass(frozen=True, slots=True)
class BottlerEntry:
    name: str
    aliases: tuple[str, ...]
    series: tuple[str, ...]
    is_retailer: bool

    @property
    def spellings(self) -> tuple[str, ...]:
        return (self.name, *self.aliases, *self.series)


@dataclass(frozen=True, slots=True)
class Entry:
    """A catalog bottling, or with `catalog_id` None a whisky as read from its label."""

    brand: BrandEntry
    catalog_id: str | None = None
    expression: str = ""
    aliases: tuple[str, ...] = ()
    bottler: str = ""
    edition: str = ""
    cask: str = ""
    subtitle: str = ""
    age_years: int | None = None
    vintage: int | None = None
    abv: float | None = None
    volume_ml: int | None = None
    prior: int = 0
    share_of_brand: float = 0
    """The estimated share of the brand's bottles in circulation."""

    @property
    def is_listed(self) -> bool:
        """Whether the name is the catalog's, as it also is for an unlisted size without an id."""
        return self.prior > 0
