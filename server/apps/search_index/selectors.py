"""Queries over the search index."""

import heapq
import math
import threading
import time
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice
from typing import Literal

from apps.common.geometry import Point, convert_to_point
from apps.search_index.documents import DocumentType
from apps.search_index.entries import Entry
from apps.search_index.inverted_index import IndexCache, InvertedIndex, PostingLists
from apps.search_index.revisions import IndexRevision, get_index_revision
from apps.search_index.words import find_words_with_prefix, find_words_with_typo, split_words

MAX_COUNT = 100
MAX_QUERY_WORD_COUNT = 8
MIN_TYPO_WORD_LENGTH = 4
# From this density on, reading the nearest venues' entries is cheaper than sorting every match.
MIN_COMMON_ENTRIES_PER_VENUE = 0.25

# The vocabulary words that one query word matches.
Term = frozenset[str]

_index_cache = IndexCache()
_index_lock = threading.Lock()


@dataclass(frozen=True, kw_only=True)
class SearchRequest:
    """One page of one result list.

    `order="distance"` needs `origin` as (lat, lng) and returns only documents that have a
    business. `excluded_allergens` also excludes variants whose allergens are undeclared.
    `business_ids`, unless None, limits the documents to those of these businesses.
    """

    types: Sequence[DocumentType]
    offset: int = 0
    limit: int = 20
    order: Literal["relevance", "price", "distance"] = "relevance"
    origin: tuple[float, float] | None = None
    excluded_allergens: frozenset[str] = frozenset()
    business_ids: frozenset[str] | None = None


@dataclass(frozen=True)
class SearchPage:
    """`entries` has the cheapest matching variant of each product. `count` stops at MAX_COUNT."""

    entries: list[Entry]
    count: int
    has_more: bool


@dataclass(frozen=True)
class SearchResult:
    pages: list[SearchPage]
    is_typo_corrected: bool


def search_documents(
    query: str, requests: Sequence[SearchRequest], revision: IndexRevision | None = None
) -> SearchResult:
    """Return one page per request of the documents that match every word prefix of `query`.

    One typo is allowed only if no document of any type matches exactly, so all result lists of
    a query agree on its meaning. A caller that has just read `revision` saves a query.
    """
    words = split_words(query)[:MAX_QUERY_WORD_COUNT]
    revision = revision or get_index_revision()
    with _index_lock:
        index = _index_cache.get_current_index(revision)
        terms = [frozenset(find_words_with_prefix(index.vocabulary, word)) for word in words]
        corrected_terms = None if _has_match(index, terms) else _correct_typo(index, words, terms)
        pages = [_build_page(index, corrected_terms or terms, request) for request in requests]
    return SearchResult(pages, is_typo_corrected=corrected_terms is not None)


def _has_match(index: InvertedIndex, terms: list[Term]) -> bool:
    requests = (SearchRequest(types=[document_type]) for document_type in DocumentType)
    return any(next(_iterate_by_rank(index, terms, request), None) for request in requests)


def _correct_typo(index: InvertedIndex, words: list[str], terms: list[Term]) -> list[Term] | None:
    for word_index, word in enumerate(words):
        if len(word) >= MIN_TYPO_WORD_LENGTH:
            corrected_terms = terms.copy()
            corrected_terms[word_index] = frozenset(find_words_with_typo(index.vocabulary, word))
            if _has_match(index, corrected_terms):
                return corrected_terms
    return None


def _build_page(index: InvertedIndex, terms: list[Term], request: SearchRequest) -> SearchPage:
    end_index = request.offset + request.limit
    max_count = max(end_index + 1, MAX_COUNT)
    ranked_matches = _iterate_by_rank(index, terms, request)
    matches = list(islice(ranked_matches, max_count))
    ordered_matches: Iterable[Entry] = matches
    if matches and request.order == "distance" and request.origin:
        origin = convert_to_point(*request.origin)
        if len(matches) == max_count and _is_common(index, terms, request):
            ordered_matches = _iterate_by_distance(index, terms, request, origin)
        else:
            ordered_matches = _sort_by_distance(index, chain(matches, ranked_matches), origin)
    return SearchPage(
        entries=list(islice(ordered_matches, request.offset, end_index)),
        count=min(len(matches), MAX_COUNT),
        has_more=len(matches) > end_index,
    )


