import pytest

from apps.businesses.tests.factories import BusinessFactory, MembershipFactory


@pytest.fixture
def business(db):
    return BusinessFactory()


@pytest.fixture
def owner(business):
    return MembershipFactory(business=business).user


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def console_url(business):
    return f"/api/v1/businesses/{business.id}"
