"""The compact in-memory form of an indexed document."""

import math
from datetime import datetime
from functools import lru_cache
from sys import intern
from typing import NamedTuple


class DocumentRow(NamedTuple):
    """The columns of `IndexedDocument` that a process loads."""

    document_type: str
    target_id: str
    revision: int
    is_removed: bool
    business_id: str
    title_words: str
    keyword_words: str
    sort_key: str
    visible_from: datetime | None
    visible_until: datetime | None
    lat: float | None
    lng: float | None
    variants: list[tuple[int, list[str] | None]]


class DocumentWords(NamedTuple):
    """The title's words, then the keywords. A tuple takes a quarter of the memory of a set."""

    combined: tuple[str, ...]
    title_word_count: int

    @property
    def title(self) -> tuple[str, ...]:
        return self.combined[: self.title_word_count]

    @property
    def keywords(self) -> tuple[str, ...]:
        return self.combined[self.title_word_count :]


class Variant(NamedTuple):
    """`position` is in the document's variants. `allergens` is None while undeclared."""

    document_type: str
    position: int
    allergens: frozenset[str] | None


class Publication(NamedTuple):
    """What the documents of one write to a menu have in common. Times are POSIX timestamps."""

    business_id: str
    visible_from: float
    visible_until: float
    revision: int


class Entry(NamedTuple):
    """A document, or one variant of a product. Tuple order is result order.

    A large city has 170,000 entries, so values that repeat are grouped in shared tuples.
    """

    price_kurus: int
    sort_key: str
    target_id: str
    variant: Variant
    words: DocumentWords
    publication: Publication

    @property
    def document_type(self) -> str:
        return self.variant.document_type

    @property
    def business_id(self) -> str:
        return self.publication.business_id


MIN_TIMESTAMP = -math.inf
MAX_TIMESTAMP = math.inf


def build_entries(row: DocumentRow) -> tuple[Entry, ...]:
    """Build one entry per variant. Values that repeat across documents share one object."""
    publication = _build_publication(
        row.business_id, row.visible_from, row.visible_until, row.revision
    )
    return tuple(
        Entry(
            _intern_integer(price_kurus),
            intern(row.sort_key),
            row.target_id,
            _build_variant(row.document_type, position, intern_allergens(allergens)),
            _parse_words(row.title_words, row.keyword_words),
            publication,
        )
        for position, (price_kurus, allergens) in enumerate(row.variants or [(0, None)])
    )


def intern_allergens(allergens: list[str] | None) -> frozenset[str] | None:
    """Return `allergens` as a set that equal lists share. None means undeclared."""
    return None if allergens is None else _build_allergen_set(*allergens)


@lru_cache(maxsize=2_000)
def _intern_integer(value: int) -> int:
    return value


@lru_cache(maxsize=2_000)
def _build_variant(document_type: str, position: int, allergens: frozenset[str] | None) -> Variant:
    return Variant(document_type, position, allergens)


@lru_cache(maxsize=100)
def _build_publication(
    business_id: str, visible_from: datetime | None, visible_until: datetime | None, revision: int
) -> Publication:
    return Publication(
        intern(business_id),
        visible_from.timestamp() if visible_from else MIN_TIMESTAMP,
        visible_until.timestamp() if visible_until else MAX_TIMESTAMP,
        revision,
    )


@lru_cache(maxsize=5_000)
def _parse_words(title_words: str, keyword_words: str) -> DocumentWords:
    title = title_words.split()
    return DocumentWords(tuple(map(intern, title + keyword_words.split())), len(title))


@lru_cache(maxsize=2_000)
def _build_allergen_set(*allergens: str) -> frozenset[str]:
    return frozenset(allergens)
