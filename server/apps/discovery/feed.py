from collections.abc import Collection, Iterable
from itertools import islice
from typing import Any

from apps.accounts.models import User
from apps.common.city_time import get_city_now
from apps.contests.selectors import get_contest_summary
from apps.discovery.catalog import get_catalog
from apps.discovery.deck import build_deck
from apps.discovery.listings import Listing
from apps.discovery.schemas import Feed
from apps.discovery.sections import get_daily_sections
from apps.favourites.selectors import get_favourite_keys
from apps.stories.selectors import build_story_ring

SECTION_SIZE = 10


def build_feed(
    *, user: User | None, installation_id: str, guest_interests: Collection[str]
) -> Feed:
    """`installation_id` and `guest_interests` apply only when `user` is None."""
    catalog = get_catalog()
    city_now = get_city_now()
    today, now = city_now.date(), city_now.timestamp()
    sections = get_daily_sections(catalog, today)
    user_id = user.id if user else None
    return {
        "date": today,
        "story_groups": build_story_ring(catalog.story_groups, user_id),
        "deck": build_deck(
            catalog,
            seed=user_id or installation_id,
            today=today,
            interests=set(user.interests if user else guest_interests),
            excluded_keys=set(get_favourite_keys(user_id)) if user_id else (),
        ),
        "events": _take_summaries(event for event in sections.week_events if now < event.ends_at),
        "campaigns": _take_summaries(
            campaign
            for campaign in sections.campaigns
            if campaign.starts_at <= now < campaign.ends_at
        ),
        "contest": get_contest_summary(user_id),
        "guides": _take_summaries(sections.guides),
        "places": _take_summaries(sections.places),
    }


def _take_summaries(listings: Iterable[Listing]) -> list[Any]:
    return [listing.summary for listing in islice(listings, SECTION_SIZE)]
