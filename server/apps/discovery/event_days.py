"""The dates that the calendar marks, at a cost per date instead of per event."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from functools import lru_cache
from itertools import accumulate
from operator import attrgetter

from django.utils import timezone

from apps.common.city_time import get_day_start
from apps.discovery.catalog import Catalog, get_catalog
from apps.discovery.listings import Listing


class EventTimeline:
    """Answers whether any event overlaps a period. Times are POSIX timestamps."""

    def __init__(self, events: Sequence[Listing]) -> None:
        """`events` are ordered by start."""
        self._start_times = [event.starts_at for event in events]
        # Element i is the latest end among the events 0 to i.
        self._latest_end_times = list(accumulate((event.ends_at for event in events), max))

    def has_event_between(self, start_time: float, end_time: float) -> bool:
        started_count = bisect_left(self._start_times, end_time)
        return started_count > 0 and self._latest_end_times[started_count - 1] > start_time


def get_event_days(start_date: date, end_date: date, event_type: str | None = None) -> list[date]:
    """Return the dates in the range, from today on, that at least one current event overlaps."""
    timeline = _build_timelines(get_catalog()).get(event_type)
    if timeline is None:
        return []
    now = timezone.now().timestamp()
    days = []
    for day_index in range((end_date - start_date).days + 1):
        day = start_date + timedelta(days=day_index)
        start_time = max(get_day_start(day).timestamp(), now)
        end_time = get_day_start(day + timedelta(days=1)).timestamp()
        if start_time < end_time and timeline.has_event_between(start_time, end_time):
            days.append(day)
    return days


@lru_cache(maxsize=1)
def _build_timelines(catalog: Catalog) -> dict[str | None, EventTimeline]:
    """Return one timeline per event type, and under None the timeline of all events."""
    events_by_type: defaultdict[str | None, list[Listing]] = defaultdict(list)
    for event in sorted(catalog.events.values(), key=attrgetter("starts_at")):
        events_by_type[None].append(event)
        events_by_type[event.category].append(event)
    return {event_type: EventTimeline(events) for event_type, events in events_by_type.items()}
