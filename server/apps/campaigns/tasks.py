from datetime import timedelta

from apps.campaigns import services
from apps.common.background import periodic_task


@periodic_task(timedelta(minutes=1))
def announce_started_campaigns() -> None:
    services.announce_started_campaigns()
