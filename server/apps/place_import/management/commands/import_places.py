import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from apps.accounts.models import User
from apps.place_import.services import import_places, plan_place_import
from apps.spreadsheets.reader import read_limited_bytes
from apps.spreadsheets.tables import TableError


class Command(BaseCommand):
    help = "Import places to visit from a CSV or XLSX file. One invalid row cancels the import."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--editor", metavar="EMAIL", help="The editor named in the audit log.")
        parser.add_argument(
            "--dry-run", action="store_true", help="Print the places as JSON and save nothing."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            content = read_limited_bytes(options["file"])
            if options["dry_run"]:
                places = [planned.content for planned in plan_place_import(content)]
                self.stdout.write(json.dumps(places, ensure_ascii=False, indent=2))
            else:
                self._import_places(content, _get_editor(options["editor"]))
        except TableError as error:
            raise CommandError(error.message) from error

    def _import_places(self, content: bytes, editor: User) -> None:
        planned_places = import_places(editor=editor, content=content)
        new_count = sum(planned.stored_place is None for planned in planned_places)
        changed_count = sum(planned.is_changed for planned in planned_places)
        unchanged_count = len(planned_places) - new_count - changed_count
        self.stdout.write(
            f"Imported places: {new_count} new, {changed_count} changed, "
            f"{unchanged_count} unchanged."
        )


def _get_editor(email: str | None) -> User:
    if not email:
        raise CommandError("Pass --editor EMAIL, or --dry-run to check the file only.")
    user = User.objects.filter(email__iexact=email.strip()).first()
    if user is None or not user.is_admin:
        raise CommandError(f"No editor has the address {email!r}. Run create_admin first.")
    return user
