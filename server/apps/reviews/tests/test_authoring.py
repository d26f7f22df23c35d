import pytest

from apps.businesses.models import BusinessStatus, Role
from apps.businesses.tests.factories import BusinessFactory, MembershipFactory
from apps.places.tests.factories import PlaceFactory
from apps.reviews.models import Review
from apps.reviews.ratings import recompute_member_ratings
from apps.reviews.services.authoring import save_review
from apps.uploads.models import Upload
from apps.uploads.tests.factories import UploadFactory
from tests.concurrency import ConcurrentPost, send_concurrent_posts


def test_rating_is_the_average_of_all_reviews(review, reader_client, own_review_url, get_rating):
    reader_client.post(own_review_url, {"stars": 5})

    assert get_rating() == (3.5, 2)


def test_second_save_edits_the_review(review, member_client, own_review_url, overview_url):
    member_client.post(own_review_url, {"stars": 5, "text": "Düzelmiş."})

    overview = member_client.get(overview_url).json()
    assert (overview["own_review"]["text"], overview["own_review"]["is_edited"]) == (
        "Düzelmiş.",
        True,
    )
    assert overview["star_counts"] == [0, 0, 0, 0, 1]


def test_place_can_be_reviewed(member_client):
    place = PlaceFactory()

    member_client.post(f"/api/v1/me/reviews/place/{place.id}", {"stars": 4})

    place.refresh_from_db()
    assert (place.rating_average, place.rating_count) == (4, 1)


def test_deleting_the_only_review_clears_the_rating(
    review, member_client, own_review_url, get_rating
):
    member_client.delete(own_review_url)

    assert get_rating() == (None, 0)


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"stars": 0}, "stars"),
        ({"stars": 6}, "stars"),
        ({"stars": 5, "text": "ş" * 1001}, "text"),
        ({"stars": 5, "photo_ids": [f"{index:016}" for index in range(5)]}, "photo_ids"),
    ],
)
def test_input_past_a_limit_is_refused(member_client, own_review_url, body, field):
    response = member_client.post(own_review_url, body)

    assert [error["field"] for error in response.json()["fields"]] == [field]


@pytest.mark.parametrize("role", Role)
def test_team_cannot_review_its_venue(member, member_client, business, own_review_url, role):
    MembershipFactory(business=business, user=member, role=role)

    assert member_client.post(own_review_url, {"stars": 5}).json()["code"] == "own_venue_review"


def test_unlisted_venue_cannot_be_reviewed(member_client):
    business = BusinessFactory(status=BusinessStatus.SUSPENDED)

    response = member_client.post(f"/api/v1/me/reviews/venue/{business.id}", {"stars": 5})

    assert response.status_code == 404


def test_review_of_a_suspended_venue_can_be_deleted(
    review, member_client, own_review_url, business
):
    business.status = BusinessStatus.SUSPENDED
    business.save(update_fields=["status"])

    member_client.delete(own_review_url)

    assert not Review.objects.exists()


def test_photos_keep_their_order(member, member_client, own_review_url, overview_url):
    photo_ids = [upload.id for upload in UploadFactory.create_batch(4, owner=member)]

    member_client.post(own_review_url, {"stars": 5, "photo_ids": photo_ids})

    photos = member_client.get(overview_url).json()["own_review"]["photos"]
    assert [photo["id"] for photo in photos] == photo_ids


def test_another_members_photo_is_refused(member_client, own_review_url):
    response = member_client.post(own_review_url, {"stars": 5, "photo_ids": [UploadFactory().id]})

    assert (response.json()["code"], Review.objects.count()) == ("upload_not_found", 0)


def test_deleting_a_review_deletes_its_photos(member, member_client, own_review_url):
    member_client.post(own_review_url, {"stars": 5, "photo_ids": [UploadFactory(owner=member).id]})

    member_client.delete(own_review_url)

    assert not Upload.objects.exists()


def test_deleting_a_member_recomputes_each_rating(
    review, member, reader_client, own_review_url, get_rating
):
    place = PlaceFactory()
    save_review(user=member, target=place, stars=1, text="", photo_ids=[])
    reader_client.post(own_review_url, {"stars": 5})

    with recompute_member_ratings(member):
        member.delete()

    place.refresh_from_db()
    assert (get_rating(), place.rating_count) == ((5, 1), 0)


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_give_one_review_per_member(member, editor, own_review_url, get_rating):
    posts = [
        ConcurrentPost(member.id, own_review_url, {"stars": 5}),
        ConcurrentPost(editor.id, own_review_url, {"stars": 2}),
    ]

    responses = send_concurrent_posts(posts * 6)

    assert {status for status, _ in responses} == {204}
    assert (Review.objects.count(), get_rating()) == (2, (3.5, 2))
