from datetime import UTC, date, datetime, timedelta

import pytest

from apps.accounts.tests.factories import UserFactory
from apps.analytics.models import TapStat
from apps.follows.models import Follow
from apps.loyalty.models import StampEvent, StampEventKind
from apps.loyalty.tests.factories import StampCardFactory
from apps.vouchers.tests.factories import VoucherFactory

NOW = datetime(2027, 5, 20, 12, tzinfo=UTC)
TODAY = date(2027, 5, 20)


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def report_url(business):
    return f"/api/v1/businesses/{business.id}/report-card"


@pytest.fixture
def get_report(owner_client, report_url):
    return lambda day_count=7: owner_client.get(report_url, {"day_count": day_count}).json()


def create_stamps(business, ages_days, user=None, is_undone=False):
    card = StampCardFactory(program__business=business, user=user or UserFactory())
    for age_days in ages_days:
        StampEvent.objects.create(
            card=card,
            business=business,
            user=card.user,
            kind=StampEventKind.STAMP,
            is_undone=is_undone,
            created_at=NOW - timedelta(days=age_days),
        )
    return card


def create_tap_stat(business, age_days, count, metric="profile_view"):
    day = TODAY - timedelta(days=age_days)
    TapStat.objects.create(business=business, date=day, metric=metric, count=count)


def test_taps_are_split_between_the_period_and_the_one_before(business, get_report):
    for age_days, count in {1: 5, 7: 3, 8: 20, 14: 10, 15: 900}.items():
        create_tap_stat(business, age_days, count)

    assert get_report()["taps"][0] == {
        "metric": "profile_view",
        "today_count": 0,
        "total": 8,
        "previous_total": 30,
        "daily_counts": [3, 0, 0, 0, 0, 0, 5],
    }


@pytest.mark.parametrize("day_count", [7, 30, 90])
def test_period_ends_yesterday(get_report, day_count):
    dates = get_report(day_count)["dates"]

    assert (len(dates), dates[-1]) == (day_count, "2027-05-19")


def test_taps_of_today_are_counted_outside_the_period(business, get_report):
    create_tap_stat(business, 0, 4)

    counts = get_report()["taps"][0]

    assert (counts["today_count"], counts["total"], counts["previous_total"]) == (4, 0, 0)


def test_stamps_of_today_are_outside_the_period(business, get_report):
    create_stamps(business, [0])

    report = get_report()

    assert (report["stamps"]["total"], report["visits"]["new_customer_count"]) == (0, 0)


def test_other_period_is_refused(owner_client, report_url):
    assert owner_client.get(report_url, {"day_count": 365}).status_code == 400


def test_customer_with_an_earlier_stamp_is_returning(business, get_report):
    create_stamps(business, [1, 200])
    create_stamps(business, [1, 3])
    create_stamps(business, [2])

    visits = get_report()["visits"]

    assert (visits["new_customer_count"], visits["returning_customer_count"]) == (2, 1)


def test_frequency_counts_the_days_with_a_stamp(business, get_report):
    for ages_days in ([1, 1], [1, 2], [1, 2, 3, 4], [1, 2, 3, 4, 5]):
        create_stamps(business, ages_days)

    frequencies = get_report()["visits"]["frequencies"]

    assert [frequency["customer_count"] for frequency in frequencies] == [1, 2, 1]


def test_days_between_visits_is_the_mean_interval(business, get_report):
    create_stamps(business, [1, 3, 7])
    create_stamps(business, [1, 2])

    assert get_report()["visits"]["average_days_between_visits"] == 2.3


def test_undone_stamps_are_not_counted(business, get_report):
    create_stamps(business, [1], is_undone=True)

    assert get_report()["stamps"]["total"] == 0


def test_team_is_not_counted(business, owner, get_report):
    create_stamps(business, [1], user=owner)
    Follow.objects.create(user=owner, business=business)

    report = get_report()

    assert (report["stamps"]["total"], report["follower_count"]) == (0, 0)


def test_deleted_members_stamps_count_without_a_customer(business, get_report):
    create_stamps(business, [1]).user.delete()

    report = get_report()

    assert (report["stamps"]["total"], report["visits"]["new_customer_count"]) == (1, 0)


def test_only_collected_rewards_are_counted(business, get_report):
    VoucherFactory(business=business, collected_at=NOW - timedelta(days=1))
    VoucherFactory(business=business)

    assert get_report()["collected_rewards"]["total"] == 1


def test_export_has_one_row_per_day(business, owner_client, guest_client, report_url):
    create_tap_stat(business, 1, 4, metric="call")
    create_stamps(business, [1])
    link = owner_client.get(f"{report_url}/export", headers={"Accept-Language": "en"}).json()

    header, *rows = guest_client.get(link["url"]).content.decode("utf-8-sig").splitlines()

    assert header.split(",")[4] == '"Calls"'
    assert (len(rows), rows[-1]) == (7, '"2027-05-19",0,0,0,4,0,1,0,0')
