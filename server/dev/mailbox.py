"""An email backend that stores each message as a JSON file and logs its subject."""

import json
import logging
import time
from collections.abc import Sequence
from typing import Any

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend
from django.utils import timezone

logger = logging.getLogger(__name__)

MAILBOX_DIRECTORY = settings.DATA_DIRECTORY / "mailbox"
MAX_LISTED_MESSAGE_COUNT = 50


class MailboxBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        MAILBOX_DIRECTORY.mkdir(exist_ok=True)
        for message in email_messages:
            record = {
                "to": message.to[0],
                "subject": message.subject,
                "text": message.body,
                "html": next((body for body, _ in getattr(message, "alternatives", [])), ""),
                "headers": message.extra_headers,
                "sent_at": timezone.now().isoformat(),
            }
            # The rename keeps a concurrent reader from seeing a partial file.
            partial_path = MAILBOX_DIRECTORY / f"{time.time_ns()}.partial"
            partial_path.write_text(json.dumps(record))
            partial_path.rename(partial_path.with_suffix(".json"))
            logger.info("Email to %s: %s", message.to[0], message.subject)
        return len(email_messages)


def list_messages(*, recipient: str | None) -> list[dict[str, Any]]:
    """Return the newest messages first; `recipient=None` returns everyone's."""
    paths = sorted(MAILBOX_DIRECTORY.glob("*.json"), reverse=True)
    messages = [json.loads(path.read_text()) for path in paths]
    matches = [message for message in messages if recipient in (None, message["to"])]
    return matches[:MAX_LISTED_MESSAGE_COUNT]
