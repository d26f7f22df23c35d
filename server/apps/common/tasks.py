from datetime import timedelta

from django.utils import timezone

from apps.common.background import periodic_task
from apps.common.models import RateLimitCounter


@periodic_task(timedelta(hours=1))
def delete_expired_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lte=timezone.now()).delete()
