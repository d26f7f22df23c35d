import pytest

from apps.businesses.models import Business, BusinessStatus
from apps.businesses.tests.factories import MembershipFactory


@pytest.fixture
def preview_url(editor_url, business, large):
    Business.objects.filter(id=business.id).update(
        status=BusinessStatus.PENDING, meal_helper_on=True
    )
    return f"{editor_url}/preview"


def test_staff_preview_the_menu_before_approval(staff_client, preview_url):
    assert staff_client.get(preview_url).json()["sections"][0]["items"][0]["name"] == "Latte"


def test_preview_omits_the_meal_helper_before_approval(staff_client, preview_url):
    assert staff_client.get(preview_url).json()["venue"]["meal_helper_on"] is False


def test_another_business_cannot_preview_the_menu(create_client, preview_url):
    assert create_client(MembershipFactory().user).get(preview_url).status_code == 403
