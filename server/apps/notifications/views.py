from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.common.pagination import Page, get_cursor
from apps.common.requests import get_request_language, validate_body
from apps.common.responses import NoContent, Ok
from apps.notifications.schemas import InboxEntry, UnreadCount
from apps.notifications.selectors import count_unread_notifications, list_inbox
from apps.notifications.serializers import NewestNotificationSerializer, NotificationIdsSerializer
from apps.notifications.services import mark_inbox_read, mark_notifications_read


class InboxView(MemberView):
    def get(self, request: Request) -> Ok[Page[InboxEntry]]:
        language = get_request_language(request)
        return Ok(list_inbox(user=self.user, language=language, cursor=get_cursor(request)))


class UnreadCountView(MemberView):
    def get(self, request: Request) -> Ok[UnreadCount]:
        return Ok({"unread_count": count_unread_notifications(user=self.user)})


class MarkReadView(MemberView):
    @extend_schema(request=NotificationIdsSerializer)
    def post(self, request: Request) -> NoContent:
        mark_notifications_read(user=self.user, **validate_body(request, NotificationIdsSerializer))
        return NoContent()


class MarkAllReadView(MemberView):
    @extend_schema(request=NewestNotificationSerializer)
    def post(self, request: Request) -> NoContent:
        mark_inbox_read(user=self.user, **validate_body(request, NewestNotificationSerializer))
        return NoContent()
