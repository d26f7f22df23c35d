from datetime import datetime
from typing import TypedDict


class InboxEntry(TypedDict):
    id: str
    kind: str
    title: str
    body: str
    link: str
    image_url: str | None
    is_read: bool
    created_at: datetime


class UnreadCount(TypedDict):
    unread_count: int
