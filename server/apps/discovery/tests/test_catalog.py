import pytest

from apps.accounts.tests.factories import UserFactory
from apps.businesses.indexing import update_search_index
from apps.businesses.services.listing import approve_business, suspend_business
from apps.discovery.catalog import get_catalog
from apps.discovery.tests.factories import (
    create_campaign,
    create_event,
    create_product,
    create_venue,
)
from apps.stories.moderation import HIDING_REPORT_COUNT, decide_story, report_story
from apps.stories.services import create_story, end_story, update_story_caption
from apps.uploads.tests.factories import UploadFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def venue():
    """A venue with an event and a campaign, already loaded into the catalog."""
    business = create_venue()
    create_event(business=business)
    create_campaign(business=business)
    get_catalog()
    return business


def count_listings():
    catalog = get_catalog()
    return len(catalog.venues), len(catalog.events), len(catalog.campaigns)


@pytest.mark.usefixtures("venue")
def test_unchanged_catalog_costs_one_query(django_assert_num_queries):
    with django_assert_num_queries(1):
        get_catalog()


def test_suspension_removes_the_venue_and_its_content(venue, editor):
    suspend_business(business_id=venue.id, editor=editor, reason="Closed down")

    assert count_listings() == (0, 0, 0)


def test_reinstatement_restores_the_venue_and_its_content(venue, editor):
    suspend_business(business_id=venue.id, editor=editor, reason="Closed down")
    get_catalog()

    approve_business(business_id=venue.id, editor=editor)

    assert count_listings() == (1, 1, 1)


def test_renaming_a_venue_updates_its_campaigns(venue, guest_client):
    venue.name = "Yeni Ad"
    venue.save()
    update_search_index(venue)

    [campaign] = guest_client.get("/api/v1/feed").json()["campaigns"]

    assert campaign["venue"]["name"] == "Yeni Ad"


def test_review_updates_the_rating(venue, member_client):
    body = {"stars": 4, "text": "", "photo_ids": []}
    member_client.post(f"/api/v1/me/reviews/venue/{venue.id}", body, format="json")

    [target] = member_client.get("/api/v1/venues").json()["results"]

    assert target["summary"]["rating_average"] == 4


def list_captions():
    return [story["caption"] for group in get_catalog().story_groups for story in group["stories"]]


class TestStories:
    @pytest.fixture
    def story(self, venue, member):
        """Posted after the catalog was loaded, and loaded into it."""
        photo = UploadFactory(owner=member)
        story = create_story(user=member, business=venue, photo_id=photo.id, caption="Salep")
        get_catalog()
        return story

    @pytest.mark.usefixtures("story")
    def test_new_story_is_added(self):
        assert list_captions() == ["Salep"]

    def test_edited_caption_is_replaced(self, story):
        update_story_caption(story=story, caption="Boza", base_version=1)

        assert list_captions() == ["Boza"]

    def test_ended_story_is_removed(self, story):
        end_story(story=story)

        assert list_captions() == []

    def test_story_hidden_by_reports_is_removed(self, story):
        for user in UserFactory.create_batch(HIDING_REPORT_COUNT):
            report_story(user=user, story_id=story.id, reason="spam")

        assert list_captions() == []

    def test_story_removed_by_an_editor_is_removed(self, story, member, editor):
        report_story(user=member, story_id=story.id, reason="spam")
        get_catalog()

        decide_story(editor=editor, story_id=story.id, decision="remove")

        assert list_captions() == []

    def test_suspension_removes_the_story(self, story, editor):
        suspend_business(business_id=story.business_id, editor=editor, reason="Closed down")

        assert list_captions() == []


def test_menu_change_keeps_the_snapshot(venue):
    catalog = get_catalog()

    create_product(business=venue, name="Salep")

    assert get_catalog() is catalog
