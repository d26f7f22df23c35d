from django.db.models import QuerySet

from apps.accounts.models import User
from apps.common.compiled_queries import CompiledQuery, Parameter
from apps.favourites.models import Favourite

_FAVOURITE_KEYS = CompiledQuery(
    Favourite.objects.filter(user_id=Parameter("user_id")).values_list("target_type", "target_id")
)


def get_favourite_keys(user_id: str) -> list[tuple[str, str]]:
    """Return the (target_type, target_id) of every favourite of the user."""
    rows = _FAVOURITE_KEYS.fetch_rows(user_id=user_id)
    return [(target_type, target_id) for target_type, target_id in rows]


def list_users_with_favourite(target_type: str, target_id: str) -> QuerySet[User]:
    return User.objects.filter(favourites__target_type=target_type, favourites__target_id=target_id)
