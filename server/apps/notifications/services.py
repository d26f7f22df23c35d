"""Notifying members. Call these in the transaction of the notification's cause."""

from collections.abc import Callable, Iterable
from dataclasses import asdict
from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.models import User
from apps.common.background import enqueue_on_commit
from apps.common.codes import generate_id
from apps.notifications.content import NotificationContent
from apps.notifications.delivery import deliver_message
from apps.notifications.models import Message, PendingBroadcast
from apps.notifications.tasks import deliver_broadcasts


@transaction.atomic
def notify_users(
    *, user_ids: Iterable[str], content: NotificationContent, deduplication_key: str | None = None
) -> None:
    """Notify a few members now. A `deduplication_key` that was used before does nothing."""
    if message := _create_message(content, deduplication_key):
        deliver_message(message=message, users=list(User.objects.filter(id__in=list(user_ids))))


@transaction.atomic
def broadcast_notification(
    *,
    list_audience: Callable[..., QuerySet[User]],
    audience_arguments: dict[str, Any],
    content: NotificationContent,
    deduplication_key: str | None = None,
) -> None:
    """Notify `list_audience(**audience_arguments)` in background batches.

    `list_audience` is a module-level function and `audience_arguments` are JSON values.
    """
    if message := _create_message(content, deduplication_key):
        PendingBroadcast.objects.create(
            message=message,
            audience_function=f"{list_audience.__module__}.{list_audience.__name__}",
            audience_arguments=audience_arguments,
        )
        enqueue_on_commit(deliver_broadcasts)


def mark_notifications_read(*, user: User, notification_ids: list[str]) -> None:
    user.notifications.filter(id__in=notification_ids, read_at=None).update(read_at=timezone.now())


def mark_inbox_read(*, user: User, newest_notification_id: str) -> None:
    """Mark everything up to the newest notification that the member has seen."""
    newest_time = user.notifications.get(id=newest_notification_id).created_at
    user.notifications.filter(created_at__lte=newest_time, read_at=None).update(
        read_at=timezone.now()
    )


def _create_message(content: NotificationContent, deduplication_key: str | None) -> Message | None:
    message, is_new = Message.objects.get_or_create(
        deduplication_key=deduplication_key or generate_id(), defaults=asdict(content)
    )
    return message if is_new else None
