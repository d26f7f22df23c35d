from datetime import timedelta

from apps.common.background import periodic_task
from apps.uploads.services import delete_abandoned_uploads


@periodic_task(timedelta(days=1))
def clean_up_uploads() -> None:
    delete_abandoned_uploads()
