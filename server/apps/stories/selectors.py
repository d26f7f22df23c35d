from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone

from apps.businesses.models import BusinessStatus
from apps.businesses.selectors import build_venue_reference, get_venue_references
from apps.follows.selectors import get_followed_venue_ids
from apps.stories.models import Story, StoryReport, StoryReportReason, StoryStatus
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


def load_story_groups(venue_ids: Collection[str] = ()) -> list[StoryGroup]:
    """Return the visible stories by venue, for no reader in particular."""
    stories = get_visible_stories()
    if venue_ids:
        stories = stories.filter(business_id__in=venue_ids)
    stories_by_venue: defaultdict[str, list[StorySummary]] = defaultdict(list)
    for row in stories.order_by("expires_at").values(*SUMMARY_COLUMNS):
        stories_by_venue[row["business_id"]].append(_build_story_summary(row))
    return [
        {"venue": venue, "is_followed": False, "stories": stories_by_venue[venue_id]}
        for venue_id, venue in get_venue_references(stories_by_venue).items()
    ]


def sort_by_latest_story(groups: Iterable[StoryGroup]) -> list[StoryGroup]:
    return sorted(groups, key=lambda group: group["stories"][-1]["expires_at"], reverse=True)


def build_story_ring(groups: Sequence[StoryGroup], user_id: str | None) -> list[StoryGroup]:
    """Move followed venues first, and omit expired stories and those that the user reported."""
    followed_ids: set[str] = set()
    reported_ids: set[str] = set()
    if user_id and groups:
        followed_ids.update(get_followed_venue_ids(user_id))
        reports = StoryReport.objects.filter(user_id=user_id)
        reported_ids.update(reports.values_list("story_id", flat=True))
    now = timezone.now()
    ring: list[StoryGroup] = []
    for group in sorted(groups, key=lambda group: group["venue"]["id"] not in followed_ids):
        venue = group["venue"]
        stories = [
            story
            for story in group["stories"]
            if now < story["expires_at"] and story["id"] not in reported_ids
        ]
        if stories:
            is_followed = venue["id"] in followed_ids
            ring.append({"venue": venue, "is_followed": is_followed, "stories": stories})
        if len(ring) == MAX_GROUP_COUNT:
            break
    return ring


def get_reported_stories() -> QuerySet[Story]:
    """The moderation queue, with what `build_reported_story` reads."""
    stories = Story.objects.filter(needs_moderation=True)
    return stories.select_related("business").prefetch_related("reports")


def build_managed_story(story: Story) -> ManagedStory:
    return {
        **_build_story_summary(vars(story)),
        "version": story.version,
        "status": StoryStatus(story.status),
        "needs_moderation": story.needs_moderation,
    }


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
