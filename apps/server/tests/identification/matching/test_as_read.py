import pytest

from identification.text_line import TextLine
from tests.factories import create_bottling


@pytest.mark.parametrize(
    "lines",
    [
        pytest.param(["SPRINGBANK", "AGED 21 YEARS"], id="another age"),
        pytest.param(["GLENFARCLAS", "105", "AGED 20 YEARS"], id="an age where none is listed"),
        pytest.param(["BALBLAIR", "DISTILLED 1983"], id="another vintage"),
        pytest.param(["BOWMORE", "AGED 12 YEARS", "DISTILLED 1983"], id="an unlisted vintage"),
        pytest.param(["BOWMORE", "AGED 12 YEARS", "BOTTLED BY CADENHEAD"], id="a bottler"),
        pytest.param(["BOWMORE", "OLD MALT CASK", "AGED 12 YEARS"], id="a bottler's series"),
        pytest.param(["BOWMORE", "AGED 12 YEARS", "5cl"], id="a miniature"),
        pytest.param(["BOWMORE", "AGED 12 YEARS", "47ml"], id="an odd miniature"),
        pytest.param(["BOWMORE", "AGED 12 YEARS", "70° PROOF"], id="an unlisted era"),
        pytest.param(["BOWMORE", "AGED 12 YEARS", "SINGLE CASK NO. 4512"], id="a single cask"),
        pytest.param(["BOWMORE", "AGED 12 YEARS", "SINGLE CASK"], id="an unnumbered cask"),
        pytest.param(["CROWN ROYAL", "BLACK", "CHERRY FLAVORED WHISKY"], id="a flavoring"),
        pytest.param(["LAPHROAIG", "AGED 10 YEARS", "1 OF 265 BOTTLES"], id="a bottle count"),
        pytest.param(["ARDBEG", "THUNDERCLAP", "SCOTCH WHISKY"], id="another expression"),
    ],
)
def test_label_that_contradicts_the_catalog_gets_no_id(find_best_match, lines):
    match = find_best_match(*lines)
    assert (match.distillery.upper(), match.catalog_id) == (lines[0], None)


def test_catalog_siblings_follow_the_reading(scan_label):
    matches = scan_label("SPRINGBANK", "AGED 21 YEARS").matches
    assert "springbank-10-year-old" in [match.catalog_id for match in matches[1:]]


def test_reading_states_the_attributes_of_the_label(find_best_match):
    match = find_best_match(
        "SPRINGBANK", "DISTILLED", "1993", "AGED 26 YEARS", "CASK NO. 312", "51.2% vol", "CADENHEAD"
    )
    assert (match.expression, match.bottling, match.bottler, match.abv, match.region) == (
        "1993 26 Year Old",
        "Cask 312",
        "Cadenhead's",
        51.2,
        "Campbeltown",
    )


def test_expression_is_title_cased_without_boilerplate(find_best_match):
    match = find_best_match("ARDBEG", "NIGHT OF THUNDER", "INGLE MALT SCOTCH WHIS", "70cl")
    assert match.expression == "Night of Thunder"


def test_society_code_names_the_distillery(find_best_match):
    match = find_best_match("THE SCOTCH MALT WHISKY SOCIETY", "SOCIETY CASK NO. 33.66")
    assert (match.distillery, match.bottler) == ("Ardbeg", "Scotch Malt Whisky Society")


def test_brand_that_the_catalog_lacks_is_read(find_best_match):
    match = find_best_match("QUIXWOOD", "BLENDED SCOTCH WHISKY", "AGED 12 YEARS")
    assert (match.distillery, match.age_years, match.catalog_id) == ("Quixwood", 12, None)


def test_reading_that_equals_a_catalog_bottling_is_not_repeated(scan_label):
    matches = scan_label("SPRINGBANK", "AGED 15 YEARS", "SCOTCH WHISKY").matches
    assert all(match.catalog_id for match in matches)


def test_miniature_keeps_the_name_of_the_full_bottle(find_best_match):
    match = find_best_match("GLENMORANGIE", "QUINTA RUBAN", "14 YEARS OLD", "5cl")
    assert (match.expression, match.volume_ml, match.catalog_id) == (
        "14 Year Old The Quinta Ruban",
        50,
        None,
    )


def test_cask_description_is_not_the_expression(find_best_match):
    match = find_best_match("BOWMORE", "AGED 19 YEARS", "REFILL SHERRY BUTT", "CADENHEAD")
    assert (match.expression, match.cask) == ("19 Year Old", "Refill Sherry Butt")


