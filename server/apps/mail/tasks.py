from datetime import timedelta

from apps.common.background import enqueue_on_commit, periodic_task
from apps.mail.delivery import send_email_batch


@periodic_task(timedelta(seconds=15))
def send_due_emails() -> None:
    if send_email_batch():
        enqueue_on_commit(send_due_emails)
