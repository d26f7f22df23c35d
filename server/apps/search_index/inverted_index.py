"""A per-process inverted index over `IndexedDocument`, updated incrementally.

Posting lists are kept in result order, so a query reads only as many entries as it returns,
whatever the size of the city.
"""

import math
from bisect import bisect_left, insort
from collections import defaultdict
from collections.abc import Iterable, Iterator

from apps.common.geometry import Point, convert_to_point
from apps.common.spatial_index import SpatialIndex
from apps.search_index.documents import DocumentType
from apps.search_index.entries import DocumentRow, Entry, build_entries
from apps.search_index.models import IndexedDocument
from apps.search_index.revisions import EMPTY_REVISION, IndexRevision, get_index_revision

LOAD_CHUNK_SIZE = 1000

# A document's type and target ID.
DocumentKey = tuple[str, str]


class PostingLists:
    """Sorted entries by word, for one field of one document type."""

    def __init__(self) -> None:
        self.entries_by_word: dict[str, list[Entry]] = {}

    def add_entry(self, entry: Entry, words: Iterable[str]) -> None:
        for word in words:
            entries = self.entries_by_word.setdefault(word, [])
            if entries and entry < entries[-1]:
                insort(entries, entry)
            else:
                entries.append(entry)

    def remove_entry(self, entry: Entry, words: Iterable[str]) -> None:
        for word in words:
            entries = self.entries_by_word[word]
            del entries[bisect_left(entries, entry)]
            if not entries:
                del self.entries_by_word[word]


class InvertedIndex:
    def __init__(self) -> None:
        self.revision = EMPTY_REVISION
        self.vocabulary: list[str] = []
        self.title_postings: defaultdict[str, PostingLists] = defaultdict(PostingLists)
        self.keyword_postings: defaultdict[str, PostingLists] = defaultdict(PostingLists)
        self.entries_by_business: defaultdict[str, list[Entry]] = defaultdict(list)
        # A business is listed exactly while it has a position here.
        self.venue_positions: dict[str, Point] = {}
        self._venue_index: tuple[list[str], SpatialIndex] | None = None

    def iterate_nearest_venue_ids(self, origin: Point) -> Iterator[str]:
        """Equally distant venues are in ID order."""
        if self._venue_index is None:
            ids = sorted(self.venue_positions)
            self._venue_index = ids, SpatialIndex([self.venue_positions[key] for key in ids])
        ids, spatial_index = self._venue_index
        return (ids[index] for index in spatial_index.iterate_nearest(origin, math.inf))

    def load_changes(self, revision: IndexRevision) -> None:
        """Apply every row written since `self.revision`."""
        changed_rows = IndexedDocument.objects.filter(revision__gt=self.revision.number)
        if self.revision == EMPTY_REVISION:
            changed_rows = changed_rows.filter(is_removed=False)
        added_entries: list[Entry] = []
        changed_keys_by_business: defaultdict[str, set[DocumentKey]] = defaultdict(set)
        for values in changed_rows.values_list(*DocumentRow._fields).iterator(LOAD_CHUNK_SIZE):
            row = DocumentRow(*values)
            if row.business_id in self.entries_by_business:
                changed_keys_by_business[row.business_id].add((row.document_type, row.target_id))
            if row.document_type == DocumentType.VENUE:
                self._update_venue_position(row)
            if not row.is_removed:
                added_entries += build_entries(row)
        for business_id, keys in changed_keys_by_business.items():
            self._remove_documents(business_id, keys)
        self._add_postings(added_entries)
        self.revision = revision

    def _update_venue_position(self, row: DocumentRow) -> None:
        previous_position = self.venue_positions.pop(row.target_id, None)
        if not row.is_removed:
            self.venue_positions[row.target_id] = convert_to_point(row.lat or 0.0, row.lng or 0.0)
        if self.venue_positions.get(row.target_id) != previous_position:
            self._venue_index = None

    def _remove_documents(self, business_id: str, keys: set[DocumentKey]) -> None:
        """A document never changes its business, so the index needs no lookup by ID."""
        remaining_entries = []
        for entry in self.entries_by_business[business_id]:
            if (entry.document_type, entry.target_id) in keys:
                self.title_postings[entry.document_type].remove_entry(entry, entry.title_words)
                self.keyword_postings[entry.document_type].remove_entry(entry, entry.keyword_words)
            else:
                remaining_entries.append(entry)
        self.entries_by_business[business_id] = remaining_entries

    def _add_postings(self, entries: list[Entry]) -> None:
        # In sorted order, the initial load only appends.
        for entry in sorted(entries):
            document_type = entry.document_type
            self.title_postings[document_type].add_entry(entry, entry.title_words)
            self.keyword_postings[document_type].add_entry(entry, entry.keyword_words)
            self.entries_by_business[entry.business_id].append(entry)
        words: set[str] = set()
        for postings in (*self.title_postings.values(), *self.keyword_postings.values()):
            words.update(postings.entries_by_word)
        self.vocabulary = sorted(words)


class IndexCache:
    """Holds the process's index between requests. Callers serialise access."""

    def __init__(self) -> None:
        self._index = InvertedIndex()

    def get_current_index(self, revision: IndexRevision) -> InvertedIndex:
        """Return the index at `revision` or at a later one."""
        if revision == self._index.revision:
            return self._index
        # Read again: another thread may have loaded a later revision meanwhile.
        revision = get_index_revision()
        index = self._index if revision.is_successor_of(self._index.revision) else InvertedIndex()
        if revision != index.revision:
            # If loading raises, the next call starts again instead of using a partial index.
            self._index = InvertedIndex()
            index.load_changes(revision)
        self._index = index
        return index
