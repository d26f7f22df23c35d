from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import MemberView
from apps.common.pagination import Page, get_cursor, paginate
from apps.common.responses import NoContent, Ok
from apps.follows.schemas import FollowedVenue, FollowedVenueIds
from apps.follows.selectors import FOLLOW_COLUMNS, build_followed_venues, get_followed_venue_ids
from apps.follows.services import follow_venue, unfollow_venue


class FollowListView(MemberView):
    def get(self, request: Request) -> Ok[Page[FollowedVenue]]:
        return Ok(
            paginate(
                self.user.follows.values(*FOLLOW_COLUMNS),
                ordering=("-created_at", "id"),
                cursor=get_cursor(request),
                build_results=build_followed_venues,
            )
        )


class FollowedVenueIdsView(MemberView):
    def get(self, request: Request) -> Ok[FollowedVenueIds]:
        return Ok({"venue_ids": get_followed_venue_ids(self.user.id)})


class FollowView(MemberView):
    @extend_schema(request=None)
    def put(self, request: Request, venue_id: str) -> NoContent:
        follow_venue(user=self.user, venue_id=venue_id)
        return NoContent()

    def delete(self, request: Request, venue_id: str) -> NoContent:
        unfollow_venue(user=self.user, venue_id=venue_id)
        return NoContent()
