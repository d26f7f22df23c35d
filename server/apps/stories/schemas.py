from datetime import datetime
from typing import TypedDict

from apps.businesses.schemas import VenueReference
from apps.stories.models import StoryReportReason, StoryStatus
from apps.uploads.schemas import Image


class StorySummary(TypedDict):
    id: str
    photo: Image | None
    caption: str
    created_at: datetime
    expires_at: datetime


class StoryGroup(TypedDict):
    """One venue's current stories, oldest first."""

    venue: VenueReference
    is_followed: bool
    stories: list[StorySummary]


class StoryGroups(TypedDict):
    results: list[StoryGroup]


class ManagedStory(StorySummary):
    version: int
    status: StoryStatus
    # Reported and not yet decided, whether or not it is hidden.
    needs_moderation: bool


class ReportedStory(ManagedStory):
    venue: VenueReference
    # One element per report.
    report_reasons: list[StoryReportReason]
