"""Invitations and memberships. The business's row lock serialises all of these writes."""

from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from apps.accounts.models import User
from apps.businesses.models import Business, Invitation, Membership, Role
from apps.businesses.notifications import (
    build_invitation_content,
    notify_member_removed,
    notify_role_changed,
)
from apps.businesses.plans import lock_business
from apps.common.errors import ApiError
from apps.common.localization import LocalizedText
from apps.common.rate_limits import RateLimit
from apps.mail.content import EmailContent
from apps.mail.services import queue_email
from apps.notifications.services import notify_users

INVITATION_LIFETIME = timedelta(days=14)
INVITATION_LIMIT = RateLimit(
    name="team_invitation", max_count=30, window=timedelta(days=1), error_code="invitation_limit"
)
OPEN_INVITATION_LABEL = LocalizedText(tr="Daveti aç", en="Open the invitation")


@transaction.atomic
def invite_member(
    *, business_id: str, inviter: User, email: str, role: str, is_sent_by_editor: bool = False
) -> Invitation:
    """Invite `email`. Inviting it again replaces the role and restarts the lifetime."""
    business = lock_business(business_id)
    if business.memberships.filter(user__email=email).exists():
        raise ApiError(409, "already_team_member", "email belongs to a member of this team.")
    if not is_sent_by_editor:
        INVITATION_LIMIT.consume(inviter.id)
    invitation, _ = Invitation.objects.update_or_create(
        business=business,
        email=email,
        defaults={
            "role": role,
            "expires_at": timezone.now() + INVITATION_LIFETIME,
            "is_sent_by_editor": is_sent_by_editor,
        },
    )
    _send_invitation(business, invitation, fallback_language=inviter.language)
    return invitation


@transaction.atomic
def accept_invitation(*, user: User, invitation_id: str) -> Membership:
    invitations = Invitation.objects.filter(id=invitation_id, email=user.email)
    business = lock_business(invitations.get().business_id)
    # Read again under the lock: the invitation may have been answered or revoked meanwhile.
    invitation = invitations.get()
    if invitation.expires_at <= timezone.now():
        raise ApiError(410, "invitation_expired", f"Invitation {invitation_id} has expired.")
    invitation.delete()
    return Membership.objects.create(business=business, user=user, role=invitation.role)


def decline_invitation(*, user: User, invitation_id: str) -> None:
    Invitation.objects.filter(id=invitation_id, email=user.email).delete()


def revoke_invitation(*, business_id: str, invitation_id: str) -> None:
    Invitation.objects.filter(id=invitation_id, business_id=business_id).delete()


def delete_expired_invitations() -> None:
    Invitation.objects.filter(expires_at__lte=timezone.now()).delete()


@transaction.atomic
def change_member_role(*, business_id: str, membership_id: str, role: str, actor: User) -> None:
    business = lock_business(business_id)
    membership = business.memberships.get(id=membership_id)
    if membership.role == role:
        return
    _check_not_last_owner(membership)
    membership.role = role
    membership.save(update_fields=["role"])
    if membership.user_id != actor.id:
        notify_role_changed(business, user_id=membership.user_id, role=role)


@transaction.atomic
def remove_member(*, business_id: str, membership_id: str, actor: User) -> None:
    business = lock_business(business_id)
    membership = business.memberships.get(id=membership_id)
    _check_not_last_owner(membership)
    membership.delete()
    if membership.user_id != actor.id:
        notify_member_removed(business, user_id=membership.user_id)


def _check_not_last_owner(membership: Membership) -> None:
    owners = Membership.objects.filter(business_id=membership.business_id, role=Role.OWNER)
    if membership.role == Role.OWNER and owners.count() == 1:
        raise ApiError(409, "last_owner", "The business needs another owner first.")


def _send_invitation(business: Business, invitation: Invitation, fallback_language: str) -> None:
    content = build_invitation_content(business, invitation.role)
    if invitee := User.objects.filter(email=invitation.email).first():
        notify_users(user_ids=[invitee.id], content=content)
        return
    title = content.title.get_text(fallback_language)
    email_content = EmailContent(
        language=fallback_language,
        subject=title,
        heading=title,
        body=content.body.get_text(fallback_language),
        button_label=OPEN_INVITATION_LABEL.get_text(fallback_language),
        button_url=settings.PUBLIC_BASE_URL + content.link,
    )
    queue_email(recipient=invitation.email, content=email_content, expires_at=invitation.expires_at)
