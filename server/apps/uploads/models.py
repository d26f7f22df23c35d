from django.db import models

from apps.accounts.models import User
from apps.common.models import BaseModel


class Upload(BaseModel):
    """A stored image. Its files are named after `id`, so a URL needs no query."""

    owner = models.ForeignKey(User, models.SET_NULL, null=True, related_name="uploads")
