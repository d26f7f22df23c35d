from typing import TypedDict

from apps.businesses.schemas import VenueReference


class DeletionRequirements(TypedDict):
    """The account can be deleted once `solely_owned_businesses` is empty."""

    solely_owned_businesses: list[VenueReference]
