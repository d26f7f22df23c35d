from datetime import timedelta

import pytest
from django.utils import timezone

from apps.businesses.tests.factories import BusinessFactory
from apps.campaigns.tests.factories import CampaignFactory
from apps.events.services import build_search_document
from apps.events.tests.factories import EventFactory
from apps.loyalty.tests.factories import StampCardFactory
from apps.menus.services.changes import mark_menu_changed
from apps.menus.tests.factories import MenuItemFactory, MenuSectionFactory
from apps.search_index.services import index_documents


@pytest.fixture
def venue_url(business):
    return f"/api/v1/venues/{business.id}"


def add_event(business):
    index_documents([build_search_document(EventFactory(business=business))])


def add_menu_item(business, kind, is_active=True):
    section = MenuSectionFactory(business=business, kind=kind)
    MenuItemFactory(business=business, section=section, is_active=is_active)
    mark_menu_changed(business_id=business.id, prices_changed=False)


@pytest.mark.parametrize("status", ["pending", "rejected", "suspended"])
def test_unlisted_venue_is_not_found(guest_client, status):
    business = BusinessFactory(status=status)

    assert guest_client.get(f"/api/v1/venues/{business.id}").status_code == 404


def test_page_has_only_the_venues_own_publications(guest_client, business, venue_url):
    campaign, event = CampaignFactory(business=business), EventFactory(business=business)
    CampaignFactory()
    EventFactory()

    venue = guest_client.get(venue_url).json()

    assert [entry["id"] for entry in venue["campaigns"] + venue["events"]] == [
        campaign.id,
        event.id,
    ]


def test_stamp_count_is_the_viewers_own(guest_client, member_client, member, business, venue_url):
    StampCardFactory(user=member, program__business=business, stamp_count=4)

    stamp_counts = [
        client.get(venue_url).json()["stamp_offers"][0]["stamp_count"]
        for client in (member_client, guest_client)
    ]

    assert stamp_counts == [4, 0]


def test_kind_without_an_active_item_is_omitted(guest_client, business, venue_url):
    add_menu_item(business, "service")
    add_menu_item(business, "catalog", is_active=False)

    assert guest_client.get(venue_url).json()["menus"] == [{"kind": "service", "item_count": 1}]


def test_menu_change_shows_on_the_next_request(guest_client, business, venue_url):
    guest_client.get(venue_url)

    add_menu_item(business, "product")

    assert guest_client.get(venue_url).json()["menus"] == [{"kind": "product", "item_count": 1}]


def test_campaign_that_starts_later_is_shown(guest_client, business, venue_url):
    CampaignFactory(business=business, starts_at=timezone.now() + timedelta(days=2))

    assert len(guest_client.get(venue_url).json()["campaigns"]) == 1


def test_new_event_shows_on_the_next_request(guest_client, business, venue_url):
    add_event(business)
    guest_client.get(venue_url)

    add_event(business)

    assert len(guest_client.get(venue_url).json()["events"]) == 2


def test_event_drops_out_when_it_ends(guest_client, business, venue_url, time_machine):
    add_event(business)
    guest_client.get(venue_url)

    time_machine.move_to(timezone.now() + timedelta(days=2))

    assert guest_client.get(venue_url).json()["events"] == []


@pytest.mark.parametrize("event_count", [1, 8])
def test_query_count_is_constant(
    guest_client, business, venue_url, django_assert_num_queries, event_count
):
    for _ in range(event_count):
        add_event(business)
    guest_client.get(venue_url)

    with django_assert_num_queries(4):
        guest_client.get(venue_url)
