import pytest

from identification.text_line import TextLine
from tests.factories import create_bottling


@pytest.mark.parametrize(
    "age_lines",
    [
        pytest.param(["AGED 15 YEARS"], id="one line"),
        pytest.param(["AGED", "15", "YEARS"], id="stacked"),
        pytest.param(["15 VEARS OLO"], id="misread keyword"),
        pytest.param(["I5 YEARS OLD"], id="letter for a digit"),
        pytest.param(["FIFTEEN"], id="in words"),
        pytest.param(["15"], id="lone numeral"),
    ],
)
def test_age_selects_the_bottling(find_best_match, age_lines):
    assert find_best_match("SPRINGBANK", *age_lines).catalog_id == "springbank-15-year-old"


def test_lost_digit_does_not_contradict_the_age(find_best_match):
    match = find_best_match("SPRINGBANK", "AGED", "5", "YEARS")
    assert match.catalog_id == "springbank-15-year-old"


def test_number_in_the_expression_is_not_an_age(find_best_match):
    assert find_best_match("JACK DANIEL'S", "Old", "7", "WHISKEY").age_years is None


def test_finishing_period_is_not_an_age(find_best_match):
    match = find_best_match("ARDBEG", "CORRYVRECKAN", "FINISHED FOR 3 YEARS")
    assert match.catalog_id == "ardbeg-corryvreckan"


def test_anniversary_is_not_an_age(find_best_match):
    assert find_best_match("SPRINGBANK", "18th", "ANNIVERSARY").age_years != 18


def test_vintage_selects_the_bottling(find_best_match):
    assert find_best_match("BALBLAIR", "2005").catalog_id == "balblair-2005"


def test_founding_year_is_not_a_vintage(find_best_match):
    match = find_best_match("BENROMACH", "EST.", "1995", "10 YEARS OLD")
    assert match.catalog_id == "benromach-10-year-old"


def test_founding_year_does_not_match_an_expression(find_best_match):
    assert find_best_match("ARDBEG", "EST. 1815").catalog_id == "ardbeg-10-year-old"


def test_abv_selects_among_bottlings_without_a_legible_name(find_best_match):
    assert find_best_match("ARDBEG", "57.1% vol").catalog_id == "ardbeg-corryvreckan"


def test_batch_outranks_the_standard_release_on_evidence(find_best_match):
    assert find_best_match("STAGG", "BOURBON", "BATCH #18").catalog_id == "stagg-batch-18"


def test_proof_selects_the_batch(find_best_match):
    assert find_best_match("STAGG", "BOURBON", "131 PROOF").catalog_id == "stagg-batch-18"


def test_era_variant_is_only_an_alternative_without_evidence(scan_label):
    matches = scan_label("LAPHROAIG", "10 YEARS OLD").matches
    assert matches[0].catalog_id == "laphroaig-10-year-old"
    assert "1970s" in [match.bottling for match in matches]


@pytest.mark.parametrize("measure", ["75° PROOF", "26 2/3 FL. OZS."])
def test_old_measure_selects_the_era(find_best_match, measure):
    match = find_best_match("LAPHROAIG", "SCOTCH WHISKY", "10 YEARS OLD", measure)
    assert match.bottling == "1970s"


def test_size_selects_the_bottling(find_best_match):
    match = find_best_match("LAPHROAIG", "10 YEARS OLD", "1 LITRE")
    assert match.catalog_id == "laphroaig-10-year-old-1-litre"


def test_misread_size_is_ignored(find_best_match):
    assert find_best_match("BOWMORE", "12 YEARS OLD", "7cl").catalog_id == "bowmore-12-year-old"


def test_listed_independent_bottling_gets_its_id(find_best_match):
    match = find_best_match("SIGNATORY VINTAGE", "BOWMORE", "DISTILLED 1996", "AGED 21 YEARS")
    assert match.catalog_id == "bowmore-1996-21-year-old-signatory"


def test_owner_on_an_official_label_is_not_a_bottler(find_best_match):
    match = find_best_match("BENROMACH", "10 YEARS OLD", "GORDON & MACPHAIL")
    assert match.catalog_id == "benromach-10-year-old"


