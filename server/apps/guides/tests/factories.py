import factory
from django.utils import timezone

from apps.guides.models import Guide, GuideKind


class GuideFactory(factory.django.DjangoModelFactory):
    """A published guide without items. It is not in the search index."""

    class Meta:
        model = Guide

    kind = GuideKind.GUIDE
    title = "Odunpazarı'nda bir gün"
    published_at = factory.LazyFunction(timezone.now)


def build_guide_body(targets=(), **overrides):
    """`targets` are (target_type, model instance) pairs."""
    return {
        "kind": "guide",
        "title": "Odunpazarı'nda bir gün",
        "subtitle": "",
        "body": "",
        "cover_id": None,
        "is_published": True,
        "items": [
            {"target_type": target_type, "target_id": target.id, "note": ""}
            for target_type, target in targets
        ],
        **overrides,
    }
