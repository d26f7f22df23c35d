from django.conf import settings
from django.db import models

from apps.common.models import BaseModel


class Decision(BaseModel):
    """One action of a city editor. Labels are copied, so the entry outlives its subject."""

    editor = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="+"
    )
    # "<subject>_<past participle>", such as "business_approved". The app translates it.
    action = models.CharField(max_length=40)
    subject_id = models.CharField(max_length=32)
    subject_label = models.TextField()
    note = models.TextField(blank=True)

    class Meta:
        indexes = (models.Index(fields=("-created_at", "-id"), name="decision_newest_first"),)
