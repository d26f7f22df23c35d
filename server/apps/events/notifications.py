from datetime import timedelta

from apps.businesses.models import Business
from apps.common.city_time import convert_to_city_time
from apps.common.localization import LocalizedText
from apps.common.targets import TargetType
from apps.events.models import Event
from apps.events.periods import get_last_day
from apps.favourites.selectors import list_users_with_favourite
from apps.follows.services import announce_to_followers
from apps.notifications.content import NotificationContent
from apps.notifications.services import broadcast_notification

NEW_TITLE = LocalizedText(tr="Yeni etkinlik: {title}", en="New event: {title}")
MOVED_TITLE = LocalizedText(tr="Etkinlikte değişiklik: {title}", en="Event changed: {title}")
CANCELLED_TITLE = LocalizedText(tr="İptal edildi: {title}", en="Cancelled: {title}")
NEW_BODY = LocalizedText(tr="{business} düzenliyor · {period}", en="By {business} · {period}")
MOVED_BODY = LocalizedText(tr="Güncel zaman ve yer: {schedule}", en="Updated details: {schedule}")
CANCELLED_BODY = LocalizedText(
    tr="Favorilerindeki bu etkinlik yapılmayacak: {schedule}",
    en="This event in your favourites will not take place: {schedule}",
)


def announce_event(event: Event, business: Business) -> None:
    announce_to_followers(
        business=business,
        kind="event",
        title=NEW_TITLE.format(title=event.title),
        body=NEW_BODY.format(business=business.name, period=_format_period(event)),
        link=f"/events/{event.id}",
        photo_id=event.photo_id,
    )


def notify_event_moved(event: Event) -> None:
    _notify_users_with_favourite(event, "event_moved", MOVED_TITLE, MOVED_BODY)


def notify_event_cancelled(event: Event) -> None:
    _notify_users_with_favourite(event, "event_cancelled", CANCELLED_TITLE, CANCELLED_BODY)


def _notify_users_with_favourite(
    event: Event, kind: str, title: LocalizedText, body: LocalizedText
) -> None:
    broadcast_notification(
        list_audience=list_users_with_favourite,
        audience_arguments={"target_type": TargetType.EVENT, "target_id": event.id},
        content=NotificationContent(
            kind=kind,
            title=title.format(title=event.title),
            body=body.format(schedule=_format_schedule(event)),
            link=f"/events/{event.id}",
        ),
        deduplication_key=f"{kind}:{event.id}:{event.version}",
    )


def _format_schedule(event: Event) -> str:
    return ", ".join(filter(None, (_format_period(event), event.venue_name, event.address)))


def _format_period(event: Event) -> str:
    start = convert_to_city_time(event.starts_at)
    if event.is_all_day:
        last_day = get_last_day(event.ends_at)
        suffix = "" if last_day == start.date() else f" - {last_day:%d.%m.%Y}"
        return f"{start:%d.%m.%Y}{suffix}"
    end = convert_to_city_time(event.ends_at)
    end_pattern = "%H:%M" if end - start < timedelta(days=1) else "%d.%m.%Y %H:%M"
    return f"{start:%d.%m.%Y %H:%M} - {end:{end_pattern}}"
