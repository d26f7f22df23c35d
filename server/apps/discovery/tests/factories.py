"""Factories whose objects are also indexed, as the services index them."""

import math

from apps.businesses.indexing import update_search_index
from apps.businesses.tests.factories import BusinessFactory
from apps.campaigns import services as campaign_services
from apps.campaigns.tests.factories import CampaignFactory
from apps.common.geometry import EARTH_RADIUS_KM
from apps.events import services as event_services
from apps.events.tests.factories import EventFactory
from apps.guides import services as guide_services
from apps.guides.tests.factories import GuideFactory
from apps.menus.tests.factories import MenuItemFactory, MenuSizeFactory
from apps.places import services as place_services
from apps.places.tests.factories import PlaceFactory
from apps.search_index.services import index_documents

CITY_CENTER = {"lat": 39.7767, "lng": 30.5206}
ALWAYS_OPEN = {
    "weekly": [{"day": day, "open": "00:00", "close": "00:00"} for day in range(7)],
    "overrides": [],
}


def build_position(*, north_km):
    return {**CITY_CENTER, "lat": CITY_CENTER["lat"] + math.degrees(north_km / EARTH_RADIUS_KM)}


def create_venue(**fields):
    business = BusinessFactory(**fields)
    update_search_index(business)
    return business


def create_place(**fields):
    place = PlaceFactory(**fields)
    index_documents([place_services.build_search_document(place)])
    return place


def create_event(**fields):
    event = EventFactory(**fields)
    index_documents([event_services.build_search_document(event)])
    return event


def create_campaign(*, business, **fields):
    campaign = CampaignFactory(business=business, **fields)
    index_documents([campaign_services.build_search_document(campaign)])
    return campaign


def create_guide(**fields):
    guide = GuideFactory(**fields)
    index_documents([guide_services.build_search_document(guide)])
    return guide


def create_product(*, business, name, **size_fields):
    """Return the product's only size."""
    return MenuSizeFactory(item=MenuItemFactory(business=business, name=name), **size_fields)
