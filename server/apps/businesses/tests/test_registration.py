import pytest

from apps.audit.models import Decision
from apps.businesses.models import Business, BusinessStatus, Plan
from apps.businesses.selectors import get_venue_summaries
from apps.businesses.services.profile import MAX_PENDING_REGISTRATIONS
from apps.businesses.tests.factories import MembershipFactory, build_profile_body
from apps.search_index.models import IndexedDocument


@pytest.fixture
def business_id(member_client):
    return member_client.post("/api/v1/me/businesses", build_profile_body()).json()["id"]


@pytest.fixture
def post_decision(editor_client, business_id):
    def post(decision, **body):
        return editor_client.post(f"/api/v1/admin/businesses/{business_id}/{decision}", body)

    return post


def is_indexed(business_id):
    return IndexedDocument.objects.filter(target_id=business_id, is_removed=False).exists()


def test_registrant_owns_a_pending_business(member_client, business_id):
    [business] = member_client.get("/api/v1/me/businesses").json()["businesses"]

    assert (business["id"], business["role"], business["status"]) == (
        business_id,
        "owner",
        "pending",
    )


def test_pending_business_is_not_public(business_id):
    assert get_venue_summaries([business_id]) == {}
    assert not is_indexed(business_id)


def test_client_cannot_set_status_plan_or_rating(member_client):
    body = build_profile_body(status="approved", plan="paid", rating_average=5)

    member_client.post("/api/v1/me/businesses", body)

    assert list(Business.objects.values_list("status", "plan", "rating_average")) == [
        (BusinessStatus.PENDING, Plan.FREE, None)
    ]


def test_registration_cannot_reuse_an_existing_id(member_client, business):
    response = member_client.post("/api/v1/me/businesses", build_profile_body(id=business.id))

    assert response.status_code == 409
    assert not business.memberships.exists()


def test_pending_registrations_are_limited(member, member_client):
    MembershipFactory.create_batch(
        MAX_PENDING_REGISTRATIONS, user=member, business__status=BusinessStatus.PENDING
    )

    response = member_client.post("/api/v1/me/businesses", build_profile_body())

    assert response.json()["code"] == "too_many_pending_businesses"


def test_approval_lists_the_business(post_decision, business_id):
    post_decision("approve")

    assert business_id in get_venue_summaries([business_id])
    assert is_indexed(business_id)


def test_rejection_tells_the_owner_the_reason(post_decision, member):
    post_decision("reject", reason="Adres {eksik}")

    assert "Adres {eksik}" in member.notifications.get().message.body["tr"]


def test_rejection_requires_a_reason(post_decision):
    assert post_decision("reject", reason=" ").status_code == 400


def test_decision_is_logged_with_its_editor(post_decision, editor):
    post_decision("approve")

    decision = Decision.objects.get()
    assert (decision.editor, decision.action) == (editor, "business_approved")


def test_second_approval_is_a_conflict(post_decision):
    post_decision("approve")

    assert post_decision("approve").json()["code"] == "business_status_conflict"


def test_suspension_unlists_the_business(post_decision, business_id):
    post_decision("approve")

    post_decision("suspend", reason="Kapanmış")

    assert get_venue_summaries([business_id]) == {}
    assert not is_indexed(business_id)


def test_rejected_business_can_be_resubmitted(post_decision, member_client, business_id):
    post_decision("reject", reason="Adres eksik")

    business = member_client.post(f"/api/v1/businesses/{business_id}/resubmit").json()

    assert (business["status"], business["status_reason"]) == ("pending", "")


def test_suspended_business_cannot_be_resubmitted(post_decision, member_client, business_id):
    post_decision("approve")
    post_decision("suspend", reason="Kapanmış")

    assert member_client.post(f"/api/v1/businesses/{business_id}/resubmit").status_code == 409
