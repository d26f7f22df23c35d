from datetime import timedelta

import pytest
from django.utils import timezone

from apps.businesses.indexing import update_search_index
from apps.businesses.models import BusinessStatus
from apps.follows.services import follow_venue
from apps.stories.services import MAX_CURRENT_STORY_COUNT
from apps.stories.tasks import remove_expired_media
from apps.stories.tests.factories import StoryFactory
from apps.uploads.models import Upload
from apps.uploads.tests.factories import UploadFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def stories_url(business):
    return f"/api/v1/businesses/{business.id}/stories"


def list_ring_ids(client, **query):
    groups = client.get("/api/v1/stories", query).json()["results"]
    return [group["venue"]["id"] for group in groups]


def create_aged_story(hour_count, **fields):
    return StoryFactory(created_at=timezone.now() - timedelta(hours=hour_count), **fields)


@pytest.mark.parametrize(("hour_count", "expected_count"), [(23, 1), (25, 0)])
def test_story_lives_for_24_hours(
    owner, owner_client, stories_url, time_machine, hour_count, expected_count
):
    owner_client.post(stories_url, {"photo_id": UploadFactory(owner=owner).id, "caption": ""})

    time_machine.move_to(timezone.now() + timedelta(hours=hour_count))

    assert len(list_ring_ids(owner_client)) == expected_count


def test_ring_puts_followed_venues_before_newer_stories(member, member_client):
    followed, older, newer = (create_aged_story(hours).business_id for hours in (3, 2, 1))
    follow_venue(user=member, venue_id=followed)

    assert list_ring_ids(member_client) == [followed, newer, older]


def test_ring_can_be_limited_to_venues(guest_client):
    story, _ = StoryFactory.create_batch(2)

    assert list_ring_ids(guest_client, venue_id=[story.business_id]) == [story.business_id]


def test_story_of_a_suspended_business_is_hidden(guest_client):
    StoryFactory(business__status=BusinessStatus.SUSPENDED)

    assert list_ring_ids(guest_client) == []


def test_ring_query_count_is_constant(member_client, django_assert_num_queries):
    for story in StoryFactory.create_batch(5):
        update_search_index(story.business)
    list_ring_ids(member_client)

    with django_assert_num_queries(3):
        list_ring_ids(member_client)


def test_ended_story_leaves_the_ring(owner_client, stories_url, business):
    story = StoryFactory(business=business)

    owner_client.post(f"{stories_url}/{story.id}/end")

    assert list_ring_ids(owner_client) == []


def test_story_over_the_limit_is_refused(owner_client, stories_url, business):
    story, *_ = StoryFactory.create_batch(MAX_CURRENT_STORY_COUNT, business=business)

    response = owner_client.post(stories_url, {"photo_id": story.photo_id, "caption": ""})

    assert response.json()["code"] == "story_limit_reached"


def test_old_media_is_deleted_unless_still_needed():
    create_aged_story(24 * 9)
    recent_story = create_aged_story(25)
    reported_story = create_aged_story(24 * 9, needs_moderation=True)
    reposted_story = StoryFactory(photo=create_aged_story(24 * 9).photo)

    remove_expired_media()

    expected_photos = {recent_story.photo, reported_story.photo, reposted_story.photo}
    assert set(Upload.objects.all()) == expected_photos


def test_stale_caption_edit_is_a_conflict(business, owner_client, stories_url):
    story = StoryFactory(business=business)
    owner_client.put(f"{stories_url}/{story.id}", {"caption": "Salep", "base_version": 1})

    response = owner_client.put(f"{stories_url}/{story.id}", {"caption": "Boza", "base_version": 1})

    story.refresh_from_db()
    assert (response.json()["code"], story.caption) == ("version_conflict", "Salep")
