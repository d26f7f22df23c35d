from collections.abc import Iterable
from typing import TypeVar

from django.db.models import Model

ModelType = TypeVar("ModelType", bound=Model)


def upsert_instances(
    model: type[ModelType], instances: Iterable[ModelType], update_fields: list[str]
) -> None:
    """Insert or update by ID. Hold a lock against deletion, or a deleted row would return."""
    # bulk_update builds one CASE branch per row and field, which takes seconds for 5,000 rows.
    model._default_manager.bulk_create(
        instances, update_conflicts=True, unique_fields=["id"], update_fields=update_fields
    )
