from datetime import UTC, date, datetime, timedelta

import pytest
from django.utils import timezone

from apps.analytics import services
from apps.analytics.models import CountedTap, TapStat
from apps.businesses.models import BusinessStatus
from apps.businesses.tests.factories import BusinessFactory
from apps.common.city_time import get_city_today


@pytest.fixture(autouse=True)
def clock_at_noon(time_machine):
    """Keep the city's date from changing during a test."""
    time_machine.move_to(datetime(2027, 5, 13, 9, tzinfo=UTC))


def build_tap(business, metric="profile_view", occurred_at=None):
    return {"venue_id": business.id, "metric": metric, "occurred_at": occurred_at or timezone.now()}


def send_taps(client, *taps, installation_id="phone"):
    return client.post(
        "/api/v1/taps", {"taps": taps}, headers={"X-Installation-Id": installation_id}
    )


def get_counts():
    return dict(TapStat.objects.values_list("metric", "count"))


def test_each_device_and_metric_is_counted(guest_client, business):
    send_taps(guest_client, build_tap(business), build_tap(business, "call"))
    send_taps(guest_client, build_tap(business), installation_id="tablet")

    assert get_counts() == {"profile_view": 2, "call": 1}


def test_one_device_counts_once_a_day(guest_client, member_client, business):
    send_taps(guest_client, *[build_tap(business)] * 10)
    send_taps(member_client, build_tap(business))

    assert get_counts() == {"profile_view": 1}


def test_invented_installation_ids_are_capped_per_address(guest_client, business, monkeypatch):
    monkeypatch.setattr(services, "MAX_DEVICES_PER_ADDRESS", 3)

    for index in range(5):
        send_taps(guest_client, build_tap(business), installation_id=f"phone{index}")

    assert get_counts() == {"profile_view": 3}


def test_team_is_not_counted_at_its_own_venue(owner_client, business):
    send_taps(owner_client, build_tap(business), build_tap(BusinessFactory(), "call"))

    assert get_counts() == {"call": 1}


def test_unlisted_venue_does_not_fail_the_batch(guest_client, business):
    suspended_business = BusinessFactory(status=BusinessStatus.SUSPENDED)

    send_taps(guest_client, build_tap(suspended_business), build_tap(business, "ask"))

    assert get_counts() == {"ask": 1}


def test_late_tap_counts_on_its_own_city_date(guest_client, business):
    occurred_at = datetime(2027, 5, 10, 21, 30, tzinfo=UTC)

    send_taps(guest_client, build_tap(business, occurred_at=occurred_at))

    assert TapStat.objects.get().date == date(2027, 5, 11)


def test_future_tap_counts_today(guest_client, business):
    send_taps(guest_client, build_tap(business, occurred_at=timezone.now() + timedelta(days=3)))

    assert TapStat.objects.get().date == get_city_today()


def test_tap_older_than_a_week_is_dropped(guest_client, business):
    send_taps(guest_client, build_tap(business, occurred_at=timezone.now() - timedelta(days=8)))

    assert get_counts() == {}


def test_batch_over_50_taps_is_refused(guest_client, business):
    assert send_taps(guest_client, *[build_tap(business)] * 51).status_code == 400


@pytest.mark.parametrize(("age_days", "expected_count"), [(7, 1), (8, 0)])
def test_purge_keeps_the_keys_that_a_late_tap_needs(
    guest_client, business, time_machine, age_days, expected_count
):
    send_taps(guest_client, build_tap(business))
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    services.delete_expired_counted_taps()

    assert CountedTap.objects.count() == expected_count


def test_console_summary_has_todays_taps(guest_client, owner_client, business):
    send_taps(guest_client, build_tap(business))

    summary = owner_client.get(f"/api/v1/businesses/{business.id}/summary").json()

    assert summary["today"]["tap_counts"] == {"profile_view": 1}
