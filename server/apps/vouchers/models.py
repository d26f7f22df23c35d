from django.conf import settings
from django.db import models

from apps.common.models import BaseModel

VOUCHER_CODE_LENGTH = 10
REWARD_MAX_LENGTH = 80


class VoucherSource(models.TextChoices):
    STAMP_CARD = "stamp_card"
    CONTEST = "contest"


class Voucher(BaseModel):
    """A single-use claim to a reward at one business."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="vouchers"
    )
    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="vouchers", db_index=False
    )
    code = models.CharField(max_length=VOUCHER_CODE_LENGTH, unique=True)
    reward = models.CharField(max_length=REWARD_MAX_LENGTH)
    source = models.CharField(max_length=16, choices=VoucherSource.choices)
    collected_at = models.DateTimeField(null=True)
    collected_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="+"
    )

    class Meta:
        indexes = [models.Index(fields=["business", "collected_at"])]
