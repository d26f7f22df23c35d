from datetime import timedelta

from apps.common.background import enqueue_on_commit, periodic_task
from apps.notifications.delivery import deliver_broadcast_batch


@periodic_task(timedelta(seconds=30))
def deliver_broadcasts() -> None:
    if deliver_broadcast_batch():
        enqueue_on_commit(deliver_broadcasts)
