from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from apps.accounts.models import IdempotencyRecord, Session, SignInCode
from apps.common.background import periodic_task

IDEMPOTENCY_RECORD_LIFETIME = timedelta(days=180)


@periodic_task(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    Session.objects.filter(refreshed_at__lte=now - RefreshToken.lifetime).delete()


@periodic_task(timedelta(days=1))
def delete_expired_idempotency_records() -> None:
    expiry_time = timezone.now() - IDEMPOTENCY_RECORD_LIFETIME
    IdempotencyRecord.objects.filter(created_at__lte=expiry_time).delete()
