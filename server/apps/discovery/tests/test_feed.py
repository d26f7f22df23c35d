from datetime import UTC, date, datetime, timedelta

import pytest
from django.utils import timezone

from apps.campaigns.services import end_campaign
from apps.discovery.tests.factories import (
    create_campaign,
    create_event,
    create_guide,
    create_place,
    create_venue,
)
from apps.stories.tests.factories import StoryFactory

pytestmark = pytest.mark.django_db

# Monday 10 May, 12:00 in the city.
NOON = datetime(2027, 5, 10, 9, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOON, tick=False)


def get_titles(client, section):
    return [item["title"] for item in client.get("/api/v1/feed").json()[section]]


def test_empty_city_has_empty_sections(guest_client):
    assert guest_client.get("/api/v1/feed").json() == {
        "date": "2027-05-10",
        "story_groups": [],
        "deck": [],
        "events": [],
        "campaigns": [],
        "contest": None,
        "guides": [],
        "places": [],
    }


def test_campaign_is_hidden_from_the_city_midnight_after_its_last_day(guest_client, time_machine):
    create_campaign(business=create_venue(), title="Salep", last_day=date(2027, 5, 10))
    assert get_titles(guest_client, "campaigns") == ["Salep"]

    time_machine.move_to(datetime(2027, 5, 10, 21, 30, tzinfo=UTC))

    assert get_titles(guest_client, "campaigns") == []


def test_scheduled_campaign_appears_when_it_starts(guest_client, time_machine):
    create_campaign(business=create_venue(), title="Salep", starts_at=NOON + timedelta(hours=1))
    assert get_titles(guest_client, "campaigns") == []

    time_machine.shift(timedelta(hours=1))

    assert get_titles(guest_client, "campaigns") == ["Salep"]


def test_campaign_ended_early_is_hidden(guest_client):
    campaign = create_campaign(business=create_venue(), title="Salep")
    assert get_titles(guest_client, "campaigns") == ["Salep"]

    end_campaign(campaign=campaign)

    assert get_titles(guest_client, "campaigns") == []


def test_story_posted_25_hours_ago_is_absent(guest_client):
    StoryFactory(business=create_venue(name="Eski"), created_at=NOON - timedelta(hours=25))
    StoryFactory(business=create_venue(name="Yeni"), created_at=NOON - timedelta(hours=23))

    groups = guest_client.get("/api/v1/feed").json()["story_groups"]

    assert [group["venue"]["name"] for group in groups] == ["Yeni"]


def test_story_leaves_the_ring_when_it_expires(guest_client, time_machine):
    story = StoryFactory(business=create_venue())
    assert len(guest_client.get("/api/v1/feed").json()["story_groups"]) == 1

    time_machine.move_to(story.expires_at)

    assert guest_client.get("/api/v1/feed").json()["story_groups"] == []


def test_this_week_is_today_and_the_next_six_days(guest_client):
    create_event(title="Sunday", starts_at=datetime(2027, 5, 16, 20, 59, tzinfo=UTC))
    create_event(title="Next Monday", starts_at=datetime(2027, 5, 16, 21, tzinfo=UTC))
    create_event(title="Tonight", starts_at=NOON + timedelta(hours=8))

    assert get_titles(guest_client, "events") == ["Tonight", "Sunday"]


def test_event_leaves_this_week_when_it_ends(guest_client, time_machine):
    event = create_event(title="Lunch", starts_at=NOON)
    assert get_titles(guest_client, "events") == ["Lunch"]

    time_machine.move_to(event.ends_at)

    assert get_titles(guest_client, "events") == []


def test_running_exhibition_follows_events_that_start_this_week(guest_client):
    create_event(
        title="Exhibition", starts_at=NOON - timedelta(days=9), ends_at=NOON + timedelta(days=9)
    )
    create_event(title="Concert")

    assert get_titles(guest_client, "events") == ["Concert", "Exhibition"]


def test_guides_are_published_and_newest_first(guest_client):
    create_guide(title="Old", published_at=timezone.now() - timedelta(days=1))
    create_guide(title="New")
    create_guide(title="Draft", published_at=None)

    assert get_titles(guest_client, "guides") == ["New", "Old"]


def test_unknown_interest_is_refused(guest_client):
    assert guest_client.get("/api/v1/feed", {"interests": "golf"}).status_code == 400


@pytest.mark.parametrize("venue_count", [1, 15])
def test_query_count_is_constant(member_client, django_assert_num_queries, venue_count):
    for _ in range(venue_count):
        business = create_venue()
        create_event(business=business)
        create_campaign(business=business)
        StoryFactory(business=business)
        create_place()
    member_client.get("/api/v1/feed")

    with django_assert_num_queries(5):
        member_client.get("/api/v1/feed")
