from datetime import datetime
from typing import TypedDict

from apps.uploads.schemas import Image


class InboxEntry(TypedDict):
    id: str
    kind: str
    title: str
    body: str
    link: str
    image: Image | None
    is_read: bool
    created_at: datetime


class UnreadCount(TypedDict):
    unread_count: int
