from dataclasses import asdict
from datetime import UTC, date, datetime, time

import pytest

from apps.discovery.tests.factories import create_event
from apps.events.periods import build_period
from apps.events.services import cancel_event

AUGUST = {"start_date": "2027-08-01", "end_date": "2027-08-31"}


@pytest.fixture(autouse=True)
def _start_at_noon_on_10_august(db, time_machine):
    time_machine.move_to(datetime(2027, 8, 10, 9, tzinfo=UTC))


def create_august_event(first_day, last_day, *times, **fields):
    period = build_period(date(2027, 8, first_day), date(2027, 8, last_day), *times)
    return create_event(**asdict(period), **fields)


def get_marked_days(client, **query):
    days = client.get("/api/v1/event-days", {**AUGUST, **query}).json()["days"]
    return [date.fromisoformat(day).day for day in days]


def test_all_day_event_marks_each_of_its_days(guest_client):
    create_august_event(14, 16)

    assert get_marked_days(guest_client) == [14, 15, 16]


def test_event_that_ends_at_midnight_marks_one_day(guest_client):
    create_august_event(14, 15, time(22), time(0))

    assert get_marked_days(guest_client) == [14]


def test_event_after_midnight_is_on_the_city_date(guest_client):
    create_august_event(15, 15, time(0, 30), time(2))

    assert get_marked_days(guest_client) == [15]


def test_long_event_marks_the_days_after_a_later_short_one(guest_client):
    create_august_event(14, 17)
    create_august_event(15, 15)
    create_august_event(20, 20)

    assert get_marked_days(guest_client) == [14, 15, 16, 17, 20]


def test_past_days_of_a_current_event_are_not_marked(guest_client):
    create_august_event(8, 11)

    assert get_marked_days(guest_client) == [10, 11]


def test_today_is_unmarked_when_its_last_event_ends(guest_client, time_machine):
    create_august_event(10, 10, time(11), time(13))
    assert get_marked_days(guest_client) == [10]

    time_machine.shift(3600)

    assert get_marked_days(guest_client) == []


@pytest.mark.parametrize(("event_type", "expected_days"), [("workshop", [15]), ("festival", [])])
def test_filters_by_type(guest_client, event_type, expected_days):
    create_august_event(14, 14, type="concert")
    create_august_event(15, 15, type="workshop")

    assert get_marked_days(guest_client, type=event_type) == expected_days


def test_cancellation_unmarks_the_day(guest_client, editor):
    event = create_august_event(14, 14)
    assert get_marked_days(guest_client) == [14]

    cancel_event(user=editor, event=event)

    assert get_marked_days(guest_client) == []


def test_repeated_request_costs_one_query(guest_client, django_assert_num_queries):
    for day in range(14, 19):
        create_august_event(day, day)
    get_marked_days(guest_client)

    with django_assert_num_queries(1):
        get_marked_days(guest_client)
