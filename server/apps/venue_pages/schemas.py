from typing import TypedDict

from apps.businesses.schemas import VenueProfile
from apps.campaigns.schemas import CampaignSummary
from apps.events.schemas import EventSummary
from apps.loyalty.schemas import VenueStampOffer
from apps.menus.choices import MenuKind


class MenuOverview(TypedDict):
    kind: MenuKind
    item_count: int


class VenueDetail(VenueProfile):
    menus: list[MenuOverview]
    stamp_offers: list[VenueStampOffer]
    campaigns: list[CampaignSummary]
    events: list[EventSummary]
