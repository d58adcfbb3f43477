from pricing.models import AuctionHouse

# Searches of past results. A house without one is linked through its newest lot.
SEARCH_URL_TEMPLATES = {
    "Unicorn Auctions": "https://www.unicornauctions.com/search?term={query}&state=ENDED",
    "Whisky Auctioneer": "https://whiskyauctioneer.com/search/past-auctions?keyword={query}",
}


def get_or_create_auction_house(name: str) -> AuctionHouse:
    """Match `name` in any letter case, and apply the house's current search template."""
    house = AuctionHouse.objects.filter(name__iexact=name).first() or AuctionHouse(name=name)
    for known_name, template in SEARCH_URL_TEMPLATES.items():
        if known_name.casefold() == name.casefold():
            house.name, house.search_url_template = known_name, template
    house.save()
    return house
