"""Hides the invitations that editors sent before 0002, which marked every row as the team's.

An editor's invitation is written just before its `business_owner_assigned` decision, in one
transaction. A team's owner invitation from the same seconds is hidden too, and stays valid.
"""

from datetime import timedelta

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

INVITATION_LIFETIME = timedelta(days=14)
MAX_TRANSACTION_DURATION = timedelta(seconds=30)


def mark_editor_invitations(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    decisions = apps.get_model("audit", "Decision").objects
    invitations = apps.get_model("businesses", "Invitation").objects
    for decision in decisions.filter(action="business_owner_assigned"):
        # Inviting an address again keeps `created_at`, so only `expires_at` has the sending time.
        latest_expiry = decision.created_at + INVITATION_LIFETIME
        invitations.filter(
            business_id=decision.subject_id,
            role="owner",
            expires_at__range=(latest_expiry - MAX_TRANSACTION_DURATION, latest_expiry),
        ).update(is_sent_by_editor=True)


class Migration(migrations.Migration):
    dependencies = [
        ("audit", "0001_initial"),
        ("businesses", "0002_invitation_is_sent_by_editor"),
    ]

    operations = [migrations.RunPython(mark_editor_invitations, migrations.RunPython.noop)]
