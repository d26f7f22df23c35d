"""Resolves (type, ID) references, as guides, favourites and search results hold them."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from typing import cast

from django.utils import timezone

from apps.businesses.selectors import get_venue_summaries
from apps.campaigns.selectors import get_campaign_summaries
from apps.common.targets import TargetType
from apps.events.selectors import get_event_summaries
from apps.guides.schemas import Target
from apps.guides.summaries import get_guide_summaries
from apps.places.selectors import get_place_summaries

# (TargetType value, ID)
TargetKey = tuple[str, str]

SUMMARY_SELECTORS: dict[str, Callable[[list[str]], Mapping[str, object]]] = {
    TargetType.VENUE: get_venue_summaries,
    TargetType.PLACE: get_place_summaries,
    TargetType.EVENT: get_event_summaries,
    TargetType.CAMPAIGN: get_campaign_summaries,
    TargetType.GUIDE: get_guide_summaries,
}


def resolve_targets(keys: Iterable[TargetKey]) -> dict[TargetKey, Target]:
    """Run one query per type. Deleted, unlisted, expired and draft targets are omitted.

    Cancelled and past events resolve, since they keep their page.
    """
    ids_by_type: defaultdict[str, list[str]] = defaultdict(list)
    for target_type, target_id in keys:
        ids_by_type[target_type].append(target_id)
    return {
        (target_type, target_id): cast("Target", {"type": target_type, "summary": summary})
        for target_type, target_ids in ids_by_type.items()
        for target_id, summary in SUMMARY_SELECTORS[target_type](target_ids).items()
    }


def resolve_current_targets(keys: Iterable[TargetKey]) -> dict[TargetKey, Target]:
    """`resolve_targets` without cancelled and past events."""
    return {key: target for key, target in resolve_targets(keys).items() if _is_current(target)}


def _is_current(target: Target) -> bool:
    if target["type"] != "event":
        return True
    return not target["summary"]["is_cancelled"] and target["summary"]["ends_at"] > timezone.now()


def get_target_title(target: Target) -> str:
    if target["type"] == "venue" or target["type"] == "place":
        return target["summary"]["name"]
    return target["summary"]["title"]
