"""Leaves half of each PostgreSQL page of items and sizes free.

Repricing and imports rewrite a whole menu, whose rows are adjacent. A new row version that fits
in its old page needs no index entries (a HOT update), and index writes are most of their cost.
"""

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

TABLE_NAMES = ("menus_menuitem", "menus_menusize")


def set_fill_factor(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    _alter_tables(schema_editor, "SET (fillfactor = 50)")


def reset_fill_factor(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    _alter_tables(schema_editor, "RESET (fillfactor)")


def _alter_tables(schema_editor: BaseDatabaseSchemaEditor, action: str) -> None:
    if schema_editor.connection.vendor == "postgresql":
        for table_name in TABLE_NAMES:
            schema_editor.execute(f"ALTER TABLE {table_name} {action}")


class Migration(migrations.Migration):
    dependencies = [("menus", "0001_initial")]

    operations = [migrations.RunPython(set_fill_factor, reset_fill_factor)]
