from datetime import timedelta

from apps.common.background import periodic_task
from apps.stories import services


@periodic_task(timedelta(hours=1))
def remove_expired_media() -> None:
    services.remove_expired_media()
