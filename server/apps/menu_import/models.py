from django.conf import settings
from django.db import models

from apps.common.models import BaseModel


class ImportDraft(BaseModel):
    """An uploaded table, kept while its owner checks the columns and the preview."""

    business = models.ForeignKey("businesses.Business", on_delete=models.CASCADE, related_name="+")
    author = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    content = models.BinaryField()
