from hypothesis import given, settings
from hypothesis import strategies as st

from catalog.attributes import parse_attributes
from catalog.attributes.working_text import GAP
from catalog.text import clean_text

seeded = settings(derandomize=True, max_examples=300, deadline=None)

FRAGMENTS = [
    *("aged", "year", "years old", "ten", "twenty", "年", "batch", "cask", "no.", "#", "smws"),
    *("proof", "°", "%", "vol", "cl", "l", "fl oz", "2/3", "quart", "pint", "distilled", "b."),
    *("circa", "pre-", "s", "est.", "release", "0", "7", "12", "46", "1969", "2021", "٣", "²"),
    *(" ", " ", " ", "\n", ".", ",", "/", "-", "Signatory", "İ"),
]
label_noise = st.one_of(st.text(), st.lists(st.sampled_from(FRAGMENTS), max_size=14).map("".join))


@seeded
@given(
    age_years=st.integers(3, 50),
    age_format=st.sampled_from(["{} Year Old", "Aged {} Years", "{}yo", "{} ANS", "{}年"]),
    vintage=st.integers(1930, 1970),
    abv=st.integers(400, 699).map(lambda tenths: tenths / 10),
    volume=st.sampled_from([("70cl", 700), ("1 Litre", 1000), ("0,5 L", 500), ("200ml", 200)]),
    separator=st.sampled_from([" ", "\n", ", ", " - ", " / "]),
    is_upper_case=st.booleans(),
    random=st.randoms(use_true_random=False),
)
def test_attributes_are_found_in_any_order(
    age_years, age_format, vintage, abv, volume, separator, is_upper_case, random
):
    parts = ["Glen Grant", age_format.format(age_years), str(vintage), f"{abv}%", volume[0]]
    random.shuffle(parts)
    text = separator.join(parts)

    attributes = parse_attributes(text.upper() if is_upper_case else text)

    assert (attributes.age_years, attributes.vintage) == (age_years, vintage)
    assert (attributes.abv, attributes.volume_ml) == (abv, volume[1])
    assert attributes.words == ("glen", "grant")


@seeded
@given(label_noise)
def test_any_text_gives_possible_values(text):
    attributes = parse_attributes(text)

    assert 1 <= (attributes.age_years or 1) <= 100
    assert 1850 <= (attributes.vintage or 1850) <= 2100
    assert 0 < (attributes.abv or 1) < 100
    assert 0 < (attributes.volume_ml or 1) <= 20_000


@seeded
@given(label_noise)
def test_remainder_is_the_text_with_gaps(text):
    pairs = zip(parse_attributes(text).remainder, clean_text(text), strict=True)

    assert all(kept in (GAP, original) for kept, original in pairs)
