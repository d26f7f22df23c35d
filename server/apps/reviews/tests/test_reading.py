import pytest

from apps.accounts.tests.factories import UserFactory
from apps.reviews.tests.factories import ReviewFactory


def test_author_name_is_abbreviated(guest_client, business, overview_url):
    author = UserFactory(display_name="Deniz Aksoy")
    ReviewFactory(business=business, user=author)

    [entry] = guest_client.get(overview_url).json()["latest_reviews"]

    assert entry["author"] == {"id": author.id, "name": "Deniz A."}


def test_list_filters_by_stars(guest_client, business, overview_url):
    ReviewFactory(business=business, stars=5)
    ReviewFactory(business=business, stars=3)

    results = guest_client.get(f"{overview_url}/reviews?stars=3").json()["results"]

    assert [entry["stars"] for entry in results] == [3]


def test_team_member_is_not_offered_a_review(owner_client, overview_url):
    assert owner_client.get(overview_url).json()["can_review"] is False


def test_unknown_target_type_is_not_found(guest_client, business):
    assert guest_client.get(f"/api/v1/review-targets/event/{business.id}").status_code == 404


@pytest.mark.parametrize("review_count", [1, 20])
def test_list_query_count_is_constant(
    member_client, business, overview_url, django_assert_num_queries, review_count
):
    ReviewFactory.create_batch(review_count, business=business)

    with django_assert_num_queries(3):
        member_client.get(f"{overview_url}/reviews")


def test_block_hides_the_author_from_the_blocker_only(
    review, member, reader_client, overview_url, list_public_texts
):
    reader_client.put(f"/api/v1/me/blocks/{member.id}")

    assert reader_client.get(overview_url).json()["latest_reviews"] == []
    assert list_public_texts() == ["Servis yavaş."]


def test_repeated_block_is_listed_once(member, reader_client):
    reader_client.put(f"/api/v1/me/blocks/{member.id}")
    reader_client.put(f"/api/v1/me/blocks/{member.id}")

    results = reader_client.get("/api/v1/me/blocks").json()["results"]

    assert [entry["id"] for entry in results] == [member.id]


def test_unblock_shows_the_author_again(review, member, reader_client, overview_url):
    reader_client.put(f"/api/v1/me/blocks/{member.id}")

    reader_client.delete(f"/api/v1/me/blocks/{member.id}")

    assert len(reader_client.get(overview_url).json()["latest_reviews"]) == 1


def test_own_account_cannot_be_blocked(member, member_client):
    assert member_client.put(f"/api/v1/me/blocks/{member.id}").json()["code"] == "own_account_block"
