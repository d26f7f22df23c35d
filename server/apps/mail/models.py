from django.db import models
from django.utils import timezone

from apps.common.models import BaseModel


class OutgoingEmail(BaseModel):
    """An email that has not been sent yet. The row is deleted once the SMTP server accepts it."""

    recipient = models.EmailField()
    content = models.JSONField()
    is_bulk = models.BooleanField(default=False)
    # The consent that a bulk email needs. Bulk email from before migration 0002 has none stored.
    consent = models.CharField(max_length=20, blank=True)
    expires_at = models.DateTimeField(null=True)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["is_bulk", "next_attempt_at"])]
