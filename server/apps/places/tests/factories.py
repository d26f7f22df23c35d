import factory

from apps.common.text import get_sort_key
from apps.places.models import Place, PlaceKind


class PlaceFactory(factory.django.DjangoModelFactory):
    """It is not in the search index."""

    class Meta:
        model = Place

    name = "Sazova Parkı"
    sort_key = factory.LazyAttribute(lambda place: get_sort_key(place.name))
    kind = PlaceKind.PARK
    lat = 39.7631
    lng = 30.4747


def build_place_body(**overrides):
    return {
        "name": "Sazova Parkı",
        "kind": "park",
        "description": "",
        "visit_info": "",
        "district": "",
        "address": "",
        "lat": 39.7631,
        "lng": 30.4747,
        "opening_hours": {"weekly": [], "overrides": []},
        "photo_ids": [],
        **overrides,
    }
