import pytest

from catalog.resolution import BottlingResolver
from tests.factories import create_bottling, create_brand

BOTTLINGS_BY_ID = {
    "lagavulin-16": ("Lagavulin", {"age_years": 16, "abv": 43, "prior": 5}),
    "lagavulin-16-1980s": ("Lagavulin", {"age_years": 16, "edition": "1980s", "prior": 1}),
    "lagavulin-16-litre": ("Lagavulin", {"age_years": 16, "volume_ml": 1000}),
    "ardbeg-10": ("Ardbeg", {"age_years": 10, "abv": 46, "prior": 5}),
    "ardbeg-uigeadail": ("Ardbeg", {"expression": "Uigeadail", "abv": 54.2, "prior": 5}),
    "ardbeg-ardbog": ("Ardbeg", {"expression": "Ardbog", "abv": 52.1, "prior": 2}),
    "ardbeg-galileo": ("Ardbeg", {"expression": "Galileo", "vintage": 1999}),
    "ardbeg-corryvreckan": ("Ardbeg", {"expression": "Corryvreckan", "abv": 57.1}),
    "ardbeg-bhan-2": ("Ardbeg", {"expression": "Traigh Bhan", "edition": "Batch 2"}),
    "ardbeg-smoketrails": ("Ardbeg", {"expression": "Smoketrails", "volume_ml": 1000}),
    "ardbeg-8-strength": ("Ardbeg", {"expression": "Cask Strength", "age_years": 8}),
    "laphroaig-10": ("Laphroaig", {"age_years": 10, "prior": 5}),
    "laphroaig-10-strength": ("Laphroaig", {"expression": "Cask Strength", "age_years": 10}),
    "glenfiddich-18": ("Glenfiddich", {"age_years": 18, "prior": 5}),
    "monkey-shoulder": ("Monkey Shoulder", {"aliases": ["Batch 27"]}),
    "chibidaru": ("Chichibu", {"expression": "Chibidaru", "abv": 53.5, "prior": 2}),
    "cairdeas": ("Laphroaig", {"expression": "Cairdeas Triple Wood", "abv": 59.5, "prior": 2}),
    "bookers-lumberyard": ("Booker's", {"expression": "The Lumberyard Batch"}),
    "ardbeg-provenance": ("Ardbeg", {"expression": "Provenance", "vintage": 1974}),
    "abunadh-38": ("Aberlour", {"expression": "A'Bunadh", "edition": "Batch 38"}),
    "abunadh-39": ("Aberlour", {"expression": "A'Bunadh", "edition": "Batch 39"}),
    "macallan-12-sherry": ("Macallan", {"expression": "Sherry Oak", "age_years": 12}),
    "macallan-12-double": ("Macallan", {"expression": "Double Cask", "age_years": 12}),
    "macallan-18-sherry": ("Macallan", {"expression": "Sherry Oak", "age_years": 18}),
    "macallan-18-1997": ("Macallan", {"age_years": 18, "vintage": 1997}),
    "macallan-edition-6": ("Macallan", {"expression": "Edition No. 6", "abv": 48.6}),
    "macallan-6": ("Macallan", {"expression": "No. 6"}),
    "glendronach-18": ("GlenDronach", {"age_years": 18, "aliases": ["Allardice"]}),
    "black-bowmore": ("Bowmore", {"expression": "Black Bowmore", "vintage": 1964}),
    "coffey-malt": ("Nikka", {"expression": "Coffey Malt"}),
    "coffey-grain": ("Nikka", {"expression": "Coffey Grain"}),
    "yamazaki-12": ("Yamazaki", {"age_years": 12}),
    "yellow-spot": ("Yellow Spot", {"age_years": 12}),
    "wild-turkey-101": ("Wild Turkey", {"expression": "101", "abv": 50.5}),
    "walker-black": ("Johnnie Walker", {"expression": "Black Label", "age_years": 12}),
    "walker-black-cask": ("Johnnie Walker", {"expression": "Black Cask"}),
    "raasay-inaugural": ("Raasay", {"expression": "Inaugural Release", "abv": 52, "prior": 2}),
    "bookers-rye": ("Booker's", {"expression": "Rye", "abv": 68.1, "prior": 1}),
    "wild-turkey-lineage": ("Wild Turkey", {"expression": "Lineage", "abv": 55.5, "prior": 1}),
    "wild-turkey-8-1990s": ("Wild Turkey", {"age_years": 8, "edition": "1990s"}),
    "carsebridge-48": ("Carsebridge", {"age_years": 48, "abv": 43.2, "prior": 1}),
    "teaninich-17": ("Teaninich", {"age_years": 17, "abv": 55.9, "prior": 2}),
    "ardbeg-23": ("Ardbeg", {"expression": "Something", "age_years": 23, "abv": 46.3, "prior": 2}),
    "glenlivet-15": (
        "Glenlivet",
        {"expression": "French Oak", "age_years": 15, "aliases": ["Single Malt"]},
    ),
    "bowmore-exclusive": ("Bowmore", {"expression": "Distillery Exclusive"}),
    "ardbeg-25": ("Ardbeg", {"age_years": 25, "abv": 46}),
    "pappy-15": (
        "Pappy Van Winkle",
        {"expression": "Family Reserve", "age_years": 15, "prior": 4},
    ),
}


@pytest.fixture
def catalog(db):
    for name in ("Lagavulin", "Ardbeg", "Macallan", "Glen Grant", "Undisclosed Speyside"):
        create_brand(name, country="Scotland")
    for name in ("Wild Turkey", "Pappy Van Winkle"):
        create_brand(name, country="United States")
    create_brand("Suntory")
    create_brand(
        "Yamazaki", aliases=["山崎"], distillery="Suntory", region="Osaka", country="Japan"
    )
    for catalog_id, (brand, fields) in BOTTLINGS_BY_ID.items():
        create_bottling(brand, id=catalog_id, **fields)


@pytest.fixture
def resolver(catalog):
    return BottlingResolver()
