"""Venues that city editors add and maintain themselves."""

from django.db import transaction

from apps.accounts.models import User
from apps.audit.services import record_decision
from apps.businesses.models import Business, BusinessStatus, Role
from apps.businesses.notifications import notify_owners, notify_role_changed
from apps.businesses.plans import lock_business
from apps.businesses.services.profile import (
    BusinessProfile,
    create_business,
    update_business_profile,
)
from apps.businesses.services.team import invite_member
from apps.common.localization import LocalizedText


@transaction.atomic
def add_venue(
    *, editor: User, profile: BusinessProfile, business_id: str | None = None
) -> Business:
    """Create a business that is listed at once and has no owner yet."""
    business = create_business(
        user=editor, profile=profile, status=BusinessStatus.APPROVED, business_id=business_id
    )
    _record_action(editor, "business_added", business)
    return business


@transaction.atomic
def edit_venue(
    *, business_id: str, editor: User, profile: BusinessProfile, base_version: int
) -> Business:
    business = update_business_profile(
        business_id=business_id, user=editor, profile=profile, base_version=base_version
    )
    _record_action(editor, "business_edited", business)
    notify_owners(
        business,
        kind="business_edited",
        title=LocalizedText(
            tr="{name} profili güncellendi", en="The profile of {name} was updated"
        ).format(name=business.name),
        body=LocalizedText(
            tr="Şehir editörü işletmenin bilgilerinde değişiklik yaptı. Bir göz at.",
            en="A city editor changed your business's details. Have a look.",
        ),
        subpath="/profile",
    )
    return business


@transaction.atomic
def assign_owner(*, business_id: str, editor: User, email: str) -> Business:
    """Promote the team member with `email`, or invite that address as an owner."""
    business = lock_business(business_id)
    membership = business.memberships.filter(user__email=email).exclude(role=Role.OWNER).first()
    if membership:
        membership.role = Role.OWNER
        membership.save(update_fields=["role"])
        notify_role_changed(business, user_id=membership.user_id, role=Role.OWNER)
    else:
        invite_member(
            business_id=business.id,
            inviter=editor,
            email=email,
            role=Role.OWNER,
            is_sent_by_editor=True,
        )
    _record_action(editor, "business_owner_assigned", business)
    return business


@transaction.atomic
def revoke_owner_invitation(*, business_id: str, editor: User, invitation_id: str) -> None:
    business = lock_business(business_id)
    business.invitations.get(id=invitation_id, role=Role.OWNER).delete()
    _record_action(editor, "owner_invitation_cancelled", business)


def _record_action(editor: User, action: str, business: Business) -> None:
    record_decision(
        editor=editor, action=action, subject_id=business.id, subject_label=business.name
    )
