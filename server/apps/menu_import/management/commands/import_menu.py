import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from apps.businesses.models import Business, BusinessCategory
from apps.menu_import.menu_tree import NameIndex
from apps.menu_import.parsing.layout import Layout
from apps.menu_import.planning import plan_import
from apps.menu_import.previews import count_rows
from apps.menu_import.services import apply_import, read_menu_layout
from apps.spreadsheets.reader import read_limited_bytes
from apps.spreadsheets.tables import InvalidRowsError, TableError


class Command(BaseCommand):
    help = "Import a CSV or XLSX menu into a business. One invalid row cancels the import."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)
        parser.add_argument("--business", metavar="ID", help="The business to import into.")
        parser.add_argument("--sheet", metavar="NAME", help="The worksheet to read.")
        parser.add_argument(
            "--dry-run", action="store_true", help="Print the rows as JSON and save nothing."
        )

    def handle(self, *args: Any, **options: Any) -> None:
        if not options["dry_run"] and not options["business"]:
            raise CommandError("Pass --business ID, or --dry-run to check the file only.")
        try:
            layout = read_menu_layout(read_limited_bytes(options["file"]), options["sheet"])
            if options["dry_run"]:
                self._print_rows(layout)
            else:
                self._import_rows(layout, options["business"])
        except TableError as error:
            raise CommandError(error.message) from error

    def _print_rows(self, layout: Layout) -> None:
        plan = plan_import(
            layout=layout,
            tree=NameIndex(),
            business_category=BusinessCategory.RESTAURANT,
            settings_by_section_name={},
        )
        if plan.errors:
            raise InvalidRowsError(plan.errors)
        rows = [
            {
                "section": row.section.name,
                "name": row.item.name,
                "size": row.size.label,
                "price_kurus": row.size.price_kurus,
                "allergens": row.size.allergens and sorted(row.size.allergens),
                "description": row.item.description,
            }
            for row in plan.rows
        ]
        self.stdout.write(json.dumps(rows, ensure_ascii=False, indent=2))

    def _import_rows(self, layout: Layout, business_id: str) -> None:
        business = Business.objects.filter(id=business_id).first()
        if business is None:
            raise CommandError(f"No business has the ID {business_id!r}.")
        counts = count_rows(apply_import(business=business, layout=layout))
        self.stdout.write(
            f"Imported into {business.name}: {counts['new']} new, {counts['changed']} changed, "
            f"{counts['unchanged']} unchanged."
        )
