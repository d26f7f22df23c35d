"""Daily tap counts. They are inserted directly, since the service refuses old taps."""

import random
from datetime import timedelta

from apps.analytics.models import TapMetric, TapStat
from apps.common.city_time import get_city_today
from dev.seed.businesses import DEMO_CAFE_KEY, get_demo_business
from dev.seed.catalog import HISTORY_DAY_COUNT

DAILY_VIEW_COUNTS = {DEMO_CAFE_KEY: 170, "tatarevi": 140, "lale": 90, "sahaf": 45, "usta": 30}
SHARES_OF_VIEWS = {
    TapMetric.PROFILE_VIEW: 1.0,
    TapMetric.MENU_OPEN: 0.64,
    TapMetric.DIRECTIONS: 0.15,
    TapMetric.CALL: 0.03,
    TapMetric.ASK: 0.016,
}
# From Monday to Sunday.
WEEKDAY_FACTORS = (0.7, 0.78, 0.74, 0.9, 1.2, 1.5, 1.18)
DAILY_GROWTH = 1.004
# With this seed, the last week gains on the one before it, whatever the weekday.
RANDOM_SEED = 46


def seed_taps() -> None:
    generator = random.Random(RANDOM_SEED)
    today = get_city_today()
    stats: list[TapStat] = []
    for key, view_count in DAILY_VIEW_COUNTS.items():
        business = get_demo_business(key)
        for age in range(HISTORY_DAY_COUNT):
            day = today - timedelta(days=age)
            day_view_count = view_count * WEEKDAY_FACTORS[day.weekday()] / DAILY_GROWTH**age
            stats.extend(
                TapStat(
                    business=business,
                    date=day,
                    metric=metric,
                    count=round(day_view_count * share * generator.uniform(0.85, 1.15)),
                )
                for metric, share in SHARES_OF_VIEWS.items()
            )
    TapStat.objects.bulk_create(stats)
