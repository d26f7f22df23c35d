"""Turns matches of the search index into the five result tabs."""

from dataclasses import dataclass
from typing import Literal

from apps.discovery.catalog import Catalog, get_catalog
from apps.discovery.products import build_product_targets
from apps.discovery.schemas import ProductTarget, SearchResults, SearchTab, SearchTabPage
from apps.guides.schemas import Target
from apps.search_index.documents import DocumentType
from apps.search_index.revisions import get_index_revision
from apps.search_index.selectors import SearchPage, SearchRequest, search_documents

PAGE_SIZE = 20

DOCUMENT_TYPES_BY_TAB = {
    SearchTab.VENUES: (DocumentType.VENUE, DocumentType.PLACE),
    SearchTab.PRODUCTS: (DocumentType.PRODUCT,),
    SearchTab.EVENTS: (DocumentType.EVENT,),
    SearchTab.CAMPAIGNS: (DocumentType.CAMPAIGN,),
    SearchTab.GUIDES: (DocumentType.GUIDE,),
}


@dataclass(frozen=True, kw_only=True)
class ProductFilters:
    """The `distance` order needs `origin`, as (lat, lng)."""

    order: Literal["relevance", "price", "distance"]
    origin: tuple[float, float] | None
    open_now: bool
    excluded_allergens: frozenset[str]


def search_city(
    query: str, *, tab: SearchTab | None, offset: int, filters: ProductFilters
) -> SearchResults:
    """Return the page at `offset` of `tab`, or of every tab if it is None."""
    revision = get_index_revision()
    catalog = get_catalog(revision)
    tabs = [tab] if tab else list(SearchTab)
    result = search_documents(
        query, [_build_request(catalog, name, offset, filters) for name in tabs], revision
    )
    pages: list[SearchTabPage] = [
        {
            "tab": name,
            "count": page.count,
            "results": _build_results(catalog, name, page),
            "next_cursor": str(offset + PAGE_SIZE) if page.has_more else None,
        }
        for name, page in zip(tabs, result.pages, strict=True)
    ]
    return {"is_typo_corrected": result.is_typo_corrected, "pages": pages}


def _build_request(
    catalog: Catalog, tab: SearchTab, offset: int, filters: ProductFilters
) -> SearchRequest:
    types = DOCUMENT_TYPES_BY_TAB[tab]
    if tab != SearchTab.PRODUCTS:
        return SearchRequest(types=types, offset=offset, limit=PAGE_SIZE)
    return SearchRequest(
        types=types,
        offset=offset,
        limit=PAGE_SIZE,
        order=filters.order,
        origin=filters.origin,
        excluded_allergens=filters.excluded_allergens,
        business_ids=catalog.get_open_ids() if filters.open_now else None,
    )


def _build_results(
    catalog: Catalog, tab: SearchTab, page: SearchPage
) -> list[Target | ProductTarget]:
    if tab == SearchTab.PRODUCTS:
        return [*build_product_targets(catalog, page.entries)]
    # A match is missing from the catalog only if it was published during this request.
    return [
        listing.build_target()
        for entry in page.entries
        if (listing := catalog.listings_by_type[entry.document_type].get(entry.target_id))
    ]
