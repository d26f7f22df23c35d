from collections.abc import Iterable, Mapping
from typing import Any

from django.db.models import QuerySet

from apps.guides.models import Guide
from apps.guides.schemas import GuideSummary
from apps.uploads.selectors import build_image

SUMMARY_COLUMNS = ("id", "kind", "title", "subtitle", "cover_id", "published_at")


def get_published_guides() -> QuerySet[Guide]:
    return Guide.objects.filter(published_at__isnull=False)


def get_guide_summaries(guide_ids: Iterable[str]) -> dict[str, GuideSummary]:
    """Map IDs to summaries of published guides in one query."""
    rows = get_published_guides().filter(id__in=guide_ids).values(*SUMMARY_COLUMNS)
    return {row["id"]: build_guide_summary(row) for row in rows}


def build_guide_summary(row: Mapping[str, Any]) -> GuideSummary:
    """`row` has the keys of `SUMMARY_COLUMNS`."""
    return {
        "id": row["id"],
        "kind": row["kind"],
        "title": row["title"],
        "subtitle": row["subtitle"],
        "cover": build_image(row["cover_id"]),
    }
