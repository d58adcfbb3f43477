import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from identification.matching import search_bottlings
from tests.factories import create_bottling

pytestmark = pytest.mark.usefixtures("catalog")


@pytest.mark.parametrize(
    ("query", "expected_id"),
    [
        pytest.param("lag 16", "lagavulin-16-year-old", id="prefix"),
        pytest.param("macalan 18 sherry", "macallan-18-year-old-sherry-oak", id="typo"),
        pytest.param("lagavluin 8", "lagavulin-8-year-old", id="swapped letters"),
        pytest.param("lagavo", "lagavulin-16-year-old", id="typo in a prefix"),
        pytest.param("18 double macallan", "macallan-18-year-old-double-cask", id="word order"),
        pytest.param("山崎12", "yamazaki-12-year-old", id="native script"),
        pytest.param("springbank 15yo", "springbank-15-year-old", id="age abbreviation"),
        pytest.param("springbank fifteen", "springbank-15-year-old", id="age in words"),
        pytest.param("glen livet", "glenlivet-12-year-old", id="extra space"),
        pytest.param("highlandpark", "highland-park-12-year-old", id="missing space"),
        pytest.param("JACK DANIELS", "jack-daniels-old-no-7", id="case and apostrophe"),
        pytest.param("corryvreckan", "ardbeg-corryvreckan", id="expression alone"),
        pytest.param("balblair 1999", "balblair-1999", id="vintage"),
        pytest.param("bowmore signatory", "bowmore-1996-21-year-old-signatory", id="bottler"),
        pytest.param("laphroaig 10 1970s", "laphroaig-10-year-old-1970s", id="era"),
        pytest.param("laphroaig 10 1l", "laphroaig-10-year-old-1-litre", id="size"),
        pytest.param("laphroaig 10", "laphroaig-10-year-old", id="standard release first"),
        pytest.param(
            "Ardbeg 17 Year Old Single Malt Scotch Whisky 70cl 40%",
            "ardbeg-17-year-old",
            id="a shop's title",
        ),
    ],
)
def test_query_finds_the_bottling(query, expected_id):
    assert search_bottlings(query)[0].catalog_id == expected_id


def test_brand_lists_its_most_common_bottlings_first():
    assert [match.age_years for match in search_bottlings("springbank")] == [10, 15, 18]


def test_unlisted_age_offers_the_brand_at_low_confidence():
    match = search_bottlings("lagavulin 37")[0]
    assert match.distillery == "Lagavulin"
    assert match.confidence < 0.5


@pytest.mark.parametrize("query", ["zzzzqx", "", " ", "!?"])
def test_query_without_a_known_word_finds_nothing(query):
    assert search_bottlings(query) == []


@settings(derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(query=st.text("ardbeg lsm1209.%²٣山", max_size=30) | st.text(max_size=200))
def test_any_query_gives_at_most_five_probabilities(query):
    matches = search_bottlings(query)
    assert len(matches) <= 5
    assert sum(match.confidence for match in matches) <= 1


def test_flagship_with_a_long_name_comes_first():
    create_bottling("Jack Daniel's", expression="Bonded", prior=4)
    assert search_bottlings("jack daniels")[0].expression == "Old No. 7"
