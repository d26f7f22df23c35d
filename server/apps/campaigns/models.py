from django.db import models
from django.utils import timezone

from apps.common.models import VersionedModel


class CampaignStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    ACTIVE = "active"
    ENDED = "ended"


class Campaign(VersionedModel):
    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="campaigns"
    )
    title = models.CharField(max_length=100)
    body = models.TextField(blank=True)
    photo = models.ForeignKey(
        "uploads.Upload", null=True, blank=True, on_delete=models.SET_NULL, related_name="+"
    )
    starts_at = models.DateTimeField()
    last_day = models.DateField()
    # The city midnight after `last_day`, or the time at which the business ended it early.
    ends_at = models.DateTimeField()
    is_announced = models.BooleanField(default=False)

    class Meta:
        indexes = (models.Index(fields=("ends_at", "id"), name="campaign_ends_at"),)

    def __str__(self) -> str:
        return self.title

    @property
    def status(self) -> CampaignStatus:
        now = timezone.now()
        if self.ends_at <= now:
            return CampaignStatus.ENDED
        return CampaignStatus.ACTIVE if self.starts_at <= now else CampaignStatus.SCHEDULED
