from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from apps.accounts.api import AdminView, MemberView, PublicView
from apps.businesses.schemas import AddressMatches
from apps.businesses.serializers import AddressQuerySerializer
from apps.common.requests import validate_body, validate_query
from apps.common.responses import Created, NoContent, Ok
from apps.places.address_search import search_addresses
from apps.places.models import Place
from apps.places.schemas import PlaceDetail
from apps.places.selectors import build_place_detail
from apps.places.serializers import (
    PlaceCreateSerializer,
    PlaceUpdateSerializer,
)
from apps.places.services import create_place, delete_place, update_place


class PlaceView(PublicView):
    def get(self, request: Request, place_id: str) -> Ok[PlaceDetail]:
        return Ok(build_place_detail(Place.objects.get(id=place_id)))


class AdminPlaceListView(AdminView):
    @extend_schema(request=PlaceCreateSerializer)
    def post(self, request: Request) -> Created[PlaceDetail]:
        place = create_place(editor=self.user, **validate_body(request, PlaceCreateSerializer))
        return Created(build_place_detail(place))


class AdminPlaceView(AdminView):
    @extend_schema(request=PlaceUpdateSerializer)
    def put(self, request: Request, place_id: str) -> Ok[PlaceDetail]:
        place = Place.objects.get(id=place_id)
        body = validate_body(request, PlaceUpdateSerializer)
        return Ok(build_place_detail(update_place(editor=self.user, place=place, **body)))

    def delete(self, request: Request, place_id: str) -> NoContent:
        delete_place(editor=self.user, place=Place.objects.get(id=place_id))
        return NoContent()


class AddressSearchView(MemberView):
    @extend_schema(parameters=[AddressQuerySerializer])
    def get(self, request: Request) -> Ok[AddressMatches]:
        query = validate_query(request, AddressQuerySerializer)["q"]
        return Ok({"results": search_addresses(query)})
