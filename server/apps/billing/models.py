from django.db import models

from apps.common.models import BaseModel


class UpgradeStatus(models.TextChoices):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DECLINED = "declined"


class UpgradeRequest(BaseModel):
    """An owner's request for an invoice. It holds no payment data."""

    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="upgrade_requests"
    )
    note = models.TextField(blank=True)
    status = models.CharField(max_length=16, choices=UpgradeStatus, default=UpgradeStatus.PENDING)
    paid_until = models.DateField(null=True, blank=True)
    decline_reason = models.TextField(blank=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("business",),
                condition=models.Q(status="pending"),
                name="one_pending_upgrade_per_business",
            ),
        )
