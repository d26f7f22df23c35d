"""Sending queued email, with retries."""

import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from django.core import mail
from django.core.mail.backends.base import BaseEmailBackend
from django.utils import timezone

from apps.mail.models import OutgoingEmail
from apps.mail.rendering import build_message

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 12


def send_email_batch() -> bool:
    """Send up to BATCH_SIZE due emails over one connection; return whether more may be due."""
    now = timezone.now()
    OutgoingEmail.objects.filter(is_bulk=False, expires_at__lte=now).delete()
    due_emails = OutgoingEmail.objects.filter(next_attempt_at__lte=now)
    emails = list(due_emails.order_by("is_bulk", "next_attempt_at")[:BATCH_SIZE])
    if not emails:
        return False
    try:
        with mail.get_connection() as connection:
            for email in emails:
                if _claim_email(email):
                    _send_email(email, connection)
    except OSError as error:
        logger.warning("SMTP failed with %s; the emails stay queued.", type(error).__name__)
        return False
    return len(emails) == BATCH_SIZE


def _claim_email(email: OutgoingEmail) -> bool:
    """Schedule the next attempt before sending, so that no other worker sends `email` now."""
    now = timezone.now()
    unclaimed = OutgoingEmail.objects.filter(id=email.id, attempt_count=email.attempt_count)
    claimed_count = unclaimed.exclude(expires_at__lte=now).update(
        attempt_count=email.attempt_count + 1,
        next_attempt_at=now + FIRST_RETRY_DELAY * 2**email.attempt_count,
    )
    return claimed_count == 1


def _send_email(email: OutgoingEmail, connection: BaseEmailBackend) -> None:
    if email.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("Dropped email %s after %d attempts.", email.id, email.attempt_count)
    else:
        try:
            connection.send_messages([build_message(email)])
        except (SMTPRecipientsRefused, SMTPDataError) as error:
            if _is_temporary_refusal(error):
                return
            logger.warning("The SMTP server permanently refused email %s.", email.id)
    email.delete()


def _is_temporary_refusal(error: SMTPRecipientsRefused | SMTPDataError) -> bool:
    if isinstance(error, SMTPDataError):
        return error.smtp_code < 500
    return any(status < 500 for status, _ in error.recipients.values())
