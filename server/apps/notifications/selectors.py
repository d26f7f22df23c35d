from apps.accounts.models import User
from apps.common.pagination import Page, paginate
from apps.notifications.models import Notification
from apps.notifications.schemas import InboxEntry
from apps.uploads.selectors import build_image


def list_inbox(*, user: User, language: str, cursor: str | None) -> Page[InboxEntry]:
    return paginate(
        user.notifications.select_related("message"),
        ordering=("-created_at", "id"),
        cursor=cursor,
        build_results=lambda rows: [build_inbox_entry(row, language) for row in rows],
    )


def count_unread_notifications(*, user: User) -> int:
    return user.notifications.filter(read_at=None).count()


def build_inbox_entry(notification: Notification, language: str) -> InboxEntry:
    message = notification.message
    return {
        "id": notification.id,
        "kind": message.kind,
        "title": message.title[language],
        "body": message.body[language],
        "link": message.link,
        "image": build_image(message.image_id or None),
        "is_read": notification.read_at is not None,
        "created_at": notification.created_at,
    }
