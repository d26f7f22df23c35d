from apps.accounts.models import User
from apps.common.errors import ApiError
from apps.common.targets import TargetType
from apps.favourites.models import Favourite
from apps.guides.targets import get_target_title, resolve_targets


def add_favourite(*, user: User, target_type: TargetType, target_id: str) -> None:
    key = (target_type, target_id)
    target = resolve_targets([key]).get(key)
    if target is None:
        raise ApiError(404, "not_found", f"The {target_type} {target_id} is not available.")
    Favourite.objects.get_or_create(
        user=user,
        target_type=target_type,
        target_id=target_id,
        defaults={"title": get_target_title(target)},
    )


def remove_favourite(*, user: User, target_type: TargetType, target_id: str) -> None:
    user.favourites.filter(target_type=target_type, target_id=target_id).delete()
