"""The venue page, which reads across the other apps. Its reviews have their own route."""

from functools import lru_cache

from django.db.models import Count, F

from apps.businesses.selectors import build_venue_profile, get_listed_businesses
from apps.discovery.catalog import get_catalog
from apps.loyalty.selectors.venue import get_venue_stamp_offers
from apps.menus.choices import MenuKind
from apps.menus.models import MenuItem
from apps.venue_pages.publications import list_venue_campaigns, list_venue_events
from apps.venue_pages.schemas import MenuOverview, VenueDetail

MAX_CACHED_MENU_OVERVIEWS = 10_000


_LISTED_BUSINESSES = get_listed_businesses().annotate(menu_revision=F("menu__revision"))


def get_venue_detail(venue_id: str, viewer_id: str | None) -> VenueDetail:
    """Raise `DoesNotExist` if the venue is unknown or not listed."""
    business = _LISTED_BUSINESSES.get(id=venue_id)
    catalog = get_catalog()
    return {
        **build_venue_profile(business),
        "menus": _get_menu_overviews(business.id, business.menu_revision),
        "stamp_offers": get_venue_stamp_offers(business, viewer_id),
        "campaigns": list_venue_campaigns(catalog, business.id),
        "events": list_venue_events(catalog, business.id),
    }


@lru_cache(maxsize=MAX_CACHED_MENU_OVERVIEWS)
def _get_menu_overviews(business_id: str, menu_revision: str | None) -> list[MenuOverview]:
    """`menu_revision` is part of the cache key: every menu change produces a new one."""
    items = MenuItem.objects.filter(business_id=business_id, is_active=True)
    item_counts = dict(items.values_list("section__kind").annotate(Count("id")))
    return [
        {"kind": kind, "item_count": item_counts[kind]} for kind in MenuKind if kind in item_counts
    ]
