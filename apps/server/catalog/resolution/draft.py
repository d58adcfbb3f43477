"""Describes the bottling to create for a title that the starter catalog lacks."""

from dataclasses import dataclass, replace

from catalog.attributes.bottler import is_retailer
from catalog.identity import Identity, build_catalog_id
from catalog.models import IMPORTED_PRIOR, Bottling
from catalog.resolution.candidates import Candidate, agrees_apart_from_abv
from catalog.resolution.display_name import clean_name
from catalog.resolution.starter_entry import StarterEntry
from catalog.resolution.title import Title
from catalog.terms import CASK_STRENGTH, LIMITED, Terms, build_terms
from catalog.text import tokenize_text

# An independent vintage bottling is a single cask of some fill, whether or not its title says so.
_INDEPENDENT_CASK_TERMS = frozenset({"single", "refill", "fill", "fresh", LIMITED})


@dataclass(frozen=True, slots=True)
class Draft:
    """`catalog_id` depends on the title and the starter catalog alone, not on earlier imports."""

    catalog_id: str
    title: Title
    base: StarterEntry | None
    """The starter bottling of which this is another size, era, batch or strength."""
    abv: float | None
    is_strength_variant: bool
    """Whether a starter bottling differs from this one in ABV alone."""


def build_draft(title: Title, candidates: list[Candidate], brand_has_malt: bool) -> Draft:
    base = _find_base(title, candidates)
    if base and title.identity.age_years is None:
        title = replace(title, identity=replace(title.identity, age_years=base.identity.age_years))
    catalog_id = build_catalog_id(_reduce_identity(title, base, brand_has_malt))
    abv = title.get_abv()
    is_strength_variant = abv is not None and any(
        agrees_apart_from_abv(title, candidate, candidates) for candidate in candidates
    )
    return Draft(catalog_id, title, base, abv, is_strength_variant)


def build_bottling(draft: Draft) -> Bottling:
    title = draft.title
    is_vintage = title.has_leading_year or title.identity.bottler or title.identity.cask_number
    vintage = title.attributes.vintage if is_vintage else title.get_stated_vintage()
    return Bottling(
        id=draft.catalog_id,
        brand=title.brand,
        expression=_format_expression(title, draft.base),
        age_years=title.identity.age_years,
        vintage=vintage,
        bottler=title.identity.bottler or "",
        edition=_format_edition(title, vintage),
        cask=clean_name(title.cask, title.brand.country),
        abv=draft.abv,
        volume_ml=title.identity.volume_ml,
        origin=Bottling.Origin.IMPORTED,
        prior=IMPORTED_PRIOR,
    )


def _find_base(title: Title, candidates: list[Candidate]) -> StarterEntry | None:
    if not candidates or candidates[0].is_age_omitted or title.identity.cask_number:
        return None
    best_fit = candidates[0].rank.get_name_fit()
    closest = [c.entry for c in candidates if c.rank.get_name_fit() == best_fit]
    if len({entry.identity.terms.distinctive for entry in closest}) > 1:
        return None
    base = min(closest, key=lambda entry: (bool(entry.identity.batch), entry.bottling.id))
    stated_terms = title.identity.terms.distinctive
    if not stated_terms <= base.allowed_terms:
        return None
    # Today's name may go without saying, but "Glenlivet 1953 15 Year Old" never had it.
    is_old_release = title.has_leading_year or title.identity.era
    omitted_terms = base.identity.terms.distinctive - title.implied_terms
    if is_old_release and omitted_terms and not stated_terms:
        return None
    return base


def _reduce_identity(title: Title, base: StarterEntry | None, brand_has_malt: bool) -> Identity:
    """Keep only what every house states, so that all spellings of a release share one id."""
    identity, attributes = title.identity, title.attributes
    if attributes.smws_code:
        return replace(identity, terms=Terms(), age_years=None, years=frozenset())
    if attributes.vintage and (identity.age_years or identity.cask_number):
        identity = replace(identity, years=frozenset([attributes.vintage]))
    if attributes.vintage and identity.cask_number:
        # Houses differ on whether the shop that bought a cask is its bottler.
        bottler = None if is_retailer(identity.bottler or "") else identity.bottler
        return replace(identity, terms=Terms(), age_years=None, bottler=bottler)

    terms = (base.identity if base else identity).terms.distinctive - {str(identity.age_years)}
    if brand_has_malt and not base:
        # "Single Malt" goes without saying, so only "Grain" tells Fuji's two 30 Year Olds apart.
        terms |= identity.terms.descriptive & {"grain"}
    if identity.cask_number:
        terms -= {"single", CASK_STRENGTH}
    if identity.bottler and attributes.vintage:
        terms -= _INDEPENDENT_CASK_TERMS
    elif attributes.vintage and identity.age_years:
        terms -= {CASK_STRENGTH, LIMITED}
    elif attributes.series:
        terms |= build_terms(tokenize_text(attributes.series), "").distinctive
    if len(title.abv_options) > 1:
        terms |= {f"{attributes.proof:g}"}
    return replace(identity, terms=Terms(terms))


def _format_expression(title: Title, base: StarterEntry | None) -> str:
    attributes = title.attributes
    # A year inside the starter expression belongs to that release alone.
    if base and base.identity.years <= {base.bottling.vintage, base.release_year}:
        parts = [base.bottling.expression]
    else:
        parts = [attributes.series or "", clean_name(title.name, title.brand.country)]
    if len(title.abv_options) > 1 and "Proof" not in parts[0]:
        parts.append(f"{attributes.proof:g} Proof")
    return " ".join(filter(None, parts))


def _format_edition(title: Title, vintage: int | None) -> str:
    identity, attributes = title.identity, title.attributes
    release_year = attributes.bottling_year if attributes.bottling_year in identity.years else None
    is_year_implied = vintage and (identity.age_years or identity.cask_number)
    parts = (
        # A year that is not known to be the vintage is shown as the title gave it.
        attributes.vintage and not vintage and str(attributes.vintage),
        release_year and not is_year_implied and f"{release_year} Release",
        identity.era,
        identity.batch and f"Batch {identity.batch}",
        identity.cask_number and f"Cask No. {identity.cask_number}",
    )
    return ", ".join(str(part) for part in parts if part)
