from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from apps.operations.backups import create_backup


class Command(BaseCommand):
    help = "Back up the database and the media into a new directory, while the server runs."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("output_directory", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        create_backup(options["output_directory"])
        self.stdout.write(f"Wrote the backup to {options['output_directory']}.")
