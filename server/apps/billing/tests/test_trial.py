from datetime import timedelta

import pytest
from django.utils import timezone

from apps.billing.services import record_payment, start_trial
from apps.billing.tasks import end_expired_plans, warn_expiring_plans
from apps.businesses.models import Role
from apps.businesses.tests.factories import MembershipFactory
from apps.campaigns.tests.factories import CampaignFactory
from apps.common.city_time import get_city_today
from apps.loyalty.models import ProgramStatus
from apps.loyalty.tests.factories import StampProgramFactory


@pytest.fixture
def move_to_trial_day(business, time_machine):
    start_trial(business_id=business.id)
    start_time = timezone.now()
    return lambda day_count: time_machine.move_to(start_time + timedelta(days=day_count))


def list_notification_kinds(user):
    return list(user.notifications.values_list("message__kind", flat=True))


def test_trial_lasts_14_days(owner_client, console_url):
    status = owner_client.post(f"{console_url}/plan/trial").json()

    assert (status["plan"], status["days_left"]) == ("trial", 14)


def test_trial_lifts_the_campaign_limit(owner_client, console_url):
    status = owner_client.post(f"{console_url}/plan/trial").json()

    assert status["campaigns"]["limit"] is None


def test_trial_cannot_be_started_twice(owner_client, console_url, move_to_trial_day):
    move_to_trial_day(15)

    assert owner_client.post(f"{console_url}/plan/trial").json()["code"] == "trial_unavailable"


def test_staff_cannot_start_the_trial(create_client, console_url, business):
    staff = MembershipFactory(business=business, role=Role.STAFF).user

    assert create_client(staff).post(f"{console_url}/plan/trial").status_code == 403


@pytest.mark.parametrize(
    ("day_count", "expected_kinds"), [(10.9, []), (11, ["plan_ending"]), (14, [])]
)
def test_owner_is_warned_once_in_the_last_three_days(
    owner, move_to_trial_day, day_count, expected_kinds
):
    move_to_trial_day(day_count)

    warn_expiring_plans()
    warn_expiring_plans()

    assert list_notification_kinds(owner) == expected_kinds


def test_fallback_is_announced_once(owner, move_to_trial_day):
    move_to_trial_day(14)

    end_expired_plans()
    end_expired_plans()

    assert list_notification_kinds(owner) == ["plan_ended"]


def test_fallback_keeps_the_chosen_program_and_pauses_the_other(business, move_to_trial_day):
    StampProgramFactory(business=business, name="Other")
    StampProgramFactory(business=business, name="Chosen", is_primary=True)
    move_to_trial_day(14)

    end_expired_plans()

    assert dict(business.stamp_programs.values_list("name", "status")) == {
        "Other": ProgramStatus.PAUSED,
        "Chosen": ProgramStatus.ACTIVE,
    }


def test_campaigns_past_the_free_limit_run_to_their_last_day(
    business, guest_client, move_to_trial_day
):
    last_day = get_city_today() + timedelta(days=20)
    CampaignFactory.create_batch(5, business=business, last_day=last_day)
    move_to_trial_day(15)

    end_expired_plans()

    assert len(guest_client.get("/api/v1/campaigns").json()["results"]) == 5


@pytest.mark.parametrize("day_count", [12, 15])
def test_upgraded_business_gets_no_trial_notice(
    business, owner, editor, move_to_trial_day, day_count
):
    paid_until = get_city_today() + timedelta(days=60)
    record_payment(business_id=business.id, editor=editor, paid_until=paid_until)
    move_to_trial_day(day_count)

    warn_expiring_plans()
    end_expired_plans()

    assert list_notification_kinds(owner) == ["plan_upgraded"]
