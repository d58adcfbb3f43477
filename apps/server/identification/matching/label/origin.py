"""The country and the Scotch region that a label states."""

from collections.abc import Mapping

from identification.matching.label.label_text import LabelText

MIN_ORIGIN_QUALITY = 0.6
# Phrases are written without spaces. "Bourbon" alone is often only the cask.
PHRASES_BY_COUNTRY = {
    "Scotland": ("scotch", "scotland", "scottish", "speyside", "islay"),
    "Ireland": ("irish", "ireland"),
    "United States": ("kentucky", "tennessee", "straightbourbon", "bourbonwhiskey"),
    "Canada": ("canadian", "canada"),
    "Japan": ("japanese", "japan"),
    "India": ("indian", "india"),
    "Taiwan": ("taiwan",),
    "Wales": ("welsh", "wales"),
}
# Speyside and island whiskies may call themselves Highland, so that word proves nothing.
PHRASES_BY_REGION = {
    "Islay": ("islay",),
    "Speyside": ("speyside",),
    "Lowlands": ("lowland", "lowlands"),
}


def read_origins(
    text: LabelText, phrases_by_origin: Mapping[str, tuple[str, ...]]
) -> dict[str, float]:
    """Return each origin that the label states, with the quality of its best phrase."""
    qualities = {
        origin: max(text.find_reading(phrase).quality for phrase in phrases)
        for origin, phrases in phrases_by_origin.items()
    }
    return {origin: value for origin, value in qualities.items() if value >= MIN_ORIGIN_QUALITY}
