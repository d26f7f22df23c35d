from collections.abc import Collection

from apps.common.errors import ApiError
from apps.common.models import BaseModel


def check_unused_ids(model: type[BaseModel], ids: Collection[str]) -> None:
    """Raise a 409 if a client-generated ID already belongs to a row of `model`."""
    if used_id := model._default_manager.filter(id__in=ids).values_list("id", flat=True).first():
        raise ApiError(409, "id_conflict", f"id {used_id} is already in use.")
