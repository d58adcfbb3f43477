import pytest

from identification.text_line import TextLine
from tests.factories import create_bottling, create_brand


@pytest.mark.parametrize(
    "brand_lines",
    [
        pytest.param(["GLENM0RANCIE"], id="misread letters"),
        pytest.param(["LENMORANG"], id="cut off by the edge"),
        pytest.param(["GLEN", "MORANGIE"], id="split across lines"),
        pytest.param(["G L E N MORANGIE"], id="letter-spaced"),
        pytest.param(["GLENMORANGIEDISTILLERY"], id="run together"),
    ],
)
def test_brand_is_found_despite_ocr_errors(find_best_match, brand_lines):
    match = find_best_match(*brand_lines, "SCOTCH WHISKY", "10 YEARS OLD")
    assert match.catalog_id == "glenmorangie-10-year-old-the-original"


def test_japanese_name_selects_the_brand(find_best_match):
    assert find_best_match("山崎12年", "ウイスキー").catalog_id == "yamazaki-12-year-old"


def test_region_is_not_read_as_a_brand(scan_label):
    matches = scan_label("HIGHLAND", "SINGLE MALT SCOTCH WHISKY", "AGED 12 YEARS").matches
    assert all(match.confidence < 0.3 for match in matches)


def test_brand_outranks_the_parent_that_its_label_names(find_best_match):
    match = find_best_match("LONGROW", "AGED 18 YEARS", "SPRINGBANK DISTILLERY")
    assert match.catalog_id == "longrow-18-year-old"


def test_glenlivet_suffix_is_not_the_brand(find_best_match):
    assert find_best_match("ABERLOUR-GLENLIVET", "12 YEARS OLD").distillery == "Aberlour"


def test_central_bottle_outranks_its_neighbor_on_the_shelf(find_best_match):
    neighbor = TextLine("BOWMORE", 0.99, 0.08, 0.3, 0.15, 0.06)
    match = find_best_match("GLENLIVET", "12 YEARS OLD", other_lines=[neighbor])
    assert match.distillery == "Glenlivet"


def test_expression_outranks_the_more_common_bottling(find_best_match):
    assert find_best_match("ARDBEG", "CORRYVRECKAN").catalog_id == "ardbeg-corryvreckan"


def test_expression_without_its_space_is_found(find_best_match):
    assert find_best_match("ARDBEG", "ANOA").catalog_id == "ardbeg-an-oa"


def test_distinctive_expression_implies_its_illegible_brand(find_best_match):
    match = find_best_match("CORRYVRECKAN", "ISLAY SINGLE MALT SCOTCH WHISKY")
    assert match.catalog_id == "ardbeg-corryvreckan"


def test_rye_outranks_the_bourbon_with_the_same_label(find_best_match):
    match = find_best_match("WOODFORD RESERVE", "KENTUCKY STRAIGHT RYE WHISKEY")
    assert match.catalog_id == "woodford-reserve-rye"


def test_slogan_does_not_displace_the_catalog_bottling(find_best_match):
    match = find_best_match("ARDBEG", "The Ultimate", "NON CHILL-FILTERED", "TEN YEARS OLD")
    assert match.catalog_id == "ardbeg-10-year-old"


def test_longer_name_outranks_the_name_that_it_extends(find_best_match):
    match = find_best_match("COMPASS BOX", "THE PEAT MONSTER", "ARCANA")
    assert match.expression == "The Peat Monster Arcana"


def test_start_of_a_longer_word_is_not_an_expression(find_best_match):
    assert find_best_match("CROWN ROYAL", "BLACKBERRY", "WHISKY").expression != "Black"


def test_colour_alone_selects_its_label(find_best_match):
    assert find_best_match("CUTTY SARK", "BLACK", "WHISKY").expression == "Black Label"


def test_garbled_rye_outranks_the_shared_expression(find_best_match):
    match = find_best_match("WOODFORD RESERVE", "DISTILLER'S SELECT", "STRAIGHT RYEWHIKEY")
    assert match.catalog_id == "woodford-reserve-rye"


@pytest.fixture
def johnnie_walker(catalog):
    brand = create_brand("Johnnie Walker", aliases=["John Walker & Sons", "Johnny Walker"])
    create_bottling(brand, expression="Red Label", prior=5)
    create_bottling(brand, expression="Blue Label", prior=5)
    create_bottling(brand, expression="1820", prior=2)


@pytest.mark.parametrize("founding_lines", [["ESTD 1820"], ["SINCE", "1820"]])
def test_founding_year_is_not_an_expression(johnnie_walker, find_best_match, founding_lines):
    match = find_best_match("JOHNNIE WALKER", "SCOTCH WHISKY", *founding_lines)
    assert match.expression != "1820"


def test_year_without_a_founding_keyword_is_an_expression(johnnie_walker, find_best_match):
    assert find_best_match("JOHNNIE WALKER", "1820", "SCOTCH WHISKY").expression == "1820"


