from apps.businesses.models import BusinessStatus
from apps.businesses.tests.factories import BusinessFactory
from apps.follows.services import follow_venue


def list_followed_ids(client):
    return client.get("/api/v1/me/followed-venue-ids").json()["venue_ids"]


def test_following_twice_stores_one_follow(member_client, business):
    member_client.put(f"/api/v1/me/follows/{business.id}")
    member_client.put(f"/api/v1/me/follows/{business.id}")

    assert list_followed_ids(member_client) == [business.id]


def test_unfollowing_affects_only_the_member(member, member_client, owner, owner_client, business):
    follow_venue(user=member, venue_id=business.id)
    follow_venue(user=owner, venue_id=business.id)

    member_client.delete(f"/api/v1/me/follows/{business.id}")

    assert list_followed_ids(member_client) == []
    assert list_followed_ids(owner_client) == [business.id]


def test_pending_business_cannot_be_followed(member_client):
    business = BusinessFactory(status=BusinessStatus.PENDING)

    assert member_client.put(f"/api/v1/me/follows/{business.id}").status_code == 404


def test_suspended_venue_stays_in_the_list_by_name(member, member_client, business):
    follow_venue(user=member, venue_id=business.id)
    business.status = BusinessStatus.SUSPENDED
    business.save()

    entries = member_client.get("/api/v1/me/follows").json()["results"]

    assert entries == [{"venue_id": business.id, "name": business.name, "venue": None}]


def test_list_costs_two_queries(member, member_client, django_assert_num_queries):
    for business in BusinessFactory.create_batch(5):
        follow_venue(user=member, venue_id=business.id)

    with django_assert_num_queries(2):
        member_client.get("/api/v1/me/follows")
