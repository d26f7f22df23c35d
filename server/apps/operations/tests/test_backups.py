from unittest.mock import patch

import pytest
from django.core.management.base import CommandError

from apps.operations.backups import create_backup


def test_failed_backup_leaves_no_directory(tmp_path):
    with (
        patch("apps.operations.backups._dump_database", side_effect=OSError("Disk full")),
        pytest.raises(OSError, match="Disk full"),
    ):
        create_backup(tmp_path / "backup")

    assert list(tmp_path.iterdir()) == []


def test_directory_of_a_killed_backup_is_named(tmp_path):
    (tmp_path / "backup.partial").mkdir()

    with pytest.raises(CommandError, match=r"backup\.partial is a running or killed backup"):
        create_backup(tmp_path / "backup")
