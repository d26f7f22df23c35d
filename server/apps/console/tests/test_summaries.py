from datetime import UTC, datetime

from django.utils import timezone

from apps.billing.services import request_upgrade
from apps.businesses.models import BusinessStatus, Role
from apps.businesses.tests.factories import BusinessFactory, MembershipFactory
from apps.follows.models import Follow
from apps.loyalty.tests.factories import StampProgramFactory
from apps.reviews.tests.factories import ReviewFactory


def list_completed_steps(client, console_url):
    checklist = client.get(f"{console_url}/summary").json()["checklist"]
    return {step for step, is_completed in checklist.items() if is_completed}


def test_new_business_has_completed_no_step(owner_client, console_url):
    StampProgramFactory()

    assert list_completed_steps(owner_client, console_url) == set()


def test_checklist_follows_the_businesss_data(owner_client, console_url, business):
    StampProgramFactory(business=business)
    MembershipFactory(business=business, role=Role.CASHIER)

    assert list_completed_steps(owner_client, console_url) == {"has_stamp_program", "has_team"}


def test_today_starts_at_the_citys_midnight(
    owner_client, console_url, business, member, editor, time_machine
):
    for user, hour in ((member, 20), (editor, 21)):
        created_at = datetime(2027, 5, 10, hour, 30, tzinfo=UTC)
        Follow.objects.create(user=user, business=business, created_at=created_at)
    time_machine.move_to(datetime(2027, 5, 11, 9, tzinfo=UTC))

    assert owner_client.get(f"{console_url}/summary").json()["today"]["new_follower_count"] == 1


def test_today_does_not_count_the_team(owner_client, console_url, business, owner):
    Follow.objects.create(user=owner, business=business)

    assert owner_client.get(f"{console_url}/summary").json()["today"]["new_follower_count"] == 0


def test_summary_counts_the_reviews_without_a_reply(owner_client, console_url, business):
    ReviewFactory(business=business)
    ReviewFactory(business=business, reply_text="Teşekkürler.", replied_at=timezone.now())

    assert owner_client.get(f"{console_url}/summary").json()["unanswered_review_count"] == 1


def test_admin_summary_counts_the_queues(editor_client, business):
    BusinessFactory.create_batch(2, status=BusinessStatus.PENDING)
    request_upgrade(business_id=business.id, note="")

    summary = editor_client.get("/api/v1/admin/summary").json()

    assert (summary["pending_business_count"], summary["pending_upgrade_count"]) == (2, 1)


def test_staff_read_the_free_plans_campaign_limit(member_client, member, console_url, business):
    MembershipFactory(business=business, user=member, role=Role.STAFF)

    assert member_client.get(f"{console_url}/summary").json()["campaign_limit"] == 3
