"""The input types of the search index."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime

from django.db import models


class DocumentType(models.TextChoices):
    VENUE = "venue"
    PLACE = "place"
    PRODUCT = "product"
    EVENT = "event"
    CAMPAIGN = "campaign"
    GUIDE = "guide"


@dataclass(frozen=True)
class ProductVariant:
    """An available size of a product. `allergens` is None while undeclared."""

    price_kurus: int
    allergens: Collection[str] | None


@dataclass(frozen=True, kw_only=True)
class SearchDocument:
    """One searchable object.

    A document with a `business_id` matches only while the venue document with that ID is
    indexed, so suspending a business needs one removal. Matches in `title` rank before matches
    in `keywords`. Results are ordered by price, then by `sort_key`, which defaults to the
    Turkish collation key of `title`.
    """

    type: DocumentType
    id: str
    title: str
    keywords: str = ""
    business_id: str | None = None
    sort_key: str | None = None
    visible_from: datetime | None = None
    visible_until: datetime | None = None
    lat: float | None = None
    lng: float | None = None
    variants: Sequence[ProductVariant] = ()
