from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.utils import timezone

from apps.mail.content import EmailContent
from apps.mail.delivery import send_email_batch
from apps.mail.models import OutgoingEmail
from apps.mail.services import queue_email, queue_emails

pytestmark = pytest.mark.django_db

CONTENT = EmailContent(language="tr", subject="Merhaba\r\nBcc: x", heading="Merhaba", body="Metin")


def fail_sending(error):
    return patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error)


def test_email_arrives_once_after_an_smtp_failure(mailoutbox, time_machine):
    queue_email(recipient="deniz@example.com", content=CONTENT)
    with fail_sending(SMTPServerDisconnected()):
        send_email_batch()
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    send_email_batch()
    send_email_batch()

    assert len(mailoutbox) == 1


def test_expired_email_is_not_sent(mailoutbox):
    queue_email(recipient="deniz@example.com", content=CONTENT, expires_at=timezone.now())

    send_email_batch()

    assert mailoutbox == []


def test_permanently_refused_recipient_is_not_retried():
    queue_email(recipient="deniz@example.com", content=CONTENT)

    with fail_sending(SMTPRecipientsRefused({"deniz@example.com": (550, b"Unknown user")})):
        send_email_batch()

    assert not OutgoingEmail.objects.exists()


@pytest.mark.parametrize(("smtp_code", "expected_queued_count"), [(451, 1), (554, 0)])
def test_refused_message_does_not_block_the_batch(smtp_code, expected_queued_count):
    queue_email(recipient="deniz@example.com", content=CONTENT)
    queue_email(recipient="ece@example.com", content=CONTENT)

    with fail_sending([SMTPDataError(smtp_code, b"Refused"), 1]):
        send_email_batch()

    assert OutgoingEmail.objects.count() == expected_queued_count


def test_service_email_is_sent_before_older_bulk_email(mailoutbox):
    queue_emails(contents_by_recipient={"follower@example.com": CONTENT}, consent="notify_email")
    queue_email(recipient="deniz@example.com", content=CONTENT)

    send_email_batch()

    assert mailoutbox[0].to == ["deniz@example.com"]


def test_line_break_in_a_subject_adds_no_header(mailoutbox):
    queue_email(recipient="deniz@example.com", content=CONTENT)

    send_email_batch()

    assert mailoutbox[0].message()["Subject"] == "Merhaba Bcc: x"


def test_email_sent_again_after_a_worker_died_keeps_its_message_id(mailoutbox, time_machine):
    queue_email(recipient="deniz@example.com", content=CONTENT)
    with patch.object(OutgoingEmail, "delete", side_effect=SystemExit), pytest.raises(SystemExit):
        send_email_batch()

    time_machine.move_to(timezone.now() + timedelta(minutes=2))
    send_email_batch()

    first_id, second_id = (email.message()["Message-ID"] for email in mailoutbox)
    assert first_id == second_id
