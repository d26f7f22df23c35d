from datetime import date
from enum import StrEnum
from typing import Literal, TypedDict

from apps.businesses.models import BusinessCategory
from apps.businesses.schemas import VenueSummary
from apps.campaigns.schemas import CampaignSummary
from apps.common.interests import Interest
from apps.contests.schemas import ContestSummary
from apps.events.schemas import EventSummary
from apps.guides.schemas import EventTarget, GuideSummary, PlaceTarget, Target, VenueTarget
from apps.menus.choices import MenuKind
from apps.places.models import PlaceKind
from apps.places.schemas import PlaceSummary
from apps.stories.schemas import StoryGroup
from apps.uploads.schemas import Image

LocationTarget = VenueTarget | PlaceTarget


class DeckReason(StrEnum):
    INTEREST = "interest"
    TOP_RATED = "top_rated"
    THIS_WEEK = "this_week"
    LANDMARK = "landmark"
    EXPLORE = "explore"


class DeckCard(TypedDict):
    """`interest` is set when `reason` is `interest`."""

    reason: DeckReason
    interest: Interest | None
    target: LocationTarget | EventTarget


class Feed(TypedDict):
    """Everything on Home. `date` is the city date that seeded the deck."""

    date: date
    story_groups: list[StoryGroup]
    deck: list[DeckCard]
    events: list[EventSummary]
    campaigns: list[CampaignSummary]
    contest: ContestSummary | None
    guides: list[GuideSummary]
    places: list[PlaceSummary]


class NearbyPage(TypedDict):
    results: list[LocationTarget]
    next_cursor: str | None


class MapPin(TypedDict):
    id: str
    name: str
    category: BusinessCategory | PlaceKind
    lat: float
    lng: float


class MapPins(TypedDict):
    results: list[MapPin]


class ProductSummary(TypedDict):
    """A menu item at the price of its cheapest available size that passes the filters."""

    id: str
    name: str
    kind: MenuKind
    photo: Image | None
    size_label: str
    price_kurus: int
    venue: VenueSummary


class ProductTarget(TypedDict):
    type: Literal["product"]
    summary: ProductSummary


class SearchTab(StrEnum):
    VENUES = "venues"
    PRODUCTS = "products"
    EVENTS = "events"
    CAMPAIGNS = "campaigns"
    GUIDES = "guides"


class SearchTabPage(TypedDict):
    """`count` stops at 100."""

    tab: SearchTab
    count: int
    results: list[Target | ProductTarget]
    next_cursor: str | None


class SearchResults(TypedDict):
    is_typo_corrected: bool
    pages: list[SearchTabPage]
