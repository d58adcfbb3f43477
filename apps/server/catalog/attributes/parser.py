from collections.abc import Mapping
from dataclasses import dataclass

from catalog.attributes.age import extract_age
from catalog.attributes.batch import extract_batch
from catalog.attributes.bottler import extract_bottler
from catalog.attributes.cask_number import discard_bottle_number, extract_cask_number
from catalog.attributes.smws_code import SMWS_BOTTLER, extract_smws_code
from catalog.attributes.strength import extract_strength
from catalog.attributes.volume import extract_volume
from catalog.attributes.working_text import WorkingText
from catalog.attributes.years import extract_years
from catalog.text import split_words


@dataclass(frozen=True, slots=True)
class Attributes:
    """What a text states about a bottle. None means that it does not say."""

    age_years: int | None
    vintage: int | None
    bottling_year: int | None
    era: str | None
    """A decade ("1980s") or the end of a label design ("pre-2017")."""
    abv: float | None
    proof: float | None
    is_british_proof: bool
    volume_ml: int | None
    """700 for every full bottle, including 750 ml."""
    batch: str | None
    cask_number: str | None
    bottler: str | None
    series: str | None
    smws_code: str | None
    sources: Mapping[str, str]
    """The text that stated each attribute, by field name. A bottler implied by its series or by
    an SMWS code has no "bottler" entry."""
    words: tuple[str, ...]
    """The normalized words that state no attribute, in order. They include the brand."""
    remainder: str
    """The source text of `words`, with working_text.GAP in place of each consumed character."""


def parse_attributes(text: str) -> Attributes:
    """Parse label text (lines joined by newlines), a query, a lot title or a price-list name."""
    working_text = WorkingText(text)
    # The order matters: numbers with a unit or a keyword are consumed before bare numbers.
    discard_bottle_number(working_text)
    smws_code = extract_smws_code(working_text)
    bottler = extract_bottler(working_text)
    strength = extract_strength(working_text)
    volume_ml = extract_volume(working_text)
    age_years = extract_age(working_text)
    batch = extract_batch(working_text)
    cask_number = extract_cask_number(working_text)
    years = extract_years(working_text, age_years)
    return Attributes(
        age_years=age_years,
        vintage=years.vintage,
        bottling_year=years.bottling_year,
        era=years.era,
        abv=strength.abv,
        proof=strength.proof,
        is_british_proof=strength.is_british_proof,
        volume_ml=volume_ml,
        batch=batch,
        cask_number=cask_number,
        bottler=SMWS_BOTTLER if smws_code else bottler.name,
        series=bottler.series,
        smws_code=smws_code,
        sources=working_text.sources,
        words=tuple(split_words(working_text.folded)),
        remainder=working_text.remainder,
    )
