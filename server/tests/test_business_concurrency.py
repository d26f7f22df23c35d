import pytest

from apps.businesses.tests.factories import MembershipFactory
from apps.campaigns.tests.factories import build_campaign_body
from tests.concurrency import ConcurrentPost, send_concurrent_posts

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_campaigns_stay_within_the_free_limit(business, owner, console_url):
    post = ConcurrentPost(owner.id, f"{console_url}/campaigns", build_campaign_body())

    responses = send_concurrent_posts([post] * 9)

    assert [status for status, _ in responses].count(409) == 6
    assert business.campaigns.count() == 3


def test_owners_who_leave_at_once_leave_one_owner(business, console_url):
    owners = MembershipFactory.create_batch(3, business=business)

    send_concurrent_posts(
        [ConcurrentPost(owner.user_id, f"{console_url}/leave") for owner in owners]
    )

    assert business.memberships.count() == 1
