from collections.abc import Collection, Mapping, Sequence

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.common.bulk_writes import build_value_by_key, split_into_batches
from apps.common.text import get_sort_key
from apps.search_index.documents import DocumentType, ProductVariant, SearchDocument
from apps.search_index.models import IndexedDocument, IndexState
from apps.search_index.words import split_words

BATCH_SIZE = 1000
UNIQUE_FIELDS = ("document_type", "target_id")
UPDATED_FIELDS = tuple(
    field.name
    for field in IndexedDocument._meta.concrete_fields
    if field.name not in ("id", *UNIQUE_FIELDS)
)


@transaction.atomic(savepoint=False)
def index_documents(documents: Sequence[SearchDocument]) -> None:
    """Insert `documents`, replacing those that are already indexed."""
    if not documents:
        return
    revision = _advance_revision()
    IndexedDocument.objects.bulk_create(
        [_build_row(document, revision) for document in documents],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=UNIQUE_FIELDS,
        update_fields=UPDATED_FIELDS,
    )


@transaction.atomic(savepoint=False)
def update_product_variants(variants_by_id: Mapping[str, Sequence[ProductVariant]]) -> None:
    """Replace the variants of indexed products. Unknown and removed IDs are ignored."""
    if not variants_by_id:
        return
    revision = _advance_revision()
    products = IndexedDocument.objects.filter(document_type=DocumentType.PRODUCT, is_removed=False)
    for ids in split_into_batches(variants_by_id):
        values = {key: _select_cheapest_variants(variants_by_id[key]) for key in ids}
        products.filter(target_id__in=ids).update(
            variants=build_value_by_key(IndexedDocument, "variants", values, key_name="target_id"),
            revision=revision,
        )


def remove_documents(document_type: DocumentType, ids: Collection[str]) -> None:
    """Remove the documents of `document_type` with `ids`. Unknown IDs are ignored."""
    if ids:
        _mark_removed(
            IndexedDocument.objects.filter(document_type=document_type, target_id__in=ids)
        )


@transaction.atomic(savepoint=False)
def mark_documents_changed(document_type: DocumentType, ids: Collection[str]) -> None:
    """Make every process reload `ids` after a change to an unindexed field, such as a rating."""
    IndexedDocument.objects.filter(document_type=document_type, target_id__in=ids).update(
        revision=_advance_revision()
    )


def remove_business_documents(business_id: str) -> None:
    """Remove the products, events and campaigns of a business that is being deleted."""
    _mark_removed(IndexedDocument.objects.filter(business_id=business_id))


def remove_expired_documents() -> None:
    """Free the memory of documents past `visible_until`, which queries already skip."""
    _mark_removed(IndexedDocument.objects.filter(visible_until__lte=timezone.now()))


@transaction.atomic(savepoint=False)
def _mark_removed(rows: QuerySet[IndexedDocument]) -> None:
    rows.filter(is_removed=False).update(is_removed=True, revision=_advance_revision())


def _advance_revision() -> int:
    state, _ = IndexState.objects.select_for_update().get_or_create(id=1)
    state.revision += 1
    state.save(update_fields=["revision"])
    return state.revision


def _build_row(document: SearchDocument, revision: int) -> IndexedDocument:
    title_words = split_words(document.title)
    keyword_words = [word for word in split_words(document.keywords) if word not in title_words]
    return IndexedDocument(
        document_type=document.type,
        target_id=document.id,
        revision=revision,
        business_id=document.business_id or "",
        title_words=" ".join(title_words),
        keyword_words=" ".join(keyword_words),
        sort_key=document.sort_key or get_sort_key(document.title),
        visible_from=document.visible_from,
        visible_until=document.visible_until,
        lat=document.lat,
        lng=document.lng,
        variants=_select_cheapest_variants(document.variants),
    )


def _select_cheapest_variants(
    variants: Sequence[ProductVariant],
) -> list[tuple[int, tuple[str, ...] | None]]:
    prices: dict[tuple[str, ...] | None, int] = {}
    for variant in sorted(variants, key=lambda variant: variant.price_kurus):
        allergens = None if variant.allergens is None else tuple(sorted(variant.allergens))
        prices.setdefault(allergens, variant.price_kurus)
    return [(price_kurus, allergens) for allergens, price_kurus in prices.items()]
