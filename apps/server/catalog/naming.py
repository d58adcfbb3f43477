"""The names of a bottling that users see."""

from catalog.models import STANDARD_VOLUME_ML, Bottling


def format_expression(expression: str, age_years: int | None, vintage: int | None) -> str:
    """Return the name without the brand, such as "1969 18 Year Old Sherry Oak"."""
    age = f"{age_years} Year Old" if age_years else ""
    return " ".join(str(part) for part in (vintage, age, expression) if part)


def get_display_expression(bottling: Bottling) -> str:
    return format_expression(bottling.expression, bottling.age_years, bottling.vintage)


def get_full_name(bottling: Bottling) -> str:
    """Return the name that tells `bottling` from all others, as an auction house would title it."""
    parts = (
        bottling.brand.name,
        get_display_expression(bottling),
        bottling.bottler,
        bottling.edition,
        "" if bottling.volume_ml == STANDARD_VOLUME_ML else _format_volume(bottling.volume_ml),
    )
    return " ".join(part for part in parts if part)


def _format_volume(volume_ml: int) -> str:
    return f"{volume_ml / 1000:g} Litre" if volume_ml >= 1000 else f"{volume_ml / 10:g}cl"
