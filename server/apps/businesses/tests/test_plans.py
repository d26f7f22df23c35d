from datetime import UTC, date, datetime

import pytest

from apps.businesses.models import Business, Plan
from apps.businesses.plans import check_plan_limit, get_effective_plan
from apps.common.errors import ApiError


@pytest.mark.parametrize(("hour", "expected_plan"), [(20, Plan.PAID), (21, Plan.FREE)])
def test_paid_plan_ends_at_the_citys_midnight(time_machine, hour, expected_plan):
    time_machine.move_to(datetime(2027, 5, 10, hour, 30, tzinfo=UTC))
    business = Business(plan=Plan.PAID, paid_until=date(2027, 5, 10))

    assert get_effective_plan(business) == expected_plan


def test_expired_trial_is_free_before_any_job_runs():
    business = Business(plan=Plan.TRIAL, trial_ends_at=datetime(2020, 1, 1, tzinfo=UTC))

    assert get_effective_plan(business) == Plan.FREE


def test_free_plan_refuses_a_fourth_campaign():
    with pytest.raises(ApiError) as error:
        check_plan_limit(Business(), "active_campaigns", used_count=3)

    assert error.value.params == {"limit_name": "active_campaigns", "limit": 3}
