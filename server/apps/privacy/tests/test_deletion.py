from unittest.mock import Mock

from apps.accounts.models import Session, User
from apps.accounts.tests.factories import UserFactory
from apps.businesses.models import Business, BusinessStatus, Role
from apps.businesses.tests.factories import BusinessFactory, MembershipFactory
from apps.discovery.tests.factories import create_venue
from apps.loyalty.models import StampCard
from apps.loyalty.tests.factories import StampCardFactory
from apps.reviews.services.authoring import save_review
from apps.uploads.models import Upload
from apps.uploads.tests.factories import UploadFactory


def delete_account(client):
    return client.post("/api/v1/me/deletion")


def test_account_is_deleted(member, member_client):
    email = member.email

    delete_account(member_client)

    assert not User.objects.filter(email=email).exists()


def test_sessions_socket_is_closed(member, member_client, monkeypatch):
    session = Session.objects.create(user=member)
    close_sockets = Mock()
    monkeypatch.setattr("apps.accounts.sessions.close_session_sockets", close_sockets)

    delete_account(member_client)

    close_sockets.assert_any_call(user_id=session.user_id, session_id=session.id)


def test_rating_is_recomputed(member, member_client):
    business = BusinessFactory()
    save_review(user=member, target=business, stars=1, text="", photo_ids=[])
    save_review(user=UserFactory(), target=business, stars=5, text="", photo_ids=[])

    delete_account(member_client)

    business.refresh_from_db()
    assert (business.rating_average, business.rating_count) == (5, 1)


def test_review_photo_is_deleted(member, member_client):
    photo_ids = [UploadFactory(owner=member).id]
    save_review(user=member, target=BusinessFactory(), stars=4, text="", photo_ids=photo_ids)

    delete_account(member_client)

    assert not Upload.objects.exists()


def test_each_reviewed_venue_is_listed_with_its_new_rating(member, member_client, guest_client):
    shared_venue, other_venue = create_venue(name="A"), create_venue(name="B")
    for venue in (shared_venue, other_venue):
        save_review(user=member, target=venue, stars=1, text="", photo_ids=[])
    save_review(user=UserFactory(), target=shared_venue, stars=5, text="", photo_ids=[])
    guest_client.get("/api/v1/venues")

    delete_account(member_client)

    targets = guest_client.get("/api/v1/venues").json()["results"]
    assert [target["summary"]["rating_average"] for target in targets] == [5, None]


def test_stamp_card_stays_without_its_member(member, member_client):
    StampCardFactory(user=member, stamp_count=3)

    delete_account(member_client)

    assert list(StampCard.objects.values_list("user", "stamp_count")) == [(None, 3)]


def test_only_photos_that_a_business_uses_stay(member, member_client):
    cover, _ = UploadFactory.create_batch(2, owner=member)
    BusinessFactory(cover=cover)

    delete_account(member_client)

    assert list(Upload.objects.all()) == [cover]


def test_sole_owner_is_told_which_business_needs_an_owner(member, member_client):
    business = MembershipFactory(user=member, role=Role.OWNER).business
    MembershipFactory(business=business, role=Role.STAFF)

    error = delete_account(member_client).json()

    assert (error["code"], error["params"]) == ("sole_owner", {"business_names": business.name})


def test_one_of_two_owners_can_delete_their_account(member, member_client):
    business = MembershipFactory(user=member, role=Role.OWNER).business
    MembershipFactory(business=business, role=Role.OWNER)

    assert delete_account(member_client).status_code == 204


def test_sole_owners_application_is_deleted_with_the_account(member, member_client):
    MembershipFactory(user=member, business=BusinessFactory(status=BusinessStatus.PENDING))

    delete_account(member_client)

    assert not Business.objects.exists()


def test_owner_of_an_unlisted_business_can_delete_their_account(member, member_client):
    business = BusinessFactory(status=BusinessStatus.SUSPENDED)
    MembershipFactory(user=member, business=business, role=Role.OWNER)

    assert delete_account(member_client).status_code == 204
