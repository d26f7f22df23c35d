"""Queueing email in the transaction of its cause."""

from dataclasses import asdict
from datetime import datetime

from apps.common.background import enqueue_on_commit
from apps.mail.content import EmailContent
from apps.mail.models import OutgoingEmail
from apps.mail.tasks import send_due_emails


def queue_email(
    *, recipient: str, content: EmailContent, expires_at: datetime | None = None
) -> None:
    """Queue an email ahead of bulk email. It is dropped if still unsent at `expires_at`."""
    OutgoingEmail.objects.create(
        recipient=recipient, content=asdict(content), expires_at=expires_at
    )
    enqueue_on_commit(send_due_emails)


def queue_emails(*, contents_by_recipient: dict[str, EmailContent], consent: str) -> None:
    """Queue bulk email that needs `consent`, or service email if `consent` is empty."""
    if not contents_by_recipient:
        return
    OutgoingEmail.objects.bulk_create(
        OutgoingEmail(
            recipient=recipient, content=asdict(content), is_bulk=bool(consent), consent=consent
        )
        for recipient, content in contents_by_recipient.items()
    )
    enqueue_on_commit(send_due_emails)


def discard_bulk_emails(*, recipient: str, consents: list[str]) -> None:
    """Drop the queued bulk email that needs one of `consents`, or whose consent is unknown."""
    OutgoingEmail.objects.filter(
        is_bulk=True, recipient=recipient, consent__in=[*consents, ""]
    ).delete()
