import pytest

from apps.accounts.tests.factories import UserFactory
from apps.reviews.services.authoring import save_review


@pytest.fixture
def own_review_url(business):
    return f"/api/v1/me/reviews/venue/{business.id}"


@pytest.fixture
def overview_url(business):
    return f"/api/v1/review-targets/venue/{business.id}"


@pytest.fixture
def review(member, business):
    """A two-star review by `member`."""
    return save_review(user=member, target=business, stars=2, text="Servis yavaş.", photo_ids=[])


@pytest.fixture
def reader_client(create_client):
    return create_client(UserFactory())


@pytest.fixture
def get_rating(business):
    def read_rating():
        business.refresh_from_db()
        return business.rating_average, business.rating_count

    return read_rating


@pytest.fixture
def list_public_texts(guest_client, overview_url):
    def read_texts():
        return [entry["text"] for entry in guest_client.get(overview_url).json()["latest_reviews"]]

    return read_texts
