from datetime import datetime, timedelta

from apps.businesses.models import Business
from apps.common.city_time import convert_to_city_time
from apps.common.date_formats import format_date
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
SCHEDULE = LocalizedText(tr="{period}, {location}", en="{period}, {location}")
PERIOD = LocalizedText(tr="{start} - {end}", en="{start} - {end}")
DATE_TIME = LocalizedText(tr="{date} {time}", en="{date} {time}")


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


def _format_schedule(event: Event) -> LocalizedText:
    location = ", ".join(filter(None, (event.venue_name, event.address)))
    period = _format_period(event)
    return SCHEDULE.format(period=period, location=location) if location else period


def _format_period(event: Event) -> LocalizedText:
    start = convert_to_city_time(event.starts_at)
    if event.is_all_day:
        last_day = get_last_day(event.ends_at)
        if last_day == start.date():
            return format_date(last_day)
        return PERIOD.format(start=format_date(start), end=format_date(last_day))
    end = convert_to_city_time(event.ends_at)
    is_shorter_than_day = end - start < timedelta(days=1)
    return PERIOD.format(
        start=_format_date_time(start),
        end=f"{end:%H:%M}" if is_shorter_than_day else _format_date_time(end),
    )


def _format_date_time(instant: datetime) -> LocalizedText:
    return DATE_TIME.format(date=format_date(instant), time=f"{instant:%H:%M}")
