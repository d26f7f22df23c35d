"""Change tracking for the per-process caches that are derived from indexed documents."""

from collections import defaultdict
from collections.abc import Collection
from typing import NamedTuple

from django.db import connection

from apps.search_index.documents import DocumentType
from apps.search_index.models import IndexedDocument


class IndexRevision(NamedTuple):
    """`generation` is None until the first document is indexed."""

    generation: str | None
    number: int

    def is_successor_of(self, earlier: "IndexRevision") -> bool:
        """Return whether a cache built at `earlier` can be updated incrementally."""
        return self.generation == earlier.generation and self.number >= earlier.number


EMPTY_REVISION = IndexRevision(None, 0)


def get_index_revision() -> IndexRevision:
    # Every discovery request runs this, and compiling a queryset costs more than executing it.
    with connection.cursor() as cursor:
        cursor.execute("SELECT generation, revision FROM search_index_indexstate")
        row = cursor.fetchone()
    return IndexRevision(str(row[0]), row[1]) if row else EMPTY_REVISION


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
