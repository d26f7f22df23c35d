from datetime import timedelta
from importlib import import_module

import pytest
from django.apps import apps
from django.utils import timezone

from apps.businesses.models import Invitation, Role
from apps.businesses.services.curation import assign_owner
from apps.businesses.services.team import invite_member
from apps.businesses.tests.factories import BusinessFactory

migration = import_module("apps.businesses.migrations.0003_mark_editor_invitations")


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    time_machine.move_to(timezone.now(), tick=False)


@pytest.fixture
def list_addresses_after_migration(owner_client, console_url):
    """Return a function that migrates rows from before 0002 and reads the team's invitations."""

    def migrate_and_list_addresses():
        Invitation.objects.update(is_sent_by_editor=False)
        migration.mark_editor_invitations(apps, None)
        invitations = owner_client.get(f"{console_url}/team").json()["invitations"]
        return [invitation["email"] for invitation in invitations]

    return migrate_and_list_addresses


def test_editors_invitation_is_hidden(business, editor, list_addresses_after_migration):
    assign_owner(business_id=business.id, editor=editor, email="editor-typed@example.com")

    assert list_addresses_after_migration() == []


@pytest.mark.parametrize("offset_minutes", [-5, 5])
def test_teams_owner_invitation_from_another_time_stays_visible(
    business, owner, editor, time_machine, list_addresses_after_migration, offset_minutes
):
    assign_owner(business_id=business.id, editor=editor, email="editor-typed@example.com")
    time_machine.shift(timedelta(minutes=offset_minutes))
    invite_member(business_id=business.id, inviter=owner, email="own@example.com", role=Role.OWNER)

    assert list_addresses_after_migration() == ["own@example.com"]


def test_assignment_at_another_business_hides_nothing(
    business, owner, editor, list_addresses_after_migration
):
    invite_member(business_id=business.id, inviter=owner, email="own@example.com", role=Role.OWNER)
    assign_owner(business_id=BusinessFactory().id, editor=editor, email="other@example.com")

    assert list_addresses_after_migration() == ["own@example.com"]
