"""Where each line stands on the photo: how prominent it is, and which lines it adjoins."""

from collections.abc import Sequence

from identification.text_line import TextLine

MIN_REFERENCE_CONFIDENCE = 0.8
MIN_REFERENCE_LETTER_COUNT = 4
# Text further than this from the label's axis, in photo widths, is on a neighboring bottle.
CENTRAL_HALF_WIDTH = 0.15
MIN_CENTRALITY = 0.4


def compute_prominences(lines: Sequence[TextLine]) -> list[float]:
    """Return 0 to 1 for each line: 1 for central text as tall as the tallest legible word."""
    sizes = [line.height * compute_centrality(line) for line in lines]
    word_sizes = [size for size, line in zip(sizes, lines, strict=True) if _is_legible_word(line)]
    reference_size = max(word_sizes or sizes, default=0)
    return [min(size / reference_size, 1) if reference_size else 0 for size in sizes]


def is_continued_by(line: TextLine, other: TextLine) -> bool:
    """Return whether `other` stands directly after or below `line`."""
    height = max(line.height, other.height)
    horizontal_gap, vertical_gap = _compute_gaps(line, other)
    if abs(other.center_y - line.center_y) < height / 2:
        return other.center_x > line.center_x and horizontal_gap < 2 * height
    return other.center_y > line.center_y and vertical_gap < height and horizontal_gap < height


def is_adjacent(line: TextLine, other: TextLine) -> bool:
    return is_continued_by(line, other) or is_continued_by(other, line)


def compute_distance(line: TextLine, other: TextLine) -> float:
    return abs(line.center_x - other.center_x) + abs(line.center_y - other.center_y)


def _compute_gaps(line: TextLine, other: TextLine) -> tuple[float, float]:
    return (
        abs(line.center_x - other.center_x) - (line.width + other.width) / 2,
        abs(line.center_y - other.center_y) - (line.height + other.height) / 2,
    )


def compute_centrality(line: TextLine) -> float:
    offset = max(abs(line.center_x - 0.5) - CENTRAL_HALF_WIDTH, 0)
    return 1 - (1 - MIN_CENTRALITY) * offset / (0.5 - CENTRAL_HALF_WIDTH)


def _is_legible_word(line: TextLine) -> bool:
    letter_count = sum(character.isascii() and character.isalpha() for character in line.text)
    return (
        line.confidence >= MIN_REFERENCE_CONFIDENCE and letter_count >= MIN_REFERENCE_LETTER_COUNT
    )
