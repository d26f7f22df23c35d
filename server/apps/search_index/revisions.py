"""Change tracking for the per-process caches that are derived from indexed documents."""

from collections import defaultdict
from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from apps.search_index.documents import DocumentType
from apps.search_index.models import IndexedDocument, IndexState


class IndexRevision(NamedTuple):
    """`generation` is None until the first document is indexed."""

    generation: UUID | None
    number: int

    def is_successor_of(self, earlier: "IndexRevision") -> bool:
        """Return whether a cache built at `earlier` can be updated incrementally."""
        return self.generation == earlier.generation and self.number >= earlier.number


EMPTY_REVISION = IndexRevision(None, 0)


_REVISIONS = IndexState.objects.values_list("generation", "revision")


def get_index_revision() -> IndexRevision:
    rows = list(_REVISIONS.all())
    return IndexRevision(*rows[0]) if rows else EMPTY_REVISION


def get_changed_ids(
    document_types: Collection[DocumentType], *, after: IndexRevision
) -> defaultdict[str, set[str]]:
    """Return the IDs, by type, of the documents written or removed since `after`."""
    rows = IndexedDocument.objects.filter(revision__gt=after.number)
    changed_ids: defaultdict[str, set[str]] = defaultdict(set)
    # Filtered here so that the database uses the revision index, not the one on the type.
    for document_type, target_id in rows.values_list("document_type", "target_id"):
        if document_type in document_types:
            changed_ids[document_type].add(target_id)
    return changed_ids
