"""How often customers come, from the days on which they got a stamp."""

from collections import defaultdict
from datetime import date
from itertools import pairwise
from statistics import fmean

from django.db.models import Exists, OuterRef, QuerySet

from apps.analytics.schemas import CustomerVisits
from apps.common.city_time import convert_to_city_time, get_day_start
from apps.loyalty.models import StampEvent

VISIT_COUNT_RANGES = ((1, 1), (2, 4), (5, None))


def get_customer_visits(stamps: QuerySet[StampEvent], start_date: date) -> CustomerVisits:
    """Summarise `stamps` from `start_date` on. Those of deleted accounts have no customer."""
    period_start = get_day_start(start_date)
    earlier_stamps = stamps.filter(user=OuterRef("user"), created_at__lt=period_start)
    rows = stamps.filter(created_at__gte=period_start, user__isnull=False).values_list(
        "user_id", "created_at", Exists(earlier_stamps)
    )
    dates_by_user_id: dict[str, set[date]] = defaultdict(set)
    returning_user_ids = set()
    for user_id, created_at, is_returning in rows:
        dates_by_user_id[user_id].add(convert_to_city_time(created_at).date())
        if is_returning:
            returning_user_ids.add(user_id)

    visit_counts = [len(dates) for dates in dates_by_user_id.values()]
    intervals = [
        (later - earlier).days
        for dates in dates_by_user_id.values()
        for earlier, later in pairwise(sorted(dates))
    ]
    return {
        "new_customer_count": len(dates_by_user_id) - len(returning_user_ids),
        "returning_customer_count": len(returning_user_ids),
        "frequencies": [
            {
                "min_visits": min_visits,
                "max_visits": max_visits,
                "customer_count": sum(
                    count >= min_visits and (max_visits is None or count <= max_visits)
                    for count in visit_counts
                ),
            }
            for min_visits, max_visits in VISIT_COUNT_RANGES
        ],
        "average_days_between_visits": round(fmean(intervals), 1) if intervals else None,
    }
