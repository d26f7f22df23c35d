"""Delivers a message to inboxes, sockets and email."""

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from apps.accounts.models import User
from apps.accounts.services import CONSENT_FIELDS
from apps.common.localization import LocalizedText
from apps.common.sockets import send_socket_messages
from apps.mail.content import EmailContent
from apps.mail.services import queue_emails
from apps.notifications.models import Message, Notification, PendingBroadcast, Topic
from apps.notifications.selectors import build_inbox_entry
from apps.notifications.unsubscribe import build_unsubscribe_url
from apps.uploads.selectors import build_image

BATCH_SIZE = 500
BUTTON_LABEL = LocalizedText(tr="Damga'da aç", en="Open in Damga")


def deliver_message(*, message: Message, users: list[User]) -> None:
    notifications = Notification.objects.bulk_create(
        Notification(user=user, message=message) for user in users
    )
    send_socket_messages(
        message_type="notification",
        payloads_by_user_id={
            notification.user_id: build_inbox_entry(notification, notification.user.language)
            for notification in notifications
        },
    )
    is_promotional = message.topic != Topic.SERVICE
    queue_emails(
        contents_by_recipient={
            user.email: _build_email_content(message, user)
            for user in users
            if not is_promotional or getattr(user, CONSENT_FIELDS[message.topic])
        },
        consent=message.topic if is_promotional else "",
    )


@transaction.atomic
def deliver_broadcast_batch() -> bool:
    """Deliver the next batch of the oldest unlocked broadcast; return whether there was one."""
    broadcast = (
        PendingBroadcast.objects.select_for_update(skip_locked=True, of=("self",))
        .order_by("message__created_at")
        .first()
    )
    if broadcast is None:
        return False
    audience = import_string(broadcast.audience_function)(**broadcast.audience_arguments)
    users = list(audience.filter(id__gt=broadcast.last_user_id).order_by("id")[:BATCH_SIZE])
    deliver_message(message=broadcast.message, users=users)
    if len(users) < BATCH_SIZE:
        broadcast.delete()
    else:
        broadcast.last_user_id = users[-1].id
        broadcast.save(update_fields=["last_user_id"])
    return True


def _build_email_content(message: Message, user: User) -> EmailContent:
    is_promotional = message.topic != Topic.SERVICE
    return EmailContent(
        language=user.language,
        subject=message.title[user.language],
        heading=message.title[user.language],
        body=message.body[user.language],
        image_url=build_image(message.image_id)["medium_url"] if message.image_id else "",
        button_label=BUTTON_LABEL.get_text(user.language),
        button_url=settings.PUBLIC_BASE_URL + message.link,
        unsubscribe_url=build_unsubscribe_url(user, message.topic) if is_promotional else "",
    )