def test_short_word_after_a_brand_is_not_part_of_its_alias(johnnie_walker, find_best_match):
    match = find_best_match("JOHNNIE WALKER", "RED LABEL", "SCOTCH WHISKY")
    assert match.matched_details == ("JOHNNIE WALKER", "RED LABEL")


def test_one_word_does_not_support_a_repeated_word_twice(find_best_match):
    create_bottling("Jameson", prior=5)
    create_bottling("Jameson", expression="Triple Triple", prior=3)
    assert find_best_match("JAMESON", "TRIPLE DISTILLED", "IRISH WHISKEY").catalog_id == "jameson"


def test_sibling_name_is_not_an_edition_of_an_alternative(scan_label):
    matches = scan_label("MACALLAN", "DOUBLE CASK", "18 YEARS OLD", "SCOTCH WHISKY").matches
    alternative = next(match for match in matches if match.expression == "18 Year Old Sherry Oak")
    assert alternative.bottling is None


def test_garbled_name_after_distilled_at_is_the_brand(find_best_match):
    create_bottling("Glen Elgin", age_years=12)
    match = find_best_match("MOONLIGHT", "SCOTCH WHISKY", "DISTILLED AT", "LEDELGIN", "DISTILLERY")
    assert match.distillery == "Glen Elgin"


def test_short_words_in_a_sentence_do_not_spell_a_brand(scan_label):
    create_bottling("OFC")
    matches = scan_label("WHISKY", "Master of C le").matches
    assert "OFC" not in [match.distillery for match in matches]


@pytest.mark.parametrize(
    ("category", "expected_brand"), [("IRISH WHISKEY", "Teeling"), ("JAPANESE WHISKY", "Mars")]
)
def test_stated_country_selects_among_equal_names(find_best_match, category, expected_brand):
    create_bottling(create_brand("Teeling", country="Ireland"), expression="Blackpitts")
    create_bottling(create_brand("Mars", country="Japan"), expression="Blackpitts")
    assert find_best_match("BLACKPITTS", category).distillery == expected_brand


def test_repeated_word_selects_the_longer_name(find_best_match):
    create_bottling("Woodford Reserve", expression="Double Oaked", prior=4)
    create_bottling("Woodford Reserve", expression="Double Double Oaked", prior=2)
    match = find_best_match("WOODFORD RESERVE", "DOUBLE DOUBLE OAKED")
    assert match.expression == "Double Double Oaked"


def test_year_that_every_label_prints_does_not_name_an_aged_bottling(find_best_match):
    create_bottling("Bushmills", age_years=16, prior=4)
    create_bottling("Bushmills", expression="1608", prior=2)
    match = find_best_match("BUSHMILLS", "AGED 16 YEARS", "IRISH WHISKEY", "1608")
    assert match.catalog_id == "bushmills-16-year-old"


def test_series_and_vintage_do_not_outweigh_another_legible_brand(find_best_match):
    create_bottling(
        "Ardbeg", expression="Connoisseurs Choice", vintage=1990, bottler="Gordon & MacPhail"
    )
    match = find_best_match("CONNOISSEURS CHOICE", "BOWMORE", "DISTILLED 1990", "SCOTCH WHISKY")
    assert match.distillery == "Bowmore"


def test_glenlivet_suffix_without_an_alias_is_not_the_brand(scan_label):
    create_bottling(create_brand("Dailuaine", region="Speyside"), age_years=16)
    matches = scan_label("DAILUAINE-GLENLIVET", "12 YEARS OLD", "SCOTCH WHISKY").matches
    assert "Glenlivet" not in [match.distillery for match in matches]


@pytest.fixture
def glenrothes(catalog):
    brand = create_brand("Glenrothes", phrases=["Reverence for Time"])
    create_bottling(brand, age_years=12, subtitle="Soleo Collection", prior=4)


def test_subtitle_is_given_as_the_bottling(glenrothes, find_best_match):
    assert find_best_match("GLENROTHES", "12 YEARS OLD").bottling == "Soleo Collection"


@pytest.mark.parametrize("text", ["SOLEO COLLECTION", "REVERENCE FOR TIME"])
def test_subtitle_or_motto_is_no_other_name(glenrothes, find_best_match, text):
    match = find_best_match("GLENROTHES", text, "12 YEARS OLD", "SCOTCH WHISKY")
    assert (match.catalog_id, match.confidence >= 0.8) == ("glenrothes-12-year-old", True)


def test_partly_read_alias_does_not_outrank_a_sibling_name(find_best_match):
    for name in ("Islay Barley", "Scottish Barley"):
        create_bottling("Port Charlotte", expression=name, aliases=[f"Heavily Peated {name}"])
    match = find_best_match("PORT CHARLOTTE", "ISLAY BARLEY", "SCOTCH WHISKY", "HEAVILY PEATED")
    assert match.expression == "Islay Barley"
