import pytest

from identification.ocr.passes import (
    MIN_READING_BUDGET,
    PASSES,
    compute_max_input_width,
    estimate_reading_cost,
)


def test_max_input_width_is_the_widest_that_the_budget_pays_for():
    width = compute_max_input_width(50_000, input_height=32)

    assert estimate_reading_cost(width, 32) <= 50_000 < estimate_reading_cost(width + 1, 32)


@pytest.mark.parametrize("reading_pass", PASSES)
def test_budget_of_a_pass_allows_all_its_searches(reading_pass):
    search_cost = sum(search.pixel_count for search in reading_pass.searches)

    assert search_cost + MIN_READING_BUDGET <= reading_pass.cost_budget
