"""Words that labels print besides the names in the catalog, in normalized form."""

from catalog.attributes.age import NUMBER_WORDS
from catalog.text import GENERIC_WORDS


def _split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


# One of these shows that the bottle holds whisky.
WHISKY_WORDS = _split_words(
    "whisky whiskey whiskies scotch bourbon ウイスキー ウィスキー ウヰスキー 威士忌 위스키"
)
WHISKY_PHRASES = _split_words("singlemalt puremalt blendedmalt singlegrain straightrye")

# Wine and beer labels often state no drink type that catalog.drink_type knows.
OTHER_DRINK_WORDS = _split_words(
    """
    chateau bordeaux medoc cotes controlee cabernet sauvignon merlot pinot chardonnay riesling rioja
    chianti hops agricole anejado licor appellation bouteille domaine vignoble vigneron cru
    denominazione denominacion imbottigliato vineyard vineyards winery brewery brewing brewed beers
    bier biere birra cerveza pilsner pilsener cocktails highballs agave anejo reposado botanicals
    juniper vsop liqueurs liquore aperitivo amaro gewurztraminer carmenere vendanges recoltant
    proprietaire geographique protegee sulfites sulphites crianza prosecco cremant spumante
    weingut trocken qualitatswein weinbrand brasserie brauerei brouwerij cerveceria weissbier
    hefeweizen junmai daiginjo sugarcane molasses sambuca limoncello pastis hennessy martell
    courvoisier bacardi smirnoff tanqueray beefeater hendricks jagermeister cointreau kahlua campari
    aperol heineken budweiser carlsberg cuervo 純米 吟醸 清酒 日本酒 焼酎
    泡盛 梅酒 葡萄酒 啤酒 高粱酒 소주 맥주
    """
)

# Statements of origin, process and law. They are never part of an expression as read.
BOILERPLATE_WORDS = (
    GENERIC_WORDS
    | WHISKY_WORDS
    | _split_words(
        """
        at on to is it its as or our this that has been are was not no non un only all under
        highland highlands lowland lowlands speyside islay campbeltown island islands isle orkney
        skye scottish ireland dublin tennessee canada japan india indian taiwan welsh wales england
        usa america united states kingdom glasgow edinburgh london elgin banffshire argyll frankfort
        bardstown louisville lynchburg county est estd estb established since founded founder trade
        mark registered brand proprietors region alcohol volume abv proof ml cl cle mle litre liter
        contents net imported produced made produit chill filtered filtration chillfiltered
        unchillfiltered unchill natural naturally colour color coloured colouring added matured
        maturation mellowed crafted handcrafted hand distiller distillers distillation blender
        selected bottle bottles number date type filled age yrs guaranteed genuine quality finest
        premium smooth rich unique character appointment majesty queen sons inc www com government
        warning drink responsibly awards award winner medal sour mash ultimate perfected exclusively
        unfiltered uncut artificial caramel carefully traditional notes nose palate taste
        prodotto imbottigliato importato distillato distille mis en fut ans destilliert abgefullt
        bouteille fass nr jahre alt
        scozia licenza gradi idrati outturn january february march april may june july august
        september october november december
        """
    )
)

# These describe many whiskies. They can be part of an expression but do not prove a new one.
DESCRIPTIVE_WORDS = frozenset(NUMBER_WORDS) | _split_words(
    """
    cask casks barrel barrels butt butts hogshead hogsheads oak wood sherry oloroso american
    european spanish french refill first fill finish finished double triple strength batch small
    edition release reserve special select selection rare extra very fine original pure grain pot
    still blend master collection vintage spirit spirits peated smoky sweet fruity vanilla honey
    spice spicy complex mellow flavour flavor rye barley malted copper water estate family exclusive
    """
)

# A line with one of these describes the cask.
CASK_TYPE_WORDS = _split_words("butt butts hogshead hogsheads puncheon barrique refill fill")

# A line that starts with one of these is a statement about the whisky, not its name.
STATEMENT_OPENERS = _split_words(
    "bottled distilled imported produced product selected matured finished presented by from with"
)
COMPANY_WORDS = _split_words("distilleries ltd lto co company inc son sons importato imbottigliato")

# A catalog name may carry these although its label does not.
OPTIONAL_WORDS = _split_words("label edition release collection series finish cask casks selection")

# Recognized as a whole, since OCR often garbles them or drops their spaces.
STOCK_PHRASES = (
    "single malt",
    "single malt scotch whisky",
    "scotch whisky",
    "irish whiskey",
    "japanese whisky",
    "kentucky straight",
    "bourbon whiskey",
    "rye whiskey",
    "product of scotland",
    "product of ireland",
    "distilled and bottled",
    "non chill filtered",
    "natural colour",
    "triple distilled",
    "single pot still",
    "years old",
)
# A fragment of one of these, such as "NGLE" or "SCO", is the cut-off word and not a name.
FREQUENT_WORDS = _split_words(
    """
    whisky whiskey scotch single malt scotland distillery distilled bottled highland speyside
    product straight bourbon kentucky established years filtered
    """
)

# These are also part of names such as "Secret Speyside".
REGION_WORDS = _split_words("highland speyside")

_DRINK_NAMES = _split_words(
    """
    gin vodka liqueur cognac armagnac brandy tequila rum wine beer cocktail highball flavored
    flavoured
    """
)
KNOWN_WORDS = BOILERPLATE_WORDS.union(
    CASK_TYPE_WORDS, DESCRIPTIVE_WORDS, OPTIONAL_WORDS, OTHER_DRINK_WORDS, _DRINK_NAMES
)

# Alone on a line, one of these heads a detail of the bottle and is no name.
HEADING_WORDS = _split_words("vintage edition release batch strength cask casks label series")

# The official bottlings of these brands name their owner, which is also an independent bottler.
BRANDS_BY_OWNER = {
    "A.D. Rattray": {"Clydeside", "Stronachie", "Bank Note"},
    "Adelphi": {"Ardnamurchan", "Maclean's Nose"},
    "Berry Bros. & Rudd": {"Blue Hanger", "Cutty Sark"},
    "Douglas Laing": {
        "Big Peat",
        "Clan Denny",
        "Epicurean",
        "Gauldrons",
        "Rock Island",
        "Rock Oyster",
        "Scallywag",
        "Strathearn",
        "Timorous Beastie",
    },
    "Duncan Taylor": {"Black Bull"},
    "Elixir Distillers": {"Elements of Islay", "Port Askaig"},
    "Gordon & MacPhail": {"Benromach"},
    "Hunter Laing": {"Ardnahoe", "Scarabus"},
    "Ian Macleod": {"As We Get It", "Glengoyne", "Isle of Skye", "Smokehead", "Tamdhu"},
    "La Maison du Whisky": {"Version Française"},
    "Morrison Scotch Whisky Distillers": {"Aberargie", "Mac-Talla", "Old Perth"},
    "Mossburn": {"Torabhaig"},
    "Signatory": {"Ballechin"},
    "Vintage Malt Whisky Company": {"Finlaggan", "Ileach", "Islay Storm"},
    "Wemyss Malts": {"Kingsbarns", "Wemyss Malts"},
}
