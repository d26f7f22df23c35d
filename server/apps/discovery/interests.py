"""The interests that a venue, a place or an event appeals to, most specific first."""

from apps.businesses.models import BusinessCategory
from apps.common.interests import Interest
from apps.common.text import split_folded_words
from apps.events.models import EventType
from apps.places.models import PlaceKind

INTERESTS_BY_CATEGORY: dict[str, tuple[Interest, ...]] = {
    BusinessCategory.CAFE: (Interest.COFFEE,),
    BusinessCategory.RESTAURANT: (Interest.LOCAL_FOOD,),
    BusinessCategory.BAKERY: (Interest.DESSERTS,),
    BusinessCategory.FAST_FOOD: (Interest.LOCAL_FOOD,),
    BusinessCategory.BAR: (Interest.NIGHTLIFE,),
    BusinessCategory.SHOP: (Interest.SHOPPING,),
    BusinessCategory.BEAUTY: (Interest.SELF_CARE,),
    BusinessCategory.CULTURE: (Interest.ART,),
    BusinessCategory.SPORT: (Interest.SELF_CARE,),
    BusinessCategory.SERVICES: (),
    PlaceKind.MUSEUM: (Interest.HISTORY, Interest.ART),
    PlaceKind.PARK: (Interest.NATURE, Interest.FAMILY),
    PlaceKind.HISTORIC: (Interest.HISTORY,),
    EventType.CONCERT: (Interest.MUSIC, Interest.NIGHTLIFE),
    EventType.FESTIVAL: (Interest.FAMILY,),
    EventType.EXHIBITION: (Interest.ART,),
    EventType.WORKSHOP: (Interest.WORKSHOPS,),
}

# Folded word prefixes, because Turkish adds suffixes: "kahvalti" also matches "kahvaltısı".
WORD_PREFIXES_BY_INTEREST: dict[Interest, tuple[str, ...]] = {
    Interest.BREAKFAST: ("kahvalti", "brunch"),
    Interest.WORLD_FOOD: ("pizza", "burger", "sushi", "susi", "ramen", "italyan", "meksika"),
    Interest.BOOKS: ("kitap", "kitab", "sahaf"),
    Interest.MUSIC: ("muzik", "plakci", "akustik"),
    Interest.FAMILY: ("cocuk",),
}


def get_interests(category: str, text: str) -> tuple[Interest, ...]:
    """`category` is a business category, a place kind or an event type."""
    words = split_folded_words(text)
    interests = [
        interest
        for interest, prefixes in WORD_PREFIXES_BY_INTEREST.items()
        if any(word.startswith(prefixes) for word in words)
    ]
    serves_world_food = Interest.WORLD_FOOD in interests
    for interest in INTERESTS_BY_CATEGORY[category]:
        if not (serves_world_food and interest == Interest.LOCAL_FOOD):
            interests.append(interest)
    return tuple(dict.fromkeys(interests))
