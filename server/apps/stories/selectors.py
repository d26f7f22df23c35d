from collections import defaultdict
from collections.abc import Collection, Mapping
from typing import Any

from django.db.models import Max, QuerySet
from django.utils import timezone

from apps.businesses.models import BusinessStatus
from apps.businesses.selectors import build_venue_reference, get_venue_references
from apps.follows.selectors import get_followed_venue_ids
from apps.stories.models import Story, StoryReportReason, StoryStatus
from apps.stories.schemas import ManagedStory, ReportedStory, StoryGroup, StorySummary
from apps.uploads.selectors import build_image

MAX_GROUP_COUNT = 30
SUMMARY_COLUMNS = ("id", "business_id", "photo_id", "caption", "created_at", "expires_at")


def get_visible_stories() -> QuerySet[Story]:
    return Story.objects.filter(
        expires_at__gt=timezone.now(),
        status__in=(StoryStatus.VISIBLE, StoryStatus.APPROVED),
        business__status=BusinessStatus.APPROVED,
    )


def get_story_groups(user_id: str | None, venue_ids: Collection[str] = ()) -> list[StoryGroup]:
    """Return the story ring: followed venues first, then by latest story.

    `venue_ids`, unless empty, limits the venues. Stories that the user reported are omitted.
    """
    stories = get_visible_stories()
    if venue_ids:
        stories = stories.filter(business_id__in=venue_ids)
    if user_id:
        stories = stories.exclude(reports__user_id=user_id)
    followed_ids = set(get_followed_venue_ids(user_id)) if user_id else set()

    ids_by_recency = (
        stories.values("business_id")
        .annotate(latest_expiry=Max("expires_at"))
        .order_by("-latest_expiry")
        .values_list("business_id", flat=True)
    )
    ring_ids = sorted(ids_by_recency, key=lambda venue_id: venue_id not in followed_ids)
    del ring_ids[MAX_GROUP_COUNT:]

    stories_by_venue: defaultdict[str, list[StorySummary]] = defaultdict(list)
    ring_stories = stories.filter(business_id__in=ring_ids).order_by("expires_at")
    for row in ring_stories.values(*SUMMARY_COLUMNS):
        stories_by_venue[row["business_id"]].append(_build_story_summary(row))
    venues = get_venue_references(stories_by_venue)
    return [
        {
            "venue": venues[venue_id],
            "is_followed": venue_id in followed_ids,
            "stories": stories_by_venue[venue_id],
        }
        for venue_id in ring_ids
        if venue_id in venues
    ]


def get_reported_stories() -> QuerySet[Story]:
    """The moderation queue, with what `build_reported_story` reads."""
    stories = Story.objects.filter(needs_moderation=True)
    return stories.select_related("business").prefetch_related("reports")


def build_managed_story(story: Story) -> ManagedStory:
    return {**_build_story_summary(vars(story)), "status": StoryStatus(story.status)}


def build_reported_story(story: Story) -> ReportedStory:
    return {
        **build_managed_story(story),
        "venue": build_venue_reference(story.business),
        "report_reasons": [StoryReportReason(report.reason) for report in story.reports.all()],
    }


def _build_story_summary(row: Mapping[str, Any]) -> StorySummary:
    return {
        "id": row["id"],
        "photo": build_image(row["photo_id"]),
        "caption": row["caption"],
        "created_at": row["created_at"],
        "expires_at": row["expires_at"],
    }
