import re

import pytest
from django.utils import timezone

from apps.accounts.models import User
from apps.accounts.tests.factories import UserFactory
from apps.businesses.models import Role
from apps.businesses.tests.factories import MembershipFactory
from apps.notifications.unsubscribe import build_unsubscribe_url

DELETION_PATH = "/delete-account?lang=en"


@pytest.fixture
def emailed_code(client, member, run_commit_hooks, mailoutbox):
    client.post(DELETION_PATH, {"email": member.email})
    run_commit_hooks()
    return re.search(r"\d{6}", mailoutbox[0].subject).group()


@pytest.fixture
def subscriber(db):
    now = timezone.now()
    return UserFactory(notify_email_consent_at=now, weekly_digest_consent_at=now)


def test_emailed_code_deletes_the_account(client, member, emailed_code):
    client.post(DELETION_PATH, {"email": member.email, "code": emailed_code})

    assert not User.objects.exists()


def test_wrong_code_keeps_the_account(client, member, emailed_code):
    response = client.post(DELETION_PATH, {"email": member.email, "code": "wrong"})

    assert "Attempts left: 4" in response.text
    assert User.objects.exists()


def test_sole_owner_is_told_what_to_do_first(client, member, emailed_code):
    MembershipFactory(user=member, role=Role.OWNER)

    response = client.post(DELETION_PATH, {"email": member.email, "code": emailed_code})

    assert "First make someone else an owner" in response.text


def test_typed_markup_stays_text(client):
    assert "<script>" not in client.post(DELETION_PATH, {"email": '"><script>'}).text


def test_one_click_post_withdraws_that_consent_alone(client, subscriber):
    url = build_unsubscribe_url(subscriber, "notify_email")

    client.post(url, {"List-Unsubscribe": "One-Click"})

    subscriber.refresh_from_db()
    assert subscriber.notify_email_consent_at is None
    assert subscriber.weekly_digest_consent_at is not None


def test_opening_the_link_does_not_unsubscribe(client, subscriber):
    client.get(build_unsubscribe_url(subscriber, "notify_email"))

    subscriber.refresh_from_db()
    assert subscriber.notify_email_consent_at is not None


def test_altered_unsubscribe_link_is_refused(client, subscriber):
    assert client.post(build_unsubscribe_url(subscriber, "notify_email") + "x").status_code == 404


@pytest.mark.django_db
def test_code_step_links_back_to_the_address_step(client):
    response = client.post(DELETION_PATH, {"email": "typo@example.com"})

    assert 'href="?lang=en">Ask for a new code' in response.text
