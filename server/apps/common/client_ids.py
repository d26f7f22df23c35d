from apps.common.codes import generate_id
from apps.common.errors import ApiError
from apps.common.models import BaseModel


def claim_id(model: type[BaseModel], client_id: str | None) -> str:
    """Return `client_id`, or a new ID for None. Raise a 409 if a row of `model` has it."""
    if client_id and model._default_manager.filter(id=client_id).exists():
        raise ApiError(409, "id_conflict", f"id {client_id} is already in use.")
    return client_id or generate_id()
