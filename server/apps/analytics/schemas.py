from datetime import date
from typing import TypedDict

from apps.analytics.models import TapMetric


class PeriodCounts(TypedDict):
    """`previous_total` covers as many days, ending the day before the period starts."""

    total: int
    previous_total: int
    daily_counts: list[int]


class TapCounts(PeriodCounts):
    """The period ends yesterday, so `today_count` is not part of `total`."""

    metric: TapMetric
    today_count: int


class VisitFrequency(TypedDict):
    """The customers with a visit count in a range. A null `max_visits` has no upper bound."""

    min_visits: int
    max_visits: int | None
    customer_count: int


class CustomerVisits(TypedDict):
    """A visit is a day on which a member got a stamp. A new customer had none before the period."""

    new_customer_count: int
    returning_customer_count: int
    frequencies: list[VisitFrequency]
    average_days_between_visits: float | None


class ReportCard(TypedDict):
    dates: list[date]
    taps: list[TapCounts]
    visits: CustomerVisits
    stamps: PeriodCounts
    collected_rewards: PeriodCounts
    new_followers: PeriodCounts
    follower_count: int
