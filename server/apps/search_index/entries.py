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


class Attributes(NamedTuple):
    """An entry's fields that have few distinct values. `allergens` is None while undeclared."""

    document_type: str
    variant_index: int
    allergens: frozenset[str] | None
    title_word_count: int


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
    attributes: Attributes
    # The title's words, then the keywords. A tuple takes a quarter of the memory of a set.
    words: tuple[str, ...]
    publication: Publication

    @property
    def document_type(self) -> str:
        return self.attributes.document_type

    @property
    def business_id(self) -> str:
        return self.publication.business_id

    @property
    def title_words(self) -> tuple[str, ...]:
        return self.words[: self.attributes.title_word_count]

    @property
    def keyword_words(self) -> tuple[str, ...]:
        return self.words[self.attributes.title_word_count :]


MIN_TIMESTAMP = -math.inf
MAX_TIMESTAMP = math.inf


def build_entries(row: DocumentRow) -> tuple[Entry, ...]:
    """Build one entry per variant. Values that repeat across documents share one object."""
    publication = _build_publication(
        row.business_id, row.visible_from, row.visible_until, row.revision
    )
    title_words = row.title_words.split()
    words = _intern_words(tuple(map(intern, title_words + row.keyword_words.split())))
    return tuple(
        Entry(
            _intern_integer(price_kurus),
            intern(row.sort_key),
            row.target_id,
            _build_attributes(
                row.document_type, index, intern_allergens(allergens), len(title_words)
            ),
            words,
            publication,
        )
        for index, (price_kurus, allergens) in enumerate(row.variants or [(0, None)])
    )


def intern_allergens(allergens: list[str] | None) -> frozenset[str] | None:
    """Return `allergens` as a set that equal lists share. None means undeclared."""
    return None if allergens is None else _build_allergen_set(*allergens)


@lru_cache(maxsize=2_000)
def _intern_integer(value: int) -> int:
    return value


@lru_cache(maxsize=2_000)
def _build_attributes(
    document_type: str, variant_index: int, allergens: frozenset[str] | None, title_word_count: int
) -> Attributes:
    return Attributes(document_type, variant_index, allergens, title_word_count)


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
def _intern_words(words: tuple[str, ...]) -> tuple[str, ...]:
    return words


@lru_cache(maxsize=2_000)
def _build_allergen_set(*allergens: str) -> frozenset[str]:
    return frozenset(allergens)
