from datetime import UTC, date, datetime, timedelta

import pytest
from django.utils import timezone

from apps.businesses.models import BusinessStatus
from apps.campaigns.tasks import announce_started_campaigns
from apps.campaigns.tests.factories import CampaignFactory, build_campaign_body
from apps.follows.services import follow_venue


@pytest.fixture
def campaigns_url(business):
    return f"/api/v1/businesses/{business.id}/campaigns"


@pytest.fixture
def follower(member, business):
    follow_venue(user=member, venue_id=business.id)
    return member


def list_campaign_ids(client):
    return [campaign["id"] for campaign in client.get("/api/v1/campaigns").json()["results"]]


def build_scheduled_body():
    return build_campaign_body(starts_at=(timezone.now() + timedelta(days=2)).isoformat())


@pytest.mark.parametrize(("utc_hour", "expected_count"), [(20, 1), (21, 0)])
def test_last_day_ends_at_the_city_midnight(
    owner_client, campaigns_url, time_machine, utc_hour, expected_count
):
    time_machine.move_to(datetime(2027, 5, 1, tzinfo=UTC))
    owner_client.post(campaigns_url, build_campaign_body(last_day=date(2027, 5, 10)))

    time_machine.move_to(datetime(2027, 5, 10, utc_hour, 30, tzinfo=UTC))

    assert len(list_campaign_ids(owner_client)) == expected_count


def test_campaign_of_a_suspended_business_is_hidden(guest_client):
    campaign = CampaignFactory(business__status=BusinessStatus.SUSPENDED)

    assert list_campaign_ids(guest_client) == []
    assert guest_client.get(f"/api/v1/campaigns/{campaign.id}").status_code == 404


def test_list_costs_one_query(guest_client, django_assert_num_queries):
    CampaignFactory.create_batch(5)

    with django_assert_num_queries(1):
        list_campaign_ids(guest_client)


def test_new_campaign_notifies_followers(owner_client, campaigns_url, follower, run_commit_hooks):
    campaign = owner_client.post(campaigns_url, build_campaign_body()).json()
    run_commit_hooks()

    assert follower.notifications.get().message.link == f"/campaigns/{campaign['id']}"


def test_edit_does_not_notify_again(owner_client, campaigns_url, follower, run_commit_hooks):
    campaign = owner_client.post(campaigns_url, build_campaign_body()).json()

    owner_client.put(f"{campaigns_url}/{campaign['id']}", build_campaign_body(base_version=1))
    run_commit_hooks()

    assert follower.notifications.count() == 1


def test_scheduled_campaign_shows_only_on_its_venue_page(owner_client, campaigns_url, business):
    campaign = owner_client.post(campaigns_url, build_scheduled_body()).json()

    assert list_campaign_ids(owner_client) == []
    venue = owner_client.get(f"/api/v1/venues/{business.id}").json()
    assert [item["id"] for item in venue["campaigns"]] == [campaign["id"]]


def test_scheduled_campaign_is_announced_once_after_its_start(
    owner_client, campaigns_url, follower, run_commit_hooks, time_machine
):
    owner_client.post(campaigns_url, build_scheduled_body())

    notification_counts = []
    for _ in range(3):
        time_machine.move_to(timezone.now() + timedelta(hours=25))
        announce_started_campaigns()
        run_commit_hooks()
        notification_counts.append(follower.notifications.count())

    assert notification_counts == [0, 1, 1]


def test_scheduled_campaigns_count_toward_the_free_limit(owner_client, campaigns_url):
    responses = [owner_client.post(campaigns_url, build_scheduled_body()) for _ in range(4)]

    assert [response.status_code for response in responses] == [201, 201, 201, 409]


def test_trial_has_no_limit(owner_client, campaigns_url, business):
    business.trial_ends_at = timezone.now() + timedelta(days=1)
    business.save()
    CampaignFactory.create_batch(3, business=business)

    assert owner_client.post(campaigns_url, build_campaign_body()).status_code == 201


def test_ending_a_campaign_frees_a_slot(owner_client, campaigns_url, business):
    campaign, *_ = CampaignFactory.create_batch(3, business=business)

    owner_client.post(f"{campaigns_url}/{campaign.id}/end")

    assert owner_client.post(campaigns_url, build_campaign_body()).status_code == 201


@pytest.mark.parametrize(
    ("campaign_count", "added_day_count", "expected_status"),
    [(3, 1, 200), (4, 1, 409), (4, 0, 200)],
)
def test_only_an_extension_over_the_limit_is_refused(
    owner_client, campaigns_url, business, campaign_count, added_day_count, expected_status
):
    campaign, *_ = CampaignFactory.create_batch(campaign_count, business=business)
    last_day = campaign.last_day + timedelta(days=added_day_count)

    response = owner_client.put(
        f"{campaigns_url}/{campaign.id}", build_campaign_body(base_version=1, last_day=last_day)
    )

    assert response.status_code == expected_status


def test_ended_campaign_cannot_be_revived(owner_client, campaigns_url, business):
    campaign = CampaignFactory(business=business, ends_at=timezone.now())

    response = owner_client.put(
        f"{campaigns_url}/{campaign.id}", build_campaign_body(base_version=1)
    )

    assert response.json()["code"] == "campaign_ended"


@pytest.mark.parametrize(
    "changes", [{"last_day": "2020-01-01"}, {"starts_at": "2099-01-01T00:00:00Z"}]
)
def test_empty_period_is_refused(owner_client, campaigns_url, changes):
    response = owner_client.post(campaigns_url, build_campaign_body(**changes))

    assert response.json()["code"] == "campaign_period_invalid"


def test_campaign_of_another_business_is_not_found(owner_client, campaigns_url):
    assert owner_client.post(f"{campaigns_url}/{CampaignFactory().id}/end").status_code == 404
