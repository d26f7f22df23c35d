"""Rate limits counted in the database, so that they hold across workers and without Redis."""

import math
from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac

from apps.common.errors import ApiError
from apps.common.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_count` uses per subject in a window that starts at the first use."""

    name: str
    max_count: int
    window: timedelta
    error_code: str = "rate_limited"

    def consume(self, subject: str) -> None:
        """Count one use by `subject`, or raise a 429 if none is left."""
        if not self.try_consume(subject):
            self.check(subject)

    def try_consume(self, subject: str) -> bool:
        now = timezone.now()
        key = self._get_key(subject)
        expires_at = now + self.window
        RateLimitCounter.objects.bulk_create(
            [RateLimitCounter(key=key, expires_at=expires_at)], ignore_conflicts=True
        )
        counter = RateLimitCounter.objects.filter(key=key)
        counter.filter(expires_at__lte=now).update(count=0, expires_at=expires_at)
        return counter.filter(count__lt=self.max_count).update(count=F("count") + 1) == 1

    def check(self, subject: str) -> None:
        """Raise a 429 if `subject` has no use left, without counting one."""
        now = timezone.now()
        counter = next(iter(RateLimitCounter.objects.filter(key=self._get_key(subject))), None)
        if counter and counter.expires_at > now and counter.count >= self.max_count:
            raise ApiError(
                429,
                self.error_code,
                f"The {self.name} limit of {self.max_count} per {self.window} is reached.",
                retry_after_seconds=math.ceil((counter.expires_at - now).total_seconds()),
            )

    def _get_key(self, subject: str) -> str:
        return salted_hmac(self.name, subject, algorithm="sha256").hexdigest()
