from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from apps.operations.backups import restore_backup


class Command(BaseCommand):
    help = "Restore a backup into an empty database and the media storage."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("backup_directory", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        restore_backup(options["backup_directory"])
        self.stdout.write("Restored the backup. Run migrate before starting the server.")
