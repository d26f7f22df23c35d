import factory

from apps.accounts.tests.factories import UserFactory
from apps.businesses.tests.factories import BusinessFactory
from apps.reviews.models import Review


class ReviewFactory(factory.django.DjangoModelFactory):
    """It does not update the target's stored rating."""

    class Meta:
        model = Review

    user = factory.SubFactory(UserFactory)
    business = factory.SubFactory(BusinessFactory)
    stars = 4
    text = "Salebi çok güzel."
