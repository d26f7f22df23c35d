import uuid

from django.db import models

from apps.search_index.documents import DocumentType


class IndexState(models.Model):
    """The single row that tells a process whether its in-memory index is current.

    Writers lock it, so revisions commit in order. `generation` differs after a database reset.
    """

    id = models.PositiveSmallIntegerField(primary_key=True, default=1)
    generation = models.UUIDField(default=uuid.uuid4)
    revision = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return f"revision {self.revision}"


class IndexedDocument(models.Model):
    """A normalised `SearchDocument`. Removed rows stay as tombstones for other processes."""

    id = models.BigAutoField(primary_key=True)
    document_type = models.CharField(max_length=16, choices=DocumentType.choices)
    target_id = models.CharField(max_length=64)
    revision = models.BigIntegerField(db_index=True)
    is_removed = models.BooleanField(default=False)
    business_id = models.CharField(max_length=64, blank=True, db_index=True)
    title_words = models.TextField()
    keyword_words = models.TextField(blank=True)
    sort_key = models.TextField()
    visible_from = models.DateTimeField(null=True)
    visible_until = models.DateTimeField(null=True)
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    # [price_kurus, allergens or null] for the cheapest size of each distinct allergen set.
    variants = models.JSONField(default=list)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["document_type", "target_id"], name="unique_indexed_document"
            ),
        )

    def __str__(self) -> str:
        return f"{self.document_type} {self.target_id}"
