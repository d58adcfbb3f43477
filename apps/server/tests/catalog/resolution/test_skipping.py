import pytest

from catalog.resolution import Resolution, SkipReason, Status

TITLES_BY_REASON = {
    SkipReason.MULTIPLE_BOTTLES: [
        "Ardbeg 10 Year Old 2 x 70cl",
        "Ardbeg 10 Year Old x 3",
        "Ardbeg 10 Year Old 70clx2",
        "2× Ardbeg 10 Year Old",
        "Ardbeg 10 Year Old (3 Bottles)",
        "Ardbeg 10 & 17 Year Old",
        "Ardbeg Uigeadail & Lagavulin 16",
        "Ardbeg 10 Year Old, Lagavulin 16 Year Old",
        "Ardbeg 10 Year Old with Uigeadail Miniature",
        "Ardbeg-10 year old (2)",
        "Ardbeg 10 Year Old [2]",
        "Ardbeg 10 Year Old 46.0 abv NV (6 BT70)",
        "Ardbeg 10 Year Old 2 btls",
        "Ardbeg 10 Year Old (Qty: 3)",
        "Ardbeg 10 Year Old - 2 Flaschen",
        "Ardbeg 10 Year Old Full Case",
        "Ardbeg 10 Year Old 70cl, 20cl",
        "Ardbeg 10 Year Old including 5cl Uigeadail",
        "Ardbeg 10 Year Old including Uigeadail",
        "Ardbeg 10 Year Old with Ardbeg Uigeadail",
        "Ardbeg 10 Year Old + Uigeadail",
        "Ardbeg 10 Year Old and two others",
        "Ardbeg Uigeadail & Corryvreckan",
        "Ardbeg Uigeadail, Laphroaig Quarter Cask",
        "Ardbeg-10 year old Laphroaig-10 year old",
        "Ardbeg-1975 Ardbeg-1977",
        "Macallan 12, 15, 18 years old",
        "Macallan Edition No. 1-6",
    ],
    SkipReason.UNSOLD: ["Ardbeg 10 Year Old (Reserve not met)"],
    SkipReason.SIGNED: ["Ardbeg 10 Year Old / Signed by the manager"],
    SkipReason.EMPTY: ["Ardbeg 10 Year Old (Empty Bottle)"],
    SkipReason.OPENED: [
        "Ardbeg 10 Year Old - Opened",
        "Ardbeg 10 Year Old (Open)",
        "Ardbeg 10 Year Old 3/4 full",
    ],
    SkipReason.DAMAGED: [
        "Ardbeg 10 Year Old Damaged Label",
        "Ardbeg 10 Year Old (Low Fill)",
        "Ardbeg 10 Year Old (level: mid shoulder)",
        "Ardbeg 10 Year Old - label stained",
        "Ardbeg 10 Year Old - missing capsule",
        "Ardbeg 10 Year Old - leaker",
    ],
    SkipReason.MINIATURE: [
        "Ardbeg 10 Year Old Mini",
        "Ardbeg 10 Year Old 5cl",
        "Ardbeg 10 Year Old .05L",
    ],
    SkipReason.SAMPLE: ["Ardbeg 1998 Cask Sample"],
    SkipReason.WHOLE_CASK: [
        "Ardbeg 2009 Hogshead #12 in bond",
        "Ardbeg 2009 Cask, 250 Litres",
        "Ardbeg 2015 Barrel 120 LPA",
    ],
    SkipReason.NOT_A_BOTTLE: [
        "Book: Ardbeg",
        "Ardbeg Water Jug",
        "Ardbeg Glass",
        "Ardbeg Glasses x 2",
        "Ardbeg Uigeadail Hoodie",
    ],
    SkipReason.OTHER_DRINK: [
        "Islay Dry Gin",
        "Suntory VSOP Brandy",
        "Umeshu Plum Liqueur / Yamazaki Casks",
        "Wild Turkey American Honey",
        "Wild Turkey Sting 35.5%",
    ],
    SkipReason.UNKNOWN_BRAND: [
        "Glen Nowhere 10 Year Old",
        "Glen Nowhere 10 Year Old / includes Ardbeg",
        "Irish Whiskey 10 Year Old Ardbeg Cask Finish",
        "",
    ],
    SkipReason.AMBIGUOUS: [
        "Ardbeg",
        "Macallan 12 Year Old",
        "Macallan Sherry Oak",
        "Aberlour A'Bunadh",
        "Nikka Coffey",
        "Lagavulin 16 Year Old (Old Bottling)",
        "Lagavulin 16 Year Old (vintage bottle)",
    ],
    SkipReason.TITLE_TOO_LONG: ["Ardbeg " * 100],
}


@pytest.mark.parametrize(
    ("title", "reason"),
    [(title, reason) for reason, titles in TITLES_BY_REASON.items() for title in titles],
)
def test_title_is_skipped_with_its_reason(resolver, title, reason):
    assert resolver.resolve_title(title) == Resolution(Status.SKIPPED, reason=reason)


@pytest.mark.parametrize(
    ("size", "reason"),
    [
        ("6 x 70cl", SkipReason.MULTIPLE_BOTTLES),
        ("70cl + 5cl", SkipReason.MULTIPLE_BOTTLES),
        ("5cl", SkipReason.MINIATURE),
        ("Hogshead", SkipReason.WHOLE_CASK),
        ("large", SkipReason.UNKNOWN_SIZE),
        ("50", SkipReason.UNKNOWN_SIZE),
    ],
)
def test_size_column_is_skipped_with_its_reason(resolver, size, reason):
    assert resolver.resolve_title("Ardbeg 10 Year Old", size).reason == reason


def test_conflicting_sizes_are_not_guessed(resolver):
    assert resolver.resolve_title("Ardbeg 10yo 1 Litre", "70cl").reason == SkipReason.UNKNOWN_SIZE


@pytest.mark.parametrize(
    "title",
    [
        "Ardbeg 12 Year Old Single Cognac Cask",
        "Ardbeg 12 Year Old Rum Cask Finish",
        "Ardbeg Open Day 2019",
        "Ardbeg 2006 Duty Paid Sample 15 Year Old",
        "Ardbeg Signature Edition / One of 300 Bottles",
        "Wild Turkey 17 Year Old Bottled in Bond",
        "Ardbeg 12 Year Old Sherry & Port Casks",
        "Ardbeg Uigeadail, 12 years old",
        "Ardbeg 1990 Label No. 3",
        "Johnnie Walker Black Label Cut Crystal Decanter",
    ],
)
def test_similar_wording_of_a_single_whisky_bottle_is_not_skipped(resolver, title):
    assert resolver.resolve_title(title).status == Status.CREATED
