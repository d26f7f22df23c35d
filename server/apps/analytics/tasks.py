from datetime import timedelta

from apps.analytics.services import delete_expired_counted_taps
from apps.common.background import periodic_task


@periodic_task(timedelta(hours=6))
def purge_counted_taps() -> None:
    delete_expired_counted_taps()
