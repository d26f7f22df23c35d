from django.shortcuts import get_object_or_404

from apps.common.targets import TargetType
from apps.guides.models import Guide
from apps.guides.schemas import GuideDetail, ManagedGuide, ManagedGuideEntry, ManagedGuideSummary
from apps.guides.summaries import build_guide_summary, get_published_guides
from apps.guides.targets import resolve_current_targets


def get_guide_detail(guide_id: str) -> GuideDetail:
    """Raise 404 for a draft. Unavailable items are omitted."""
    guide = get_object_or_404(get_published_guides(), id=guide_id)
    return {
        **build_guide_summary(vars(guide)),
        "body": guide.body,
        "items": [
            {"note": entry["note"], "target": entry["target"]}
            for entry in _build_entries(guide)
            if entry["target"]
        ],
    }


def build_managed_guide_summary(guide: Guide) -> ManagedGuideSummary:
    return {
        **build_guide_summary(vars(guide)),
        "version": guide.version,
        "is_published": guide.published_at is not None,
    }


def build_managed_guide(guide: Guide) -> ManagedGuide:
    return {
        **build_managed_guide_summary(guide),
        "body": guide.body,
        "items": _build_entries(guide),
    }


def _build_entries(guide: Guide) -> list[ManagedGuideEntry]:
    items = list(guide.items.all())
    targets = resolve_current_targets((item.target_type, item.target_id) for item in items)
    return [
        {
            "target_type": TargetType(item.target_type),
            "target_id": item.target_id,
            "note": item.note,
            "target": targets.get((item.target_type, item.target_id)),
        }
        for item in items
    ]
