from collections.abc import Iterable, Mapping
from typing import Any, TypeVar, cast

from django.db import connections
from django.db.models import Field, Model, QuerySet
from django.db.models.expressions import RawSQL

# The database tests the branches of a CASE in turn, for each row.
MAX_CASE_BRANCH_COUNT = 250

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


def update_field_by_key(
    rows: QuerySet[Any],
    field_name: str,
    values_by_key: Mapping[str, object],
    *,
    key_column: str = "id",
    **common_values: object,
) -> None:
    """Set `field_name` of each row in `values_by_key` to its value, and also `common_values`."""
    field = cast("Field[Any, Any]", rows.model._meta.get_field(field_name))
    connection = connections[rows.db]
    all_keys = list(values_by_key)
    for start_index in range(0, len(all_keys), MAX_CASE_BRANCH_COUNT):
        keys = all_keys[start_index : start_index + MAX_CASE_BRANCH_COUNT]
        parameters = []
        for key in keys:
            parameters += [key, field.get_db_prep_save(values_by_key[key], connection)]
        # The ORM's Case resolves a filter per branch, which costs far more than the query.
        sql = f"CASE {connection.ops.quote_name(key_column)} {'WHEN %s THEN %s ' * len(keys)}END"
        rows.filter(**{f"{key_column}__in": keys}).update(
            **{field_name: RawSQL(sql, parameters)}, **common_values
        )
