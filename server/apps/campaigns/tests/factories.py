from datetime import timedelta

import factory
from django.utils import timezone

from apps.businesses.tests.factories import BusinessFactory
from apps.campaigns.models import Campaign
from apps.common.city_time import get_city_today, get_day_start


class CampaignFactory(factory.django.DjangoModelFactory):
    """An active, announced campaign. It is not in the search index."""

    class Meta:
        model = Campaign

    business = factory.SubFactory(BusinessFactory)
    title = "İkinci dilim yarı fiyatına"
    starts_at = factory.LazyFunction(timezone.now)
    last_day = factory.LazyFunction(lambda: get_city_today() + timedelta(days=7))
    ends_at = factory.LazyAttribute(
        lambda campaign: get_day_start(campaign.last_day + timedelta(days=1))
    )
    is_announced = True


def build_campaign_body(**overrides):
    return {
        "title": "İkinci dilim yarı fiyatına",
        "body": "",
        "photo_id": None,
        "starts_at": None,
        "last_day": (get_city_today() + timedelta(days=7)).isoformat(),
        **overrides,
    }
