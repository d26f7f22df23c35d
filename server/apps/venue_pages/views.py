from rest_framework.request import Request

from apps.accounts.api import PublicView
from apps.common.responses import Ok
from apps.venue_pages.schemas import VenueDetail
from apps.venue_pages.selectors import get_venue_detail


class VenueDetailView(PublicView):
    def get(self, request: Request, venue_id: str) -> Ok[VenueDetail]:
        return Ok(get_venue_detail(venue_id, self.viewer.id if self.viewer else None))