def test_unlisted_size_has_the_catalog_name_despite_lookalike_digits(find_best_match):
    match = find_best_match("JACK DANIEL'S", "01d", "N0.7", "WHISKEY", "1,0 Litre")
    assert (match.expression, match.volume_ml, match.catalog_id) == ("Old No. 7", 1000, None)


def test_bottler_in_fragments_is_the_bottler(find_best_match):
    match = find_best_match("LAPHROAIG", "ATORY", "SIGN", "VINTAGE", "AGED 20 YEARS")
    assert (match.bottler, match.expression) == ("Signatory", "20 Year Old")


def test_age_follows_from_the_dates(find_best_match):
    match = find_best_match("BOWMORE", "DISTILLED 23.09.1966", "BOTTLED MARCH 2013")
    assert match.age_years == 46


def test_garbled_word_stays_out_of_the_expression(find_best_match):
    garbled = TextLine("XQRVTH", 0.94, 0.5, 0.6, 0.3, 0.06)
    match = find_best_match("BOWMORE", "AGED 19 YEARS", other_lines=[garbled])
    assert match.expression == "19 Year Old"


def test_unlisted_size_of_a_bottling_with_two_sizes_is_offered_once(scan_label):
    matches = scan_label("LAPHROAIG", "AGED 10 YEARS", "SCOTCH WHISKY", "5cl").matches
    names = [(match.expression, match.bottling) for match in matches]
    assert names.count(("10 Year Old", None)) == 1


def test_short_name_keeps_its_ordinary_words(find_best_match):
    match = find_best_match("BOWMORE", "DISTILLER'S JOURNEY", "SCOTCH WHISKY")
    assert match.expression == "Distiller's Journey"


def test_name_continues_on_a_line_of_the_same_size(find_best_match):
    match = find_best_match("BOWMORE", "THUNDERCLAP", "OAK", "SCOTCH WHISKY")
    assert match.expression == "Thunderclap Oak"


def test_heading_is_not_part_of_the_name(find_best_match):
    match = find_best_match("BOWMORE", "AGED 19 YEARS", "STRENGTH:", "VINTAGE")
    assert match.expression == "19 Year Old"


def test_single_cask_is_the_edition_and_not_the_name(find_best_match):
    match = find_best_match("BOWMORE", "SINGLE CASK", "AGED 19 YEARS")
    assert (match.expression, match.bottling) == ("19 Year Old", "Single Cask")


def test_rye_is_named_although_only_its_category_says_so(find_best_match):
    match = find_best_match("STAGG", "KENTUCKY STRAIGHT RYE WHISKEY", "AGED 9 YEARS")
    assert match.expression == "9 Year Old Rye"


def test_years_without_months_offer_both_possible_ages(scan_label):
    matches = scan_label("BOWMORE", "DISTILLED 1991", "BOTTLED 2009", "CADENHEAD").matches
    assert {17, 18} <= {match.age_years for match in matches}


def test_name_that_no_catalog_confirms_is_not_high(find_best_match):
    match = find_best_match("BOWMORE", "THUNDERCLAP", "AGED 19 YEARS", "SCOTCH WHISKY")
    assert match.confidence < 0.8


def test_independent_bottling_with_all_its_facts_is_high(find_best_match):
    match = find_best_match(
        "BOWMORE", "CADENHEAD", "DISTILLED 1991", "BOTTLED 2010", "AGED 19 YEARS", "SCOTCH WHISKY"
    )
    assert match.confidence >= 0.8


def test_parent_brand_is_no_second_reading(scan_label):
    matches = scan_label("LONGROW", "SPRINGBANK", "AGED 23 YEARS", "SCOTCH WHISKY").matches
    assert {match.distillery for match in matches if match.catalog_id is None} == {"Longrow"}


def test_sibling_of_the_same_age_does_not_take_another_listed_name(find_best_match):
    match = find_best_match("GLENMORANGIE", "THE QUINTA RUBAN", "10 YEARS OLD", "SCOTCH WHISKY")
    assert (match.expression, match.catalog_id) == ("10 Year Old The Quinta Ruban", None)


def test_part_of_the_bottler_name_is_not_the_brand(find_best_match):
    create_bottling("MacPhail's", age_years=10)
    match = find_best_match("QUIXWOOD", "SCOTCH WHISKY", "BOTTLED BY", "GORDON & MACPHAIL")
    assert match.distillery == "Quixwood"
