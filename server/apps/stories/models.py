from django.conf import settings
from django.db import models

from apps.common.models import BaseModel, VersionedModel


class StoryStatus(models.TextChoices):
    VISIBLE = "visible"
    # Hidden by reports until an editor decides.
    HIDDEN = "hidden"
    # Kept by an editor: further reports have no effect.
    APPROVED = "approved"
    REMOVED = "removed"


class StoryReportReason(models.TextChoices):
    OFFENSIVE = "offensive"
    MISLEADING = "misleading"
    SPAM = "spam"
    OTHER = "other"


class Story(VersionedModel):
    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="stories"
    )
    # Null after the expired story's media has been removed.
    photo = models.ForeignKey(
        "uploads.Upload", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    caption = models.CharField(max_length=160, blank=True)
    expires_at = models.DateTimeField(db_index=True)
    status = models.CharField(max_length=16, choices=StoryStatus, default=StoryStatus.VISIBLE)
    needs_moderation = models.BooleanField(default=False, db_index=True)

    class Meta:
        verbose_name_plural = "stories"


class StoryReport(BaseModel):
    story = models.ForeignKey(Story, on_delete=models.CASCADE, related_name="reports")
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="story_reports"
    )
    reason = models.CharField(max_length=16, choices=StoryReportReason)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("story", "user"), name="story_report_unique"),
        )
