from apps.common.targets import TargetType
from apps.favourites.models import Favourite
from apps.guides.targets import resolve_targets
from apps.member_favourites.schemas import FavouriteEntry


def build_favourite_entries(favourites: list[Favourite]) -> list[FavouriteEntry]:
    targets = resolve_targets((item.target_type, item.target_id) for item in favourites)
    return [
        {
            "target_type": TargetType(favourite.target_type),
            "target_id": favourite.target_id,
            "title": favourite.title,
            "target": targets.get((favourite.target_type, favourite.target_id)),
        }
        for favourite in favourites
    ]
