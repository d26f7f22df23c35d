"""The state of the components that the server depends on."""

from typing import Literal, TypedDict

import redis
from django.conf import settings
from django.db import Error as DatabaseError
from django.db.models import Count, Min
from django.utils import timezone

from apps.common.errors import ApiError
from apps.mail.models import OutgoingEmail
from apps.notifications.models import PendingBroadcast

REDIS_TIMEOUT_SECONDS = 1
MAX_HEALTHY_EMAIL_AGE_SECONDS = 120


class Readiness(TypedDict):
    status: Literal["ready", "degraded"]
    is_redis_available: bool
    queued_email_count: int
    oldest_email_age_seconds: int
    pending_broadcast_count: int


def get_readiness() -> Readiness:
    """Raise a 503 without the database. Without Redis or SMTP the server is only degraded."""
    try:
        backlog = OutgoingEmail.objects.aggregate(count=Count("id"), oldest=Min("created_at"))
        pending_broadcast_count = PendingBroadcast.objects.count()
    except DatabaseError as error:
        raise ApiError(503, "database_unavailable", "The database is unreachable.") from error
    now = timezone.now()
    oldest_email_age_seconds = int((now - (backlog["oldest"] or now)).total_seconds())
    is_redis_available = _ping_redis()
    is_ready = is_redis_available and oldest_email_age_seconds <= MAX_HEALTHY_EMAIL_AGE_SECONDS
    return {
        "status": "ready" if is_ready else "degraded",
        "is_redis_available": is_redis_available,
        "queued_email_count": backlog["count"],
        "oldest_email_age_seconds": oldest_email_age_seconds,
        "pending_broadcast_count": pending_broadcast_count,
    }


def _ping_redis() -> bool:
    if not settings.REDIS_URL:
        return False
    try:
        with redis.Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
