from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.common.errors import ApiError
from apps.common.pagination import Page, get_cursor, paginate
from apps.common.requests import validate_query
from apps.common.responses import NoContent, Ok
from apps.common.targets import TargetType
from apps.favourites.selectors import get_favourite_keys
from apps.member_favourites.schemas import FavouriteEntry, FavouriteKeys
from apps.member_favourites.selectors import build_favourite_entries
from apps.member_favourites.serializers import FavouriteQuerySerializer
from apps.member_favourites.services import add_favourite, remove_favourite


class FavouriteListView(MemberView):
    @extend_schema(parameters=[FavouriteQuerySerializer])
    def get(self, request: Request) -> Ok[Page[FavouriteEntry]]:
        return Ok(
            paginate(
                self.user.favourites.filter(**validate_query(request, FavouriteQuerySerializer)),
                ordering=("-created_at", "id"),
                cursor=get_cursor(request),
                build_results=build_favourite_entries,
            )
        )


class FavouriteKeysView(MemberView):
    def get(self, request: Request) -> Ok[FavouriteKeys]:
        keys = get_favourite_keys(self.user.id)
        return Ok(
            {
                "keys": [
                    {"target_type": TargetType(target_type), "target_id": target_id}
                    for target_type, target_id in keys
                ]
            }
        )


@extend_schema(
    request=None, parameters=[OpenApiParameter("target_type", str, "path", enum=TargetType.values)]
)
class FavouriteView(MemberView):
    def put(self, request: Request, target_type: str, target_id: str) -> NoContent:
        add_favourite(user=self.user, target_type=_parse_type(target_type), target_id=target_id)
        return NoContent()

    def delete(self, request: Request, target_type: str, target_id: str) -> NoContent:
        remove_favourite(user=self.user, target_type=_parse_type(target_type), target_id=target_id)
        return NoContent()


def _parse_type(target_type: str) -> TargetType:
    if target_type not in TargetType.values:
        raise ApiError(404, "not_found", f"target_type must be one of {TargetType.values}.")
    return TargetType(target_type)