def test_official_expression_is_not_a_bottler_series(find_best_match):
    assert find_best_match("ARDBEG", "PROVENANCE").catalog_id == "ardbeg-provenance"


def test_label_supplies_the_batch_that_the_catalog_leaves_open(find_best_match):
    assert find_best_match("ARDBEG", "CORRYVRECKAN", "BATCH 3").bottling == "Batch 3"


def test_age_on_a_neighboring_bottle_loses_to_the_central_one(find_best_match):
    neighbor = TextLine("AGED 10 YEARS", 0.99, 0.07, 0.3, 0.12, 0.03)
    match = find_best_match("SPRINGBANK", "AGED 18 YEARS", other_lines=[neighbor])
    assert match.catalog_id == "springbank-18-year-old"


def test_importer_is_not_a_bottler(find_best_match):
    match = find_best_match("BOWMORE", "12 YEARS OLD", "IMPORTED BY LA MAISON DU WHISKY")
    assert match.catalog_id == "bowmore-12-year-old"


def test_years_that_lie_the_age_apart_give_the_vintage(find_best_match):
    assert find_best_match("BOWMORE", "AGED 30 YEARS", "2019", "1989").vintage == 1989


def test_dates_restore_the_lost_digit_of_an_age(find_best_match):
    match = find_best_match("BOWMORE", "DISTILLED 1991", "BOTTLED 2009", "AGED", "8")
    assert match.age_years == 18


def test_word_that_resembles_a_number_is_not_an_age(find_best_match):
    assert find_best_match("JACK DANIEL'S", "WHISKEY", "TENN").age_years is None


def test_digits_before_an_age_are_a_misread_keyword(find_best_match):
    assert find_best_match("SPRINGBANK", "A01018 YEARS").catalog_id == "springbank-18-year-old"


def test_numeral_is_the_age_although_a_line_separates_its_keyword(find_best_match):
    match = find_best_match("STAGG", "10", "DISTILLED IN KENTUCKY", "BOURBON WHISKEY", "YEARS OLD")
    assert (match.age_years, match.catalog_id) == (10, None)


def test_noise_that_ends_in_y_is_not_an_age(find_best_match):
    assert find_best_match("ARDBEG", "CORRYVRECKAN", "88Y").catalog_id == "ardbeg-corryvreckan"


def test_signature_that_resembles_a_bottler_is_not_one(find_best_match):
    match = find_best_match("WOODFORD RESERVE", "DISTILLER'S SELECT", "CHRIS MORRIS")
    assert match.bottler is None


def test_rye_label_does_not_get_the_id_of_a_bourbon(find_best_match):
    create_bottling("WhistlePig", expression="PiggyBack Bourbon", age_years=6)
    match = find_best_match("WHISTLEPIG", "PIGGYBACK", "100% RYE", "AGED 6 YEARS", "WHISKEY")
    assert match.catalog_id is None


def test_era_with_the_standard_release_alias_needs_evidence(find_best_match):
    create_bottling("GlenDronach", age_years=15, aliases=["Revival"], prior=4)
    create_bottling("GlenDronach", expression="Revival", age_years=15, edition="pre-2016", prior=2)
    match = find_best_match("GLENDRONACH", "REVIVAL", "AGED 15 YEARS")
    assert match.catalog_id == "glendronach-15-year-old"


def test_named_release_keeps_its_id_beside_a_distillation_year(find_best_match):
    match = find_best_match("ARDBEG", "CORRYVRECKAN", "SCOTCH WHISKY", "DISTILLED 2015")
    assert match.catalog_id == "ardbeg-corryvreckan"


def test_garbled_date_beside_an_outturn_is_no_society_code(find_best_match):
    assert find_best_match("BOWMORE", "OUTTURN 691 BOTTLES", "Bo006.21").bottler is None


def test_fragment_of_whisky_is_no_part_of_a_bottler(find_best_match):
    assert find_best_match("BOWMORE", "12 YEARS OLD", "VHISKY", "Wat").bottler is None


def test_misread_word_does_not_become_a_litre(find_best_match):
    match = find_best_match("BOWMORE", "12 YEARS OLD", "ON CHILL LTERD NO COLOUR")
    assert match.catalog_id == "bowmore-12-year-old"
