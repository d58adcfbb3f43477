import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from identification.matching import match_label
from identification.text_line import TextLine

CLEAR_LABEL = ("SPRINGBANK", "AGED 15 YEARS", "SINGLE MALT SCOTCH WHISKY", "70cl 46%vol")


def test_clear_label_has_high_confidence(find_best_match):
    assert find_best_match(*CLEAR_LABEL).confidence >= 0.8


def test_clear_label_needs_no_further_pass(scan_label):
    assert scan_label(*CLEAR_LABEL).is_decisive


def test_details_are_tidy_label_snippets(find_best_match):
    assert find_best_match(*CLEAR_LABEL).matched_details == (
        "SPRINGBANK",
        "AGED 15 YEARS",
        "46% vol",
    )


def test_brand_alone_offers_its_bottlings_by_prior(scan_label):
    assert [match.age_years for match in scan_label("SPRINGBANK").matches] == [10, 15, 18]


def test_brand_alone_has_low_confidence(find_best_match):
    assert find_best_match("SPRINGBANK").confidence < 0.5


def test_brand_alone_asks_for_a_further_pass(scan_label):
    assert not scan_label("SPRINGBANK").is_decisive


def test_fully_read_label_without_a_name_or_age_needs_no_further_pass(scan_label):
    small_print = "DISTILLED AND BOTTLED IN FRANKFORT KENTUCKY USA"
    assert scan_label("STAGG", "KENTUCKY STRAIGHT BOURBON WHISKEY", small_print).is_decisive


def test_photo_without_text_asks_for_a_further_pass(scan_label):
    result = scan_label()
    assert (result.matches, result.is_decisive) == ([], False)


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(["SPRINGBANK", "DRY GIN"], id="a whisky distillery's gin"),
        pytest.param(["SPRINGBANK", "DARK RUM"], id="a whisky distillery's rum"),
        pytest.param(["BIG", "BOURBON BARRELED", "GIN"], id="gin from a whisky cask"),
        pytest.param(["JACK DANIEL'S", "HONEY LIQUEUR WITH WHISKEY"], id="liqueur"),
        pytest.param(["BARCELÓ", "RON DOMINICANO", "12 AÑOS"], id="rum"),
        pytest.param(["CHÂTEAU BAUDARE", "APPELLATION FRONTON", "2005"], id="wine"),
        pytest.param(["SPRINGBANK", "BREWING CO"], id="a brewery with a whisky's name"),
        pytest.param(["RINGBAN", "BOLDER TASTE", "5.5% ALC/VOL"], id="a weak drink"),
        pytest.param(["OPENING HOURS", "10 TO 18"], id="a sign"),
    ],
)
def test_anything_but_whisky_has_no_match(scan_label, lines):
    assert scan_label(*lines).matches == []


def test_rum_cask_does_not_make_a_whisky_rum(find_best_match):
    assert find_best_match("BOWMORE", "12 YEARS OLD", "RUM", "CASKS").distillery == "Bowmore"


def test_liqueur_whisky_of_an_old_label_is_whisky(find_best_match):
    assert find_best_match("BOWMORE", "LIQUEUR SCOTCH WHISKY").distillery == "Bowmore"


def test_empty_catalog_still_gives_the_reading(db):
    lines = [
        TextLine("QUIXWOOD", 1, 0.5, 0.3, 0.4, 0.06),
        TextLine("WHISKY", 1, 0.5, 0.4, 0.3, 0.03),
    ]
    assert match_label(lines).matches[0].distillery == "Quixwood"


FRAGMENTS = st.sampled_from(
    ["ARDBEG", "Spring", "山崎", "12", "0", "1999", "YEARS", "%", "5cl", "WHISKY", "²", "'", "No."]
)
FRACTIONS = st.floats(0, 1)
TEXTS = st.lists(FRAGMENTS | st.text(max_size=6), max_size=5).map(" ".join)
LINES = st.builds(TextLine, TEXTS, *[FRACTIONS] * 5)


@settings(derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(lines=st.lists(LINES, max_size=8))
def test_any_text_gives_at_most_five_ordered_probabilities(catalog, lines):
    confidences = [match.confidence for match in match_label(lines).matches]
    assert len(confidences) <= 5
    assert confidences == sorted(confidences, reverse=True)
    assert sum(confidences) <= 1


def test_garbled_cask_description_does_not_make_a_whisky_wine(find_best_match):
    assert find_best_match("BOWMORE", "PORT WINE BRERELS").distillery == "Bowmore"


def test_match_whose_age_was_not_read_is_not_high(find_best_match):
    assert find_best_match("GLENMORANGIE", "THE QUINTA RUBAN", "WHISKY").confidence < 0.8


def test_match_beside_an_unexplained_name_is_not_high(find_best_match):
    assert find_best_match("ARDBEG", "CORRYVRECKAN", "THUNDERCLAP").confidence < 0.8


def test_grape_of_a_cask_does_not_make_a_whisky_wine(find_best_match):
    assert find_best_match("BOWMORE", "12", "FROM SAUVIGNON CASKS").distillery == "Bowmore"


def test_match_whose_age_was_not_read_asks_for_a_further_pass(scan_label):
    assert not scan_label("GLENMORANGIE", "THE QUINTA RUBAN", "WHISKY").is_decisive
