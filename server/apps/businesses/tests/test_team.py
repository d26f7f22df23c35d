from datetime import timedelta

import pytest
from django.utils import timezone

from apps.accounts.tests.factories import UserFactory
from apps.businesses.models import Invitation, Role
from apps.businesses.services.team import INVITATION_LIFETIME, INVITATION_LIMIT
from apps.businesses.tasks import purge_invitations
from apps.businesses.tests.factories import MembershipFactory


@pytest.fixture
def send_invitation(owner_client, console_url):
    def send(email, role="cashier"):
        return owner_client.post(f"{console_url}/invitations", {"email": email, "role": role})

    return send


@pytest.fixture
def accept_url(send_invitation, member):
    send_invitation(member.email)
    return f"/api/v1/me/invitations/{Invitation.objects.get().id}/accept"


def test_address_without_an_account_gets_an_email(send_invitation, run_commit_hooks, mailoutbox):
    send_invitation(" Yeni@Example.com ")
    run_commit_hooks()

    [email] = mailoutbox
    assert email.to == ["yeni@example.com"]
    assert "Köprübaşı Kahve" in email.subject


def test_invitation_waits_for_a_later_sign_up(send_invitation, create_client):
    send_invitation("yeni@example.com")
    client = create_client(UserFactory(email="yeni@example.com"))

    [invitation] = client.get("/api/v1/me/businesses").json()["invitations"]

    assert invitation["role"] == "cashier"


def test_accepting_grants_the_invited_role(member_client, accept_url):
    assert member_client.post(accept_url).json()["role"] == "cashier"


def test_another_member_cannot_accept(create_client, accept_url):
    assert create_client(UserFactory()).post(accept_url).status_code == 404


def test_expired_invitation_is_refused(member_client, accept_url, time_machine):
    time_machine.move_to(timezone.now() + INVITATION_LIFETIME)

    assert member_client.post(accept_url).status_code == 410


def test_revoked_invitation_is_refused(member_client, owner_client, console_url, accept_url):
    owner_client.delete(f"{console_url}/invitations/{Invitation.objects.get().id}")

    assert member_client.post(accept_url).status_code == 404


def test_declining_removes_the_invitation(member_client, accept_url):
    member_client.delete(accept_url.removesuffix("/accept"))

    assert not Invitation.objects.exists()


def test_expired_invitations_are_purged(send_invitation, time_machine):
    send_invitation("eski@example.com")
    time_machine.move_to(timezone.now() + INVITATION_LIFETIME - timedelta(days=1))
    send_invitation("yeni@example.com")
    time_machine.shift(timedelta(days=2))

    purge_invitations()

    assert Invitation.objects.get().email == "yeni@example.com"


def test_second_invitation_replaces_the_role(send_invitation):
    send_invitation("yeni@example.com", "cashier")

    send_invitation("yeni@example.com", "staff")

    assert Invitation.objects.get().role == Role.STAFF


def test_team_member_cannot_be_invited(send_invitation, owner):
    assert send_invitation(owner.email).json()["code"] == "already_team_member"


def test_invitations_are_rate_limited(send_invitation, owner):
    for _ in range(INVITATION_LIMIT.max_count):
        INVITATION_LIMIT.consume(owner.id)

    assert send_invitation("yeni@example.com").status_code == 429


def test_team_list_has_no_member_addresses(owner_client, console_url, business):
    MembershipFactory(business=business, role=Role.STAFF)

    assert b"@" not in owner_client.get(f"{console_url}/team").content


def test_staff_cannot_read_the_team(create_client, console_url, business):
    staff = MembershipFactory(business=business, role=Role.STAFF).user

    assert create_client(staff).get(f"{console_url}/team").status_code == 403


def test_removal_applies_to_the_next_request(create_client, owner_client, console_url, business):
    membership = MembershipFactory(business=business, role=Role.STAFF)

    owner_client.delete(f"{console_url}/team/{membership.id}")

    assert create_client(membership.user).get(f"{console_url}/profile").status_code == 403


def test_role_change_is_announced_to_the_member(owner_client, console_url, business):
    membership = MembershipFactory(business=business, role=Role.CASHIER)

    owner_client.put(f"{console_url}/team/{membership.id}", {"role": "staff"})

    assert membership.user.notifications.get().message.body["en"] == "You are now staff."


def test_membership_of_another_business_is_not_found(owner_client, console_url):
    membership = MembershipFactory(role=Role.STAFF)

    assert owner_client.delete(f"{console_url}/team/{membership.id}").status_code == 404


def test_last_owner_cannot_leave(owner_client, console_url):
    assert owner_client.post(f"{console_url}/leave").json()["code"] == "last_owner"


def test_business_with_another_owner_is_not_solely_owned(owner_client, business):
    shared_business = MembershipFactory(user=business.memberships.get().user).business
    MembershipFactory(business=shared_business)

    assert owner_client.get("/api/v1/me/businesses").json()["solely_owned_ids"] == [business.id]


def test_last_owner_cannot_be_demoted(owner_client, console_url, business):
    url = f"{console_url}/team/{business.memberships.get().id}"

    assert owner_client.put(url, {"role": "staff"}).json()["code"] == "last_owner"


def test_owner_can_leave_when_another_remains(owner_client, console_url, business):
    other_membership = MembershipFactory(business=business)

    owner_client.post(f"{console_url}/leave")

    assert business.memberships.get() == other_membership
