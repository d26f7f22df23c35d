from apps.businesses.models import Business
from apps.common.city_time import convert_to_city_time
from apps.common.localization import LocalizedText
from apps.common.targets import TargetType
from apps.events.models import Event
from apps.favourites.selectors import list_users_with_favourite
from apps.follows.services import announce_to_followers
from apps.notifications.content import NotificationContent
from apps.notifications.services import broadcast_notification

NEW_TITLE = LocalizedText(tr="Yeni etkinlik: {title}", en="New event: {title}")
MOVED_TITLE = LocalizedText(tr="Etkinlikte değişiklik: {title}", en="Event moved: {title}")
CANCELLED_TITLE = LocalizedText(tr="İptal edildi: {title}", en="Cancelled: {title}")
NEW_BODY = LocalizedText(tr="{business} düzenliyor · {schedule}", en="By {business} · {schedule}")
MOVED_BODY = LocalizedText(tr="Güncel zaman ve yer: {schedule}", en="Now: {schedule}")
CANCELLED_BODY = LocalizedText(
    tr="Favorilerindeki bu etkinlik yapılmayacak: {schedule}",
    en="This event in your favourites will not take place: {schedule}",
)


def announce_event(event: Event, business: Business) -> None:
    announce_to_followers(
        business=business,
        kind="event",
        title=NEW_TITLE.format(title=event.title),
        body=NEW_BODY.format(business=business.name, schedule=_format_schedule(event)),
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
    pattern = "%d.%m.%Y" if event.is_all_day else "%d.%m.%Y %H:%M"
    return f"{convert_to_city_time(event.starts_at):{pattern}}, {event.venue_name}"
