import secrets
from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from apps.common.bulk_writes import split_into_batches
from apps.menus.models import Menu, MenuItem, MenuSize
from apps.search_index.documents import DocumentType, ProductVariant, SearchDocument
from apps.search_index.services import index_documents, remove_documents, update_product_variants


@transaction.atomic(savepoint=False)
def mark_menu_changed(
    *, business_id: str, prices_changed: bool = False, item_ids: Collection[str] | None = None
) -> None:
    """Invalidate the cached menu and update the search index. Call it after every menu write.

    `item_ids` limits indexing to those items, which may have been deleted. By default every
    existing item is indexed again.
    """
    _advance_menu_revision(business_id, prices_changed=prices_changed)
    _index_items(business_id, item_ids)


@transaction.atomic(savepoint=False)
def mark_menu_repriced(
    *, business_id: str, variants_by_item: Mapping[str, Sequence[ProductVariant]]
) -> None:
    """A cheaper `mark_menu_changed` for a write that changed only prices.

    `variants_by_item` has every size that is not sold out of each repriced item.
    """
    _advance_menu_revision(business_id, prices_changed=True)
    update_product_variants(variants_by_item)


def _advance_menu_revision(business_id: str, *, prices_changed: bool) -> None:
    values: dict[str, object] = {"revision": secrets.token_hex(8)}
    if prices_changed:
        values["prices_updated_at"] = timezone.now()
    Menu.objects.bulk_create(
        [Menu(business_id=business_id, **values)],
        update_conflicts=True,
        unique_fields=["business"],
        update_fields=list(values),
    )


def _index_items(business_id: str, item_ids: Collection[str] | None) -> None:
    items = MenuItem.objects.filter(business_id=business_id)
    affected_ids = list(items.values_list("id", flat=True) if item_ids is None else item_ids)
    for batch_ids in split_into_batches(affected_ids):
        documents = _build_documents(items.filter(id__in=batch_ids))
        index_documents(documents)
        remove_documents(
            DocumentType.PRODUCT, set(batch_ids) - {document.id for document in documents}
        )


def _build_documents(items: QuerySet[MenuItem]) -> list[SearchDocument]:
    """Hidden, sold-out and alcoholic items have no document. Promoting alcohol is illegal."""
    sizes = MenuSize.objects.filter(
        item__in=items.filter(is_active=True, contains_alcohol=False), sold_out=False
    )
    rows = sizes.order_by("position").values_list(
        "item_id",
        "item__name",
        "item__section__name",
        "item__business_id",
        "price_kurus",
        "allergens",
    )
    variants_by_item: dict[tuple[str, str, str, str], list[ProductVariant]] = defaultdict(list)
    for item_id, name, section_name, business_id, price_kurus, allergens in rows:
        variant = ProductVariant(price_kurus, allergens)
        variants_by_item[item_id, name, section_name, business_id].append(variant)
    return [
        SearchDocument(
            type=DocumentType.PRODUCT,
            id=item_id,
            title=name,
            keywords=section_name,
            business_id=business_id,
            variants=variants,
        )
        for (item_id, name, section_name, business_id), variants in variants_by_item.items()
    ]
