import factory

from apps.accounts.tests.factories import UserFactory
from apps.businesses.models import Business, BusinessCategory, BusinessStatus, Membership, Role
from apps.common.text import get_sort_key


class BusinessFactory(factory.django.DjangoModelFactory):
    """A listed business on the free plan. It is not in the search index."""

    class Meta:
        model = Business

    name = "Köprübaşı Kahve"
    sort_key = factory.LazyAttribute(lambda business: get_sort_key(business.name))
    category = BusinessCategory.CAFE
    district = "Adalar"
    address = "Porsuk Bulvarı 12"
    lat = 39.7767
    lng = 30.5206
    status = BusinessStatus.APPROVED


class MembershipFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Membership

    business = factory.SubFactory(BusinessFactory)
    user = factory.SubFactory(UserFactory)
    role = Role.OWNER


def build_profile_body(**overrides):
    return {
        "name": "Işık Fırını",
        "category": "bakery",
        "description": "",
        "district": "Odunpazarı",
        "address": "Şeyh Şemsettin Sokak 4",
        "lat": 39.763,
        "lng": 30.525,
        "phone": "",
        "messaging_number": "",
        "opening_hours": {"weekly": [], "overrides": []},
        "photo_ids": [],
        **overrides,
    }
