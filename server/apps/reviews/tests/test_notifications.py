import pytest

from apps.businesses.models import Role
from apps.businesses.tests.factories import MembershipFactory


@pytest.mark.parametrize(
    ("role", "expected_kinds"),
    [(Role.OWNER, ["review_posted"]), (Role.STAFF, ["review_posted"]), (Role.CASHIER, [])],
)
def test_new_review_is_announced_to_those_who_can_reply(
    member_client, own_review_url, business, role, expected_kinds
):
    user = MembershipFactory(business=business, role=role).user

    member_client.post(own_review_url, {"stars": 4})

    assert [row.message.kind for row in user.notifications.all()] == expected_kinds


def test_repost_is_not_announced_again(member_client, own_review_url, owner):
    member_client.post(own_review_url, {"stars": 4})
    member_client.delete(own_review_url)

    member_client.post(own_review_url, {"stars": 1})

    assert owner.notifications.count() == 1
