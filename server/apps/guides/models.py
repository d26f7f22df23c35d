from django.db import models

from apps.common.models import BaseModel, VersionedModel
from apps.common.targets import TargetType


class GuideKind(models.TextChoices):
    # An itinerary whose items are numbered stops.
    GUIDE = "guide"
    # A themed list.
    COLLECTION = "collection"


class Guide(VersionedModel):
    kind = models.CharField(max_length=16, choices=GuideKind)
    title = models.CharField(max_length=100)
    subtitle = models.CharField(max_length=140, blank=True)
    body = models.TextField(blank=True)
    cover = models.ForeignKey(
        "uploads.Upload", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    # Null for a draft.
    published_at = models.DateTimeField(null=True, blank=True, db_index=True)

    def __str__(self) -> str:
        return self.title


class GuideItem(BaseModel):
    guide = models.ForeignKey(Guide, on_delete=models.CASCADE, related_name="items")
    target_type = models.CharField(max_length=16, choices=TargetType)
    target_id = models.CharField(max_length=16)
    note = models.CharField(max_length=300, blank=True)
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ("position",)
        constraints = (
            models.UniqueConstraint(
                fields=("guide", "target_type", "target_id"), name="guide_item_unique"
            ),
        )
