from typing import Any

from django.core.management.base import BaseCommand

from apps.operations.database_copy import copy_source_database


class Command(BaseCommand):
    help = "Copy every row from SOURCE_DATABASE_URL (SQLite) to DATABASE_URL (PostgreSQL)."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Copied {copy_source_database()} rows.")
