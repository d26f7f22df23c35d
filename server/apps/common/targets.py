from django.db import models


class TargetType(models.TextChoices):
    VENUE = "venue"
    PLACE = "place"
    EVENT = "event"
    CAMPAIGN = "campaign"
    GUIDE = "guide"
