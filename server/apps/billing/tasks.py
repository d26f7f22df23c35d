from datetime import timedelta

from apps.billing.expiry import apply_plan_fallbacks, send_expiry_warnings
from apps.common.background import periodic_task


@periodic_task(timedelta(minutes=15))
def warn_expiring_plans() -> None:
    send_expiry_warnings()


@periodic_task(timedelta(minutes=5))
def end_expired_plans() -> None:
    apply_plan_fallbacks()
