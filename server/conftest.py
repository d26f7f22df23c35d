import pytest
from django.db import transaction

from apps.accounts.tests.factories import AdminFactory, UserFactory
from apps.businesses.tests.factories import BusinessFactory, MembershipFactory
from tests.api_client import ValidatingClient


@pytest.fixture(autouse=True)
def empty_media_storage(settings):
    settings.STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}


@pytest.fixture
def create_client(db):
    """Return a function that builds a client signed in as a user, or a guest's for None."""
    return ValidatingClient


@pytest.fixture
def guest_client(create_client):
    return create_client()


@pytest.fixture
def member(db):
    return UserFactory()


@pytest.fixture
def member_client(create_client, member):
    return create_client(member)


@pytest.fixture
def editor(db):
    return AdminFactory()


@pytest.fixture
def editor_client(create_client, editor):
    return create_client(editor)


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


@pytest.fixture
def run_commit_hooks(db):
    """Return a function that runs the pending on_commit callbacks: tasks, email and sockets."""

    def run_pending_hooks():
        pending_hooks = transaction.get_connection().run_on_commit
        while pending_hooks:
            _, callback, _ = pending_hooks.pop(0)
            callback()

    return run_pending_hooks
