from dataclasses import dataclass

from apps.common.localization import LocalizedText
from apps.notifications.models import Topic


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    """`kind` selects the inbox icon and `link` is the app path to open, such as `/events/ID`."""

    kind: str
    title: LocalizedText
    body: LocalizedText
    link: str
    topic: Topic = Topic.SERVICE
    image_id: str = ""
