from dataclasses import dataclass, replace

from catalog.identity import Identity, build_name_terms, build_starter_identity, parse_name
from catalog.models import Bottling
from catalog.terms import Terms, build_terms, canonicalize_words
from catalog.text import tokenize_text


@dataclass(frozen=True, slots=True)
class StarterEntry:
    """A starter bottling, parsed for comparison with titles."""

    bottling: Bottling
    identity: Identity
    release_year: int | None
    batches: frozenset[str | None]
    """The entry's batch, and one that an alias names: every Monkey Shoulder is "Batch 27"."""
    names: tuple[Terms, ...]
    """The terms of the expression, then those of its other names."""
    allowed_terms: frozenset[str]
    """Every distinctive term that a title for this bottling may contain."""


def build_starter_entry(bottling: Bottling) -> StarterEntry:
    attributes = parse_name(bottling.expression, bottling.edition)
    identity = build_starter_identity(bottling, attributes)
    aliases = [parse_name(alias, bottling.edition) for alias in bottling.aliases]
    alias_names = [build_name_terms(bottling, alias) for alias in aliases]
    batches = frozenset([identity.batch, *(alias.batch for alias in aliases if alias.batch)])
    names = (identity.terms, *alias_names, *_build_name_without_brand(bottling, identity.terms))
    optional_words = tokenize_text(f"{bottling.cask} {bottling.subtitle}")
    allowed_terms = build_terms(optional_words, bottling.brand.country).distinctive.union(
        {str(bottling.age_years)}, *(name.distinctive for name in names)
    )
    return StarterEntry(bottling, identity, attributes.bottling_year, batches, names, allowed_terms)


def _build_name_without_brand(bottling: Bottling, name: Terms) -> list[Terms]:
    """Return "Black" for "Black Bowmore", because a title names the brand only once."""
    distinctive = name.distinctive.difference(
        canonicalize_words(tokenize_text(bottling.brand.name))
    )
    is_shortened = distinctive and distinctive != name.distinctive
    return [replace(name, distinctive=distinctive)] if is_shortened else []
