from django.conf import settings
from django.db import models

from apps.common.models import BaseModel
from apps.common.targets import TargetType


class Favourite(BaseModel):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="favourites"
    )
    target_type = models.CharField(max_length=16, choices=TargetType)
    target_id = models.CharField(max_length=16)
    # The target's title when it was favourited, shown after the target becomes unavailable.
    title = models.CharField(max_length=120)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=("target_type", "target_id", "user"), name="favourite_unique"
            ),
        )
