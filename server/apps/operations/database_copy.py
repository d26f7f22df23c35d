"""Moves a city from the SQLite database `source` to the default PostgreSQL database."""

from django.apps import apps
from django.core.management.base import CommandError
from django.core.management.color import no_style
from django.db import connection, connections, transaction
from django.db.migrations.recorder import MigrationRecorder
from django.db.models import Model

from apps.accounts.models import User

SOURCE_ALIAS = "source"


@transaction.atomic
def copy_source_database() -> int:
    """Copy every row and return the row count. Foreign keys are checked at the commit."""
    _check_databases()
    models = apps.get_models(include_auto_created=True)
    with connection.cursor() as cursor:
        # `migrate` has already created content types and permissions with other IDs.
        table_names = [model._meta.db_table for model in models]
        for statement in connection.ops.sql_flush(no_style(), table_names):
            cursor.execute(statement)
        row_count = sum(_copy_table(model) for model in models)
        for statement in connection.ops.sequence_reset_sql(no_style(), models):
            cursor.execute(statement)
    return row_count


def _check_databases() -> None:
    if SOURCE_ALIAS not in connections or connection.vendor != "postgresql":
        raise CommandError("Set SOURCE_DATABASE_URL to SQLite and DATABASE_URL to PostgreSQL.")
    source_migrations = MigrationRecorder(connections[SOURCE_ALIAS]).applied_migrations()
    if source_migrations.keys() != MigrationRecorder(connection).applied_migrations().keys():
        raise CommandError("The two databases have different migrations. Run migrate on both.")
    if User.objects.exists():
        raise CommandError("The database of DATABASE_URL already has accounts.")


def _copy_table(model: type[Model]) -> int:
    fields = model._meta.concrete_fields
    quote_name = connection.ops.quote_name
    column_names = ", ".join(quote_name(str(field.column)) for field in fields)
    statement = f"COPY {quote_name(model._meta.db_table)} ({column_names}) FROM STDIN"
    rows = model._base_manager.using(SOURCE_ALIAS).values_list(*(field.attname for field in fields))
    row_count = 0
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows.iterator():
            copy.write_row(
                [
                    field.get_db_prep_save(value, connection)
                    for field, value in zip(fields, row, strict=True)
                ]
            )
            row_count += 1
    return row_count
