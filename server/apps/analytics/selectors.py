from collections import Counter, defaultdict
from datetime import date, timedelta
from typing import Any, NamedTuple

from django.db.models import QuerySet

from apps.analytics.models import TapMetric
from apps.analytics.schemas import PeriodCounts, ReportCard
from apps.analytics.visits import get_customer_visits
from apps.businesses.models import Business
from apps.common.city_time import convert_to_city_time, get_city_today, get_day_start
from apps.follows.models import Follow
from apps.loyalty.models import StampEvent
from apps.loyalty.selectors.cashier import get_effective_stamps
from apps.vouchers.models import Voucher


class CustomerActivity(NamedTuple):
    stamps: QuerySet[StampEvent]
    vouchers: QuerySet[Voucher]
    follows: QuerySet[Follow]


def get_customer_activity(business: Business) -> CustomerActivity:
    """Return the rows that statistics count, which are not those of the business's own team."""
    team_ids = list(business.memberships.values_list("user_id", flat=True))
    return CustomerActivity(
        stamps=get_effective_stamps(business).exclude(user__in=team_ids),
        vouchers=business.vouchers.exclude(user__in=team_ids),
        follows=business.follows.exclude(user__in=team_ids),
    )


def get_report_card(business: Business, day_count: int) -> ReportCard:
    """Cover the `day_count` days that end yesterday, so that both periods have only full days."""
    today = get_city_today()
    start_date = today - timedelta(days=day_count)
    dates = [start_date + timedelta(days=offset) for offset in range(day_count)]
    previous_start_date = start_date - timedelta(days=day_count)

    stamps, vouchers, follows = get_customer_activity(business)
    tap_counts = _get_tap_counts(business, previous_start_date)

    def count_rows(rows: QuerySet[Any], time_field: str) -> PeriodCounts:
        return _build_period_counts(_count_by_date(rows, time_field, previous_start_date), dates)

    return {
        "dates": dates,
        "taps": [
            {
                "metric": metric,
                "today_count": tap_counts[metric][today],
                **_build_period_counts(tap_counts[metric], dates),
            }
            for metric in TapMetric
        ],
        "visits": get_customer_visits(
            stamps.filter(created_at__lt=get_day_start(today)), start_date
        ),
        "stamps": count_rows(stamps, "created_at"),
        "collected_rewards": count_rows(vouchers, "collected_at"),
        "new_followers": count_rows(follows, "created_at"),
        "follower_count": follows.count(),
    }


def get_today_tap_counts(business: Business) -> dict[str, int]:
    """Map each `TapMetric` that has a tap today to its count."""
    return dict(business.tap_stats.filter(date=get_city_today()).values_list("metric", "count"))


def _get_tap_counts(business: Business, start_date: date) -> dict[str, Counter[date]]:
    counts_by_metric: dict[str, Counter[date]] = defaultdict(Counter)
    stats = business.tap_stats.filter(date__gte=start_date)
    for metric, stat_date, count in stats.values_list("metric", "date", "count"):
        counts_by_metric[metric][stat_date] = count
    return counts_by_metric


def _count_by_date(rows: QuerySet[Any], time_field: str, start_date: date) -> Counter[date]:
    recent_rows = rows.filter(**{f"{time_field}__gte": get_day_start(start_date)})
    instants = recent_rows.values_list(time_field, flat=True)
    return Counter(convert_to_city_time(instant).date() for instant in instants)


def _build_period_counts(counts: Counter[date], dates: list[date]) -> PeriodCounts:
    """`counts` starts at the first day of the previous period."""
    daily_counts = [counts[day] for day in dates]
    return {
        "total": sum(daily_counts),
        "previous_total": sum(count for day, count in counts.items() if day < dates[0]),
        "daily_counts": daily_counts,
    }
