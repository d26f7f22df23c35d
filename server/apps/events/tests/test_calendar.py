from dataclasses import asdict
from datetime import UTC, date, datetime, time

import icalendar
import pytest
from django.core.cache import cache

from apps.businesses.models import BusinessStatus
from apps.events.periods import build_period
from apps.events.tests.factories import EventFactory

AUGUST = {"start_date": "2027-08-01", "end_date": "2027-08-31"}


@pytest.fixture(autouse=True)
def _start_on_10_august(db, time_machine):
    time_machine.move_to(datetime(2027, 8, 10, 9, tzinfo=UTC))
    cache.clear()


def create_august_event(first_day, last_day, *times, **fields):
    period = build_period(date(2027, 8, first_day), date(2027, 8, last_day), *times)
    return EventFactory(**asdict(period), **fields)


def list_event_ids(client, **query):
    return [event["id"] for event in client.get("/api/v1/events", query).json()["results"]]


def test_event_is_listed_on_a_day_in_its_middle(guest_client):
    event = create_august_event(14, 16)

    ids = list_event_ids(guest_client, start_date="2027-08-15", end_date="2027-08-15")

    assert ids == [event.id]


def test_list_filters_by_type(guest_client):
    create_august_event(14, 14, type="concert")
    workshop = create_august_event(14, 14, type="workshop")

    assert list_event_ids(guest_client, **AUGUST, type="workshop") == [workshop.id]


def test_cancelled_event_is_not_listed(guest_client):
    create_august_event(14, 14, is_cancelled=True)

    assert list_event_ids(guest_client, **AUGUST) == []


def test_cancelled_event_keeps_its_page(guest_client):
    event = create_august_event(14, 14, is_cancelled=True)

    assert guest_client.get(f"/api/v1/events/{event.id}").json()["is_cancelled"]


def test_event_of_a_suspended_business_is_hidden(guest_client, business):
    business.status = BusinessStatus.SUSPENDED
    business.save()
    event = create_august_event(14, 14, business=business)

    assert list_event_ids(guest_client, **AUGUST) == []
    assert guest_client.get(f"/api/v1/events/{event.id}").status_code == 404


@pytest.mark.parametrize("end_date", ["2027-07-31", "2028-08-01", "9999-12-31", "soon"])
def test_invalid_range_is_refused(guest_client, end_date):
    response = guest_client.get("/api/v1/events", {**AUGUST, "end_date": end_date})

    assert [error["field"] for error in response.json()["fields"]] == ["end_date"]


@pytest.mark.parametrize("path", ["events", "calendar.ics"])
def test_list_costs_one_query(guest_client, business, django_assert_num_queries, path):
    EventFactory.create_batch(5, business=business)

    with django_assert_num_queries(1):
        guest_client.get(f"/api/v1/{path}", AUGUST)


def test_all_day_calendar_file_ends_on_the_following_date(guest_client):
    event = create_august_event(14, 16)

    content = guest_client.get(f"/api/v1/events/{event.id}/calendar.ics").content

    assert b"DTSTART;VALUE=DATE:20270814" in content
    assert b"DTEND;VALUE=DATE:20270817" in content


def test_timed_calendar_file_is_in_utc(guest_client):
    event = create_august_event(14, 14, time(20, 30), time(23))

    content = guest_client.get(f"/api/v1/events/{event.id}/calendar.ics").content

    assert b"DTSTART:20270814T173000Z" in content


def test_calendar_file_keeps_user_text_as_text(guest_client):
    description = "Caz; blues, şan\nSTATUS:CANCELLED"
    event = EventFactory(description=description)

    content = guest_client.get(f"/api/v1/events/{event.id}/calendar.ics").content

    [component] = icalendar.Calendar.from_ical(content).events
    assert (component["description"], component["status"]) == (description, "CONFIRMED")


def test_city_feed_marks_cancelled_events(guest_client):
    create_august_event(14, 14)
    create_august_event(15, 15, is_cancelled=True)

    calendar = icalendar.Calendar.from_ical(guest_client.get("/api/v1/calendar.ics").content)

    assert [event["status"] for event in calendar.events] == ["CONFIRMED", "CANCELLED"]