def _iterate_by_rank(
    index: InvertedIndex, terms: list[Term], request: SearchRequest
) -> Iterator[Entry]:
    if not terms:
        return iter(())
    title_lists, keyword_lists = _get_rarest_posting_lists(index, terms, request)
    if request.order == "price":
        candidates = _merge_posting_lists(title_lists + keyword_lists, request.business_ids)
    else:
        candidates = chain(
            _merge_posting_lists(title_lists, request.business_ids),
            _merge_posting_lists(keyword_lists, request.business_ids),
        )
    return _filter_entries(index, _match_terms(candidates, terms), request)


def _merge_posting_lists(
    posting_lists: list[list[Entry]], business_ids: frozenset[str] | None
) -> Iterable[Entry]:
    if business_ids is None:
        return heapq.merge(*posting_lists)
    # Filtered before the merge: early or late in the day, most businesses are closed.
    return heapq.merge(
        *(
            (entry for entry in entries if entry.publication.business_id in business_ids)
            for entries in posting_lists
        )
    )


def _get_rarest_posting_lists(
    index: InvertedIndex, terms: list[Term], request: SearchRequest
) -> tuple[list[list[Entry]], list[list[Entry]]]:
    """Return the title's and the keywords' lists of the term that has the fewest entries."""
    title_fields = [index.title_postings[name] for name in request.types]
    keyword_fields = [index.keyword_postings[name] for name in request.types]
    return min(
        (
            (_get_posting_lists(title_fields, term), _get_posting_lists(keyword_fields, term))
            for term in terms
        ),
        key=lambda lists: sum(map(len, chain(*lists))),
    )


def _get_posting_lists(fields: list[PostingLists], term: Term) -> list[list[Entry]]:
    return [
        field.entries_by_word[word]
        for field in fields
        for word in term
        if word in field.entries_by_word
    ]


def _is_common(index: InvertedIndex, terms: list[Term], request: SearchRequest) -> bool:
    entry_count = sum(map(len, chain(*_get_rarest_posting_lists(index, terms, request))))
    return entry_count >= MIN_COMMON_ENTRIES_PER_VENUE * len(index.venue_positions)


def _sort_by_distance(index: InvertedIndex, entries: Iterable[Entry], origin: Point) -> list[Entry]:
    """The order is that of `_iterate_by_distance`."""
    positions = index.venue_positions
    keyed_entries = (
        (math.dist(positions[business_id], origin), business_id, entry)
        for entry in entries
        if (business_id := entry.publication.business_id)
    )
    return [entry for _, _, entry in sorted(keyed_entries)]


def _iterate_by_distance(
    index: InvertedIndex, terms: list[Term], request: SearchRequest, origin: Point
) -> Iterator[Entry]:
    for business_id in index.iterate_nearest_venue_ids(origin):
        if request.business_ids is None or business_id in request.business_ids:
            matches = _match_terms(index.entries_by_business.get(business_id, ()), terms)
            entries = sorted(entry for entry in matches if entry.document_type in request.types)
            yield from _filter_entries(index, entries, request)


def _match_terms(entries: Iterable[Entry], terms: list[Term]) -> Iterator[Entry]:
    for entry in entries:
        for term in terms:
            if term.isdisjoint(entry.words):
                break
        else:
            yield entry


def _filter_entries(
    index: InvertedIndex, entries: Iterable[Entry], request: SearchRequest
) -> Iterator[Entry]:
    """Yield the first entry of each document that is visible now and passes the filters."""
    now = time.time()
    excluded_allergens = request.excluded_allergens
    seen_ids: set[str] = set()
    for entry in entries:
        business_id, visible_from, visible_until, _ = entry.publication
        if entry.target_id in seen_ids or not visible_from <= now < visible_until:
            continue
        if business_id and business_id not in index.venue_positions:
            continue
        allergens = entry.attributes.allergens
        if excluded_allergens and (allergens is None or allergens & excluded_allergens):
            continue
        seen_ids.add(entry.target_id)
        yield entry
