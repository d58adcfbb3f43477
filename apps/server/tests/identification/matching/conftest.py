import pytest

from identification.matching import match_label
from identification.text_line import TextLine
from tests.factories import create_bottling, create_brand

LINE_HEIGHT = 0.03


@pytest.fixture
def catalog(db):
    create_brand("Springbank", region="Campbeltown")
    create_brand("Yamazaki", aliases=["山崎"], distillery="Suntory")
    create_brand("Longrow", distillery="Springbank")
    create_brand("Aberlour", aliases=["Aberlour-Glenlivet"])
    create_bottling("Aberlour", age_years=12, prior=5)
    create_bottling("Ardbeg", age_years=10, abv=46, prior=5)
    create_bottling("Ardbeg", age_years=17, abv=40, prior=2)
    create_bottling("Ardbeg", expression="An Oa", abv=46.6, prior=4)
    create_bottling("Ardbeg", expression="Corryvreckan", abv=57.1, prior=4)
    create_bottling("Ardbeg", expression="Provenance", prior=1)
    create_bottling("Ardbeg", expression="Twenty Something 1815", prior=1)
    create_bottling("Balblair", vintage=1999, prior=3)
    create_bottling("Balblair", vintage=2005, prior=3)
    create_bottling("Benromach", age_years=10, prior=4)
    create_bottling("Bowmore", age_years=12, prior=5)
    create_bottling("Bowmore", vintage=1996, age_years=21, bottler="Signatory", prior=1)
    create_bottling("Compass Box", expression="The Peat Monster", prior=4)
    create_bottling("Compass Box", expression="The Peat Monster Arcana", prior=2)
    create_bottling("Crown Royal", prior=5)
    create_bottling("Crown Royal", expression="Black", prior=4)
    create_bottling("Cutty Sark", prior=5)
    create_bottling("Cutty Sark", expression="Black Label", prior=3)
    create_bottling("Glenfarclas", expression="105", abv=60, prior=4)
    create_bottling("Glenlivet", age_years=12, prior=5)
    create_bottling("Glenmorangie", expression="The Original", age_years=10, prior=5)
    create_bottling("Glenmorangie", expression="The Quinta Ruban", age_years=14, prior=4)
    create_bottling("Highland Park", age_years=12, prior=5)
    create_bottling("Jack Daniel's", expression="Old No. 7", prior=5)
    create_bottling("Lagavulin", age_years=8, prior=4)
    create_bottling("Lagavulin", age_years=16, prior=5)
    create_bottling("Laphroaig", age_years=10, abv=40, prior=5)
    create_bottling("Laphroaig", age_years=10, edition="1970s", abv=43, prior=1)
    create_bottling("Laphroaig", age_years=10, volume_ml=1000, prior=2)
    create_bottling("Longrow", age_years=18, prior=3)
    create_bottling("Macallan", expression="Double Cask", age_years=18, prior=4)
    create_bottling("Macallan", expression="Sherry Oak", age_years=12, prior=5)
    create_bottling("Macallan", expression="Sherry Oak", age_years=18, prior=4)
    create_bottling("Springbank", age_years=10, abv=46, prior=5)
    create_bottling("Springbank", age_years=15, abv=46, prior=4)
    create_bottling("Springbank", age_years=18, abv=46, prior=3)
    create_bottling("Stagg", prior=3)
    create_bottling("Stagg", edition="Batch 18", abv=65.5, prior=2)
    create_bottling("Stagg", edition="Batch 17", abv=64.35, prior=2)
    create_bottling("Woodford Reserve", expression="Distiller's Select", prior=5)
    create_bottling("Woodford Reserve", expression="Rye", prior=4)
    create_bottling("Yamazaki", age_years=12, prior=5)
    create_bottling("Yamazaki", age_years=18, prior=4)


@pytest.fixture
def scan_label(catalog):
    """Match lines that are stacked in the photo's center. The first is twice as tall."""

    def scan(*texts, other_lines=()):
        lines = []
        top = 0.2
        for index, text in enumerate(texts):
            height = LINE_HEIGHT * (2 if index == 0 else 1)
            width = min(0.6 * height * len(text), 0.6)
            lines.append(TextLine(text, 0.99, 0.5, top + height / 2, width, height))
            top += height + 0.01
        return match_label([*lines, *other_lines])

    return scan


@pytest.fixture
def find_best_match(scan_label):
    return lambda *texts, **options: scan_label(*texts, **options).matches[0]
