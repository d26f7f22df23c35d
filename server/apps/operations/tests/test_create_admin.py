import pytest
from django.core.management import CommandError, call_command

from apps.accounts.models import User


def test_new_address_becomes_an_editor(db):
    call_command("create_admin", "Editor@Example.com")

    assert User.objects.get(email="editor@example.com").is_admin


def test_existing_member_becomes_an_editor(member):
    call_command("create_admin", member.email)

    assert User.objects.get(id=member.id).is_admin


def test_revoke_removes_the_role(editor):
    call_command("create_admin", editor.email, "--revoke")

    assert not User.objects.get(id=editor.id).is_admin


def test_invalid_address_is_refused(db):
    with pytest.raises(CommandError, match="not an email address"):
        call_command("create_admin", "editor")
