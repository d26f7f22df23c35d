from datetime import timedelta

import factory
from django.utils import timezone

from apps.common.city_time import get_city_today
from apps.events.models import Event, EventType


class EventFactory(factory.django.DjangoModelFactory):
    """A city event that starts in a day. It is not in the search index."""

    class Meta:
        model = Event

    title = "Porsuk'ta Caz"
    type = EventType.CONCERT
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
    ends_at = factory.LazyAttribute(lambda event: event.starts_at + timedelta(hours=2))
    venue_name = "Adalar Sahne"
    lat = 39.7767
    lng = 30.5206


def build_event_body(**overrides):
    tomorrow = (get_city_today() + timedelta(days=1)).isoformat()
    return {
        "title": "Porsuk'ta Caz",
        "description": "",
        "type": "concert",
        "start_date": tomorrow,
        "start_time": "20:30",
        "end_date": tomorrow,
        "end_time": "23:00",
        "venue_name": "Adalar Sahne",
        "address": "",
        "lat": 39.7767,
        "lng": 30.5206,
        "photo_id": None,
        **overrides,
    }
