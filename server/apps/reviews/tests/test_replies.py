import pytest

from apps.reviews.tests.factories import ReviewFactory


@pytest.fixture
def reviews_url(business):
    return f"/api/v1/businesses/{business.id}/reviews"


@pytest.fixture
def reply_url(reviews_url, review):
    return f"{reviews_url}/{review.id}/reply"


def test_second_reply_replaces_the_first(owner_client, guest_client, reply_url, overview_url):
    owner_client.put(reply_url, {"text": "Üzgünüz."})
    owner_client.put(reply_url, {"text": "Ekibi büyüttük."})

    [entry] = guest_client.get(overview_url).json()["latest_reviews"]

    assert entry["reply"]["text"] == "Ekibi büyüttük."


def test_author_is_notified_of_the_first_reply_only(owner_client, member_client, reply_url):
    owner_client.put(reply_url, {"text": "Üzgünüz {name}."})
    owner_client.delete(reply_url)
    owner_client.put(reply_url, {"text": "Ekibi büyüttük."})

    notifications = member_client.get("/api/v1/me/notifications").json()["results"]

    assert [notification["body"] for notification in notifications] == ["Üzgünüz {name}."]


def test_unanswered_filter_omits_answered_reviews(owner_client, business, reviews_url, reply_url):
    unanswered_review = ReviewFactory(business=business)
    owner_client.put(reply_url, {"text": "Üzgünüz."})

    results = owner_client.get(f"{reviews_url}?is_unanswered=true").json()["results"]

    assert [entry["id"] for entry in results] == [unanswered_review.id]


def test_deleted_reply_makes_the_review_unanswered(owner_client, business, reply_url):
    owner_client.put(reply_url, {"text": "Üzgünüz."})

    owner_client.delete(reply_url)

    summary = owner_client.get(f"/api/v1/businesses/{business.id}/review-summary").json()
    assert summary["unanswered_count"] == 1


def test_review_of_another_business_cannot_be_answered(owner_client, reviews_url):
    response = owner_client.put(f"{reviews_url}/{ReviewFactory().id}/reply", {"text": "Merhaba"})

    assert response.status_code == 404
