from django.conf import settings
from django.db import models

from apps.common.models import BaseModel


class Follow(BaseModel):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="follows"
    )
    business = models.ForeignKey(
        "businesses.Business", on_delete=models.CASCADE, related_name="follows"
    )

    class Meta:
        constraints = (models.UniqueConstraint(fields=("business", "user"), name="follow_unique"),)
