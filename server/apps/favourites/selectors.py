from django.db.models import QuerySet

from apps.accounts.models import User
from apps.favourites.models import Favourite


def get_favourite_keys(user_id: str) -> list[tuple[str, str]]:
    """Return the (target_type, target_id) of every favourite of the user."""
    return list(Favourite.objects.filter(user_id=user_id).values_list("target_type", "target_id"))


def list_users_with_favourite(target_type: str, target_id: str) -> QuerySet[User]:
    return User.objects.filter(favourites__target_type=target_type, favourites__target_id=target_id)
