from dataclasses import asdict
from typing import TypedDict, Unpack

from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.businesses.models import Business
from apps.common.client_ids import claim_id
from apps.common.errors import ApiError
from apps.common.versions import advance_version
from apps.events.models import Event
from apps.events.notifications import announce_event, notify_event_cancelled, notify_event_moved
from apps.events.periods import EventPeriod
from apps.search_index.documents import DocumentType, SearchDocument
from apps.search_index.services import index_documents, remove_documents
from apps.uploads.services import check_attachable_uploads

TYPE_KEYWORDS = {
    "concert": "konser müzik concert music",
    "festival": "festival şenlik",
    "exhibition": "sergi exhibition",
    "workshop": "atölye workshop",
}


class EventContent(TypedDict):
    title: str
    description: str
    type: str
    venue_name: str
    address: str
    lat: float
    lng: float
    photo_id: str | None


@transaction.atomic
def create_event(
    *,
    user: User,
    business: Business | None,
    period: EventPeriod,
    event_id: str | None = None,
    **content: Unpack[EventContent],
) -> Event:
    """Publish an event of `business`, or a city event if `business` is None."""
    event = Event(id=claim_id(Event, event_id), business=business)
    _save_event(event, user, period, content)
    if business is None:
        _record_decision(event, user, "event_created")
    elif business.is_listed:
        announce_event(event, business)
    return event


@transaction.atomic
def update_event(
    *,
    user: User,
    event: Event,
    base_version: int,
    period: EventPeriod,
    **content: Unpack[EventContent],
) -> Event:
    """A change of time or location notifies the members who favourited the event."""
    advance_version(event, base_version)
    _check_event_open(event)
    previous_schedule = _get_schedule(event)
    _save_event(event, user, period, content)
    if _get_schedule(event) != previous_schedule:
        notify_event_moved(event)
    if event.business_id is None:
        _record_decision(event, user, "event_updated")
    return event


@transaction.atomic
def cancel_event(*, user: User, event: Event) -> Event:
    event = Event.objects.select_for_update().get(id=event.id)
    if event.is_cancelled:
        return event
    _check_event_open(event)
    advance_version(event, event.version)
    event.is_cancelled = True
    event.save(update_fields=["is_cancelled"])
    remove_documents(DocumentType.EVENT, [event.id])
    notify_event_cancelled(event)
    if event.business_id is None:
        _record_decision(event, user, "event_cancelled")
    return event


def build_search_document(event: Event) -> SearchDocument:
    return SearchDocument(
        type=DocumentType.EVENT,
        id=event.id,
        title=event.title,
        keywords=f"{event.venue_name} {TYPE_KEYWORDS[event.type]}",
        business_id=event.business_id,
        sort_key=f"{event.starts_at.timestamp():012.0f}",
        visible_until=event.ends_at,
    )


def _save_event(event: Event, user: User, period: EventPeriod, content: EventContent) -> None:
    if period.ends_at <= timezone.now():
        raise ApiError(400, "event_in_past", "The event must end in the future.")
    # A duplicate reuses the photo of another event, which a colleague may have uploaded.
    sibling_events = Event.objects.filter(
        business_id=event.business_id, photo_id=content["photo_id"]
    )
    check_attachable_uploads(
        user=user,
        upload_ids=[content["photo_id"]],
        attached_ids=sibling_events.values_list("photo_id", flat=True)[:1],
    )
    for field_name, value in {**content, **asdict(period)}.items():
        setattr(event, field_name, value)
    event.save()
    index_documents([build_search_document(event)])


def _check_event_open(event: Event) -> None:
    if event.is_cancelled or event.ends_at <= timezone.now():
        raise ApiError(409, "event_closed", f"Event {event.id} has ended or is cancelled.")


def _get_schedule(event: Event) -> tuple[object, ...]:
    return event.starts_at, event.ends_at, event.venue_name, event.address, event.lat, event.lng


def _record_decision(event: Event, editor: User, action: str) -> None:
    record_decision(editor=editor, action=action, subject_id=event.id, subject_label=event.title)
