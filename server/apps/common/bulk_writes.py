from collections.abc import Iterable, Mapping
from typing import Any, TypeVar, cast

from django.db import DEFAULT_DB_ALIAS, connections
from django.db.models import Field, Model
from django.db.models.expressions import RawSQL

ModelType = TypeVar("ModelType", bound=Model)

# Bounds the memory of a large write. A worker rarely returns its peak to the operating system.
BATCH_SIZE = 500


def upsert_instances(
    model: type[ModelType], instances: Iterable[ModelType], update_fields: list[str]
) -> None:
    """Insert or update by ID. Hold a lock against deletion, or a deleted row would return."""
    # bulk_update builds one CASE branch per row and field, which takes seconds for 5,000 rows.
    model._default_manager.bulk_create(
        instances,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=update_fields,
    )


def split_into_batches(keys: Iterable[str]) -> list[list[str]]:
    all_keys = list(keys)
    return [all_keys[index : index + BATCH_SIZE] for index in range(0, len(all_keys), BATCH_SIZE)]


def build_value_by_key(
    model: type[Model], field_name: str, values_by_key: Mapping[str, object], key_name: str = "id"
) -> RawSQL:
    """Return an expression for `update` that gives each row the value under its `key_name`.

    A row without a value keeps its own. `values_by_key` must not be empty. The database tests
    its keys in turn for each row, so write many rows with `split_into_batches`.
    """
    field = cast("Field[Any, Any]", model._meta.get_field(field_name))
    connection = connections[DEFAULT_DB_ALIAS]
    parameters = []
    for key, value in values_by_key.items():
        parameters += [key, field.get_db_prep_save(value, connection)]
    # The ORM's Case resolves a filter per branch, which costs far more than the query.
    branches = "WHEN %s THEN %s " * len(values_by_key)
    return RawSQL(f'CASE "{key_name}" {branches}ELSE "{field.column}" END', parameters)
