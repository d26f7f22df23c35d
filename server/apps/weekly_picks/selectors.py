from collections.abc import Collection, Iterable
from datetime import date, timedelta
from itertools import islice

from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.common.city_time import get_city_today
from apps.common.interests import Interest
from apps.discovery.catalog import Catalog, get_catalog
from apps.discovery.listings import Listing
from apps.guides.targets import resolve_current_targets
from apps.weekly_picks.candidates import get_candidate_pools, get_listing_interests
from apps.weekly_picks.models import PinList
from apps.weekly_picks.schemas import ManagedPinList, PinSchedule, WeeklyPick, WeeklyPicks

PICK_COUNT_PER_TYPE = 3
HEADLINE_COUNT = 3


def get_week_start() -> date:
    today = get_city_today()
    return today - timedelta(days=today.weekday())


def list_editable_week_starts() -> list[date]:
    week_start = get_week_start()
    return [week_start, week_start + timedelta(weeks=1)]


def list_subscribers() -> QuerySet[User]:
    return User.objects.filter(weekly_digest_consent_at__isnull=False)


def list_subscribers_by_id(user_ids: list[str]) -> QuerySet[User]:
    return list_subscribers().filter(id__in=user_ids)


def build_weekly_picks(interests: Collection[str]) -> WeeklyPicks:
    catalog = get_catalog()
    pinned, chosen = choose_listings(catalog, interests)
    picks = [_build_pick(catalog, row, interests, row in pinned) for row in (*pinned, *chosen)]
    return {"week_start": get_week_start(), "picks": picks}


def choose_listings(
    catalog: Catalog, interests: Collection[str]
) -> tuple[list[Listing], list[Listing]]:
    """Return the pins, and the events, campaigns and top-rated venues that fit `interests` best."""
    now = timezone.now().timestamp()
    pin_listings = (
        catalog.listings_by_type[pin["target_type"]].get(pin["target_id"])
        for pin in _get_pin_list(get_week_start()).pins
    )
    pinned = [listing for listing in pin_listings if listing and now < listing.ends_at]
    pinned_ids = {listing.id for listing in pinned}

    def choose_best(listings: Iterable[Listing]) -> list[Listing]:
        candidates = (row for row in listings if now < row.ends_at and row.id not in pinned_ids)
        return list(islice(candidates, PICK_COUNT_PER_TYPE))

    events, campaigns, venues = (
        pool.iterate_matches_first(interests)
        for pool in get_candidate_pools(catalog, get_city_today())
    )
    return pinned, [
        *choose_best(events),
        *choose_best(campaign for campaign in campaigns if campaign.starts_at <= now),
        *choose_best(venues),
    ]


def choose_headline_listings(catalog: Catalog, interests: Collection[str]) -> list[Listing]:
    """Return the picks that a notification names: the first pin, then the closest matches."""
    pinned, chosen = choose_listings(catalog, interests)
    others = sorted(
        (*pinned[1:], *chosen),
        key=lambda row: not _list_matching_interests(catalog, row, interests),
    )
    return [*pinned[:1], *others][:HEADLINE_COUNT]


def get_pin_schedule() -> PinSchedule:
    return {
        "weeks": [_build_pin_list(_get_pin_list(day)) for day in list_editable_week_starts()],
        "subscriber_count": list_subscribers().count(),
    }


def _get_pin_list(week_start: date) -> PinList:
    return PinList.objects.filter(week_start=week_start).first() or PinList(week_start=week_start)


def _build_pin_list(pin_list: PinList) -> ManagedPinList:
    keys = [(pin["target_type"], pin["target_id"]) for pin in pin_list.pins]
    targets = resolve_current_targets(keys)
    return {
        "week_start": pin_list.week_start,
        "version": pin_list.version,
        "pins": [
            {"target_type": key[0], "target_id": key[1], "target": targets.get(key)} for key in keys
        ],
    }


def _build_pick(
    catalog: Catalog, listing: Listing, interests: Collection[str], is_pinned: bool
) -> WeeklyPick:
    return {
        "is_pinned": is_pinned,
        "interest": next(iter(_list_matching_interests(catalog, listing, interests)), None),
        "target": listing.build_target(),
    }


def _list_matching_interests(
    catalog: Catalog, listing: Listing, interests: Collection[str]
) -> list[Interest]:
    listing_interests = get_listing_interests(catalog, listing)
    return [interest for interest in listing_interests if interest in interests]
